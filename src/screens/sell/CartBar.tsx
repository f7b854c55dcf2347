import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import { CartSummaryButton } from './CartSummaryButton';
import { CheckoutActions } from './CheckoutActions';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The cart below the grid on a phone. */
export function CartBar({ errorMessage }: { errorMessage: string | null }): ReactElement {
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above a small phone's keyboard, the buttons would hide the search results.
  const areActionsHidden = isShortWindow && isKeyboardVisible;
  return (
    <>
      {errorMessage ? <Notice tone="danger" text={errorMessage} /> : null}
      <CartSummaryButton />
      {!areActionsHidden && <CheckoutActions />}
    </>
  );
}
