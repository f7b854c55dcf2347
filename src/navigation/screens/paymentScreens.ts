import { CashScreen } from '../../screens/payment/CashScreen';
import { PaymentScreen } from '../../screens/payment/PaymentScreen';
import { ReceiptScreen } from '../../screens/payment/ReceiptScreen';
import { SplitScreen } from '../../screens/payment/SplitScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const PAYMENT_SCREENS: ScreenDefinitions = {
  Payment: { component: PaymentScreen, options: { gestureEnabled: false, animation: 'fade' } },
  Cash: { component: CashScreen },
  Split: { component: SplitScreen },
  Receipt: { component: ReceiptScreen, options: { gestureEnabled: false, animation: 'fade' } },
};
