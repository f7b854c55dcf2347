import { AccountScreen } from '../../screens/terminals/AccountScreen';
import { ChangeLocationScreen } from '../../screens/terminals/ChangeLocationScreen';
import { LinkAccountScreen } from '../../screens/terminals/LinkAccountScreen';
import { PairTerminalScreen } from '../../screens/terminals/PairTerminalScreen';
import { TerminalsScreen } from '../../screens/terminals/TerminalsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const TERMINAL_SCREENS: ScreenDefinitions = {
  Terminals: { component: TerminalsScreen, isManagerOnly: true },
  PairTerminal: { component: PairTerminalScreen, isManagerOnly: true },
  Account: { component: AccountScreen, isManagerOnly: true },
  LinkAccount: { component: LinkAccountScreen, isManagerOnly: true },
  ChangeLocation: { component: ChangeLocationScreen, isManagerOnly: true },
};
