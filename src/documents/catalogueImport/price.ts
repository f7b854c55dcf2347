import { MAX_PRICE_MINOR } from '../../domain/catalogueForms';
import { formatDecimalAmount, formatMoney, getDecimalCount } from '../../domain/money';
import { formatCount } from '../../domain/text';
import { quoteCell, RowRejection } from './cells';

export interface PriceFormat {
  currency: string;
  /** Spreadsheets separate cells with semicolons where the decimal mark is a comma. */
  isSemicolonDelimited: boolean;
}

/** Symbols that people write, besides the code and the symbol that the app shows. */
const LOCAL_SYMBOLS: Record<string, string[]> = {
  AUD: ['a$', 'au$'],
  BHD: ['bd'],
  BRL: ['r$'],
  CAD: ['c$', 'ca$'],
  CHF: ['fr'],
  CNY: ['¥', '元'],
  CZK: ['kč'],
  DKK: ['kr'],
  HKD: ['$', 'hk$'],
  HUF: ['ft'],
  INR: ['rs'],
  JOD: ['jd'],
  JPY: ['円'],
  KWD: ['kd'],
  NOK: ['kr'],
  NZD: ['nz$'],
  OMR: ['ro'],
  PLN: ['zł'],
  SEK: ['kr'],
  SGD: ['$', 's$'],
  TND: ['dt'],
  USD: ['us$'],
  ZAR: ['r'],
};

/** Captures an optional symbol, the number, and an optional symbol. */
const PRICE_PATTERN =
  /^(?:([\p{L}\p{Sc}]+)(?:\.(?=\s))?)?\s*([\d.,][\d.,'’\s]*?)\s*([\p{L}\p{Sc}]+)?$/u;
const NEGATIVE_PATTERN = /^\D*[-−(].*\d|\d[-−]$/;
const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d+))?$/;
/** Groups of three, or of two as in India, then decimals after a different mark. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
/** Matches both patterns above: its mark either starts decimals or separates thousands. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const THOUSANDS_COMMA_PATTERN = /^\D*[1-9]\d{0,2},\d{3}(\.\d+)?\s*\p{Sc}?$/u;
const DECIMAL_COMMA_PATTERN = /^\D*\d+(\.\d{3})*,\d{1,3}\s*\p{Sc}?$/u;

export function isPriceWithComma(text: string, currency: string): boolean {
  const hasDecimals = getDecimalCount(currency) > 0;
  return THOUSANDS_COMMA_PATTERN.test(text) || (hasDecimals && DECIMAL_COMMA_PATTERN.test(text));
}

export function isOpenPriceText(text: string): boolean {
  return /^(variable|open|open price)$/i.test(text);
}

export function parsePrice(text: string, format: PriceFormat): number {
  const label = `Price ${quoteCell(text)}`;
  if (text === '') throw new RowRejection('No price. Enter one, or “variable” for an open price.');
  if (NEGATIVE_PATTERN.test(text)) throw new RowRejection(`${label} is negative.`);

  const [, prefix, numberText = '', suffix] = PRICE_PATTERN.exec(text) ?? [];
  const digits = splitNumber(numberText, format);
  if (!digits)
    throw new RowRejection(
      `${label} isn’t a plain number. Write it like ${formatExample(format)}.`,
    );
  for (const symbol of [prefix, suffix]) requireShopCurrency(symbol, format.currency, label);

  const decimalCount = getDecimalCount(format.currency);
  const fraction = digits.fraction.replace(/0+$/, '');
  if (fraction.length > decimalCount) {
    const limit = decimalCount === 0 ? 'no decimals' : formatCount(decimalCount, 'decimal');
    throw new RowRejection(`${label} has too many decimals. ${format.currency} has ${limit}.`);
  }
  const priceMinor = Number(digits.whole + fraction.padEnd(decimalCount, '0'));
  if (priceMinor > MAX_PRICE_MINOR)
    throw new RowRejection(`${label} is over ${formatMoney(MAX_PRICE_MINOR, format.currency)}.`);
  return priceMinor;
}

/** `symbol` is a currency's code or symbol. A missing one is taken to be the shop's. */
export function requireShopCurrency(
  symbol: string | undefined,
  currency: string,
  label: string,
): void {
  if (!symbol || symbol.toUpperCase() === currency) return;
  const displaySymbol = formatMoney(0, currency).replace(/[\d.\s]/g, '');
  if (symbol === displaySymbol || LOCAL_SYMBOLS[currency]?.includes(symbol.toLowerCase())) return;
  throw new RowRejection(`${label} doesn’t match your shop’s currency, ${currency}.`);
}

function splitNumber(
  text: string,
  format: PriceFormat,
): { whole: string; fraction: string } | null {
  const ambiguousMark = AMBIGUOUS_PATTERN.exec(text)?.[1];
  const ungrouped = text === '' ? null : UNGROUPED_PATTERN.exec(text);
  if (ungrouped && (!ambiguousMark || isDecimalMark(ambiguousMark, text, format)))
    return { whole: ungrouped[1] ?? '', fraction: ungrouped[2] ?? '' };

  const [, whole, , fraction = ''] = GROUPED_PATTERN.exec(text) ?? [];
  return whole === undefined ? null : { whole: whole.replace(/\D/g, ''), fraction };
}

/** Only the currency can decide what the mark before three digits is. Otherwise this rejects. */
function isDecimalMark(mark: string, text: string, format: PriceFormat): boolean {
  const decimalCount = getDecimalCount(format.currency);
  if (decimalCount === 3 && (mark === '.' || format.isSemicolonDelimited)) return true;
  if (decimalCount === 0 && (mark === ',' || format.isSemicolonDelimited)) return false;
  throw new RowRejection(
    `Price ${quoteCell(text)} is ambiguous: the mark could be for thousands or decimals. Write it like ${formatExample(format)}.`,
  );
}

function formatExample({ currency }: PriceFormat): string {
  return formatDecimalAmount(Math.floor(1234.5 * 10 ** getDecimalCount(currency)), currency);
}
