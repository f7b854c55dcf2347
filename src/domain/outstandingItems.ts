import { z } from 'zod';

import { listAttentionItems, type AttentionKind } from './attention';
import { amountMinorSchema, timestampSchema } from './fields';
import { getAppliedMinor } from './payment';
import { isSaleOpen, type Sale } from './sale';

/** Money whose outcome a shift report cannot state yet. */
export const outstandingItemSchema = z.object({
  kind: z.enum([
    'unresolved_payment',
    'abandoned_payment',
    'part_payment',
    'money_owed',
    'pending_refund',
    'abandoned_refund',
    'failed_refund',
  ]),
  saleId: z.string(),
  receiptNo: z.int().nullable(),
  ledgerId: z.string(),
  amountMinor: amountMinorSchema,
  at: timestampSchema,
});
export type OutstandingItem = z.infer<typeof outstandingItemSchema>;

/** The kinds on the right are stored in Z-reports, so they cannot be renamed. */
const OUTSTANDING_KINDS: Record<AttentionKind, OutstandingItem['kind']> = {
  money_owed: 'money_owed',
  payment_unresolved: 'unresolved_payment',
  payment_abandoned: 'abandoned_payment',
  refund_pending: 'pending_refund',
  refund_abandoned: 'abandoned_refund',
  refund_failed: 'failed_refund',
};

/** The sale's attention items and, while it is open, the money taken towards it. */
export function listOutstandingItems(sale: Sale): OutstandingItem[] {
  const saleFields = { saleId: sale.id, receiptNo: sale.receiptNo };
  const partPayments = sale.payments.filter(
    (payment) => isSaleOpen(sale) && getAppliedMinor(payment) > 0,
  );
  return [
    ...partPayments.map((payment): OutstandingItem => ({
      ...saleFields,
      kind: 'part_payment',
      ledgerId: payment.shiftId,
      amountMinor: getAppliedMinor(payment),
      at: payment.createdAt,
    })),
    ...listAttentionItems([sale]).map(({ kind, recordId, payment, amountMinor, createdAt }) => ({
      ...saleFields,
      kind: OUTSTANDING_KINDS[kind],
      ledgerId: sale.refunds.find(({ id }) => id === recordId)?.ledgerId ?? payment.shiftId,
      amountMinor,
      at: createdAt,
    })),
  ];
}
