import type { ScreenDefinitions } from '../screenDefinition';

export const HISTORY_SCREENS: ScreenDefinitions = {};
