import { formatDecimalAmount, formatMoney, getDecimalCount } from '../../src/domain/money';

test.each([
  [250, 'EUR', '€2.50'],
  [5, 'GBP', '£0.05'],
  [99_999_999, 'USD', '$999,999.99'],
  [-320, 'EUR', '\u2212€3.20'],
  [960, 'JPY', '¥960'],
  [3765, 'BHD', 'BHD\u00A03.765'],
])('formatMoney shows %d %s as %s', (amountMinor, currency, expectedText) => {
  expect(formatMoney(amountMinor, currency)).toBe(expectedText);
});

test('formatDecimalAmount omits the symbol and grouping', () => {
  expect(formatDecimalAmount(-128_460, 'EUR')).toBe('-1284.60');
});

test('the decimal count follows ISO 4217 where Intl differs', () => {
  expect(getDecimalCount('IQD')).toBe(3);
});

test('an unknown currency is an error', () => {
  expect(() => getDecimalCount('ZZZ')).toThrow('Unknown ISO 4217 currency: ZZZ');
});
