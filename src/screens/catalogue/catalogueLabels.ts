import type { ProductFields } from '../../domain/catalogueForms';
import { formatMoney } from '../../domain/money';

export const NO_CATEGORY_LABEL = 'No category';

export function formatPrice(
  { isOpenPrice, priceMinor }: Pick<ProductFields, 'isOpenPrice' | 'priceMinor'>,
  currency: string,
): string {
  return isOpenPrice ? 'Open price' : formatMoney(priceMinor, currency);
}

export function formatTaxRate(taxRatePct: number): string {
  return taxRatePct === 0 ? 'No tax' : `${taxRatePct}% tax`;
}
