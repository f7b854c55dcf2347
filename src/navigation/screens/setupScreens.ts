import { RestoreScreen } from '../../screens/backup/RestoreScreen';
import { LinkAccountScreen } from '../../screens/terminals/LinkAccountScreen';
import { PairTerminalScreen } from '../../screens/terminals/PairTerminalScreen';
import { SetupManagerScreen } from '../../screens/setup/SetupManagerScreen';
import { SetupPinScreen } from '../../screens/setup/SetupPinScreen';
import { SetupRecoveryCodeScreen } from '../../screens/setup/SetupRecoveryCodeScreen';
import { SetupShopScreen } from '../../screens/setup/SetupShopScreen';
import { WelcomeScreen } from '../../screens/setup/WelcomeScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const SETUP_SCREENS: ScreenDefinitions = {
  Welcome: { component: WelcomeScreen },
  SetupShop: { component: SetupShopScreen },
  SetupManager: { component: SetupManagerScreen },
  SetupPin: { component: SetupPinScreen },
  SetupRecoveryCode: { component: SetupRecoveryCodeScreen },
  Restore: { component: RestoreScreen },
  LinkAccount: { component: LinkAccountScreen },
  PairTerminal: { component: PairTerminalScreen },
};
