import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import { CartSummaryButton } from './CartSummaryButton';
import { CheckoutActions } from './CheckoutActions';
import { KeypadAmountRow } from './KeypadAmountRow';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface CartBarProps {
  errorMessage: string | null;
  keypadAmountMinor: number;
}

/** The cart below the grid on a phone. */
export function CartBar({ errorMessage, keypadAmountMinor }: CartBarProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above a small phone's keyboard, the buttons would hide the search results.
  const areActionsHidden = isShortWindow && isKeyboardVisible;
  const hasKeypadAmount = keypadAmountMinor > 0;
  return (
    <>
      {errorMessage ? <Notice tone="danger" text={errorMessage} /> : null}
      {hasKeypadAmount ? (
        <KeypadAmountRow amountMinor={keypadAmountMinor} />
      ) : (
        <CartSummaryButton />
      )}
      {!areActionsHidden && <CheckoutActions hasKeypadAmount={hasKeypadAmount} />}
    </>
  );
}
