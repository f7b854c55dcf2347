import SearchX from 'lucide-react-native/icons/search-x';
import Tags from 'lucide-react-native/icons/tags';
import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { SearchField } from '../../components/SearchField';
import type { Product } from '../../domain/product';
import { prepareProductSearch, searchProducts } from '../../domain/productSearch';
import { useDebouncedSearch } from '../shared/useDebouncedSearch';
import { CatalogueList } from './CatalogueList';
import { createListItems } from './catalogueListItems';
import { useSortedCategories } from './useSortedCategories';

const SEARCH_DEBOUNCE_MS = 150;

export function CatalogueBrowser({ products }: { products: Product[] }): ReactElement {
  const categories = useSortedCategories();
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const query = useDebouncedSearch(searchText, SEARCH_DEBOUNCE_MS).trim();
  // A search covers every category.
  const category = query === '' ? categories.find(({ id }) => id === selectedId) : undefined;
  const items = useMemo(() => {
    const matches = searchProducts(products, query).filter(
      ({ categoryId }) => !category || categoryId === category.id,
    );
    return createListItems(matches, categories);
  }, [products, categories, query, category]);

  function selectCategory(categoryId: string | null): void {
    setSearchText('');
    setSelectedId(categoryId);
  }

  return (
    <>
      <SearchField
        placeholder="Name or SKU"
        label="Search the catalogue"
        value={searchText}
        onChangeText={setSearchText}
        onFocus={() => prepareProductSearch(products)}
      />
      {categories.length > 0 && (
        <PillRow>
          <Pill label="All" isSelected={!category} onPress={() => selectCategory(null)} />
          {categories.map(({ id, name }) => (
            <Pill
              key={id}
              label={name}
              isSelected={id === category?.id}
              onPress={() => selectCategory(id)}
            />
          ))}
        </PillRow>
      )}
      {items.length > 0 ? (
        // The key returns the list to its top when the filter changes.
        <CatalogueList key={category?.id ?? query} items={items} />
      ) : (
        <EmptyState
          icon={category ? Tags : SearchX}
          title={category ? `Nothing in ${category.name}` : 'No matching products'}
          text={
            category ? 'No product has this category yet.' : 'Check the spelling, or try the SKU.'
          }
          action={{
            label: 'Show all products',
            variant: 'secondary',
            onPress: () => selectCategory(null),
          }}
        />
      )}
    </>
  );
}
