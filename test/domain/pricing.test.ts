import fc from 'fast-check';

import { allocateProportionally, sumBy } from '../../src/domain/arithmetic';
import {
  calculateDiscount,
  calculateLineAmount,
  calculateSaleTotals,
  type PricedLine,
  type SaleTotals,
} from '../../src/domain/pricing';

function createLine(unitPriceMinor: number, taxRatePct: number, qty = 1, lineDiscountMinor = 0) {
  return { unitPriceMinor, taxRatePct, qty, lineDiscountMinor };
}

describe('calculateSaleTotals', () => {
  test.each([
    ['1005 at 19%', [createLine(1005, 19)], 0, 1005, 160],
    ['64 at 2.4%, which floating point rounds down', [createLine(64, 2.4)], 0, 64, 2],
    ['999 and 3 at 20%, rounded per line', [createLine(999, 20), createLine(3, 20)], 0, 1002, 168],
    ['1010 at 21% with 152 off the line', [createLine(1010, 21, 1, 152)], 0, 858, 149],
    ['1210 at 21% with 605 off the sale', [createLine(1210, 21)], 605, 605, 105],
    ['1299 at 21% with all of it off', [createLine(1299, 21)], 1299, 0, 0],
    ['3 × 1255 at 10%', [createLine(1255, 10, 3)], 0, 3765, 342],
    ['2 × 480 at 10%', [createLine(480, 10, 2)], 0, 960, 87],
    ['10000 at 8.875%', [createLine(10_000, 8.875)], 0, 10_000, 815],
  ])('prices %s', (_name, lines, discountMinor, totalMinor, taxMinor) => {
    expect(calculateSaleTotals(lines, discountMinor)).toMatchObject({ totalMinor, taxMinor });
  });

  test('allocates the sale discount to the lines before tax', () => {
    const totals = calculateSaleTotals(
      [createLine(250, 21, 2), createLine(180, 10), createLine(120, 4)],
      100,
    );

    expect(totals).toMatchObject({
      totalMinor: 700,
      lineTotals: [
        { discountShareMinor: 63, taxMinor: 76 },
        { discountShareMinor: 22, taxMinor: 14 },
        { discountShareMinor: 15, taxMinor: 4 },
      ],
    });
  });

  test('caps the sale discount at the subtotal', () => {
    expect(calculateSaleTotals([createLine(300, 21)], 500)).toMatchObject({
      discountMinor: 300,
      totalMinor: 0,
    });
  });
});

describe('calculateDiscount', () => {
  test('rounds a percentage half up', () => {
    expect(calculateDiscount({ kind: 'percent', percent: 15 }, 1010)).toBe(152);
  });

  test('caps an amount at its base', () => {
    expect(calculateDiscount({ kind: 'amount', amountMinor: 900 }, 250)).toBe(250);
  });
});

describe('allocateProportionally', () => {
  test('breaks ties towards the lowest index', () => {
    expect(allocateProportionally(2, [100, 100, 100])).toEqual([1, 1, 0]);
  });

  test('is exact when the product exceeds the safe integer range', () => {
    expect(allocateProportionally(9_999_999_998, [9_999_999_997, 2])).toEqual([9_999_999_996, 2]);
  });
});

describe('for any sale', () => {
  const lineArbitrary = fc.record({
    unitPriceMinor: fc.nat(1_000_000),
    qty: fc.integer({ min: 1, max: 400 }),
    lineDiscountMinor: fc.nat(5_000),
    taxRatePct: fc.nat(100_000).map((thousandths) => thousandths / 1000),
  });
  const saleArbitrary = fc
    .tuple(fc.array(lineArbitrary, { maxLength: 20 }), fc.nat(500_000_000))
    .map(([lines, discountMinor]) => ({
      lines,
      totals: calculateSaleTotals(lines, discountMinor),
    }));

  function checkProperty(check: (sale: { lines: PricedLine[]; totals: SaleTotals }) => void) {
    fc.assert(fc.property(saleArbitrary, check), { seed: 2027, numRuns: 500 });
  }

  test('the line amounts sum to the total', () => {
    checkProperty(({ totals }) => {
      expect(sumBy(totals.lineTotals, (line) => line.amountMinor)).toBe(totals.totalMinor);
    });
  });

  test('no line amount is negative', () => {
    checkProperty(({ totals }) => {
      expect(totals.lineTotals.filter((line) => line.amountMinor < 0)).toEqual([]);
    });
  });

  test('each discount share is within one minor unit of its exact proportion', () => {
    checkProperty(({ lines, totals }) => {
      lines.forEach((line, index) => {
        const exactShare =
          (totals.discountMinor * calculateLineAmount(line)) / (totals.subtotalMinor || 1);
        expect(Math.abs(totals.lineTotals[index]!.discountShareMinor - exactShare)).toBeLessThan(1);
      });
    });
  });

  test('each tax is within half a minor unit of its exact value', () => {
    checkProperty(({ totals }) => {
      for (const { amountMinor, taxRatePct, taxMinor } of totals.lineTotals) {
        expect(Math.abs(taxMinor - (amountMinor * taxRatePct) / (100 + taxRatePct))).toBeLessThan(
          0.50001,
        );
      }
    });
  });
});
