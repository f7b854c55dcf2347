import type { Business } from '../domain/business';
import { formatCard } from '../domain/card';
import { formatDateTime } from '../domain/dateLabels';
import { formatMoney } from '../domain/money';
import { groupByTaxRate } from '../domain/pricing';
import type { Refund } from '../domain/refund';
import { listReturnedItems, listReturnedLines, sumAmounts } from '../domain/refundAmounts';
import type { Sale } from '../domain/sale';
import { formatLineLabel } from '../domain/saleLabels';
import { getFirstName } from '../domain/text';
import { joinSections, listLetterheadLines, type Printout, type PrintoutLine } from './printout';
import { listTaxLines } from './receipt';

interface RefundReceiptInput {
  sale: Sale;
  groupId: string;
  business: Business;
  staffName: string;
  isCopy: boolean;
}

/** Lists the group's pending and completed refunds, of which there must be at least one. */
export function createRefundReceipt(input: RefundReceiptInput): Printout {
  const { sale, groupId, business, staffName, isCopy } = input;
  const { currency, receiptFooter } = business;
  const group = sale.refunds.filter((refund) => refund.groupId === groupId);
  const refunds = group.filter(({ status }) => status !== 'failed');
  const [firstRefund] = refunds;
  if (!firstRefund) throw new RangeError(`Refund group ${groupId} has no effective refund.`);

  const originalName = sale.receiptNo === null ? 'Cancelled sale' : `Receipt ${sale.receiptNo}`;
  const taxedAmounts = groupByTaxRate(refunds.flatMap((refund) => refund.amountsByTaxRate));
  const lines = joinSections([
    [...listLetterheadLines(business), { kind: 'stamp', text: isCopy ? 'REFUND COPY' : 'REFUND' }],
    [
      { kind: 'row', label: 'Refund', value: formatDateTime(firstRefund.createdAt) },
      { kind: 'note', text: `Refunded by ${getFirstName(staffName)}` },
      { kind: 'note', text: `Reason: ${firstRefund.reason}` },
    ],
    [
      { kind: 'heading', text: 'Original sale' },
      { kind: 'row', label: originalName, value: formatDateTime(sale.paidAt ?? sale.createdAt) },
    ],
    listItemLines(sale, group, currency),
    [{ kind: 'total', label: 'Total refund', value: formatMoney(sumAmounts(refunds), currency) }],
    refunds.flatMap((refund) => listDestinationLines(sale, refund, currency)),
    listTaxLines('Tax refunded', taxedAmounts, currency),
    receiptFooter ? [{ kind: 'centred', text: receiptFooter }] : [],
  ]);
  return { title: `Refund for ${originalName.toLowerCase()}`, lines };
}

function listItemLines(sale: Sale, group: readonly Refund[], currency: string): PrintoutLine[] {
  return listReturnedLines(sale, listReturnedItems(group)).map(({ line, amountMinor }) => ({
    kind: 'row',
    label: formatLineLabel(line),
    value: formatMoney(amountMinor, currency),
  }));
}

function listDestinationLines(sale: Sale, refund: Refund, currency: string): PrintoutLine[] {
  const payment = sale.payments.find(({ id }) => id === refund.paymentId);
  const value = formatMoney(refund.amountMinor, currency);
  if (payment?.method !== 'card') return [{ kind: 'row', label: 'Cash', value }];
  const text =
    refund.status === 'pending'
      ? 'Pending: not yet confirmed by the payment provider.'
      : 'It can take several working days to reach the card.';
  return [
    { kind: 'row', label: formatCard(payment), value },
    { kind: 'note', text },
  ];
}
