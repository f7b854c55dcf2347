import type { DayRange } from '../../src/domain/dayRange';
import { listNetTax, sumBreakdown } from '../../src/domain/report';
import type { Sale } from '../../src/domain/sale';
import type { Shift } from '../../src/domain/shift';
import type { Totals } from '../../src/domain/totals';
import { ManualClock } from '../support/ManualClock';
import { createTestShop, type TestShop } from '../support/TestShop';
import {
  calculateRawFigures,
  calculateRawTaxByRate,
  readStoredRecords,
  sumValues,
} from './rawFigures';
import { createSingleDayRange, exportCsvRows } from './reportSupport';
import { TradingDayPlayer } from './TradingDayPlayer';

const SEEDS = [1, 2, 3, 4];
const DAYS = ['2028-02-28', '2028-02-29', '2028-03-01', '2028-03-02'];
const WHOLE_RANGE = { firstDay: '2028-02-01', lastDay: '2028-03-02' };
const RANGES: DayRange[] = [
  ...DAYS.map(createSingleDayRange),
  { firstDay: '2028-02-29', lastDay: '2028-03-01' },
  WHOLE_RANGE,
];
const PLAY_TIMEOUT_MS = 120_000;

function getFigures(totals: Totals): ReturnType<typeof calculateRawFigures> {
  return {
    saleCount: totals.sales.count,
    grossMinor: totals.sales.amountMinor,
    discountMinor: totals.discountMinor,
    refundMinor: totals.refunds.amountMinor,
    repaymentMinor: totals.repayments.amountMinor,
    netTaxMinor: sumValues(listNetTax(totals), (tax) => tax.netTaxMinor),
    paymentCount: sumValues(Object.values(totals.paymentsByMethod), (tally) => tally.count),
    cardMinor: totals.paymentsByMethod.card?.amountMinor ?? 0,
    cashMinor: totals.paymentsByMethod.cash?.amountMinor ?? 0,
    cashReturnedMinor: totals.refundsByMethod.cash?.amountMinor ?? 0,
    overpaidMinor: totals.overpayments.amountMinor,
    voidedMinor: totals.voidedSales.amountMinor,
  };
}

function sumColumn(rows: Record<string, string>[], column: string) {
  return sumValues(rows, (row) => Number(row[column]!.replace('.', '')));
}

