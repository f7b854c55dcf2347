import { ForgotPinScreen } from '../../screens/auth/ForgotPinScreen';
import { PinLoginScreen } from '../../screens/auth/PinLoginScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const LOCKED_SCREENS: ScreenDefinitions = {
  PinLogin: { component: PinLoginScreen },
  ForgotPin: { component: ForgotPinScreen },
};
