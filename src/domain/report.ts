import { scaleHalfUp, sumBy } from './arithmetic';
import type { DayRange } from './dayRange';
import type { Baseline, ReportPeriod } from './reportPeriod';
import type { Breakdown, Tally, TaxTotals, Totals } from './totals';

export interface Comparison {
  baseline: Baseline;
  previousNetMinor: number;
  /** A whole number, negative for a fall. */
  changePct: number;
}

export interface Report {
  period: ReportPeriod;
  range: DayRange;
  totals: Totals;
  comparison: Comparison | null;
  /** True if a sale is known to be damaged, in which case `totals` may omit it. */
  hasUnreadableSales: boolean;
}

export interface RankedTally extends Tally {
  key: string;
  /** The share of the breakdown's amount, from 0 to 1. */
  fraction: number;
}

export interface NetTax extends TaxTotals {
  taxRatePct: number;
  /** Tax on sales, less tax on refunds. */
  netTaxMinor: number;
  /** Sales less refunds, without their tax. */
  netBeforeTaxMinor: number;
}

/** Null unless the previous figure is positive, because a percentage of it would mean nothing. */
export function compareNet(
  netMinor: number,
  previousNetMinor: number,
  baseline: Baseline,
): Comparison | null {
  if (previousNetMinor <= 0) return null;
  const changeMinor = netMinor - previousNetMinor;
  const sizePct = scaleHalfUp(Math.abs(changeMinor), 100, previousNetMinor);
  return { baseline, previousNetMinor, changePct: changeMinor < 0 ? 0 - sizePct : sizePct };
}

export function getAverageSaleMinor({ sales }: Totals): number {
  return sales.count === 0 ? 0 : scaleHalfUp(sales.amountMinor, 1, sales.count);
}

export function sumBreakdown(breakdown: Breakdown): number {
  return sumBy(Object.values(breakdown), (tally) => tally.amountMinor);
}

/** Largest amount first. */
export function rankBreakdown(breakdown: Breakdown): RankedTally[] {
  const totalMinor = sumBreakdown(breakdown);
  return Object.entries(breakdown)
    .map(([key, tally]) => ({
      ...tally,
      key,
      fraction: totalMinor > 0 ? tally.amountMinor / totalMinor : 0,
    }))
    .sort((a, b) => b.amountMinor - a.amountMinor);
}

/** Highest rate first. */
export function listNetTax({ taxByRate }: Totals): NetTax[] {
  return Object.entries(taxByRate)
    .map(([rate, tax]) => {
      const netTaxMinor = tax.taxMinor - tax.refundedTaxMinor;
      const netBeforeTaxMinor = tax.salesMinor - tax.refundedMinor - netTaxMinor;
      return { ...tax, taxRatePct: Number(rate), netTaxMinor, netBeforeTaxMinor };
    })
    .sort((a, b) => b.taxRatePct - a.taxRatePct);
}

/**
 * A payment counts when it is taken, and a sale when it is paid in full or voided. Returns the
 * part payments on sales still open at the end of the period, less those carried into it.
 */
export function getCarriedPaymentsMinor(totals: Totals): number {
  const { paymentsByMethod, sales, overpayments, voidedSales } = totals;
  const explainedMinor = sales.amountMinor + overpayments.amountMinor + voidedSales.amountMinor;
  return sumBreakdown(paymentsByMethod) - explainedMinor;
}

export function hasActivity(totals: Totals): boolean {
  const { sales, voidedSales, paymentsByMethod, refundsByMethod } = totals;
  const methodCount = Object.keys({ ...paymentsByMethod, ...refundsByMethod }).length;
  return sales.count > 0 || voidedSales.count > 0 || methodCount > 0;
}
