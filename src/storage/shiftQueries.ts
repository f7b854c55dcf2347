import { AppError } from '../domain/AppError';
import type { DayRange } from '../domain/dayRange';
import type { Shift } from '../domain/shift';
import { createEmptyTotals, type Totals } from '../domain/totals';
import type { JsonStore } from './JsonStore';
import { getLedgerKey } from './keys';
import { readShifts } from './loadShop';
import { readDayRecords } from './reportQueries';

export async function readLedgerTotals(jsonStore: JsonStore, ledgerId: string): Promise<Totals> {
  const [totals] = await jsonStore.readDerived<Totals>([getLedgerKey(ledgerId)]);
  return totals ?? createEmptyTotals();
}

export async function readShift(jsonStore: JsonStore, shiftId: string): Promise<Shift> {
  const [shift] = await readShifts(jsonStore, [shiftId]);
  if (!shift) throw new AppError('unreadable_data', 'This shift’s record is missing or damaged.');
  return shift;
}

/** The sales that have a ledger entry in `range`. */
export async function readSaleIds(jsonStore: JsonStore, range: DayRange): Promise<string[]> {
  const dayRecords = await readDayRecords(jsonStore, range);
  return [...new Set([...dayRecords.values()].flatMap(({ saleIds }) => saleIds))].map(String);
}
