import type { ScreenDefinitions } from '../screenDefinition';

export const SETTINGS_SCREENS: ScreenDefinitions = {};
