import type { Posting } from './fields';
import type { Payment } from './payment';
import type { Refund } from './refund';
import type { Sale } from './sale';

/** An immutable fact about money. Every total is a sum of entries. `id` is unique within a sale. */
export type LedgerEntry = Posting & { id: string; sale: Sale } & (
    | { kind: 'sale' | 'void' }
    | { kind: 'payment'; payment: Payment }
    | { kind: 'refund' | 'refund_failure'; refund: Refund }
  );

/** A sale only ever gains entries, so the entries of an update are those with new ids. */
export function listLedgerEntries(sale: Sale): LedgerEntry[] {
  const entries: LedgerEntry[] = [];
  for (const payment of sale.payments) {
    if (payment.posting)
      entries.push({ ...payment.posting, id: payment.id, kind: 'payment', sale, payment });
  }
  if (sale.closure) {
    const { at, ledgerId } = sale.closure;
    entries.push({
      at,
      ledgerId,
      id: 'closure',
      kind: sale.status === 'voided' ? 'void' : 'sale',
      sale,
    });
  }
  for (const refund of sale.refunds) {
    const { id, createdAt, ledgerId, failure } = refund;
    entries.push({ at: createdAt, ledgerId, id, kind: 'refund', sale, refund });
    if (failure) {
      entries.push({
        at: failure.at,
        ledgerId: failure.ledgerId,
        id: `${id}/failure`,
        kind: 'refund_failure',
        sale,
        refund,
      });
    }
  }
  return entries;
}
