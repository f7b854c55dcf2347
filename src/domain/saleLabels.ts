import { formatMoney } from './money';
import type { Discount } from './pricing';
import type { SaleLine } from './sale';
import { formatInteger } from './text';

/** Example: "2 × Flat white". */
export function formatLineLabel({ qty, name }: SaleLine): string {
  return `${formatInteger(qty)} × ${name}`;
}

/** Examples: "Discount (10%)", and "Discount" for a fixed amount. */
export function formatDiscountLabel(discount: Discount | null): string {
  return discount?.kind === 'percent' ? `Discount (${discount.percent}%)` : 'Discount';
}

/** Examples: "10%", and "€0.50" for a fixed amount. */
export function formatLineDiscount(
  { discount, lineDiscountMinor }: SaleLine,
  currency: string,
): string {
  return discount?.kind === 'percent'
    ? `${discount.percent}%`
    : formatMoney(lineDiscountMinor, currency);
}
