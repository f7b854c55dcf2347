import { createEmptyTotals, type Totals } from '../domain/totals';
import type { JsonStore } from './JsonStore';
import { getLedgerKey } from './keys';

export async function readLedgerTotals(jsonStore: JsonStore, ledgerId: string): Promise<Totals> {
  const [totals] = await jsonStore.readDerived<Totals>([getLedgerKey(ledgerId)]);
  return totals ?? createEmptyTotals();
}
