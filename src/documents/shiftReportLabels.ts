import { formatMoney } from '../domain/money';
import type { OutstandingItem } from '../domain/outstandingItems';
import type { CardDifference, Reconciliation, UncheckedReason } from '../domain/reconciliation';
import type { ShiftReport } from '../domain/shiftReport';
import { formatCount } from '../domain/text';

export const OUTSTANDING_ITEM_LABELS: Record<OutstandingItem['kind'], string> = {
  unresolved_payment: 'Card payment being checked',
  abandoned_payment: 'Card payment abandoned',
  part_payment: 'Taken on an unfinished sale',
  money_owed: 'Owed to a customer',
  pending_refund: 'Card refund pending',
  abandoned_refund: 'Card refund abandoned',
  failed_refund: 'Card refund failed',
};

export const UNCHECKED_REASON_LABELS: Record<UncheckedReason, string> = {
  offline: 'There was no connection to the terminal service.',
  account_unlinked: 'The terminal account wasn’t linked.',
  no_answer: 'The terminal service didn’t answer.',
  other_account: 'Some payments were taken on another terminal account.',
  too_old: 'The terminal service keeps only the last 30 days.',
};

export function getShiftReportTitle({ closing }: ShiftReport): string {
  return closing ? `Z-report ${closing.zReportNo}` : 'X-report';
}

export function getCashDifferenceLabel(differenceMinor: number): string {
  if (differenceMinor === 0) return 'Exact';
  return differenceMinor < 0 ? 'Short' : 'Over';
}

export function getReconciliationTitle(
  report: ShiftReport,
  { differenceCount, uncheckedReason }: Reconciliation,
): string {
  if (differenceCount > 0) return `${formatCount(differenceCount, 'difference')} from the terminal`;
  if (uncheckedReason) return 'Couldn’t check with the terminal';
  return hasCardPayments(report) ? 'Matches the terminal' : 'No card payments';
}

/** Describes a reconciliation that checked everything and found no difference. */
export function describeReconciliationMatch(report: ShiftReport): string {
  return hasCardPayments(report)
    ? 'Every card payment agrees'
    : 'The terminal has none for this shift';
}

function hasCardPayments({ totals }: ShiftReport): boolean {
  return (totals.paymentsByMethod.card?.count ?? 0) > 0;
}

export function describeCardDifference(
  { recordedMinor, providerMinor }: CardDifference,
  currency: string,
): string {
  if (recordedMinor === null) return 'Paid on the terminal, missing here';
  if (providerMinor === null) return 'Recorded here, not on the terminal';
  return `Terminal took ${formatMoney(providerMinor, currency)}, recorded here as`;
}
