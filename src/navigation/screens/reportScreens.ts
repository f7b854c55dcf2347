import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const REPORT_SCREENS: ScreenDefinitions = {
  Reports: { component: ReportsScreen, isManagerOnly: true },
};
