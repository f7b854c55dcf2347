import type { ScreenDefinitions } from '../screenDefinition';

export const HELP_SCREENS: ScreenDefinitions = {};
