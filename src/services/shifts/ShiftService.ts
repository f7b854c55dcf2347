import { shallow } from 'zustand/vanilla/shallow';

import { AppError } from '../../domain/AppError';
import { createRange } from '../../domain/collections';
import { parseInput } from '../../domain/fields';
import { createReconciliation, type Reconciliation } from '../../domain/reconciliation';
import {
  addCashMovement,
  cashAmountSchema,
  cashMovementInputSchema,
  createShift,
  isShiftMember,
  type CashMovementInput,
  type Shift,
} from '../../domain/shift';
import { createClosedShift, createXReport } from '../../domain/shiftClosing';
import { getClosingFigures, type ClosingFigures, type ShiftReport } from '../../domain/shiftReport';
import { SECOND_MS } from '../../domain/timestamp';
import type { JsonStore } from '../../storage/JsonStore';
import { readShifts } from '../../storage/loadShop';
import { readLedgerTotals, readShift } from '../../storage/shiftQueries';
import { requireBusiness } from '../../storage/ShopState';
import type { Transaction } from '../../storage/Transaction';
import { requireStaff } from '../access';
import type { LookupService } from '../payments/LookupService';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { waitWithTimeout } from '../timing';
import { reconcileShift } from './reconcileShift';
import {
  assertShiftAccess,
  canAccessShift,
  getClosingRefusal,
  requireAccessibleOpenShift,
  requireOpenShift,
} from './shiftAccess';

const LOOKUP_TIMEOUT_MS = 5 * SECOND_MS;
const RECONCILIATION_TIMEOUT_MS = 15 * SECOND_MS;
const SHIFTS_PER_READ = 30;

export interface CloseShiftInput {
  shiftId: string;
  countedCashMinor: number;
  /** `getClosingFigures` of the report that the user saw. Closing is refused if they have changed. */
  reviewedFigures: ClosingFigures;
}

export interface ShiftPage {
  /** Newest first. */
  shifts: Shift[];
  /** The `cursor` of the next page, or null after the last. */
  nextCursor: number | null;
}

/** A cashier can use only the shifts that they opened or joined. A manager can use any. */
export class ShiftService {
  /** Counts typed into Close shift, in minor units. Held in memory so that they survive a lock. */
  readonly cashCountDrafts = new Map<string, number | null>();

  constructor(
    private readonly context: ServiceContext,
    private readonly lookups: LookupService,
  ) {}

  async openShift(openingCashMinor: number): Promise<Shift> {
    parseInput(cashAmountSchema, openingCashMinor);
    return this.enterShift((transaction, staffId) =>
      createShift({
        id: transaction.takeShiftId(),
        staffId,
        openedAt: getCurrentTimestamp(this.context.clock),
        openingCashMinor,
      }),
    );
  }

  joinShift(shiftId: string): Promise<Shift> {
    return this.enterShift((transaction, staffId) => {
      const shift = requireOpenShift(transaction.state, shiftId);
      return { ...shift, joinedStaffIds: [...shift.joinedStaffIds, staffId] };
    });
  }

  recordCashMovement(shiftId: string, input: CashMovementInput): Promise<void> {
    return this.context.database.transact((transaction) => {
      const movement = {
        ...parseInput(cashMovementInputSchema, input),
        staffId: requireStaff(transaction.state).id,
        at: getCurrentTimestamp(this.context.clock),
      };
      const shift = requireAccessibleOpenShift(transaction.state, shiftId);
      transaction.saveShift(addCashMovement(shift, movement));
    });
  }

  /** The stored Z-report of a closed shift, or the current X-report of an open one. */
  getReport(shiftId: string): Promise<ShiftReport> {
    return this.context.database.read(async (jsonStore) => {
      const shift = await readShift(jsonStore, shiftId);
      assertShiftAccess(this.context.store.getState(), shift);
      return shift.zReport ?? this.readXReport(jsonStore, shift);
    });
  }

