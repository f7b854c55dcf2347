import { calculateEqualShare, listQuickCashAmounts } from '../../src/domain/tenderAmounts';

test.each([
  [1351, 'EUR', [1400, 1500, 2000]],
  [220, 'GBP', [300, 500, 1000]],
  [2000, 'EUR', [5000, 10000]],
  [4720, 'USD', [4800, 5000, 6000]],
  [10000, 'EUR', []],
  [960, 'JPY', [1000, 5000, 10000]],
  [3765, 'BHD', [4000, 5000, 10000]],
  [0, 'EUR', []],
])('suggests round amounts above %d %s', (dueMinor, currency, expectedAmounts) => {
  expect(listQuickCashAmounts(dueMinor, currency)).toEqual(expectedAmounts);
});

test('rounds an equal share up', () => {
  expect(calculateEqualShare(1000, 3)).toBe(334);
});
