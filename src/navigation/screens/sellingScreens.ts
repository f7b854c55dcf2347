import type { ScreenDefinitions } from '../screenDefinition';

export const SELLING_SCREENS: ScreenDefinitions = {};
