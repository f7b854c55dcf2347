import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { BadgeProps } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { formatRelativeDateTime } from '../../domain/dateLabels';
import type { Refund } from '../../domain/refund';
import { listReturnedLines } from '../../domain/refundAmounts';
import type { Sale } from '../../domain/sale';
import { formatLineLabel } from '../../domain/saleLabels';
import { useFormatMoney, useToday } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useStaffFirstName } from '../shared/useStaffFirstName';
import { formatDestination } from './refundLabels';

interface RefundRowProps {
  sale: Sale;
  refund: Refund;
  onPress?: () => void;
}

export function RefundRow({ sale, refund, onPress }: RefundRowProps): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const time = formatRelativeDateTime(refund.createdAt, useToday());
  const staffName = useStaffFirstName(refund.staffId);
  const returnedItems = listReturnedLines(sale, refund.items).map(({ line }) =>
    formatLineLabel(line),
  );
  return (
    <View>
      <ListRow
        title={formatDestination(sale.payments.find(({ id }) => id === refund.paymentId))}
        subtitle={`${time} · ${staffName}`}
        value={formatMoney(-refund.amountMinor)}
        valueTone={refund.status === 'failed' ? 'secondary' : 'primary'}
        badge={getBadge(refund)}
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
      <AppText variant="meta" tone="secondary" style={styles.reason}>
        {returnedItems.length > 0 && `Returned: ${returnedItems.join(', ')}\n`}
        Reason: {refund.reason}
        {refund.externalSettlement && `\nSettled: ${refund.externalSettlement.reason}`}
      </AppText>
    </View>
  );
}

function getBadge({ status, abandonment, externalSettlement }: Refund): BadgeProps {
  if (status === 'completed') return { label: 'Completed', tone: 'success' };
  if (status === 'failed') return { label: 'Failed', tone: 'danger' };
  if (externalSettlement) return { label: 'Settled', tone: 'neutral' };
  return abandonment
    ? { label: 'Abandoned', tone: 'neutral' }
    : { label: 'Pending', tone: 'warning' };
}

const useStyles = createStyles(({ spacing }) => ({
  reason: { marginTop: -spacing.sm, paddingBottom: spacing.gap },
}));
