import { getEntryTotals } from '../../src/domain/entryTotals';
import { listLedgerEntries } from '../../src/domain/ledger';
import type { Sale } from '../../src/domain/sale';
import type { Shift } from '../../src/domain/shift';
import { addTotals, createEmptyTotals } from '../../src/domain/totals';
import { SAMPLE_STAFF } from './sampleRecords';
import type { TradingDay } from './sampleSchedule';

const OPENING_CASH_MINOR = 10_000;

/** The manager opens each shift and the cashiers join it. */
export function createSampleShift(id: string, day: TradingDay, sales: readonly Sale[]): Shift {
  const [manager, ...cashiers] = SAMPLE_STAFF;
  const totals = createEmptyTotals();
  for (const entry of sales.flatMap(listLedgerEntries)) addTotals(totals, getEntryTotals(entry));
  const cashMinor =
    (totals.paymentsByMethod.cash?.amountMinor ?? 0) -
    (totals.refundsByMethod.cash?.amountMinor ?? 0);
  return {
    id,
    staffId: manager.id,
    joinedStaffIds: cashiers.map((cashier) => cashier.id),
    status: day.closedAt ? 'closed' : 'open',
    openedAt: day.openedAt,
    closedAt: day.closedAt,
    openingCashMinor: OPENING_CASH_MINOR,
    countedCashMinor: day.closedAt ? OPENING_CASH_MINOR + cashMinor : null,
    cashMovements: [],
  };
}
