import type { ScreenDefinitions } from '../screenDefinition';

export const LOCKED_SCREENS: ScreenDefinitions = {};
