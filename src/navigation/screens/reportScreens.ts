import type { ScreenDefinitions } from '../screenDefinition';

export const REPORT_SCREENS: ScreenDefinitions = {};
