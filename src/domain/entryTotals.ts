import { sumBy } from './arithmetic';
import type { LedgerEntry } from './ledger';
import type { Payment } from './payment';
import type { Refund } from './refund';
import { getPaidMinor, listTaxByRate, type Sale } from './sale';
import { getDay, getHour, type Timestamp } from './timestamp';
import type { NumberRange, Tally, Totals } from './totals';

/** What one ledger entry adds to the totals of its day, month and shift. */
export function getEntryTotals(entry: LedgerEntry): Partial<Totals> {
  switch (entry.kind) {
    case 'sale':
      return getSaleTotals(entry.sale, entry.at);
    case 'void':
      return {
        voidedSales: toTallyUnlessZero(getPaidMinor(entry.sale)),
        sequenceRange: toRange(entry.sale.closure?.sequenceNo ?? null),
      };
    case 'payment':
      return getPaymentTotals(entry.payment);
    case 'refund':
      return getRefundTotals(entry.refund, 1);
    case 'refund_failure':
      return getRefundTotals(entry.refund, -1);
  }
}

function getSaleTotals(sale: Sale, paidAt: Timestamp): Partial<Totals> {
  const tally = { count: 1, amountMinor: sale.totalMinor };
  return {
    sales: tally,
    discountMinor: sale.discountMinor + sumBy(sale.lines, (line) => line.lineDiscountMinor),
    receiptRange: toRange(sale.receiptNo),
    sequenceRange: toRange(sale.closure?.sequenceNo ?? null),
    salesByStaff: { [sale.staffId]: tally },
    salesByHour: { [getHour(paidAt)]: tally },
    salesByDay: { [getDay(paidAt)]: tally },
    taxByRate: Object.fromEntries(
      listTaxByRate(sale).map(({ taxRatePct, amountMinor, taxMinor }) => [
        taxRatePct,
        { salesMinor: amountMinor, taxMinor, refundedMinor: 0, refundedTaxMinor: 0 },
      ]),
    ),
  };
}

function getPaymentTotals(payment: Payment): Partial<Totals> {
  const tally = { count: 1, amountMinor: payment.amountMinor };
  if (payment.method === 'cash') return { paymentsByMethod: { cash: tally } };
  return {
    overpayments: toTallyUnlessZero(payment.overpaidMinor),
    paymentsByMethod: { card: tally },
    paymentsByCardBrand: { [payment.cardBrand ?? 'other']: tally },
    paymentsByEntryMode: { [payment.entryMode ?? 'other']: tally },
  };
}

function getRefundTotals(refund: Refund, sign: 1 | -1): Partial<Totals> {
  const tally = { count: sign, amountMinor: sign * refund.amountMinor };
  const refundsByMethod = { [refund.method]: tally };
  if (refund.purpose === 'repayment') return { repayments: tally, refundsByMethod };
  return {
    refunds: tally,
    refundsByMethod,
    taxByRate: Object.fromEntries(
      refund.amountsByTaxRate.map(({ taxRatePct, amountMinor, taxMinor }) => [
        taxRatePct,
        {
          salesMinor: 0,
          taxMinor: 0,
          refundedMinor: sign * amountMinor,
          refundedTaxMinor: sign * taxMinor,
        },
      ]),
    ),
  };
}

function toTallyUnlessZero(amountMinor: number): Tally {
  return { count: amountMinor === 0 ? 0 : 1, amountMinor };
}

function toRange(value: number | null): NumberRange {
  return value === null ? null : { first: value, last: value };
}