describe.each(SEEDS)('after the trading days of seed %i', (seed) => {
  let shop: TestShop;
  let player: TradingDayPlayer;
  let sales: Sale[];

  beforeAll(async () => {
    const clock = new ManualClock({
      epochMs: Date.parse(`${DAYS[0]}T07:00Z`),
      timeZone: 'Europe/Madrid',
    });
    shop = await createTestShop({ clock });
    player = new TradingDayPlayer(shop, seed);
    for (const day of DAYS) await player.playDay(day);
    sales = readStoredRecords<Sale>(shop, 'sale/');
  }, PLAY_TIMEOUT_MS);

  test('every figure has been exercised', () => {
    expect(Object.values(calculateRawFigures(sales, WHOLE_RANGE))).not.toContain(0);
  });

  test('a refund has failed, and another was made on a later day than its sale', () => {
    const refunds = sales.flatMap(({ refunds, paidAt }) =>
      refunds.map((refund) => ({ ...refund, paidAt })),
    );
    expect(refunds.some(({ status }) => status === 'failed')).toBe(true);
    expect(refunds.some(({ createdAt, paidAt }) => paidAt && createdAt.slice(0, 10) > paidAt)).toBe(
      true,
    );
  });

  test('each report equals the sum of the stored sales', async () => {
    for (const range of RANGES) {
      const { totals } = await shop.services.reports.getReport(range);
      expect(getFigures(totals)).toEqual(calculateRawFigures(sales, range));
    }
  });

  test('each report has the tax of the stored lines and refunds at each rate', async () => {
    for (const range of RANGES) {
      const { totals } = await shop.services.reports.getReport(range);
      expect(totals.taxByRate).toEqual(calculateRawTaxByRate(sales, range));
    }
  });

  test('each Z-report has the tax of its day at each rate', () => {
    expect([...player.zReportsByShiftId.values()].map(({ totals }) => totals.taxByRate)).toEqual(
      DAYS.map((day) => calculateRawTaxByRate(sales, createSingleDayRange(day))),
    );
  });

  test('a fully refunded sale has had its exact tax reversed at each rate', () => {
    const refundedSales = sales.filter(({ status }) => status === 'refunded');
    expect(refundedSales).not.toEqual([]);
    for (const sale of refundedSales) {
      for (const tax of Object.values(calculateRawTaxByRate([sale], WHOLE_RANGE)))
        expect([tax.refundedMinor, tax.refundedTaxMinor]).toEqual([tax.salesMinor, tax.taxMinor]);
    }
  });

  test('each split of a report sums to its total', async () => {
    const { totals } = await shop.services.reports.getReport(WHOLE_RANGE);
    const { grossMinor, cardMinor } = calculateRawFigures(sales, WHOLE_RANGE);
    for (const split of [totals.salesByStaff, totals.salesByHour, totals.salesByDay])
      expect(sumBreakdown(split)).toBe(grossMinor);
    for (const split of [totals.paymentsByCardBrand, totals.paymentsByEntryMode])
      expect(sumBreakdown(split)).toBe(cardMinor);
  });

  test('the card total equals what the provider charged', async () => {
    const { totals } = await shop.services.reports.getReport(WHOLE_RANGE);
    expect(getFigures(totals).cardMinor).toBe(
      sumValues(shop.terminal.listCharges(), (charge) => charge.amountMinor),
    );
  });

  test('each Z-report equals the sum of its day', () => {
    expect([...player.zReportsByShiftId.values()].map(({ totals }) => getFigures(totals))).toEqual(
      DAYS.map((day) => calculateRawFigures(sales, createSingleDayRange(day))),
    );
  });

  test('each Z-report expects the cash that went through its drawer', () => {
    const shifts = readStoredRecords<Shift>(shop, 'shift/');
    expect(shifts).toHaveLength(DAYS.length);
    for (const { id, closedAt, openingCashMinor, cashMovements } of shifts) {
      const { cashMinor, cashReturnedMinor } = calculateRawFigures(
        sales,
        createSingleDayRange(closedAt!.slice(0, 10)),
      );
      const movedMinor = sumValues(cashMovements, ({ direction, amountMinor }) =>
        direction === 'in' ? amountMinor : -amountMinor,
      );
      expect(player.zReportsByShiftId.get(id)?.drawer.expectedMinor).toBe(
        openingCashMinor + cashMinor - cashReturnedMinor + movedMinor,
      );
    }
  });

  test('each payments file equals the sum of the stored sales', async () => {
    for (const range of RANGES) {
      const rows = await exportCsvRows(shop, 'payments', range);
      expect(calculateRawFigures(sales, range)).toMatchObject({
        paymentCount: rows.length,
        cardMinor: sumColumn(
          rows.filter((row) => row.Method === 'Card'),
          'Amount',
        ),
        cashMinor: sumColumn(
          rows.filter((row) => row.Method === 'Cash'),
          'Amount',
        ),
        overpaidMinor: sumColumn(rows, 'Overpaid'),
      });
    }
  });

  test('each refunds file equals the sum of the stored sales', async () => {
    for (const range of RANGES) {
      const rows = await exportCsvRows(shop, 'refunds', range);
      expect(calculateRawFigures(sales, range)).toMatchObject({
        refundMinor: sumColumn(
          rows.filter((row) => row.Type === 'Refund'),
          'Amount',
        ),
        repaymentMinor: sumColumn(
          rows.filter((row) => row.Type === 'Repayment'),
          'Amount',
        ),
      });
    }
  });

  test('each tax file equals the sum of the stored sales', async () => {
    for (const range of RANGES) {
      const rows = await exportCsvRows(shop, 'tax', range);
      expect(calculateRawFigures(sales, range)).toMatchObject({
        grossMinor: sumColumn(rows, 'Sales with tax'),
        refundMinor: sumColumn(rows, 'Refunds with tax'),
        netTaxMinor: sumColumn(rows, 'Net tax'),
      });
    }
  });

  test('each tax file has the stored amounts at each rate', async () => {
    for (const range of RANGES) {
      const entries = (await exportCsvRows(shop, 'tax', range)).map((row) => [
        row['Tax rate %'],
        {
          salesMinor: sumColumn([row], 'Sales with tax'),
          taxMinor: sumColumn([row], 'Tax on sales'),
          refundedMinor: sumColumn([row], 'Refunds with tax'),
          refundedTaxMinor: sumColumn([row], 'Tax on refunds'),
        },
      ]);
      expect(Object.fromEntries(entries)).toEqual(calculateRawTaxByRate(sales, range));
    }
  });
});
