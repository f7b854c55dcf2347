import type { Business } from '../domain/business';
import { ENTRY_MODE_LABELS, formatCard } from '../domain/card';
import { formatDateTime } from '../domain/dateLabels';
import { formatMoney } from '../domain/money';
import type { Payment } from '../domain/payment';
import type { TaxedAmount } from '../domain/pricing';
import type { Refund } from '../domain/refund';
import { listTaxByRate, type Sale, type SaleLine } from '../domain/sale';
import { formatDiscountLabel, formatLineLabel } from '../domain/saleLabels';
import { getFirstName } from '../domain/text';
import { joinSections, listLetterheadLines, type Printout, type PrintoutLine } from './printout';

interface ReceiptInput {
  sale: Sale;
  business: Business;
  staffName: string;
  /** A copy is stamped as one and lists the refunds made since the sale. */
  isCopy: boolean;
}

export function createReceipt({ sale, business, staffName, isCopy }: ReceiptInput): Printout {
  const { currency, receiptFooter } = business;
  const title = sale.receiptNo === null ? 'Unpaid sale' : `Receipt ${sale.receiptNo}`;
  const stamps: PrintoutLine[] = isCopy ? [{ kind: 'stamp', text: 'COPY' }] : [];
  const sections: PrintoutLine[][] = [
    [...listLetterheadLines(business), ...stamps],
    [
      { kind: 'row', label: title, value: formatDateTime(sale.paidAt ?? sale.createdAt) },
      { kind: 'note', text: `Served by ${getFirstName(staffName)}` },
    ],
    sale.lines.flatMap((line) => listItemLines(line, currency)),
    listTotalLines(sale, currency),
    sale.payments
      .filter(({ status }) => status === 'approved')
      .flatMap((payment) => listPaymentLines(payment, currency)),
    listTaxLines('Tax included', listTaxByRate(sale), currency),
    isCopy ? listRefundLines(sale.refunds, currency) : [],
    receiptFooter ? [{ kind: 'centred', text: receiptFooter }] : [],
  ];
  return { title, lines: joinSections(sections) };
}

/** Omits each entry whose value is null. */
function listDetails(entries: [label: string, value: string | null][]): PrintoutLine[] {
  return entries.flatMap(([label, value]): PrintoutLine[] =>
    value === null ? [] : [{ kind: 'detail', label, value }],
  );
}

function listItemLines(line: SaleLine, currency: string): PrintoutLine[] {
  const { qty, unitPriceMinor, lineDiscountMinor } = line;
  const unitPrice = qty > 1 ? ` at ${formatMoney(unitPriceMinor, currency)}` : '';
  const discount = lineDiscountMinor > 0 ? formatMoney(-lineDiscountMinor, currency) : null;
  return [
    {
      kind: 'row',
      label: formatLineLabel(line) + unitPrice,
      value: formatMoney(unitPriceMinor * qty, currency),
    },
    ...listDetails([[formatDiscountLabel(line.discount), discount]]),
  ];
}

function listTotalLines(sale: Sale, currency: string): PrintoutLine[] {
  const totalLine: PrintoutLine = {
    kind: 'total',
    label: 'Total',
    value: formatMoney(sale.totalMinor, currency),
  };
  if (sale.discountMinor === 0) return [totalLine];
  return [
    { kind: 'row', label: 'Subtotal', value: formatMoney(sale.subtotalMinor, currency) },
    {
      kind: 'row',
      label: formatDiscountLabel(sale.discount),
      value: formatMoney(-sale.discountMinor, currency),
    },
    totalLine,
  ];
}

function listPaymentLines(payment: Payment, currency: string): PrintoutLine[] {
  const value = formatMoney(payment.amountMinor, currency);
  if (payment.method === 'cash') {
    return [
      { kind: 'row', label: 'Cash', value },
      ...listDetails([
        ['Received', formatMoney(payment.tenderedMinor ?? payment.amountMinor, currency)],
        ['Change', formatMoney(payment.changeMinor ?? 0, currency)],
      ]),
    ];
  }
  return [
    { kind: 'row', label: formatCard(payment), value },
    ...listDetails([
      ['Entry', ENTRY_MODE_LABELS[payment.entryMode ?? 'other']],
      ['Auth code', payment.authCode],
      ['Application', payment.applicationName],
      ['AID', payment.applicationId],
      ['Overpaid', payment.overpaidMinor > 0 ? formatMoney(payment.overpaidMinor, currency) : null],
    ]),
  ];
}

export function listTaxLines(
  heading: string,
  amounts: readonly TaxedAmount[],
  currency: string,
): PrintoutLine[] {
  if (amounts.every(({ taxMinor }) => taxMinor === 0)) return [];
  return [
    { kind: 'heading', text: heading },
    ...amounts.map(({ taxRatePct, amountMinor, taxMinor }): PrintoutLine => ({
      kind: 'row',
      label: `${taxRatePct}% on ${formatMoney(amountMinor - taxMinor, currency)}`,
      value: formatMoney(taxMinor, currency),
    })),
  ];
}

function listRefundLines(refunds: readonly Refund[], currency: string): PrintoutLine[] {
  const refundLines = refunds
    .filter(({ status }) => status !== 'failed')
    .flatMap(({ method, status, amountMinor, createdAt }): PrintoutLine[] => [
      {
        kind: 'row',
        label: method === 'cash' ? 'Refunded in cash' : 'Refunded to card',
        value: formatMoney(-amountMinor, currency),
      },
      {
        kind: 'note',
        text: formatDateTime(createdAt) + (status === 'pending' ? ' · Pending' : ''),
      },
    ]);
  return refundLines.length === 0 ? [] : [{ kind: 'heading', text: 'Refunds' }, ...refundLines];
}
