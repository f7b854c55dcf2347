import { normaliseSku, type Product } from './product';
import { normaliseSearchText } from './text';

interface SearchEntry {
  product: Product;
  text: string;
}

/** A catalogue is immutable, so its index is valid for as long as the array exists. */
const searchIndexes = new WeakMap<readonly Product[], SearchEntry[]>();

/**
 * Returns, in catalogue order, the products whose name or SKU contains every word of `query`.
 * The first search builds an index for the `products` array, so pass the whole catalogue and
 * filter the result.
 */
export function searchProducts(products: readonly Product[], query: string): readonly Product[] {
  const normalisedQuery = normaliseSearchText(query);
  if (normalisedQuery === '') return products;

  let entries = getSearchIndex(products);
  for (const term of normalisedQuery.split(/\s+/)) {
    entries = entries.filter((entry) => entry.text.includes(term));
  }
  return entries.map((entry) => entry.product);
}

/** Builds the index ahead of a search, so that the first keystroke is as fast as the rest. */
export function prepareProductSearch(products: readonly Product[]): void {
  getSearchIndex(products);
}

export function findProductBySku(products: readonly Product[], sku: string): Product | undefined {
  const normalisedSku = normaliseSku(sku);
  return products.find(
    (product) => product.sku !== null && normaliseSku(product.sku) === normalisedSku,
  );
}

/** Whether submitted `text` is a name search and not a scanned code. A number is always a code. */
export function isNameSearch(products: readonly Product[], text: string): boolean {
  return !/^\d+$/.test(text) && searchProducts(products, text).length > 0;
}

function getSearchIndex(products: readonly Product[]): SearchEntry[] {
  let searchIndex = searchIndexes.get(products);
  if (!searchIndex) {
    searchIndex = products.map((product) => ({
      product,
      text: normaliseSearchText(`${product.name} ${product.sku ?? ''}`),
    }));
    searchIndexes.set(products, searchIndex);
  }
  return searchIndex;
}
