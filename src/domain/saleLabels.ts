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
