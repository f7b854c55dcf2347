import { z } from 'zod';

const tallySchema = z.object({ count: z.int(), amountMinor: z.int() });
export type Tally = z.infer<typeof tallySchema>;

const breakdownSchema = z.record(z.string(), tallySchema);
export type Breakdown = z.infer<typeof breakdownSchema>;

const taxTotalsSchema = z.object({
  salesMinor: z.int(),
  taxMinor: z.int(),
  refundedMinor: z.int(),
  refundedTaxMinor: z.int(),
});
export type TaxTotals = z.infer<typeof taxTotalsSchema>;

const numberRangeSchema = z.object({ first: z.int(), last: z.int() }).nullable();
export type NumberRange = z.infer<typeof numberRangeSchema>;

/** Sums of ledger entries. A refund failure subtracts, so refund tallies can be negative. */
export const totalsSchema = z.object({
  /** The count of paid sales, and gross. */
  sales: tallySchema,
  /** Line and sale discounts on paid sales. */
  discountMinor: z.int(),
  /** Refunds of paid sales. */
  refunds: tallySchema,
  overpayments: tallySchema,
  /** Money that had been taken on sales that were then voided. */
  voidedSales: tallySchema,
  /** Refunds of overpayments and of money on voided sales. */
  repayments: tallySchema,
  receiptRange: numberRangeSchema,
  /** The history indexes of the sales that were paid or voided. */
  sequenceRange: numberRangeSchema,
  /** All money received, including overpayments and payments on open or voided sales. */
  paymentsByMethod: breakdownSchema,
  paymentsByCardBrand: breakdownSchema,
  paymentsByEntryMode: breakdownSchema,
  /** All money returned, including repayments. */
  refundsByMethod: breakdownSchema,
  salesByStaff: breakdownSchema,
  salesByHour: breakdownSchema,
  salesByDay: breakdownSchema,
  taxByRate: z.record(z.string(), taxTotalsSchema),
});
export type Totals = z.infer<typeof totalsSchema>;

const TALLY_FIELDS = ['sales', 'refunds', 'overpayments', 'voidedSales', 'repayments'] as const;
const BREAKDOWN_FIELDS = [
  'paymentsByMethod',
  'paymentsByCardBrand',
  'paymentsByEntryMode',
  'refundsByMethod',
  'salesByStaff',
  'salesByHour',
  'salesByDay',
] as const;

export function createEmptyTotals(): Totals {
  return {
    sales: createEmptyTally(),
    discountMinor: 0,
    refunds: createEmptyTally(),
    overpayments: createEmptyTally(),
    voidedSales: createEmptyTally(),
    repayments: createEmptyTally(),
    receiptRange: null,
    sequenceRange: null,
    paymentsByMethod: {},
    paymentsByCardBrand: {},
    paymentsByEntryMode: {},
    refundsByMethod: {},
    salesByStaff: {},
    salesByHour: {},
    salesByDay: {},
    taxByRate: {},
  };
}

/** Adds `addend` to `target` in place. */
export function addTotals(target: Totals, addend: Partial<Totals>): void {
  target.discountMinor += addend.discountMinor ?? 0;
  target.receiptRange = mergeRanges(target.receiptRange, addend.receiptRange);
  target.sequenceRange = mergeRanges(target.sequenceRange, addend.sequenceRange);
  for (const field of TALLY_FIELDS) addTally(target[field], addend[field]);
  for (const field of BREAKDOWN_FIELDS) {
    for (const [key, tally] of Object.entries(addend[field] ?? {})) {
      addTally((target[field][key] ??= createEmptyTally()), tally);
    }
  }
  for (const [rate, tax] of Object.entries(addend.taxByRate ?? {})) {
    const sum = (target.taxByRate[rate] ??= {
      salesMinor: 0,
      taxMinor: 0,
      refundedMinor: 0,
      refundedTaxMinor: 0,
    });
    sum.salesMinor += tax.salesMinor;
    sum.taxMinor += tax.taxMinor;
    sum.refundedMinor += tax.refundedMinor;
    sum.refundedTaxMinor += tax.refundedTaxMinor;
  }
}

export function sumTotals(addends: readonly Totals[]): Totals {
  const sum = createEmptyTotals();
  for (const addend of addends) addTotals(sum, addend);
  return sum;
}

export function getNetMinor(totals: Partial<Totals>): number {
  return (totals.sales?.amountMinor ?? 0) - (totals.refunds?.amountMinor ?? 0);
}

function createEmptyTally(): Tally {
  return { count: 0, amountMinor: 0 };
}

function addTally(target: Tally, addend: Tally | undefined): void {
  if (!addend) return;
  target.count += addend.count;
  target.amountMinor += addend.amountMinor;
}

function mergeRanges(a: NumberRange, b: NumberRange | undefined): NumberRange {
  if (!a || !b) return a ?? b ?? null;
  return { first: Math.min(a.first, b.first), last: Math.max(a.last, b.last) };
}
