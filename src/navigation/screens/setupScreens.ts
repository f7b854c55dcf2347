import type { ScreenDefinitions } from '../screenDefinition';

export const SETUP_SCREENS: ScreenDefinitions = {};
