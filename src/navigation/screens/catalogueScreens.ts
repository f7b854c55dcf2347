import type { ScreenDefinitions } from '../screenDefinition';

export const CATALOGUE_SCREENS: ScreenDefinitions = {};
