import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { IconComponent } from '../../components/IconComponent';
import type { AttentionItem, AttentionKind } from '../../domain/attention';
import { formatCount } from '../../domain/text';
import type { Tone } from '../../theme/theme';

interface AttentionContent {
  icon: IconComponent;
  tone: Tone;
  title: string;
  /** Follows a count of 1, and any other count. */
  countLabels: [singular: string, plural: string];
}

export const ATTENTION_CONTENT: Record<AttentionKind, AttentionContent> = {
  money_owed: {
    icon: HandCoins,
    tone: 'warning',
    title: 'Owed to a customer',
    countLabels: ['customer is owed money', 'customers are owed money'],
  },
  refund_failed: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'Refund failed',
    countLabels: ['refund failed', 'refunds failed'],
  },
  payment_unresolved: {
    icon: RefreshCw,
    tone: 'warning',
    title: 'Payment being checked',
    countLabels: ['payment is being checked', 'payments are being checked'],
  },
  refund_pending: {
    icon: Clock,
    tone: 'warning',
    title: 'Refund pending',
    countLabels: ['refund is pending', 'refunds are pending'],
  },
  payment_abandoned: {
    icon: CircleQuestionMark,
    tone: 'neutral',
    title: 'Payment abandoned',
    countLabels: ['payment was abandoned', 'payments were abandoned'],
  },
  refund_abandoned: {
    icon: CircleQuestionMark,
    tone: 'neutral',
    title: 'Refund abandoned',
    countLabels: ['refund was abandoned', 'refunds were abandoned'],
  },
};

/** Example: "2 refunds failed". */
export function formatAttentionCount(kind: AttentionKind, count: number): string {
  return formatCount(count, ...ATTENTION_CONTENT[kind].countLabels);
}

export const RESTORED_PAYMENT_WARNING =
  'This payment came from a backup. The sale may have been finished or refunded on the old device, so the customer may be owed nothing.';

/** What happened, then what to do. */
export function explainAttentionItem({ kind, sale, payment, note }: AttentionItem): string {
  switch (kind) {
    case 'money_owed':
      if (payment.isRestored)
        return `${RESTORED_PAYMENT_WARNING} Check first. If they had their goods, mark it as settled.`;
      return sale.status === 'voided'
        ? 'The card was charged, but the sale was cancelled. The customer needs this money back.'
        : 'The card was charged for more than the sale needed. The customer needs this money back.';
    case 'refund_failed':
      return `${note} The customer hasn’t had this money back. Agree with them how to return it.`;
    case 'payment_unresolved':
      return 'The terminal hasn’t confirmed the result. Don’t charge again: Tillway keeps checking.';
    case 'refund_pending':
      return 'The payment provider hasn’t confirmed it yet. Don’t refund again: Tillway keeps checking.';
    case 'payment_abandoned':
      return `Reason: ${note}\nTillway keeps checking. If the card was charged, the money will show here as owed.`;
    case 'refund_abandoned':
      return `Reason: ${note}\nIt won’t be sent again. Check with your payment provider that the customer was refunded, then mark it as settled.`;
  }
}
