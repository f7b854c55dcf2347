import type { Business } from '../../../src/domain/business';
import type { Posting } from '../../../src/domain/fields';
import type { Refund } from '../../../src/domain/refund';
import type { Shift } from '../../../src/domain/shift';
import type { Totals } from '../../../src/domain/totals';
import {
  listCharges,
  parseRecords,
  parseSales,
  sumNumbers,
  type Observations,
  type ObservedReport,
  type Snapshot,
} from './evidence';

type Figures = ReturnType<typeof extractFigures>;

interface Entry extends Posting {
  figures: Partial<Figures>;
}

/** Property 5: shift and report totals equal the oracle's sums. Every shift must be closed. */
export function* checkTotals(
  snapshot: Snapshot,
  observations: Observations,
  reports: ObservedReport[],
) {
  yield* checkPostings(snapshot);
  const entries = listEntries(snapshot);
  for (const { firstDay, lastDay, totals } of reports) {
    const periodEntries = entries.filter(
      ({ at }) => at.slice(0, 10) >= firstDay && at.slice(0, 10) <= lastDay,
    );
    yield* compareFigures(`The report from ${firstDay} to ${lastDay}`, totals, periodEntries);
  }

  const shiftIdsByLedgerId = mapLedgersToShifts(observations);
  for (const { at, ledgerId } of entries) {
    if (!shiftIdsByLedgerId.has(ledgerId)) yield `The entry at ${at} is in no Z-report.`;
  }
  for (const shift of parseRecords<Shift>(snapshot.storedValues, 'shift/')) {
    if (!shift.zReport) {
      yield `Shift ${shift.id} has no Z-report.`;
      continue;
    }
    const shiftEntries = entries.filter(
      ({ ledgerId }) => shiftIdsByLedgerId.get(ledgerId) === shift.id,
    );
    yield* compareFigures(`The Z-report of shift ${shift.id}`, shift.zReport.totals, shiftEntries);
    const expectedMinor =
      shift.openingCashMinor +
      sumFigure(shiftEntries, 'cashMinor') -
      sumFigure(shiftEntries, 'cashRefundMinor') +
      sumNumbers(
        shift.cashMovements.map(({ direction, amountMinor }) =>
          direction === 'in' ? amountMinor : -amountMinor,
        ),
      );
    if (shift.zReport.drawer.expectedMinor !== expectedMinor) {
      yield `Shift ${shift.id} has a drawer of ${shift.zReport.drawer.expectedMinor}, expected ${expectedMinor}.`;
    }
  }
}

/** A record without its posting would be missing from the app's totals and the oracle's alike. */
function* checkPostings(snapshot: Snapshot) {
  for (const { id, paidAt, closure, payments, refunds } of parseSales(snapshot)) {
    if (paidAt !== null && closure?.at !== paidAt)
      yield `Sale ${id} has paidAt ${paidAt} and closure ${JSON.stringify(closure)}.`;
    for (const { id, status, posting } of payments) {
      if ((status === 'approved') !== (posting !== null))
        yield `Payment ${id} is ${status} with posting ${JSON.stringify(posting)}.`;
    }
    for (const { id, status, failure } of refunds) {
      if ((status === 'failed') !== (failure !== null))
        yield `Refund ${id} is ${status} with failure ${JSON.stringify(failure)}.`;
    }
  }
}

function extractFigures(totals: Totals) {
  return {
    saleCount: totals.sales.count,
    grossMinor: totals.sales.amountMinor,
    taxMinor: sumNumbers(Object.values(totals.taxByRate).map(({ taxMinor }) => taxMinor)),
    saleRefundMinor: totals.refunds.amountMinor,
    repaymentMinor: totals.repayments.amountMinor,
    overpaidMinor: totals.overpayments.amountMinor,
    cardMinor: totals.paymentsByMethod.card?.amountMinor ?? 0,
    cashMinor: totals.paymentsByMethod.cash?.amountMinor ?? 0,
    cardRefundMinor: totals.refundsByMethod.card?.amountMinor ?? 0,
    cashRefundMinor: totals.refundsByMethod.cash?.amountMinor ?? 0,
  };
}

function sumFigure(entries: Entry[], name: keyof Figures) {
  return sumNumbers(entries.map(({ figures }) => figures[name] ?? 0));
}

function* compareFigures(subject: string, totals: Totals, entries: Entry[]) {
  for (const [name, value] of Object.entries(extractFigures(totals))) {
    const expectedValue = sumFigure(entries, name as keyof Figures);
    if (value !== expectedValue)
      yield `${subject} has ${name} ${value}, expected ${expectedValue}.`;
  }
}

/** Card amounts come from the provider's records, and gross and tax from the undiscounted lines. */
function listEntries(snapshot: Snapshot) {
  const entries: Entry[] = [];
  for (const sale of parseSales(snapshot)) {
    if (sale.closure && sale.status !== 'voided') {
      const grossMinor = sumNumbers(
        sale.lines.map(({ unitPriceMinor, qty }) => unitPriceMinor * qty),
      );
      const taxMinor = sumNumbers(
        sale.lines.map(({ unitPriceMinor, qty, taxRatePct }) =>
          Math.round((unitPriceMinor * qty * taxRatePct) / (100 + taxRatePct)),
        ),
      );
      entries.push({ ...sale.closure, figures: { saleCount: 1, grossMinor, taxMinor } });
    }
    for (const payment of sale.payments) {
      const { posting, method, amountMinor, overpaidMinor } = payment;
      if (!posting) continue;
      const cardMinor = sumNumbers(
        listCharges(snapshot, payment).map(({ total_money }) => total_money.amount),
      );
      const figures = method === 'cash' ? { cashMinor: amountMinor } : { cardMinor, overpaidMinor };
      entries.push({ ...posting, figures });
    }
    for (const refund of sale.refunds) {
      const { createdAt, ledgerId, failure, amountMinor } = refund;
      entries.push({ at: createdAt, ledgerId, figures: getRefundFigures(refund, amountMinor) });
      if (failure) entries.push({ ...failure, figures: getRefundFigures(refund, -amountMinor) });
    }
  }
  return entries;
}

function getRefundFigures({ purpose, method }: Refund, amountMinor: number): Partial<Figures> {
  return {
    [purpose === 'sale' ? 'saleRefundMinor' : 'repaymentMinor']: amountMinor,
    [method === 'card' ? 'cardRefundMinor' : 'cashRefundMinor']: amountMinor,
  };
}

/** A Z-report covers its shift and the carry-over ledger that was current when it closed. */
function mapLedgersToShifts({ writes }: Observations) {
  const shiftIdsByLedgerId = new Map<string, string>();
  let carryOverLedgerId = '';
  for (const { entries } of writes) {
    for (const { id, status } of parseRecords<Shift>(Object.entries(entries), 'shift/')) {
      if (status === 'closed') shiftIdsByLedgerId.set(id, id).set(carryOverLedgerId, id);
    }
    if (entries.business) ({ carryOverLedgerId } = JSON.parse(entries.business) as Business);
  }
  return shiftIdsByLedgerId;
}
