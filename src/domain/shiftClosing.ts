import { sumBy } from './arithmetic';
import type { Business } from './business';
import { listOutstandingItems } from './outstandingItems';
import type { Reconciliation } from './reconciliation';
import { sumBreakdown } from './report';
import type { Sale } from './sale';
import type { CashMovement, Shift } from './shift';
import { getCashDifferenceMinor, type Drawer, type ShiftReport } from './shiftReport';
import { getStaffName, type Staff } from './staff';
import type { Timestamp } from './timestamp';
import { sumTotals, type Totals } from './totals';

/** Keeps a shift's record far below the size limit of one stored value. */
const MAX_LISTED_ITEM_COUNT = 100;

export interface ShiftReportSources {
  shift: Shift;
  shiftTotals: Totals;
  /** The entries since the last Z-report that had no open shift. */
  carryOverTotals: Totals;
  business: Business;
  staff: readonly Staff[];
  activeSales: readonly Sale[];
  openShifts: readonly Shift[];
  now: Timestamp;
}

export function createXReport(sources: ShiftReportSources): ShiftReport {
  const { shift, carryOverTotals, staff } = sources;
  const { name, address, taxId, currency } = sources.business;
  const totals = sumTotals([sources.shiftTotals, carryOverTotals]);
  const otherShiftIds = sources.openShifts.map(({ id }) => id).filter((id) => id !== shift.id);
  const outstandingItems = sources.activeSales
    .flatMap(listOutstandingItems)
    .filter(({ ledgerId }) => !otherShiftIds.includes(ledgerId));

  return {
    business: { name, address, taxId, currency },
    openedByName: getStaffName(staff, shift.staffId),
    joinedByNames: shift.joinedStaffIds.map((staffId) => getStaffName(staff, staffId)),
    openedAt: shift.openedAt,
    createdAt: sources.now,
    totals,
    carriedOver: {
      receivedMinor: sumBreakdown(carryOverTotals.paymentsByMethod),
      refundedMinor: sumBreakdown(carryOverTotals.refundsByMethod),
    },
    salesByCashier: Object.entries(totals.salesByStaff)
      .map(([staffId, tally]) => ({ name: getStaffName(staff, staffId), ...tally }))
      .sort((a, b) => b.amountMinor - a.amountMinor),
    drawer: calculateDrawer(shift, totals),
    cashMovements: shift.cashMovements.map(({ staffId, ...movement }) => ({
      ...movement,
      staffName: getStaffName(staff, staffId),
    })),
    outstandingItems: outstandingItems.slice(-MAX_LISTED_ITEM_COUNT),
    outstandingCount: outstandingItems.length,
    closing: null,
  };
}

/** Returns `shift` closed, with `xReport` completed into its Z-report. */
export function createClosedShift(
  shift: Shift,
  xReport: ShiftReport,
  closing: {
    zReportNo: number;
    closedByName: string;
    countedMinor: number;
    reconciliation: Reconciliation | null;
  },
): Shift & { zReport: ShiftReport } {
  const differenceMinor = getCashDifferenceMinor(xReport.drawer, closing.countedMinor);
  return {
    ...shift,
    status: 'closed',
    closedAt: xReport.createdAt,
    countedCashMinor: closing.countedMinor,
    zReport: { ...xReport, closing: { ...closing, differenceMinor } },
  };
}

function calculateDrawer(shift: Shift, totals: Totals): Drawer {
  const sumMovements = (direction: CashMovement['direction']): number =>
    sumBy(shift.cashMovements, (movement) =>
      movement.direction === direction ? movement.amountMinor : 0,
    );
  const openingMinor = shift.openingCashMinor;
  const takenMinor = totals.paymentsByMethod.cash?.amountMinor ?? 0;
  const refundedMinor = totals.refundsByMethod.cash?.amountMinor ?? 0;
  const paidInMinor = sumMovements('in');
  const paidOutMinor = sumMovements('out');
  const expectedMinor = openingMinor + takenMinor + paidInMinor - paidOutMinor - refundedMinor;
  return { openingMinor, takenMinor, refundedMinor, paidInMinor, paidOutMinor, expectedMinor };
}
