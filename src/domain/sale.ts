import { z } from 'zod';

import { sumBy } from './arithmetic';
import { replaceById } from './collections';
import { amountMinorSchema, percentSchema, postingSchema, timestampSchema } from './fields';
import { getAppliedMinor, isPaymentBlocking, paymentSchema, type Payment } from './payment';
import { calculateSaleTotals, groupByTaxRate, type TaxedAmount } from './pricing';
import { isRefundActive, refundSchema, type Refund } from './refund';

export const discountSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('amount'), amountMinor: amountMinorSchema }),
  z.object({ kind: z.literal('percent'), percent: percentSchema }),
]);

const saleLineSchema = z.object({
  id: z.string(),
  saleId: z.string(),
  productId: z.string().nullable(),
  name: z.string(),
  unitPriceMinor: amountMinorSchema,
  qty: z.int().positive(),
  /** What the cashier chose. `lineDiscountMinor` is its current value. */
  discount: discountSchema.nullable(),
  lineDiscountMinor: amountMinorSchema,
  taxRatePct: percentSchema,
});
export type SaleLine = z.infer<typeof saleLineSchema>;

export const saleSchema = z.object({
  /** A decimal number that increases with each sale. */
  id: z.string().regex(/^\d+$/),
  /** Null until the sale is paid, so that the sequence has no gaps. */
  receiptNo: z.int().positive().nullable(),
  /** Null until the first payment attempt. */
  shiftId: z.string().nullable(),
  /** Who made the latest payment attempt or, before that, who began the sale. */
  staffId: z.string(),
  status: z.enum(['draft', 'pending', 'paid', 'partially_refunded', 'refunded', 'voided']),
  /** Counts the edits to `lines` and `discount`. */
  revision: z.int(),
  /** On the copy of a sale whose card payment could not be resolved, the id of the voided original. */
  originalSaleId: z.string().nullable(),
  lines: z.array(saleLineSchema),
  /** What the cashier chose. `discountMinor` is its current value. */
  discount: discountSchema.nullable(),
  subtotalMinor: amountMinorSchema,
  discountMinor: amountMinorSchema,
  taxMinor: amountMinorSchema,
  totalMinor: amountMinorSchema,
  payments: z.array(paymentSchema),
  refunds: z.array(refundSchema),
  createdAt: timestampSchema,
  paidAt: timestampSchema.nullable(),
  /** Set when the sale is paid or voided. `sequenceNo` is its index in the history. */
  closure: postingSchema.extend({ sequenceNo: z.int().nonnegative() }).nullable(),
});
export type Sale = z.infer<typeof saleSchema>;
export type SaleStatus = Sale['status'];

export function isSaleOpen(sale: Sale): boolean {
  return sale.status === 'draft' || sale.status === 'pending';
}

/** A copy takes no card, because the card payment of its original can still be approved. */
export function isSaleCashOnly(sale: Sale): boolean {
  return sale.originalSaleId !== null;
}

export function getPaidMinor(sale: Sale): number {
  return sumBy(sale.payments, getAppliedMinor);
}

export function getPaidMinorByMethod(sale: Sale, method: Payment['method']): number {
  return sumBy(
    sale.payments.filter((payment) => payment.method === method),
    getAppliedMinor,
  );
}

export function getDueMinor(sale: Sale): number {
  return sale.totalMinor - getPaidMinor(sale);
}

export function findBlockingPayment(sale: Sale): Payment | undefined {
  return sale.payments.find(isPaymentBlocking);
}

export function isSaleEditable(sale: Sale): boolean {
  return isSaleOpen(sale) && getPaidMinor(sale) === 0 && !findBlockingPayment(sale);
}

export function getItemCount(sale: Sale): number {
  return sumBy(sale.lines, (line) => line.qty);
}

export function listTaxByRate(sale: Sale): TaxedAmount[] {
  return groupByTaxRate(calculateSaleTotals(sale.lines, sale.discountMinor).lineTotals);
}

/** Pending and completed refunds. A failed refund releases its amount. */
export function listEffectiveRefunds(sale: Sale, purpose: Refund['purpose']): Refund[] {
  return sale.refunds.filter((refund) => refund.purpose === purpose && refund.status !== 'failed');
}

export function getRefundedMinor(sale: Sale): number {
  return sumBy(listEffectiveRefunds(sale, 'sale'), (refund) => refund.amountMinor);
}

/** What `payment` took that the shop must return: an overpayment, or money on a voided sale. */
export function getOwedMinor(sale: Sale, payment: Payment): number {
  if (payment.status !== 'approved' || payment.externalSettlement) return 0;
  const excessMinor = sale.status === 'voided' ? payment.amountMinor : payment.overpaidMinor;
  if (excessMinor === 0) return 0;
  const repayments = listEffectiveRefunds(sale, 'repayment').filter(
    ({ paymentId }) => paymentId === payment.id,
  );
  return excessMinor - sumBy(repayments, (refund) => refund.amountMinor);
}

/** The card money owed on the voided sale that `sale` is a cash-only copy of. */
export function getOwedOnOriginalMinor(sale: Sale, activeSales: readonly Sale[]): number {
  const original = activeSales.find(({ id }) => id === sale.originalSaleId);
  return original ? sumBy(original.payments, (payment) => getOwedMinor(original, payment)) : 0;
}

/** An active sale is loaded at start-up, because a person or a lookup still has work to do on it. */
export function isSaleActive(sale: Sale): boolean {
  return (
    isSaleOpen(sale) ||
    sale.payments.some(
      (payment) => payment.resolution !== 'final' || getOwedMinor(sale, payment) > 0,
    ) ||
    sale.refunds.some(isRefundActive)
  );
}

export function replacePayment(sale: Sale, payment: Payment): Sale {
  return {
    ...sale,
    payments: replaceById(sale.payments, payment),
  };
}

/** Sets `refunds`. The status of a paid sale follows its refunded total. */
export function replaceRefunds(sale: Sale, refunds: Refund[]): Sale {
  const updatedSale = { ...sale, refunds };
  if (sale.paidAt === null) return updatedSale;
  const refundedMinor = getRefundedMinor(updatedSale);
  if (refundedMinor === 0) return { ...updatedSale, status: 'paid' };
  return {
    ...updatedSale,
    status: refundedMinor < sale.totalMinor ? 'partially_refunded' : 'refunded',
  };
}

export function replaceRefund(sale: Sale, refund: Refund): Sale {
  return replaceRefunds(sale, replaceById(sale.refunds, refund));
}

/** Whether the latest payment closed unpaid without the cashier cancelling it or editing the sale. */
export function hasLatestPaymentLapsed(sale: Sale): boolean {
  const payment = sale.payments.at(-1);
  return (
    payment?.saleRevision === sale.revision &&
    payment.closeReason !== null &&
    payment.closeReason !== 'seller'
  );
}