  /** A null `cursor` gives the first page. */
  async listClosedShifts(cursor: number | null): Promise<ShiftPage> {
    const { database, store } = this.context;
    const staff = requireStaff(store.getState());
    const shifts: Shift[] = [];
    let endId = cursor ?? store.getState().manifest.nextShiftId;
    while (endId > 1 && shifts.length < SHIFTS_PER_READ) {
      const startId = Math.max(1, endId - SHIFTS_PER_READ);
      const shiftIds = createRange(startId, endId).reverse().map(String);
      const batch = await database.read((jsonStore) => readShifts(jsonStore, shiftIds));
      shifts.push(
        ...batch.filter((shift) => shift.status === 'closed' && canAccessShift(staff, shift)),
      );
      endId = startId;
    }
    return { shifts, nextCursor: endId > 1 ? endId : null };
  }

  /**
   * Looks up unresolved payments and refunds, then compares the shift with the provider.
   * Each step has a timeout, so a slow or unreachable provider never prevents closing.
   */
  async reconcileCardPayments(shiftId: string): Promise<Reconciliation | null> {
    const { clock, store } = this.context;
    const shift = requireAccessibleOpenShift(store.getState(), shiftId);
    await waitWithTimeout(clock, LOOKUP_TIMEOUT_MS, this.lookups.lookUpAll('all'));

    const reconciliation = await waitWithTimeout(
      clock,
      RECONCILIATION_TIMEOUT_MS,
      reconcileShift(this.context, shift),
    );
    return reconciliation === undefined ? createReconciliation([], 'no_answer') : reconciliation;
  }

  /** Returns the Z-report. */
  async closeShift(input: CloseShiftInput): Promise<ShiftReport> {
    const { shiftId, reviewedFigures } = input;
    const countedMinor = parseInput(cashAmountSchema, input.countedCashMinor);
    const reconciliation = await this.reconcileCardPayments(shiftId);
    const carryOverLedgerId = this.context.crypto.createUuid();

    return this.context.database.transact(async (transaction) => {
      const { state, business } = transaction;
      const shift = requireAccessibleOpenShift(state, shiftId);
      const refusal = getClosingRefusal(state, shiftId);
      if (refusal) throw new AppError('forbidden', refusal);

      const xReport = await this.readXReport(transaction.jsonStore, shift);
      if (!shallow(getClosingFigures(xReport), reviewedFigures)) {
        throw new AppError(
          'conflict',
          'The figures have just changed, so the shift is still open. Check them, then close it again.',
        );
      }
      const closedShift = createClosedShift(shift, xReport, {
        zReportNo: business.nextZReportNo,
        closedByName: requireStaff(state).name,
        countedMinor,
        reconciliation,
      });
      transaction.saveShift(closedShift);
      transaction.updateBusiness({ nextZReportNo: business.nextZReportNo + 1, carryOverLedgerId });
      return closedShift.zReport;
    });
  }

  private async readXReport(jsonStore: JsonStore, shift: Shift): Promise<ShiftReport> {
    const state = this.context.store.getState();
    const business = requireBusiness(state);
    return createXReport({
      shift,
      shiftTotals: await readLedgerTotals(jsonStore, shift.id),
      carryOverTotals: await readLedgerTotals(jsonStore, business.carryOverLedgerId),
      business,
      staff: state.staff,
      activeSales: state.activeSales,
      openShifts: state.openShifts,
      now: getCurrentTimestamp(this.context.clock),
    });
  }

  /** A user who already has an open shift keeps it, so a repeated call changes nothing. */
  private async enterShift(
    getShift: (transaction: Transaction, staffId: string) => Shift,
  ): Promise<Shift> {
    const { database, store } = this.context;
    const staffId = requireStaff(store.getState()).id;
    const shift = await database.transact((transaction) => {
      const currentShift = transaction.state.openShifts.find((openShift) =>
        isShiftMember(openShift, staffId),
      );
      if (currentShift) return currentShift;
      const enteredShift = getShift(transaction, staffId);
      transaction.saveShift(enteredShift);
      return enteredShift;
    });
    // The app can lock during the write.
    if (store.getState().session?.staffId === staffId)
      store.setState({ session: { staffId, shiftId: shift.id } });
    return shift;
  }
}
