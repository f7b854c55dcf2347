import type { Business } from '../../src/domain/business';
import { getEntryTotals } from '../../src/domain/entryTotals';
import { listLedgerEntries } from '../../src/domain/ledger';
import { createReconciliation } from '../../src/domain/reconciliation';
import type { Sale } from '../../src/domain/sale';
import { createShift, type CashMovement, type Shift } from '../../src/domain/shift';
import { createClosedShift, createXReport } from '../../src/domain/shiftClosing';
import type { Staff } from '../../src/domain/staff';
import { addTotals, createEmptyTotals } from '../../src/domain/totals';
import { SAMPLE_STAFF } from './sampleRecords';
import type { TradingDay } from './sampleSchedule';
import { SeededRandom } from './SeededRandom';

const OPENING_CASH_MINOR = 10_000;
const PAY_OUT_PROBABILITY = 0.3;
const PAY_OUT_REASONS = ['Milk from the corner shop', 'Window cleaner', 'Till rolls', 'Flowers'];
const DIFFERENCE_PROBABILITY = 0.25;
const DIFFERENCES_MINOR = [-200, -100, -50, -20, 10, 50];

/** The manager opens each shift and the cashiers join it. A past shift's id is its Z-report number. */
export function createSampleShift(
  id: string,
  day: TradingDay,
  sales: readonly Sale[],
  shop: { business: Business; staff: Staff[] },
): Shift {
  const [manager, ...cashiers] = SAMPLE_STAFF;
  const { openedAt, closedAt } = day;
  const openShift = {
    ...createShift({ id, staffId: manager.id, openedAt, openingCashMinor: OPENING_CASH_MINOR }),
    joinedStaffIds: cashiers.map((cashier) => cashier.id),
  };
  if (closedAt === null) return openShift;

  const random = new SeededRandom(Number(id));
  const shift = { ...openShift, cashMovements: createPayOuts(day, random) };
  const shiftTotals = createEmptyTotals();
  for (const entry of sales.flatMap(listLedgerEntries))
    addTotals(shiftTotals, getEntryTotals(entry));
  const xReport = createXReport({
    ...shop,
    shift,
    shiftTotals,
    carryOverTotals: createEmptyTotals(),
    activeSales: [],
    openShifts: [],
    now: closedAt,
  });
  const differenceMinor = random.hasOccurred(DIFFERENCE_PROBABILITY)
    ? random.pickItem(DIFFERENCES_MINOR)
    : 0;
  return createClosedShift(shift, xReport, {
    zReportNo: Number(id),
    closedByName: manager.name,
    countedMinor: xReport.drawer.expectedMinor + differenceMinor,
    reconciliation: createReconciliation([], null),
  });
}

function createPayOuts({ saleTimes }: TradingDay, random: SeededRandom): CashMovement[] {
  if (saleTimes.length === 0 || !random.hasOccurred(PAY_OUT_PROBABILITY)) return [];
  return [
    {
      at: random.pickItem(saleTimes),
      staffId: random.pickItem(SAMPLE_STAFF).id,
      direction: 'out',
      amountMinor: random.getInteger(6, 30) * 50,
      reason: random.pickItem(PAY_OUT_REASONS),
    },
  ];
}
