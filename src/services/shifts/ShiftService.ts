import { AppError } from '../../domain/AppError';
import { parseInput } from '../../domain/fields';
import { cashAmountSchema, createShift, isShiftMember, type Shift } from '../../domain/shift';
import type { Totals } from '../../domain/totals';
import { readLedgerTotals } from '../../storage/shiftQueries';
import type { Transaction } from '../../storage/Transaction';
import { requireStaff } from '../access';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';

export class ShiftService {
  constructor(private readonly context: ServiceContext) {}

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
      const shift = transaction.state.openShifts.find(({ id }) => id === shiftId);
      if (!shift) throw new AppError('conflict', 'This shift has already been closed.');
      return { ...shift, joinedStaffIds: [...shift.joinedStaffIds, staffId] };
    });
  }

  getTotals(shiftId: string): Promise<Totals> {
    return this.context.database.read((jsonStore) => readLedgerTotals(jsonStore, shiftId));
  }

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
    if (store.getState().session?.staffId === staffId)
      store.setState({ session: { staffId, shiftId: shift.id } });
    return shift;
  }
}
