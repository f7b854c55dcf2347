import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { InitialsTile } from '../../components/InitialsTile';
import { Touchable } from '../../components/Touchable';
import { sumBy } from '../../domain/arithmetic';
import type { Product } from '../../domain/product';
import { formatInteger } from '../../domain/text';
import { useFormatMoney, useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';

interface ProductTileProps {
  product: Product;
  categoryIndex: number | null;
  onPress: (product: Product) => void;
}

/** Subscribes to its own quantity, so an edit to the cart renders no other tile. */
export const ProductTile = memo(function ProductTile({
  product,
  categoryIndex,
  onPress,
}: ProductTileProps): ReactElement {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const formatMoney = useFormatMoney();
  const quantity = useShop(({ cart }) =>
    sumBy(cart?.lines ?? [], (line) => (line.productId === product.id ? line.qty : 0)),
  );
  const price = product.isOpenPrice ? 'Enter price' : formatMoney(product.priceMinor);
  const isInCart = quantity > 0;

  return (
    <Touchable
      aria-label={`${product.name}, ${price}${isInCart ? `, ${quantity} in sale` : ''}`}
      onPress={() => onPress(product)}
      style={[styles.tile, isNarrowWindow && styles.narrowTile, isInCart && styles.selected]}
    >
      <View style={styles.header}>
        <InitialsTile name={product.name} categoryIndex={categoryIndex} />
        {isInCart && (
          <View style={styles.quantity}>
            <AppText variant="label" tone="onButton" isTabular maxFontSizeMultiplier={1.3}>
              {formatInteger(quantity)}
            </AppText>
          </View>
        )}
      </View>
      <View>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {product.name}
        </AppText>
        <AppText tone="secondary" isTabular>
          {price}
        </AppText>
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    margin: spacing.grid / 2,
    padding: spacing.gap,
    paddingBottom: spacing.grid,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrowTile: { paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  quantity: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.buttonPrimary,
  },
}));
