import { normaliseName, type ProductFields } from './catalogueForms';
import { normaliseSku } from './product';

export interface StoredProduct {
  id: string;
  fields: ProductFields;
}

interface Candidate {
  fields: Pick<ProductFields, 'name' | 'priceMinor'> &
    Partial<Pick<ProductFields, 'sku' | 'categoryName'>>;
}

type GetKey = (candidate: Candidate) => string;

const getSkuKey: GetKey = ({ fields }) => normaliseSku(fields.sku ?? '');
const getNameKey: GetKey = ({ fields }) => normaliseName(fields.name);
const getCategoryKey: GetKey = ({ fields }) => normaliseName(fields.categoryName ?? '');
const getPriceKey: GetKey = ({ fields }) => String(fields.priceMinor);

/** From strict to loose, so that products with one name each find their own row. */
const NAME_MATCH_KEYS: GetKey[][] = [
  [getNameKey, getCategoryKey, getPriceKey],
  [getNameKey, getCategoryKey],
  [getNameKey, getPriceKey],
  [getNameKey],
];

/**
 * Pairs rows with stored products one to one, in linear time: by SKU, then by name. A row and a
 * product that have different SKUs never match.
 */
export function matchProducts<Row extends Candidate>(
  rows: readonly Row[],
  products: readonly StoredProduct[],
): Map<Row, StoredProduct> {
  const matches = new Map<Row, StoredProduct>();
  const matchedProducts = new Set<StoredProduct>();

  function pairByKeys(
    candidateRows: readonly Row[],
    candidateProducts: StoredProduct[],
    keys: GetKey[],
  ): void {
    const unmatchedRows = candidateRows.filter((row) => !matches.has(row));
    const unmatchedProducts = candidateProducts.filter((product) => !matchedProducts.has(product));
    if (unmatchedRows.length === 0 || unmatchedProducts.length === 0) return;

    const getKey: GetKey = (candidate) => keys.map((getPart) => getPart(candidate)).join('\n');
    const stacks = stackByKey(unmatchedProducts, getKey);
    for (const row of unmatchedRows) {
      const product = stacks.get(getKey(row))?.pop();
      if (!product) continue;
      matches.set(row, product);
      matchedProducts.add(product);
    }
  }

  const rowsWithoutSku = rows.filter((row) => !hasSku(row));
  const productsWithSku = products.filter(hasSku);
  const productsWithoutSku = products.filter((product) => !hasSku(product));
  pairByKeys(rows.filter(hasSku), productsWithSku, [getSkuKey]);
  for (const keys of NAME_MATCH_KEYS) {
    pairByKeys(rowsWithoutSku, productsWithoutSku, keys);
    pairByKeys(rows, productsWithoutSku, keys);
    pairByKeys(rowsWithoutSku, productsWithSku, keys);
  }
  return matches;
}

function hasSku({ fields }: Candidate): boolean {
  return Boolean(fields.sku);
}

/** Each stack pops its products in their original order. */
function stackByKey(products: StoredProduct[], getKey: GetKey): Map<string, StoredProduct[]> {
  const stacks = new Map<string, StoredProduct[]>();
  for (const product of [...products].reverse()) {
    const key = getKey(product);
    const stack = stacks.get(key) ?? [];
    stack.push(product);
    stacks.set(key, stack);
  }
  return stacks;
}
