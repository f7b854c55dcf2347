import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { sortCategories } from '../../domain/catalogue';
import type { Category, Product } from '../../domain/product';
import { searchProducts } from '../../domain/productSearch';
import { useShop } from '../../state/useShop';
import { useDebouncedSearch } from '../shared/useDebouncedSearch';

const SEARCH_DEBOUNCE_MS = 150;

export interface ProductFilter {
  searchText: string;
  setSearchText: (text: string) => void;
  /** The search that `products` reflects. */
  query: string;
  /** In display order. */
  categories: Category[];
  /** Null selects every category. */
  categoryId: string | null;
  selectCategory: (categoryId: string | null) => void;
  products: Product[];
}

/** Selects the active products to show. A search covers every category. */
export function useProductFilter(): ProductFilter {
  const catalogue = useShop((state) => state.products);
  const storedCategories = useShop((state) => state.categories);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedSearch(searchText, SEARCH_DEBOUNCE_MS).trim();
  const [selectedCategoryId, setSelectedCategoryId] = useState<string | null>(null);
  // Otherwise the next customer's sale would begin with this one's search results.
  useFocusEffect(useCallback(() => () => setSearchText(''), []));

  const categories = useMemo(() => sortCategories(storedCategories), [storedCategories]);
  const hasCategory = query === '' && categories.some(({ id }) => id === selectedCategoryId);
  const categoryId = hasCategory ? selectedCategoryId : null;
  const products = useMemo(
    () =>
      searchProducts(catalogue, query).filter(
        (product) => product.active && (categoryId === null || product.categoryId === categoryId),
      ),
    [catalogue, query, categoryId],
  );

  function selectCategory(nextCategoryId: string | null): void {
    setSearchText('');
    setSelectedCategoryId(nextCategoryId);
  }

  return { searchText, setSearchText, query, categories, categoryId, selectCategory, products };
}
