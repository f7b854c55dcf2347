import type { ScreenDefinitions } from '../screenDefinition';

export const SHIFT_SCREENS: ScreenDefinitions = {};
