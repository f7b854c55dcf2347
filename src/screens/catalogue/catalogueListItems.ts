import { groupProductsByCategory } from '../../domain/catalogue';
import type { Category, Product } from '../../domain/product';
import { NO_CATEGORY_LABEL } from './catalogueLabels';

export type CatalogueListItem =
  | { kind: 'heading'; key: string; title: string; productCount: number }
  | {
      kind: 'product';
      key: string;
      product: Product;
      categoryIndex: number | null;
      isFirst: boolean;
      isLast: boolean;
    };

/** A heading and its products for each category that has any of `products`. */
export function createListItems(
  products: readonly Product[],
  categories: readonly Category[],
): CatalogueListItem[] {
  return groupProductsByCategory(products, categories).flatMap((group, groupIndex) => {
    const productCount = group.products.length;
    if (productCount === 0) return [];
    const heading: CatalogueListItem = {
      kind: 'heading',
      key: group.category?.id ?? 'uncategorised',
      title: group.category?.name ?? NO_CATEGORY_LABEL,
      productCount,
    };
    const rows = group.products.map((product, index): CatalogueListItem => ({
      kind: 'product',
      key: product.id,
      product,
      categoryIndex: group.category ? groupIndex : null,
      isFirst: index === 0,
      isLast: index === productCount - 1,
    }));
    return [heading, ...rows];
  });
}
