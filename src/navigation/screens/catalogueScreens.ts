import { CatalogueImportScreen } from '../../screens/catalogue/CatalogueImportScreen';
import { CatalogueScreen } from '../../screens/catalogue/CatalogueScreen';
import { CategoriesScreen } from '../../screens/catalogue/CategoriesScreen';
import { ProductEditorScreen } from '../../screens/catalogue/ProductEditorScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const CATALOGUE_SCREENS: ScreenDefinitions = {
  Catalogue: { component: CatalogueScreen },
  ProductEditor: { component: ProductEditorScreen, isManagerOnly: true },
  Categories: { component: CategoriesScreen, isManagerOnly: true },
  CatalogueImport: { component: CatalogueImportScreen, isManagerOnly: true },
};
