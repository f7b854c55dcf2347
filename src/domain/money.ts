import { data as isoCurrencies } from 'currency-codes';

import { formatInteger } from './text';

export interface Currency {
  code: string;
  name: string;
  countries: string[];
}

const CURRENCY_SYMBOLS: Record<string, string> = {
  AUD: '$',
  CAD: '$',
  EUR: '€',
  GBP: '£',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: '$',
  NZD: '$',
  USD: '$',
};
const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00A0';

const DECIMAL_COUNTS = new Map(isoCurrencies.map(({ code, digits }) => [code, digits]));

export function listCurrencies(): Currency[] {
  return isoCurrencies.map(({ code, currency, countries }) => ({
    code,
    name: currency.trim(),
    countries,
  }));
}

/** The ISO 4217 exponent. `Intl` differs from ISO 4217 for several currencies. */
export function getDecimalCount(currency: string): number {
  const decimalCount = DECIMAL_COUNTS.get(currency);
  if (decimalCount === undefined) throw new RangeError(`Unknown ISO 4217 currency: ${currency}`);
  return decimalCount;
}

/** Machine-readable form: point decimals, no symbol and no grouping. Example: "-1284.60". */
export function formatDecimalAmount(amountMinor: number, currency: string): string {
  const decimalCount = getDecimalCount(currency);
  const digits = String(Math.abs(amountMinor)).padStart(decimalCount + 1, '0');
  const sign = amountMinor < 0 ? '-' : '';
  if (decimalCount === 0) return sign + digits;
  return `${sign}${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** Display form. Examples: "€1,284.60", "−€3.20", "¥960", "BHD 3.765". */
export function formatMoney(amountMinor: number, currency: string): string {
  const [whole = '', fraction] = formatDecimalAmount(Math.abs(amountMinor), currency).split('.');
  const sign = amountMinor < 0 ? MINUS_SIGN : '';
  const symbol = CURRENCY_SYMBOLS[currency] ?? currency + NO_BREAK_SPACE;
  return sign + symbol + formatInteger(whole) + (fraction ? `.${fraction}` : '');
}
