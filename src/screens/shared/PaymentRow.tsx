import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';

import type { BadgeProps } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { ENTRY_MODE_LABELS, formatCardLabel } from '../../domain/card';
import { PAYMENT_METHOD_LABELS, type Payment } from '../../domain/payment';
import { useFormatMoney } from '../../state/useShop';
import { useUnscaledWidth } from '../../theme/useUnscaledWidth';
import { ENTRY_MODE_ICONS } from './entryModeIcons';

interface PaymentRowProps {
  payment: Payment;
  /** Pass false where the screen already shows this amount. */
  isAmountShown?: boolean;
}

/** Below this width, in unscaled points, the card's details need the width of the "Approved" badge. */
const APPROVED_BADGE_MIN_WIDTH = 360;

const CLOSE_REASON_LABELS: Record<NonNullable<Payment['closeReason']>, string> = {
  seller: 'Cancelled at the till',
  buyer: 'Cancelled on the terminal',
  timeout: 'No card was presented in time',
  not_created: 'Never reached the terminal',
  rejected: 'The terminal couldn’t take it',
};

export function PaymentRow({ payment, isAmountShown = true }: PaymentRowProps): ReactElement {
  const formatMoney = useFormatMoney();
  const badge = getBadge(payment);
  const isCash = payment.method === 'cash';
  const hasCardDetails = !isCash && payment.status === 'approved';
  const isNarrow = useUnscaledWidth() < APPROVED_BADGE_MIN_WIDTH;

  return (
    <ListRow
      icon={isCash ? Banknote : ENTRY_MODE_ICONS[payment.entryMode ?? 'other']}
      iconTone={badge.tone}
      title={hasCardDetails ? formatCardLabel(payment) : PAYMENT_METHOD_LABELS[payment.method]}
      subtitle={isCash ? describeCash(payment, formatMoney) : describeCard(payment)}
      value={isAmountShown ? formatMoney(payment.amountMinor) : undefined}
      valueTone={payment.status === 'approved' ? 'primary' : 'secondary'}
      badge={hasCardDetails && isNarrow && !isAmountShown ? undefined : badge}
    />
  );
}

function getBadge(payment: Payment): BadgeProps {
  if (payment.method === 'cash') return { label: 'Paid', tone: 'success' };
  if (payment.status === 'approved') return { label: 'Approved', tone: 'success' };
  if (payment.abandonment) return { label: 'Abandoned', tone: 'neutral' };
  if (payment.resolution === 'unresolved') return { label: 'Checking', tone: 'warning' };
  if (payment.status === 'declined') return { label: 'Declined', tone: 'danger' };
  return { label: 'Cancelled', tone: 'neutral' };
}

function describeCash(payment: Payment, formatMoney: (amountMinor: number) => string): string {
  const { tenderedMinor, changeMinor } = payment;
  if (!tenderedMinor || !changeMinor) return 'No change';
  return `${formatMoney(tenderedMinor)} received · ${formatMoney(changeMinor)} change`;
}

function describeCard(payment: Payment): string {
  const { entryMode, authCode, declineReason, closeReason, abandonment } = payment;
  if (payment.status === 'approved') {
    return [ENTRY_MODE_LABELS[entryMode ?? 'other'], authCode && `Auth\u00A0${authCode}`]
      .filter(Boolean)
      .join(' · ');
  }
  if (abandonment) return abandonment.reason;
  if (closeReason === null) return declineReason ?? 'No result from the terminal yet';
  return declineReason ?? payment.rejectionMessage ?? CLOSE_REASON_LABELS[closeReason];
}
