import { useNavigation } from '@react-navigation/native';

import { findSessionShift } from '../../services/access';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useShop } from '../../state/useShop';

export interface Checkout {
  chargeCard: () => void;
  completeFreeSale: () => void;
  isRunning: boolean;
  errorMessage: string | null;
}

/** Returns a function that runs `startPayment` in an open shift, and otherwise goes to Open shift. */
export function useShiftGuard(): (startPayment: () => void) => void {
  const navigation = useNavigation();
  const hasShift = useShop((state) => findSessionShift(state) !== undefined);
  return (startPayment) => (hasShift ? startPayment() : navigation.navigate('OpenShift'));
}

/** `useCartRouting` opens the next screen once the payment is stored. */
export function useCheckout(): Checkout {
  const { tender } = useServices();
  const runInShift = useShiftGuard();
  const action = useAction((takePayment: () => Promise<unknown>) => takePayment());

  return {
    chargeCard: () => runInShift(() => action.run(() => tender.chargeCard())),
    completeFreeSale: () =>
      runInShift(() =>
        action.run(() => tender.takeCash({ expectedDueMinor: 0, tenderedMinor: 0 })),
      ),
    isRunning: action.isRunning,
    errorMessage: action.errorMessage,
  };
}
