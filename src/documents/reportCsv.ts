import { sumBy } from '../domain/arithmetic';
import { CARD_BRAND_LABELS, ENTRY_MODE_LABELS } from '../domain/card';
import type { DayRange } from '../domain/dayRange';
import type { LedgerEntry } from '../domain/ledger';
import { formatDecimalAmount } from '../domain/money';
import { PAYMENT_METHOD_LABELS, type Payment } from '../domain/payment';
import { listNetTax } from '../domain/report';
import { isSaleOpen, type Sale } from '../domain/sale';
import { getStaffName, type Staff } from '../domain/staff';
import type { Day } from '../domain/timestamp';
import type { Totals } from '../domain/totals';

export interface CsvShop {
  currency: string;
  staff: readonly Staff[];
}

/** A file with at most one row for each ledger entry. It begins with a time and ends with a note. */
export interface LedgerCsv {
  header: string[];
  /** Null for an entry that does not belong in the file. */
  createRow(entry: LedgerEntry, shop: CsvShop): string[] | null;
}

const CARD_HEADER = ['Card brand', 'Card type', 'Last 4 digits', 'Entry method', 'Auth code'];

/** One row for each approved payment, so `Amount` sums to the money taken. */
export const PAYMENTS_CSV: LedgerCsv = {
  header: [
    'Time',
    'Receipt',
    'Cashier',
    'Method',
    'Amount',
    'Overpaid',
    'Currency',
    ...CARD_HEADER,
    'Provider reference',
    'Note',
  ],
  createRow(entry, { currency, staff }) {
    if (entry.kind !== 'payment') return null;
    const { sale, payment } = entry;
    return [
      entry.at,
      String(sale.receiptNo ?? ''),
      getStaffName(staff, payment.staffId),
      PAYMENT_METHOD_LABELS[payment.method],
      formatDecimalAmount(payment.amountMinor, currency),
      formatDecimalAmount(payment.overpaidMinor, currency),
      currency,
      ...listCardCells(payment),
      payment.providerPaymentRef ?? '',
      describePayment(sale, payment),
    ];
  },
};

/** A failure is a negative row on the day that it was reported, so any period sums to its report. */
export const REFUNDS_CSV: LedgerCsv = {
  header: [
    'Time',
    'Receipt',
    'Refunded by',
    'Type',
    'Method',
    'Amount',
    'Tax',
    'Currency',
    'Status',
    'Reason',
    ...CARD_HEADER,
    'Provider reference',
    'Note',
  ],
  createRow(entry, { currency, staff }) {
    if (entry.kind !== 'refund' && entry.kind !== 'refund_failure') return null;
    const { sale, refund } = entry;
    const isReversal = entry.kind === 'refund_failure';
    const sign = isReversal ? -1 : 1;
    const taxMinor = sumBy(refund.amountsByTaxRate, (amount) => amount.taxMinor);
    return [
      entry.at,
      String(sale.receiptNo ?? ''),
      getStaffName(staff, refund.staffId),
      refund.purpose === 'sale' ? 'Refund' : 'Repayment',
      PAYMENT_METHOD_LABELS[refund.method],
      formatDecimalAmount(sign * refund.amountMinor, currency),
      formatDecimalAmount(sign * taxMinor, currency),
      currency,
      { pending: 'Pending', completed: 'Completed', failed: 'Failed' }[refund.status],
      refund.reason,
      ...listCardCells(sale.payments.find(({ id }) => id === refund.paymentId)),
      refund.providerRefundRef ?? '',
      isReversal ? `Reverses the failed refund of ${refund.createdAt}` : '',
    ];
  },
};

/** Stands in for the rows of a damaged sale, so that whoever reads the file knows of the gap. */
export function createUnreadableSaleRow({ header }: LedgerCsv, day: Day): string[] {
  const emptyCells = header.slice(1, -1).map(() => '');
  return [day, ...emptyCells, 'Damaged sale: its amounts are missing from this file'];
}

/** Includes the header. */
export function listTaxRows(totals: Totals, range: DayRange, currency: string): string[][] {
  const header = [
    'First day',
    'Last day',
    'Tax rate %',
    'Sales with tax',
    'Tax on sales',
    'Refunds with tax',
    'Tax on refunds',
    'Net before tax',
    'Net tax',
    'Currency',
  ];
  const rows = listNetTax(totals).map((tax) => [
    range.firstDay,
    range.lastDay,
    String(tax.taxRatePct),
    ...[
      tax.salesMinor,
      tax.taxMinor,
      tax.refundedMinor,
      tax.refundedTaxMinor,
      tax.netBeforeTaxMinor,
      tax.netTaxMinor,
    ].map((amountMinor) => formatDecimalAmount(amountMinor, currency)),
    currency,
  ]);
  return [header, ...rows];
}

function listCardCells(payment: Payment | undefined): string[] {
  if (payment?.method !== 'card') return CARD_HEADER.map(() => '');
  return [
    CARD_BRAND_LABELS[payment.cardBrand ?? 'other'],
    payment.cardType ?? '',
    payment.last4 ?? '',
    ENTRY_MODE_LABELS[payment.entryMode ?? 'other'],
    payment.authCode ?? '',
  ];
}

function describePayment(sale: Sale, payment: Payment): string {
  const notes: string[] = [];
  if (payment.overpaidMinor > 0) notes.push('Overpayment');
  if (sale.status === 'voided') notes.push('Voided sale');
  if (isSaleOpen(sale)) notes.push('Open sale');
  return notes.join('; ');
}
