import type { ProductFields } from './catalogueForms';
import type { Category, Product } from './product';

export interface CategoryGroup {
  /** Null for the products without a category. */
  category: Category | null;
  products: Product[];
}

export function sortCategories(categories: readonly Category[]): Category[] {
  return [...categories].sort((a, b) => a.sortIndex - b.sortIndex);
}

/** Returns the categories in display order, with `moved` at `targetIndex` or the nearest end. */
export function moveCategory(
  categories: readonly Category[],
  moved: Category,
  targetIndex: number,
): Category[] {
  const reordered = sortCategories(categories).filter(({ id }) => id !== moved.id);
  reordered.splice(Math.max(0, targetIndex), 0, moved);
  return reordered.map((category, sortIndex) => ({ ...category, sortIndex }));
}

/** One group per category in display order, empty or not, and last the products without one. */
export function groupProductsByCategory(
  products: readonly Product[],
  categories: readonly Category[],
): CategoryGroup[] {
  const groupsById = new Map<string | null, CategoryGroup>(
    sortCategories(categories).map((category) => [category.id, { category, products: [] }]),
  );
  const uncategorised: CategoryGroup = { category: null, products: [] };
  for (const product of products) {
    (groupsById.get(product.categoryId) ?? uncategorised).products.push(product);
  }
  return [...groupsById.values(), uncategorised];
}

export function getProductFields(product: Product, category?: Category | null): ProductFields {
  const { name, priceMinor, isOpenPrice, sku, taxRatePct, active } = product;
  const categoryName = category?.name ?? null;
  return { name, priceMinor, isOpenPrice, sku, categoryName, taxRatePct, active };
}

/** Each product's fields, in the order of `groupProductsByCategory`. */
export function listProductFields(
  products: readonly Product[],
  categories: readonly Category[],
): ProductFields[] {
  return groupProductsByCategory(products, categories).flatMap((group) =>
    group.products.map((product) => getProductFields(product, group.category)),
  );
}
