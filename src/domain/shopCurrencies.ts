import { z } from 'zod';

import { listCurrencies, type Currency } from './money';
import { normaliseSearchText } from './text';

/** ISO 4217 also lists funds, units of account, precious metals and test codes. */
const NON_TENDER_CODES = new Set([
  ...['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'],
  ...['XBA', 'XBB', 'XBC', 'XBD', 'XDR', 'XSU', 'XUA'],
  ...['XAG', 'XAU', 'XPD', 'XPT'],
  ...['XTS', 'XXX'],
]);

const SHOP_CURRENCIES = listCurrencies().filter(({ code }) => !NON_TENDER_CODES.has(code));

export const currencySchema = z
  .string()
  .refine((code) => findShopCurrency(code) !== undefined, 'Choose a currency.');

export function findShopCurrency(code: string | null): Currency | undefined {
  return SHOP_CURRENCIES.find((currency) => currency.code === code);
}

/** Example: "Euro (EUR)". */
export function formatCurrencyName(code: string): string {
  const currency = findShopCurrency(code);
  return currency ? `${currency.name} (${code})` : code;
}

/** Matches the code, name or country. An exact code comes first, then `preferredCodes`. */
export function searchCurrencies(query: string, preferredCodes: readonly string[]): Currency[] {
  const searchText = normaliseSearchText(query);
  const matches = SHOP_CURRENCIES.filter(({ code, name, countries }) =>
    [code, name, ...countries].some((text) => normaliseSearchText(text).includes(searchText)),
  );
  const leadingMatches = [searchText.toUpperCase(), ...preferredCodes].flatMap((leadingCode) =>
    matches.filter(({ code }) => code === leadingCode),
  );
  return [...new Set([...leadingMatches, ...matches])];
}
