import { sumBy } from '../domain/arithmetic';
import { CARD_BRAND_LABELS, cardBrandSchema } from '../domain/card';
import { formatDateTime } from '../domain/dateLabels';
import { formatMoney } from '../domain/money';
import { PAYMENT_METHOD_LABELS, paymentMethodSchema } from '../domain/payment';
import type { Reconciliation } from '../domain/reconciliation';
import { getCarriedPaymentsMinor, listNetTax } from '../domain/report';
import type { ShiftReport } from '../domain/shiftReport';
import { formatCount, formatInteger } from '../domain/text';
import { getTimeOfDay, type Timestamp } from '../domain/timestamp';
import { getNetMinor, type Breakdown, type Tally } from '../domain/totals';
import {
  describeCardDifference,
  describeReconciliationMatch,
  getCashDifferenceLabel,
  getReconciliationTitle,
  OUTSTANDING_ITEM_LABELS,
  UNCHECKED_REASON_LABELS,
} from './shiftReportLabels';

export type ReportLine =
  | { kind: 'row' | 'total' | 'detail'; label: string; value: string }
  | { kind: 'note'; text: string };

/** A part of a shift report, on screen and in print. A section with no lines is not shown. */
export interface ReportSection {
  title: string;
  lines: ReportLine[];
  needsAttention?: boolean;
}

export function listFigureSections(report: ShiftReport): ReportSection[] {
  const { totals } = report;
  return [
    createSalesSection(report),
    createDrawerSection(report),
    createCashMovementSection(report),
    { title: 'Money taken', lines: listMethodRows(report, totals.paymentsByMethod) },
    { title: 'Money returned', lines: listMethodRows(report, totals.refundsByMethod) },
    createExcludedMoneySection(report),
    createPartPaymentSection(report),
    createCarryOverSection(report),
    createCardBrandSection(report),
    {
      title: 'Sales by cashier',
      lines: report.salesByCashier.flatMap((sales) => listTallyRow(report, sales.name, sales)),
    },
    createTaxSection(report),
  ];
}

/** Who ran the shift, when, and which receipts it issued. */
export function listShiftDetailLines(report: ShiftReport): ReportLine[] {
  const { closing, joinedByNames } = report;
  const { receiptRange } = report.totals;
  const lines: ReportLine[] = [
    { kind: 'row', label: 'Opened', value: formatDateTime(report.openedAt) },
    createNote(`By ${report.openedByName}`),
  ];
  if (joinedByNames.length > 0) lines.push(createNote(`Joined by ${joinedByNames.join(', ')}`));
  lines.push({
    kind: 'row',
    label: closing ? 'Closed' : 'Figures at',
    value: formatDateTime(report.createdAt),
  });
  if (closing) lines.push(createNote(`By ${closing.closedByName}`));
  if (receiptRange) {
    lines.push(
      { kind: 'row', label: 'First receipt', value: String(receiptRange.first) },
      { kind: 'row', label: 'Last receipt', value: String(receiptRange.last) },
    );
  }
  return lines;
}

export function createDrawerSection(report: ShiftReport): ReportSection {
  const { drawer, closing } = report;
  const lines = [
    createRow(report, 'Opening float', drawer.openingMinor),
    createRow(report, 'Cash taken', drawer.takenMinor),
    ...listRowUnlessZero(report, 'Cash refunds', -drawer.refundedMinor),
    ...listRowUnlessZero(report, 'Paid in', drawer.paidInMinor),
    ...listRowUnlessZero(report, 'Paid out', -drawer.paidOutMinor),
    createRow(report, 'Expected cash', drawer.expectedMinor, 'total'),
  ];
  if (closing) {
    const outcome = getCashDifferenceLabel(closing.differenceMinor).toLowerCase();
    lines.push(
      createRow(report, 'Counted cash', closing.countedMinor),
      createRow(report, `Difference (${outcome})`, closing.differenceMinor),
    );
  }
  return { title: 'Cash drawer', lines };
}

export function createCashMovementSection(report: ShiftReport): ReportSection {
  return {
    title: 'Paid in and out',
    lines: report.cashMovements.flatMap(({ at, staffName, direction, amountMinor, reason }) => [
      createRow(report, reason, direction === 'in' ? amountMinor : -amountMinor),
      createNote(`Paid ${direction} at ${getTimeOfDay(at)} · ${staffName}`),
    ]),
  };
}

export function createCarryOverSection(report: ShiftReport): ReportSection {
  const rows = [
    ...listRowUnlessZero(report, 'Money taken', report.carriedOver.receivedMinor),
    ...listRowUnlessZero(report, 'Money returned', -report.carriedOver.refundedMinor),
  ];
  const note = report.closing
    ? 'These belonged to no open shift, so they are in this report’s totals.'
    : 'These belong to no open shift. They go into the totals of the next shift to close.';
  return { title: 'From outside a shift', lines: appendNote(rows, note) };
}

export function createOutstandingSection(report: ShiftReport): ReportSection {
  const { outstandingItems, outstandingCount } = report;
  const lines = outstandingItems.flatMap(({ kind, amountMinor, at, receiptNo }) => [
    createRow(report, OUTSTANDING_ITEM_LABELS[kind], amountMinor),
    createNote(describeOrigin(at, receiptNo)),
  ]);
  return {
    title: 'Unresolved',
    lines: [...lines, ...listOmissionNote(outstandingCount - outstandingItems.length)],
    needsAttention: true,
  };
}

