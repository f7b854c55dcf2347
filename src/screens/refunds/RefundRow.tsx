import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import type { BadgeProps } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { formatRelativeDateTime } from '../../domain/dateLabels';
import type { Refund } from '../../domain/refund';
import type { Sale } from '../../domain/sale';
import { getStaffName } from '../../domain/staff';
import { getFirstName } from '../../domain/text';
import { useFormatMoney, useShop, useToday } from '../../state/useShop';
import { formatDestination } from './refundLabels';

interface RefundRowProps {
  sale: Sale;
  refund: Refund;
  onPress?: () => void;
}

export function RefundRow({ sale, refund, onPress }: RefundRowProps): ReactElement {
  const formatMoney = useFormatMoney();
  const time = formatRelativeDateTime(refund.createdAt, useToday());
  const staffName = useShop(({ staff }) => getFirstName(getStaffName(staff, refund.staffId)));
  const badge = getBadge(refund);
  return (
    <ListRow
      icon={Undo2}
      iconTone={badge.tone}
      title={formatDestination(sale.payments.find(({ id }) => id === refund.paymentId))}
      subtitle={`${refund.reason}\n${time} · ${staffName}`}
      value={formatMoney(-refund.amountMinor)}
      valueTone={refund.status === 'failed' ? 'secondary' : 'primary'}
      badge={badge}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

function getBadge({ status, abandonment }: Refund): BadgeProps {
  if (status === 'completed') return { label: 'Completed', tone: 'success' };
  if (status === 'failed') return { label: 'Failed', tone: 'danger' };
  return abandonment
    ? { label: 'Abandoned', tone: 'neutral' }
    : { label: 'Pending', tone: 'warning' };
}
