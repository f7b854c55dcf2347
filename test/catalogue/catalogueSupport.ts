import { listProductFields } from '../../src/domain/catalogue';
import type { ProductForm } from '../../src/domain/catalogueForms';
import { createTestShop, type TestShop } from '../support/TestShop';

export function createEmptyShop(currency = 'EUR') {
  return createTestShop({ productCount: 0, currency });
}

export function createProductForm(fields: Partial<ProductForm> = {}): ProductForm {
  return {
    name: 'Bun',
    priceMinor: 250,
    isOpenPrice: false,
    sku: '',
    categoryName: null,
    taxRatePct: '21',
    active: true,
    ...fields,
  };
}

export function listCatalogue({ state }: TestShop) {
  return listProductFields(state.products, state.categories);
}

export async function importCsv({ services: { catalogueFiles } }: TestShop, csvText: string) {
  const { parsed } = await catalogueFiles.previewImport(csvText);
  return catalogueFiles.commitImport(parsed);
}
