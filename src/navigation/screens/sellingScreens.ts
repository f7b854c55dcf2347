import { SellScreen } from '../../screens/sell/SellScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const SELLING_SCREENS: ScreenDefinitions = { Sell: { component: SellScreen } };
