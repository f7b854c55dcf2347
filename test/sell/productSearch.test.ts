import type { Product } from '../../src/domain/product';
import { findProductBySku, searchProducts } from '../../src/domain/productSearch';

function createProduct(name: string, sku: string | null): Product {
  return {
    id: name,
    name,
    sku,
    priceMinor: 100,
    isOpenPrice: false,
    categoryId: null,
    taxRatePct: 10,
    active: true,
    updatedAt: '2027-01-15T10:00:00.000+00:00',
  };
}

const CATALOGUE = [
  createProduct('Crème brûlée', 'AB-007'),
  createProduct('Flat white', '0042'),
  createProduct('White loaf (large)', null),
];

describe('searchProducts', () => {
  test.each([
    ['ignores case and accents in a name', 'CREME brulee', ['Crème brûlée']],
    ['ignores accents in the query', 'flât', ['Flat white']],
    ['matches part of a SKU', 'ab-0', ['Crème brûlée']],
    ['matches words in any order', 'white flat', ['Flat white']],
    ['keeps the catalogue order', 'white', ['Flat white', 'White loaf (large)']],
    ['treats punctuation as text', '(large', ['White loaf (large)']],
    ['does not match a missing SKU', 'null', []],
  ])('%s', (_title, query, expectedNames) => {
    expect(searchProducts(CATALOGUE, query).map(({ name }) => name)).toEqual(expectedNames);
  });

  test('returns the catalogue for a blank query', () => {
    expect(searchProducts(CATALOGUE, '  ')).toBe(CATALOGUE);
  });

  test('indexes a catalogue once for all its searches', () => {
    const product = createProduct('Scone', null);
    const readName = jest.fn(() => 'Scone');
    const catalogue = [Object.defineProperty(product, 'name', { get: readName })];

    for (const query of ['s', 'sc', 'sco']) searchProducts(catalogue, query);

    expect(readName).toHaveBeenCalledTimes(1);
  });

  test('finds a product that was added after an earlier search', () => {
    searchProducts(CATALOGUE, 'scone');
    expect(searchProducts([...CATALOGUE, createProduct('Scone', null)], 'scone')).toHaveLength(1);
  });
});

describe('findProductBySku', () => {
  test('ignores case and surrounding spaces', () => {
    expect(findProductBySku(CATALOGUE, ' ab-007 ')?.name).toBe('Crème brûlée');
  });

  test('treats leading zeros as significant', () => {
    expect(findProductBySku(CATALOGUE, '42')).toBeUndefined();
  });
});
