import { z } from 'zod';

import { AppError } from './AppError';
import { sumBy } from './arithmetic';
import { formatMoney } from './money';
import { getAppliedMinor, type Payment, type PaymentMethod } from './payment';
import type { TaxedAmount } from './pricing';
import type { Refund } from './refund';
import {
  allocateToTaxRates,
  listRemainingByTaxRate,
  selectReturnedItems,
  subtractAmounts,
  sumAmounts,
  sumItemsByTaxRate,
  type RefundItem,
} from './refundAmounts';
import { listEffectiveRefunds, type Sale } from './sale';

const AMOUNT_MESSAGE = 'Enter an amount to refund.';
const QUANTITY_MESSAGE = 'Choose the items to refund.';

export const refundSelectionSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('full') }),
  z.object({
    mode: z.literal('amount'),
    amountMinor: z.int(AMOUNT_MESSAGE).positive(AMOUNT_MESSAGE),
  }),
  z.object({
    mode: z.literal('items'),
    quantities: z
      .record(z.string(), z.int(QUANTITY_MESSAGE).nonnegative(QUANTITY_MESSAGE))
      .refine((quantities) => Object.values(quantities).some((qty) => qty > 0), QUANTITY_MESSAGE),
  }),
]);
export type RefundSelection = z.infer<typeof refundSelectionSchema>;

/** What the provider reports as refunded outside the app, keyed by payment id. */
export type ExternalRefunds = Record<string, number>;

/** The part of a refund that goes back to one payment. */
export interface PlannedRefund extends Pick<
  Refund,
  'purpose' | 'amountMinor' | 'amountsByTaxRate' | 'items'
> {
  payment: Payment;
}

export interface RefundOptions {
  currency: string;
  /** The method that a split sale refunds first. */
  firstMethod: PaymentMethod;
  externalRefunds: ExternalRefunds;
}

/** The part of the provider's `reportedMinor` that the app has no record of. */
export function getExternalRefundMinor(
  sale: Sale,
  payment: Payment,
  reportedMinor: number,
): number {
  const recordedMinor = sumAmounts(
    sale.refunds.filter(({ paymentId, status }) => paymentId === payment.id && status !== 'failed'),
  );
  const settledMinor = payment.externalSettlement ? payment.overpaidMinor : 0;
  return Math.max(0, reportedMinor - recordedMinor - settledMinor);
}

function getPaymentRefundableMinor(
  sale: Sale,
  payment: Payment,
  externalRefunds: ExternalRefunds = {},
): number {
  if (sale.paidAt === null) return 0;
  const refundedMinor = sumAmounts(
    listEffectiveRefunds(sale, 'sale').filter(({ paymentId }) => paymentId === payment.id),
  );
  return Math.max(0, getAppliedMinor(payment) - refundedMinor - (externalRefunds[payment.id] ?? 0));
}

export function listRefundableMethods(sale: Sale): PaymentMethod[] {
  const payments = sale.payments.filter((payment) => getPaymentRefundableMinor(sale, payment) > 0);
  return [...new Set(payments.map(({ method }) => method))];
}

export function getRefundableMinor(sale: Sale, externalRefunds: ExternalRefunds = {}): number {
  return sumBy(sale.payments, (payment) =>
    getPaymentRefundableMinor(sale, payment, externalRefunds),
  );
}

/** Spreads `selection` over the sale's payments. The first part carries the returned items. */
export function planRefund(
  sale: Sale,
  selection: RefundSelection,
  { currency, firstMethod, externalRefunds }: RefundOptions,
): PlannedRefund[] {
  const refundableMinor = getRefundableMinor(sale, externalRefunds);
  if (refundableMinor === 0)
    throw new AppError('conflict', 'There is nothing left to refund on this sale.');

  const items = selection.mode === 'items' ? selectReturnedItems(sale, selection.quantities) : [];
  const amountMinor = getSelectedMinor(selection, items, refundableMinor);
  if (amountMinor === 0)
    throw new AppError('invalid_input', 'Nothing was paid for these items. Choose others.');
  if (amountMinor > refundableMinor) {
    const limit = formatMoney(refundableMinor, currency);
    throw new AppError('invalid_input', `You can refund up to ${limit}.`);
  }

  let unallocated: TaxedAmount[] =
    selection.mode === 'items'
      ? sumItemsByTaxRate(sale, items)
      : allocateToTaxRates(amountMinor, listRemainingByTaxRate(sale));
  const plan: PlannedRefund[] = [];
  for (const payment of sortPayments(sale.payments, firstMethod)) {
    const capMinor = getPaymentRefundableMinor(sale, payment, externalRefunds);
    const partMinor = Math.min(capMinor, sumAmounts(unallocated));
    if (partMinor === 0) continue;
    const amountsByTaxRate = allocateToTaxRates(partMinor, unallocated);
    unallocated = subtractAmounts(unallocated, amountsByTaxRate);
    plan.push({
      payment,
      purpose: 'sale',
      amountMinor: partMinor,
      amountsByTaxRate,
      items: plan.length === 0 ? items : [],
    });
  }
  return plan;
}

function getSelectedMinor(
  selection: RefundSelection,
  items: readonly RefundItem[],
  refundableMinor: number,
): number {
  if (selection.mode === 'full') return refundableMinor;
  return selection.mode === 'amount' ? selection.amountMinor : sumAmounts(items);
}

function sortPayments(payments: readonly Payment[], firstMethod: PaymentMethod): Payment[] {
  return [
    ...payments.filter(({ method }) => method === firstMethod),
    ...payments.filter(({ method }) => method !== firstMethod),
  ];
}
