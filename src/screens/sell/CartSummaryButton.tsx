import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { getItemCount, getPaidMinor } from '../../domain/sale';
import { formatCount } from '../../domain/text';
import { useFormatMoney } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { formatLineNames } from './cartLabels';
import { useOpenCart } from './useOpenCart';

/** One line about the cart, which opens the whole of it on a phone. */
export function CartSummaryButton(): ReactElement {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const cart = useOpenCart();

  if (!cart) {
    return (
      <View style={styles.row}>
        <ShoppingBag size={sizes.icon} color={colors.textSecondary} />
        <AppText tone="secondary" style={styles.detail}>
          Add an item to start a sale
        </AppText>
      </View>
    );
  }
  const itemCount = formatCount(getItemCount(cart), 'item');
  const paidMinor = getPaidMinor(cart);
  return (
    <Touchable
      aria-label={`Current sale, ${itemCount}`}
      onPress={() => navigation.navigate('Cart')}
      style={styles.row}
    >
      <ShoppingBag size={sizes.icon} color={colors.accent} />
      <AppText variant="title" isTabular>
        {itemCount}
      </AppText>
      <AppText
        variant="meta"
        tone={paidMinor > 0 ? 'success' : 'secondary'}
        numberOfLines={1}
        style={styles.detail}
      >
        {paidMinor > 0 ? `${formatMoney(paidMinor)} paid so far` : formatLineNames(cart)}
      </AppText>
      <ChevronUp size={sizes.icon} color={colors.accent} />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.grid,
    // The touch target is taller than the text, and would otherwise widen the footer's gaps.
    marginVertical: -spacing.sm,
  },
  detail: { flex: 1 },
}));
