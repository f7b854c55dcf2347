import { MenuScreen } from '../../screens/menu/MenuScreen';
import { OpenShiftScreen } from '../../screens/shifts/OpenShiftScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const SHIFT_SCREENS: ScreenDefinitions = {
  Menu: { component: MenuScreen },
  OpenShift: { component: OpenShiftScreen },
};
