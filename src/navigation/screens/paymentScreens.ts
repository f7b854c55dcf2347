import type { ScreenDefinitions } from '../screenDefinition';

export const PAYMENT_SCREENS: ScreenDefinitions = {};
