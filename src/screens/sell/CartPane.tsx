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
import { KeypadAmountRow } from './KeypadAmountRow';
import type { CartEditor } from './useCartEditor';
import { useOpenCart } from './useOpenCart';

export const CART_PANE_WIDTH = 390;

interface CartPaneProps {
  editor: CartEditor;
  keypadAmountMinor: number;
}

/** The cart beside the grid on a tablet. */
export function CartPane({ editor, keypadAmountMinor }: CartPaneProps): ReactElement {
  const styles = useStyles();
  const sale = useOpenCart();
  const hasKeypadAmount = keypadAmountMinor > 0;
  return (
    <View style={styles.pane}>
      <ScreenHeader title="Current sale" actions={sale && <ClearCartAction sale={sale} />} />
      {sale ? (
        <CartContents sale={sale} editor={editor} hasKeypadAmount={hasKeypadAmount} />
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
        {hasKeypadAmount && <KeypadAmountRow amountMinor={keypadAmountMinor} />}
        <CheckoutActions hasKeypadAmount={hasKeypadAmount} />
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
