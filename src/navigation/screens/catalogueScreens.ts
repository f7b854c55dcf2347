import { ProductEditorScreen } from '../../screens/catalogue/ProductEditorScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const CATALOGUE_SCREENS: ScreenDefinitions = {
  ProductEditor: { component: ProductEditorScreen, isManagerOnly: true },
};
