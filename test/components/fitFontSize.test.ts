import { fitFontSize } from '../../src/components/fitFontSize';

test('a short amount keeps the maximum font size', () => {
  expect(fitFontSize('€13.51', 288, 48)).toBe(48);
});

test('a long amount has the same size at 100% and 130% text scale once it fills the width', () => {
  expect(fitFontSize('€999,999.99', 288, 48 * 1.3)).toBe(fitFontSize('€999,999.99', 288, 48));
});

test('a currency code needs a smaller font size than a symbol', () => {
  expect(fitFontSize('BHD 999,999.99', 288, 48)).toBeLessThan(fitFontSize('€999,999.99', 288, 48));
});
