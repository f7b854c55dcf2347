import { RecoveryCodeScreen } from '../../screens/staff/RecoveryCodeScreen';
import { ResetPinScreen } from '../../screens/staff/ResetPinScreen';
import { StaffEditorScreen } from '../../screens/staff/StaffEditorScreen';
import { StaffScreen } from '../../screens/staff/StaffScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const STAFF_SCREENS: ScreenDefinitions = {
  Staff: { component: StaffScreen, isManagerOnly: true },
  StaffEditor: { component: StaffEditorScreen, isManagerOnly: true },
  ResetPin: { component: ResetPinScreen, isManagerOnly: true },
  RecoveryCode: { component: RecoveryCodeScreen, isManagerOnly: true },
};
