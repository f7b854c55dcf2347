import { z } from 'zod';

import { amountMinorSchema, timestampSchema } from './fields';
import { getAppliedMinor, isPaymentBlocking, type Payment } from './payment';
import type { Refund } from './refund';
import { getOwedMinor, isSaleOpen, type Sale } from './sale';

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

export function listOutstandingItems(sale: Sale): OutstandingItem[] {
  return [
    ...sale.payments.flatMap((payment) => listPaymentItems(sale, payment)),
    ...sale.refunds.flatMap((refund) => listRefundItems(sale, refund)),
  ];
}

function listPaymentItems(sale: Sale, payment: Payment): OutstandingItem[] {
  const createItem = (kind: OutstandingItem['kind'], amountMinor: number): OutstandingItem => ({
    kind,
    saleId: sale.id,
    receiptNo: sale.receiptNo,
    ledgerId: payment.shiftId,
    amountMinor,
    at: payment.createdAt,
  });
  if (isPaymentBlocking(payment)) return [createItem('unresolved_payment', payment.requestedMinor)];
  if (payment.abandonment && payment.resolution !== 'final')
    return [createItem('abandoned_payment', payment.requestedMinor)];
  return [
    createItem('part_payment', isSaleOpen(sale) ? getAppliedMinor(payment) : 0),
    createItem('money_owed', getOwedMinor(sale, payment)),
  ].filter(({ amountMinor }) => amountMinor > 0);
}

function listRefundItems(sale: Sale, refund: Refund): OutstandingItem[] {
  const { ledgerId, amountMinor, createdAt: at } = refund;
  const fields = { saleId: sale.id, receiptNo: sale.receiptNo, ledgerId, amountMinor, at };
  if (refund.status === 'pending')
    return [{ ...fields, kind: refund.abandonment ? 'abandoned_refund' : 'pending_refund' }];
  return refund.failure?.isAcknowledged === false ? [{ ...fields, kind: 'failed_refund' }] : [];
}
