import { isPaymentBlocking, type Payment } from './payment';
import type { Refund } from './refund';
import { getOwedMinor, type Sale } from './sale';
import type { Timestamp } from './timestamp';

/** Most urgent first. */
const ATTENTION_KINDS = [
  'money_owed',
  'refund_failed',
  'payment_unresolved',
  'refund_pending',
  'payment_abandoned',
  'refund_abandoned',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

/** A payment or refund that a person or the provider still has to settle. */
export interface AttentionItem {
  kind: AttentionKind;
  sale: Sale;
  /** The id of the payment or refund. */
  recordId: string;
  /** The payment itself, or the one that the refund returns. */
  payment: Payment;
  amountMinor: number;
  createdAt: Timestamp;
  /** The provider's explanation of a failure, or the manager's reason for abandoning. */
  note: string | null;
}

export function listAttentionItems(sales: readonly Sale[]): AttentionItem[] {
  return sales
    .flatMap((sale) => sale.payments.flatMap((payment) => listPaymentItems(sale, payment)))
    .sort((a, b) => ATTENTION_KINDS.indexOf(a.kind) - ATTENTION_KINDS.indexOf(b.kind));
}

/** These items stay until a manager acts. The others end when the provider reports. */
export function requiresManager({ kind }: AttentionItem): boolean {
  return kind === 'money_owed' || kind === 'refund_failed';
}

function listPaymentItems(sale: Sale, payment: Payment): AttentionItem[] {
  const items: AttentionItem[] = [];
  const paymentKind = getPaymentKind(sale, payment);
  if (paymentKind) {
    const isOwed = paymentKind === 'money_owed';
    items.push({
      kind: paymentKind,
      sale,
      payment,
      recordId: payment.id,
      amountMinor: isOwed ? getOwedMinor(sale, payment) : payment.amountMinor,
      createdAt: payment.createdAt,
      note: isOwed ? null : (payment.abandonment?.reason ?? null),
    });
  }
  for (const refund of sale.refunds) {
    const kind = refund.paymentId === payment.id ? getRefundKind(refund) : null;
    if (!kind) continue;
    const { id: recordId, amountMinor, createdAt, failure, abandonment } = refund;
    const note = failure?.message ?? abandonment?.reason ?? null;
    items.push({ kind, sale, payment, recordId, amountMinor, createdAt, note });
  }
  return items;
}

function getPaymentKind(sale: Sale, payment: Payment): AttentionKind | null {
  if (getOwedMinor(sale, payment) > 0) return 'money_owed';
  if (payment.resolution !== 'unresolved') return null;
  return isPaymentBlocking(payment) ? 'payment_unresolved' : 'payment_abandoned';
}

function getRefundKind({
  status,
  failure,
  abandonment,
  externalSettlement,
}: Refund): AttentionKind | null {
  if (status === 'pending' && externalSettlement) return null;
  if (status === 'pending') return abandonment ? 'refund_abandoned' : 'refund_pending';
  return failure?.isAcknowledged === false ? 'refund_failed' : null;
}
