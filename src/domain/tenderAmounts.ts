import { getDecimalCount } from './money';

const QUICK_AMOUNT_COUNT = 3;
/** Common coins and notes, in major units. */
const DENOMINATIONS = [1, 5, 10, 20, 50, 100];
/** Currencies without decimals, such as JPY and KRW, have much larger face values. */
const ZERO_DECIMAL_DENOMINATIONS = [100, 500, 1_000, 5_000, 10_000, 50_000];

/** The round amounts above `dueMinor` that a customer is most likely to hand over, ascending. */
export function listQuickCashAmounts(dueMinor: number, currency: string): number[] {
  const decimalCount = getDecimalCount(currency);
  const denominations = decimalCount === 0 ? ZERO_DECIMAL_DENOMINATIONS : DENOMINATIONS;
  const amountsMinor = denominations
    .map((denomination) => denomination * 10 ** decimalCount)
    .map((denominationMinor) => Math.ceil(dueMinor / denominationMinor) * denominationMinor)
    .filter((amountMinor) => amountMinor > dueMinor);
  return [...new Set(amountsMinor)].sort((a, b) => a - b).slice(0, QUICK_AMOUNT_COUNT);
}

/** Rounds up, so that `shareCount` shares always cover `dueMinor`. */
export function calculateEqualShare(dueMinor: number, shareCount: number): number {
  return Math.ceil(dueMinor / shareCount);
}
