import type { ReactElement } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';

import type { Category } from '../../domain/product';
import { CategoryRow } from './CategoryRow';

interface CategoryListProps {
  categories: Category[];
  productCounts: Map<string | undefined, number>;
  onMove: (category: Category, targetIndex: number) => void;
  onRename: (category: Category) => void;
  onDelete: (category: Category) => void;
}

export function CategoryList({
  categories,
  productCounts,
  onMove,
  onRename,
  onDelete,
}: CategoryListProps): ReactElement {
  return (
    <DraggableFlatList
      data={categories}
      keyExtractor={({ id }) => id}
      containerStyle={{ flex: 1 }}
      onDragEnd={({ from, to }) => {
        const category = categories[from];
        if (category) onMove(category, to);
      }}
      renderItem={({ item, getIndex, drag }) => (
        <CategoryRow
          category={item}
          index={getIndex() ?? 0}
          categoryCount={categories.length}
          productCount={productCounts.get(item.id) ?? 0}
          startDrag={drag}
          onMove={(targetIndex) => onMove(item, targetIndex)}
          onRename={() => onRename(item)}
          onDelete={() => onDelete(item)}
        />
      )}
    />
  );
}
