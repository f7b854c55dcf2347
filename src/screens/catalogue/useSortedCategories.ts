import { useMemo } from 'react';

import { sortCategories } from '../../domain/catalogue';
import type { Category } from '../../domain/product';
import { useShop } from '../../state/useShop';

export function useSortedCategories(): Category[] {
  const categories = useShop((state) => state.categories);
  return useMemo(() => sortCategories(categories), [categories]);
}
