import { MenuScreen } from '../../screens/menu/MenuScreen';
import { CashMovementScreen } from '../../screens/shifts/CashMovementScreen';
import { CloseShiftScreen } from '../../screens/shifts/CloseShiftScreen';
import { OpenShiftScreen } from '../../screens/shifts/OpenShiftScreen';
import { ShiftReportScreen } from '../../screens/shifts/ShiftReportScreen';
import { ShiftsScreen } from '../../screens/shifts/ShiftsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const SHIFT_SCREENS: ScreenDefinitions = {
  Menu: { component: MenuScreen },
  OpenShift: { component: OpenShiftScreen },
  CashMovement: { component: CashMovementScreen },
  CloseShift: { component: CloseShiftScreen },
  Shifts: { component: ShiftsScreen },
  ShiftReport: { component: ShiftReportScreen },
};
