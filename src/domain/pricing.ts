import { allocateProportionally, scaleHalfUp, sumBy } from './arithmetic';

export type Discount =
  { kind: 'amount'; amountMinor: number } | { kind: 'percent'; percent: number };

export interface PricedLine {
  unitPriceMinor: number;
  qty: number;
  lineDiscountMinor: number;
  taxRatePct: number;
}

/** A tax-inclusive amount and the tax that it contains. */
export interface TaxedAmount {
  taxRatePct: number;
  amountMinor: number;
  taxMinor: number;
}

export interface LineTotals extends TaxedAmount {
  /** The line's share of the sale discount, already deducted from `amountMinor`. */
  discountShareMinor: number;
}

export interface SaleTotals {
  /** The sum after line discounts. */
  subtotalMinor: number;
  discountMinor: number;
  taxMinor: number;
  totalMinor: number;
  lineTotals: LineTotals[];
}

/** Percentages have at most 3 decimals, so thousandths of a percent are integers. */
const THOUSANDTHS_PER_PERCENT = 1_000;
const WHOLE_IN_THOUSANDTHS = 100 * THOUSANDTHS_PER_PERCENT;

function toThousandths(percent: number): number {
  return Math.round(percent * THOUSANDTHS_PER_PERCENT);
}

function calculateIncludedTax(amountMinor: number, taxRatePct: number): number {
  const rate = toThousandths(taxRatePct);
  return scaleHalfUp(amountMinor, rate, WHOLE_IN_THOUSANDTHS + rate);
}

/** The result never exceeds `baseMinor`. */
export function calculateDiscount(discount: Discount | null, baseMinor: number): number {
  if (discount === null) return 0;
  if (discount.kind === 'amount') return Math.min(discount.amountMinor, baseMinor);
  return scaleHalfUp(baseMinor, toThousandths(discount.percent), WHOLE_IN_THOUSANDTHS);
}

/** The line's amount after its own discount and before the sale discount. */
export function calculateLineAmount(line: PricedLine): number {
  return Math.max(0, line.unitPriceMinor * line.qty - line.lineDiscountMinor);
}

/** Allocates the sale discount to the lines before tax, so no tax is reported on money not taken. */
export function calculateSaleTotals(
  lines: readonly PricedLine[],
  discountMinor: number,
): SaleTotals {
  const subtotalMinor = sumBy(lines, calculateLineAmount);
  const cappedDiscountMinor = Math.min(discountMinor, subtotalMinor);
  const discountShares = allocateProportionally(
    cappedDiscountMinor,
    lines.map(calculateLineAmount),
  );

  const lineTotals = lines.map((line, index): LineTotals => {
    const { taxRatePct } = line;
    const discountShareMinor = discountShares[index] ?? 0;
    const amountMinor = calculateLineAmount(line) - discountShareMinor;
    const taxMinor = calculateIncludedTax(amountMinor, taxRatePct);
    return { taxRatePct, amountMinor, taxMinor, discountShareMinor };
  });

  return {
    subtotalMinor,
    discountMinor: cappedDiscountMinor,
    taxMinor: sumBy(lineTotals, (line) => line.taxMinor),
    totalMinor: subtotalMinor - cappedDiscountMinor,
    lineTotals,
  };
}

/** Returns one sum for each tax rate, highest rate first. */
export function groupByTaxRate(amounts: readonly TaxedAmount[]): TaxedAmount[] {
  const sums = new Map<number, TaxedAmount>();
  for (const { taxRatePct, amountMinor, taxMinor } of amounts) {
    const sum = sums.get(taxRatePct) ?? { taxRatePct, amountMinor: 0, taxMinor: 0 };
    sum.amountMinor += amountMinor;
    sum.taxMinor += taxMinor;
    sums.set(taxRatePct, sum);
  }
  return [...sums.values()].sort((a, b) => b.taxRatePct - a.taxRatePct);
}
