import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Category, Product } from '../../domain/product';
import { createStyles } from '../../theme/createStyles';
import { ProductTile } from './ProductTile';

interface ProductGridProps {
  products: readonly Product[];
  /** In display order, which decides each category's colour. */
  categories: readonly Category[];
  columnCount: number;
  onSelect: (product: Product) => void;
}

export const ProductGrid = memo(function ProductGrid({
  products,
  categories,
  columnCount,
  onSelect,
}: ProductGridProps): ReactElement {
  const styles = useStyles();
  const renderTile = useCallback<ListRenderItem<Product>>(
    ({ item }) => (
      <ProductTile
        product={item}
        categoryIndex={categories.findIndex(({ id }) => id === item.categoryId)}
        onPress={onSelect}
      />
    ),
    [categories, onSelect],
  );

  return (
    <View style={styles.grid}>
      <FlashList
        data={products}
        numColumns={columnCount}
        keyExtractor={(product) => product.id}
        renderItem={renderTile}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  // Each tile has a margin of half the gap between tiles.
  grid: { flex: 1, marginHorizontal: -spacing.gutter, marginTop: -spacing.grid / 2 },
  content: { paddingHorizontal: spacing.gutter - spacing.grid / 2, paddingBottom: spacing.sm },
}));
