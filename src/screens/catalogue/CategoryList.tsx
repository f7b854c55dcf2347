import { useMemo, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import type { Category } from '../../domain/product';
import { CategoryRow } from './CategoryRow';

/** The default enlarges a dragged row, and the list would clip its outline. */
const CELL_ANIMATIONS = { transform: [] };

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
  // Leaves a sideways swipe to the navigator's back gesture.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([0, 0]),
    [],
  );
  return (
    <ReorderableList
      data={categories}
      keyExtractor={({ id }) => id}
      panGesture={panGesture}
      cellAnimations={CELL_ANIMATIONS}
      onReorder={({ from, to }) => {
        const category = categories[from];
        if (category) onMove(category, to);
      }}
      renderItem={({ item, index }) => (
        <CategoryRow
          category={item}
          index={index}
          categoryCount={categories.length}
          productCount={productCounts.get(item.id) ?? 0}
          onMove={(targetIndex) => onMove(item, targetIndex)}
          onRename={() => onRename(item)}
          onDelete={() => onDelete(item)}
        />
      )}
    />
  );
}