export function createReconciliationSection(
  report: ShiftReport,
  reconciliation: Reconciliation,
): ReportSection {
  const { differences, differenceCount, uncheckedReason } = reconciliation;
  const lines = differences.flatMap((difference) => [
    createRow(
      report,
      describeCardDifference(difference, report.business.currency),
      difference.recordedMinor ?? difference.providerMinor ?? 0,
    ),
    createNote(
      `${describeOrigin(difference.at, difference.receiptNo)} · ${difference.terminalName}`,
    ),
  ]);
  lines.push(...listOmissionNote(differenceCount - differences.length));
  if (uncheckedReason) lines.push(createNote(UNCHECKED_REASON_LABELS[uncheckedReason]));

  const needsAttention = lines.length > 0;
  lines.push(
    createNote(
      needsAttention
        ? 'Compare the card total with your payment provider’s dashboard.'
        : `${describeReconciliationMatch(report)}.`,
    ),
  );
  return { title: getReconciliationTitle(report, reconciliation), lines, needsAttention };
}

function createSalesSection(report: ShiftReport): ReportSection {
  const { sales, refunds, discountMinor } = report.totals;
  return {
    title: 'Sales',
    lines: [
      createRow(report, 'Before discounts', sales.amountMinor + discountMinor),
      createRow(report, 'Discounts', -discountMinor),
      createRow(report, `Gross (${formatCount(sales.count, 'sale')})`, sales.amountMinor, 'total'),
      createRow(report, `Refunds (${formatInteger(refunds.count)})`, -refunds.amountMinor),
      createRow(report, 'Net sales', getNetMinor(report.totals), 'total'),
    ],
  };
}

export function createExcludedMoneySection(report: ShiftReport): ReportSection {
  const { overpayments, voidedSales, repayments } = report.totals;
  const rows = [
    ...listTallyRow(report, 'Overpayments', overpayments),
    ...listTallyRow(report, 'Taken on voided sales', voidedSales),
    ...listTallyRow(report, 'Paid back', { ...repayments, amountMinor: -repayments.amountMinor }),
  ];
  return {
    title: 'Not counted as sales',
    lines: appendNote(
      rows,
      'Part of the money taken and returned, but not of gross, refunds or net.',
    ),
  };
}

/** Explains why the money taken differs from the sales when a split payment spans two shifts. */
function createPartPaymentSection(report: ShiftReport): ReportSection {
  const carriedMinor = getCarriedPaymentsMinor(report.totals);
  const [label, note] =
    carriedMinor > 0
      ? [
          'For sales not finished here',
          'In the card and cash totals, but not in this shift’s sales.',
        ]
      : ['Taken in another shift', 'For sales finished here, but not in the card and cash totals.'];
  const rows = listRowUnlessZero(report, label, Math.abs(carriedMinor));
  return { title: 'Part payments', lines: appendNote(rows, note) };
}

function createCardBrandSection(report: ShiftReport): ReportSection {
  const tallies = report.totals.paymentsByCardBrand;
  const getAmountMinor = (brand: string): number => tallies[brand]?.amountMinor ?? 0;
  return {
    title: 'Card brands',
    lines: [...cardBrandSchema.options]
      .sort((a, b) => getAmountMinor(b) - getAmountMinor(a))
      .flatMap((brand) => listTallyRow(report, CARD_BRAND_LABELS[brand], tallies[brand])),
  };
}

function createTaxSection(report: ShiftReport): ReportSection {
  const taxes = listNetTax(report.totals);
  const lines = taxes.flatMap((tax) => [
    createRow(report, `Tax at ${tax.taxRatePct}%`, tax.netTaxMinor),
    createRow(report, 'Included in net sales of', tax.salesMinor - tax.refundedMinor, 'detail'),
  ]);
  const totalMinor = sumBy(taxes, (tax) => tax.netTaxMinor);
  if (taxes.length > 1) lines.push(createRow(report, 'Total tax', totalMinor, 'total'));
  return { title: 'Tax, after refunds', lines };
}

function listMethodRows(report: ShiftReport, tallies: Breakdown): ReportLine[] {
  return paymentMethodSchema.options.flatMap((method) =>
    listTallyRow(report, PAYMENT_METHOD_LABELS[method], tallies[method]),
  );
}

function listTallyRow(report: ShiftReport, label: string, tally: Tally | undefined): ReportLine[] {
  if (!tally || (tally.count === 0 && tally.amountMinor === 0)) return [];
  return [createRow(report, `${label} (${formatInteger(tally.count)})`, tally.amountMinor)];
}

function listRowUnlessZero(report: ShiftReport, label: string, amountMinor: number): ReportLine[] {
  return amountMinor === 0 ? [] : [createRow(report, label, amountMinor)];
}

function createRow(
  { business }: ShiftReport,
  label: string,
  amountMinor: number,
  kind: 'row' | 'total' | 'detail' = 'row',
): ReportLine {
  return { kind, label, value: formatMoney(amountMinor, business.currency) };
}

function createNote(text: string): ReportLine {
  return { kind: 'note', text };
}

function appendNote(rows: ReportLine[], text: string): ReportLine[] {
  return rows.length === 0 ? [] : [...rows, createNote(text)];
}

function listOmissionNote(omittedCount: number): ReportLine[] {
  return omittedCount === 0 ? [] : [createNote(`And ${formatInteger(omittedCount)} more.`)];
}

function describeOrigin(at: Timestamp, receiptNo: number | null): string {
  return receiptNo === null ? formatDateTime(at) : `Receipt ${receiptNo} · ${formatDateTime(at)}`;
}
