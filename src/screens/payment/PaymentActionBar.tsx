import Banknote from 'lucide-react-native/icons/banknote';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { IconComponent } from '../../components/IconComponent';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import type { PaymentAction, PaymentActions } from './paymentView';

interface PaymentActionBarProps {
  actions: PaymentActions;
  handlers: Record<PaymentAction, () => void>;
  isChecking: boolean;
  isDisabled: boolean;
}

const BUTTONS: Record<PaymentAction, { label: string; icon?: IconComponent }> = {
  cancel: { label: 'Cancel' },
  retry: { label: 'Retry', icon: RotateCw },
  changeTerminal: { label: 'Change terminal' },
  cash: { label: 'Cash', icon: Banknote },
  backToSale: { label: 'Back to sale' },
  checkNow: { label: 'Check now' },
  takeCashInstead: { label: 'Take cash instead' },
  serveNextCustomer: { label: 'Serve next customer' },
  relink: { label: 'Relink account' },
  switchUser: { label: 'Switch user' },
  continue: { label: 'Continue' },
};

export function PaymentActionBar({
  actions: { primary, secondary, exit },
  handlers,
  isChecking,
  isDisabled,
}: PaymentActionBarProps): ReactElement {
  const isShortWindow = useIsShortWindow();

  function renderButton(
    action: PaymentAction,
    variant: ComponentProps<typeof Button>['variant'],
  ): ReactElement {
    return (
      <Button
        key={action}
        {...BUTTONS[action]}
        variant={variant}
        isCompact={isShortWindow}
        isDisabled={isDisabled}
        isLoading={action === 'checkNow' && isChecking}
        onPress={() => handlers[action]()}
      />
    );
  }

  return (
    <>
      {primary && renderButton(primary, 'primary')}
      {secondary.length > 0 && (
        <ButtonRow>{secondary.map((action) => renderButton(action, 'secondary'))}</ButtonRow>
      )}
      {exit && renderButton(exit, 'text')}
    </>
  );
}
