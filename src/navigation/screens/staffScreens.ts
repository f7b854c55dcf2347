import type { ScreenDefinitions } from '../screenDefinition';

export const STAFF_SCREENS: ScreenDefinitions = {};
