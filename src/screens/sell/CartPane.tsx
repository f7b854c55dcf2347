import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { createStyles } from '../../theme/createStyles';
import { CartContents } from './CartContents';
import { CheckoutActions } from './CheckoutActions';
import { ClearCartAction } from './ClearCartAction';
import type { CartEditor } from './useCartEditor';
import { useOpenCart } from './useOpenCart';

export const CART_PANE_WIDTH = 390;

/** The cart beside the grid on a tablet. */
export function CartPane({ editor }: { editor: CartEditor }): ReactElement {
  const styles = useStyles();
  const sale = useOpenCart();
  return (
    <View style={styles.pane}>
      <ScreenHeader title="Current sale" actions={sale && <ClearCartAction sale={sale} />} />
      {sale ? (
        <CartContents sale={sale} editor={editor} />
      ) : (
        <EmptyState
          icon={ShoppingBag}
          tone="neutral"
          title="No items yet"
          text="Add an item to start a sale"
        />
      )}
      <View style={styles.footer}>
        {editor.errorMessage ? <Notice tone="danger" text={editor.errorMessage} /> : null}
        <CheckoutActions />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  pane: { width: CART_PANE_WIDTH, borderLeftWidth: 1, borderColor: colors.border },
  footer: {
    gap: spacing.grid,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
