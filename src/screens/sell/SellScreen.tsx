import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { useShop } from '../../state/useShop';
import { useIsTablet } from '../../theme/useIsTablet';
import { ManagerAlert } from '../refunds/ManagerAlert';
import { CartBar } from './CartBar';
import { CART_PANE_WIDTH, CartPane } from './CartPane';
import { EmptyCatalogue } from './EmptyCatalogue';
import { ProductBrowser } from './ProductBrowser';
import { SellHeader } from './SellHeader';
import { useCartEditor } from './useCartEditor';
import { useCartRouting } from './useCartRouting';
import { useKeypadItem } from './useKeypadItem';

const TILE_MIN_WIDTH = 180;
const MIN_COLUMN_COUNT = 2;

/** Does not subscribe to the cart: the parts that show it do, so an edit renders only them. */
export function SellScreen(): ReactElement {
  useCartRouting();
  const editor = useCartEditor();
  const isTablet = useIsTablet();
  const products = useShop((state) => state.products);
  const hasActiveProducts = products.some(({ active }) => active);
  const [keypadItem, setKeypadItem] = useKeypadItem();
  const keypadAmountMinor = hasActiveProducts ? 0 : keypadItem.amountMinor;
  // The estimate serves the first render. Insets can make the measured width smaller.
  const estimatedWidth = useWindowDimensions().width - (isTablet ? CART_PANE_WIDTH : 0);
  const [gridWidth, setGridWidth] = useState(estimatedWidth);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / TILE_MIN_WIDTH));

  return (
    <Screen
      isScrollable={false}
      isPadded={false}
      isFullWidth
      hasFooterBorder
      footer={
        !isTablet && (
          <CartBar errorMessage={editor.errorMessage} keypadAmountMinor={keypadAmountMinor} />
        )
      }
    >
      <View style={styles.panes}>
        <View
          style={styles.products}
          onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
        >
          <SellHeader />
          <ManagerAlert />
          {hasActiveProducts ? (
            <ProductBrowser columnCount={columnCount} editor={editor} />
          ) : (
            <EmptyCatalogue
              item={keypadItem}
              onChange={setKeypadItem}
              applyEdit={editor.applyEdit}
            />
          )}
        </View>
        {isTablet && <CartPane editor={editor} keypadAmountMinor={keypadAmountMinor} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  products: { flex: 1 },
});
