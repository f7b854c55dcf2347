import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Banknote from 'lucide-react-native/icons/banknote';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardRow } from '../../components/CardRow';
import { Notice } from '../../components/Notice';
import {
  getPaidMinor,
  isSaleEditable,
  isSaleCashOnly,
  type Sale,
  type SaleLine,
} from '../../domain/sale';
import { useServices } from '../../state/ServicesProvider';
import { createStyles } from '../../theme/createStyles';
import { CartLineRow } from './CartLineRow';
import { CartShortcuts } from './CartShortcuts';
import { CartTotals } from './CartTotals';
import { DiscountSheet } from './DiscountSheet';
import { LineSheet } from './LineSheet';
import type { CartEditor } from './useCartEditor';
import { useModalState } from './useModalState';

interface CartContentsProps {
  sale: Sale;
  editor: CartEditor;
  /** Hides the shortcuts, because Split and Save would omit the amount on the keypad. */
  hasKeypadAmount?: boolean;
}

export function CartContents({
  sale,
  editor,
  hasKeypadAmount = false,
}: CartContentsProps): ReactElement {
  const styles = useStyles();
  const { cart } = useServices();
  const [editedLine, setEditedLine] = useModalState<SaleLine>();
  const [openSheet, setOpenSheet] = useModalState<'discount'>();
  const listRef = useRef<FlashListRef<SaleLine>>(null);
  const lineCount = sale.lines.length;
  const previousLineCountRef = useRef(lineCount);

  // Beside the grid, a line that is added to a long cart would otherwise be outside the viewport.
  useEffect(() => {
    if (lineCount > previousLineCountRef.current) listRef.current?.scrollToEnd();
    previousLineCountRef.current = lineCount;
  }, [lineCount]);

  return (
    <View style={styles.contents}>
      <FlashList
        ref={listRef}
        data={sale.lines}
        keyExtractor={(line) => line.id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<CartNotice sale={sale} />}
        renderItem={({ item: line, index }) => (
          <CardRow isFirst={index === 0} isLast={index === lineCount - 1}>
            <CartLineRow
              line={line}
              isEditable={isSaleEditable(sale)}
              onPress={() => setEditedLine(line)}
              onQuantityChange={(qty) => editor.applyEdit(() => cart.setLineQuantity(line.id, qty))}
            />
          </CardRow>
        )}
        ListFooterComponent={
          <View style={styles.summary}>
            {!hasKeypadAmount && (
              <CartShortcuts sale={sale} onDiscountPress={() => setOpenSheet('discount')} />
            )}
            <CartTotals sale={sale} />
          </View>
        }
      />
      {editedLine && (
        <LineSheet line={editedLine} editor={editor} onClose={() => setEditedLine(null)} />
      )}
      {openSheet && (
        <DiscountSheet sale={sale} editor={editor} onClose={() => setOpenSheet(null)} />
      )}
    </View>
  );
}

function CartNotice({ sale }: { sale: Sale }): ReactElement | null {
  const styles = useStyles();
  const isPartPaid = getPaidMinor(sale) > 0;
  if (!isPartPaid && !isSaleCashOnly(sale)) return null;
  return (
    <View style={styles.notice}>
      {isPartPaid ? (
        <Notice
          icon={Lock}
          title="Part paid"
          text="The items can’t change now. Take the rest, or cancel the sale."
        />
      ) : (
        <Notice
          icon={Banknote}
          title="Cash only"
          text="This replaces a sale whose card payment couldn’t be confirmed, so it can’t take a card."
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  contents: { flex: 1 },
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.gap },
  notice: { paddingBottom: spacing.gap },
  summary: { gap: 6, paddingTop: 6 },
}));
