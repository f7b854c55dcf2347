import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { Touchable } from '../../components/Touchable';
import { calculateLineAmount } from '../../domain/pricing';
import type { SaleLine } from '../../domain/sale';
import { formatLineDiscount, formatLineLabel } from '../../domain/saleLabels';
import { useCurrency, useFormatMoney } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';

interface CartLineRowProps {
  line: SaleLine;
  isEditable: boolean;
  onPress: () => void;
  onQuantityChange: (quantity: number) => void;
}

/** A longer name takes the row's full width, with the stepper below it. */
const INLINE_NAME_MAX_LENGTH = 28;

export function CartLineRow({
  line,
  isEditable,
  onPress,
  onQuantityChange,
}: CartLineRowProps): ReactElement {
  const styles = useStyles();
  const currency = useCurrency();
  const formatMoney = useFormatMoney();
  const isNameFullWidth = useIsNarrowWindow() || line.name.length > INLINE_NAME_MAX_LENGTH;
  const amount = formatMoney(calculateLineAmount(line));
  const unitPrice = formatMoney(line.unitPriceMinor);
  const discountSize = formatLineDiscount(line, currency);
  const detail = line.discount ? (
    <>
      {unitPrice} ·{' '}
      <AppText variant="meta" tone="success">
        {`${discountSize}\u00A0off`}
      </AppText>
    </>
  ) : (
    `${unitPrice} each`
  );

  if (!isEditable)
    return <ListRow title={formatLineLabel(line)} subtitle={detail} value={amount} />;
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Edit ${line.name}, ${unitPrice} each${line.discount ? `, ${discountSize} off` : ''}`}
        onPress={onPress}
        style={[styles.name, isNameFullWidth && styles.fullWidthName]}
      >
        <AppText variant="bodyStrong">{line.name}</AppText>
        <AppText variant="meta" tone="secondary">
          {detail}
        </AppText>
      </Touchable>
      <View style={styles.controls}>
        <Stepper itemName={line.name} value={line.qty} onChange={onQuantityChange} />
        <AppText variant="bodyStrong" align="right" isTabular style={styles.amount}>
          {amount}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.gap,
  },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 84,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 1,
  },
  fullWidthName: { flexBasis: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amount: { minWidth: 56 },
}));
