import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useFormatMoney } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

/** Says why Cash and Charge are disabled while the keypad holds `amountMinor`. */
export function KeypadAmountRow({ amountMinor }: { amountMinor: number }): ReactElement {
  const styles = useStyles();
  const { sizes, tones } = useTheme();
  const formatMoney = useFormatMoney();
  return (
    <View accessible role="status" style={styles.row}>
      <Info size={sizes.icon} color={tones.warning.color} />
      <AppText tone="warning" style={styles.message}>
        {`Add or delete the ${formatMoney(amountMinor)} first`}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  // As tall as the CartSummaryButton that it replaces, so the keys do not move during typing.
  row: {
    minHeight: sizes.touchTarget - 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.grid,
  },
  message: { flex: 1 },
}));
