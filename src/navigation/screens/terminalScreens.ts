import type { ScreenDefinitions } from '../screenDefinition';

export const TERMINAL_SCREENS: ScreenDefinitions = {};
