import { CartScreen } from '../../screens/sell/CartScreen';
import { OpenSalesScreen } from '../../screens/sell/OpenSalesScreen';
import { SellScreen } from '../../screens/sell/SellScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const SELLING_SCREENS: ScreenDefinitions = {
  Sell: { component: SellScreen },
  Cart: { component: CartScreen, options: { animation: 'slide_from_bottom' } },
  OpenSales: { component: OpenSalesScreen },
};
