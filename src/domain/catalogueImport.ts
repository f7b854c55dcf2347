import { getProductFields, groupProductsByCategory } from './catalogue';
import {
  CATEGORY_LIMIT_MESSAGE,
  MAX_CATEGORY_COUNT,
  MAX_PRODUCT_COUNT,
  normaliseName,
  PRODUCT_LIMIT_MESSAGE,
  type ProductFields,
} from './catalogueForms';
import { matchProducts, type StoredProduct } from './catalogueMatching';
import { normaliseSku, type Category, type Product } from './product';

type OptionalFields = Pick<ProductFields, 'sku' | 'categoryName' | 'taxRatePct' | 'active'>;

/** A field is undefined when the file has no column for it, or the cell is blank. */
export interface ImportedFields extends Pick<ProductFields, 'name' | 'priceMinor' | 'isOpenPrice'> {
  sku: string | undefined;
  categoryName: string | undefined;
  taxRatePct: number | undefined;
  active: boolean | undefined;
}

export interface ImportedRow {
  rowNo: number;
  fields: ImportedFields;
}

export interface RowError {
  rowNo: number;
  /** Empty when the row has none. */
  name: string;
  reason: string;
}

export interface PlannedProduct {
  rowNo: number;
  fields: ProductFields;
  /** The stored product that the row matched. Undefined for a new product. */
  match: StoredProduct | undefined;
}

export interface ImportPlan {
  added: PlannedProduct[];
  updated: PlannedProduct[];
  unchanged: PlannedProduct[];
  skipped: RowError[];
}

export function getDefaultFields(defaultTaxRatePct: number): OptionalFields {
  return { sku: null, categoryName: null, taxRatePct: defaultTaxRatePct, active: true };
}

export function mergeFields(fields: ImportedFields, fallback: OptionalFields): ProductFields {
  return {
    ...fields,
    sku: fields.sku ?? fallback.sku,
    categoryName: fields.categoryName ?? fallback.categoryName,
    taxRatePct: fields.taxRatePct ?? fallback.taxRatePct,
    active: fields.active ?? fallback.active,
  };
}

export function listChangedFields(
  previous: ProductFields,
  next: ProductFields,
): (keyof ProductFields)[] {
  const fieldNames = Object.keys(next) as (keyof ProductFields)[];
  return fieldNames.filter((fieldName) => previous[fieldName] !== next[fieldName]);
}

/** Decides what each row does to the catalogue. An import never deletes a product. */
export function planImport(
  file: { rows: readonly ImportedRow[]; rowErrors: readonly RowError[] },
  shop: { products: readonly Product[]; categories: readonly Category[] },
  defaultTaxRatePct: number,
): ImportPlan {
  const storedProducts = groupProductsByCategory(shop.products, shop.categories).flatMap((group) =>
    group.products.map((product) => ({
      id: product.id,
      fields: getProductFields(product, group.category),
    })),
  );
  const matches = matchProducts(file.rows, storedProducts);
  const paddedSkus = indexZeroPaddedSkus(storedProducts);
  const categoryNames = new Map(shop.categories.map(({ name }) => [normaliseName(name), name]));
  const plan: ImportPlan = { added: [], updated: [], unchanged: [], skipped: [...file.rowErrors] };

  function findSkipReason({ fields, match }: PlannedProduct): string | null {
    const isNewCategory =
      fields.categoryName !== null && !categoryNames.has(normaliseName(fields.categoryName));
    if (isNewCategory && categoryNames.size >= MAX_CATEGORY_COUNT) return CATEGORY_LIMIT_MESSAGE;
    if (match) return null;
    if (shop.products.length + plan.added.length >= MAX_PRODUCT_COUNT) return PRODUCT_LIMIT_MESSAGE;
    const paddedSku = paddedSkus.get(getUnpaddedKey(fields));
    return paddedSku && fields.sku?.startsWith('0') === false
      ? `SKU “${fields.sku}” looks like “${paddedSku}” without its leading zeros. Format the column as text.`
      : null;
  }

  for (const row of file.rows) {
    const match = matches.get(row);
    const fields = mergeFields(row.fields, match?.fields ?? getDefaultFields(defaultTaxRatePct));
    const product = { rowNo: row.rowNo, fields, match };
    const reason = findSkipReason(product);
    if (reason) {
      plan.skipped.push({ rowNo: row.rowNo, name: fields.name, reason });
      continue;
    }
    fields.categoryName &&= registerCategoryName(categoryNames, fields.categoryName);
    plan[getOutcome(product)].push(product);
  }
  plan.skipped.sort((a, b) => a.rowNo - b.rowNo);
  return plan;
}

/** The rates that the import introduces, lowest first. They can be a column of tax amounts. */
export function listUnlistedTaxRates(plan: ImportPlan, shopRatesPct: readonly number[]): number[] {
  const ratesPct = [...plan.added, ...plan.updated]
    .filter(({ fields, match }) => fields.taxRatePct !== match?.fields.taxRatePct)
    .map(({ fields }) => fields.taxRatePct);
  return [...new Set(ratesPct)]
    .filter((ratePct) => !shopRatesPct.includes(ratePct))
    .sort((left, right) => left - right);
}

function getOutcome({ fields, match }: PlannedProduct): 'added' | 'updated' | 'unchanged' {
  if (!match) return 'added';
  return listChangedFields(match.fields, fields).length > 0 ? 'updated' : 'unchanged';
}

/** Returns the category's first spelling, so that "DRINKS" does not count as a move from "Drinks". */
function registerCategoryName(categoryNames: Map<string, string>, name: string): string {
  const firstSpelling = categoryNames.get(normaliseName(name)) ?? name;
  categoryNames.set(normaliseName(name), firstSpelling);
  return firstSpelling;
}

/** A spreadsheet drops a numeric SKU's leading zeros, which would add that product a second time. */
function indexZeroPaddedSkus(products: readonly StoredProduct[]): Map<string, string | null> {
  return new Map(
    products
      .filter(({ fields }) => /^0\d+$/.test(fields.sku ?? ''))
      .map(({ fields }) => [getUnpaddedKey(fields), fields.sku]),
  );
}

function getUnpaddedKey({ name, sku }: ProductFields): string {
  return `${normaliseName(name)}\n${normaliseSku(sku ?? '').replace(/^0+/, '')}`;
}
