import { getAverageSaleMinor, getCarriedPaymentsMinor, listNetTax } from '../../src/domain/report';
import { getNetMinor } from '../../src/domain/totals';
import { ManualClock } from '../support/ManualClock';
import { createTestShop, type TestShop } from '../support/TestShop';
import { createSingleDayRange, completeRefund, setTime } from './reportSupport';

const TODAY = createSingleDayRange('2027-01-15');

function sellAt(shop: TestShop, isoTime: string, amountMinor: number) {
  setTime(shop, isoTime);
  return shop.sellByCash(amountMinor);
}

test('a cashier is refused a report', async () => {
  const shop = await createTestShop();
  shop.signIn('tom');
  await expect(shop.services.reports.getReport('today')).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a cashier is refused the top products', async () => {
  const shop = await createTestShop();
  shop.signIn('tom');
  await expect(shop.services.reports.listTopProducts(TODAY)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each([
  ['2027-01-15', '2027-01-14'],
  ['2027-02-30', '2027-03-01'],
])('the range from %s to %s is refused', async (firstDay, lastDay) => {
  const shop = await createTestShop();
  await expect(shop.services.reports.getReport({ firstDay, lastDay })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test.each([
  [[], 0],
  [[100, 201], 151],
])('the average of the sales %j is %i', async (amountsMinor, expectedMinor) => {
  const shop = await createTestShop();
  for (const amountMinor of amountsMinor) await shop.sellByCash(amountMinor);
  const { totals } = await shop.services.reports.getReport('today');
  expect(getAverageSaleMinor(totals)).toBe(expectedMinor);
});

test('a refund lowers the net of its own day, and leaves the day of the sale unchanged', async () => {
  const shop = await createTestShop();
  const sale = await shop.sellByCash(500);
  setTime(shop, '2027-01-16T10:00Z');
  await completeRefund(shop, sale.id, { mode: 'amount', amountMinor: 200 });

  expect(getNetMinor((await shop.services.reports.getReport('yesterday')).totals)).toBe(500);
  expect(getNetMinor((await shop.services.reports.getReport('today')).totals)).toBe(-200);
});

test('tax at each rate is net of refunds', async () => {
  const shop = await createTestShop();
  const sale = await shop.sellByCash(500);
  await shop.addAmount(1100, 10);
  await shop.takeCash();
  await completeRefund(shop, sale.id, { mode: 'amount', amountMinor: 200 });

  expect(listNetTax((await shop.services.reports.getReport('today')).totals)).toMatchObject([
    { taxRatePct: 21, taxMinor: 87, refundedTaxMinor: 35, netTaxMinor: 52, netBeforeTaxMinor: 248 },
    { taxRatePct: 10, netTaxMinor: 100, netBeforeTaxMinor: 1000 },
  ]);
});

test('a part payment is carried from its day into the day on which the sale is paid', async () => {
  const shop = await createTestShop();
  await shop.addAmount(1000);
  await shop.takeCash(400);
  setTime(shop, '2027-01-16T10:00Z');
  await shop.takeCash();

  const { reports } = shop.services;
  expect(getCarriedPaymentsMinor((await reports.getReport('yesterday')).totals)).toBe(400);
  expect(getCarriedPaymentsMinor((await reports.getReport('today')).totals)).toBe(-400);
});

test('top products are the ten with the largest amounts', async () => {
  const shop = await createTestShop();
  const products = shop.state.products.filter(({ isOpenPrice }) => !isOpenPrice);
  for (const product of products) await shop.services.cart.addProduct(product);
  await shop.takeCash();

  const topProducts = await shop.services.reports.listTopProducts(TODAY);
  const pricesMinor = products.map(({ priceMinor }) => priceMinor).sort((a, b) => b - a);
  expect(topProducts.map(({ amountMinor }) => amountMinor)).toEqual(pricesMinor.slice(0, 10));
});

test('top products count only the days of a month that are in the range', async () => {
  const shop = await createTestShop();
  await sellAt(shop, '2027-01-15T10:00Z', 100);
  await sellAt(shop, '2027-01-20T10:00Z', 20);
  await sellAt(shop, '2027-02-03T10:00Z', 3);

  const range = { firstDay: '2027-01-16', lastDay: '2027-02-10' };
  expect(await shop.services.reports.listTopProducts(range)).toMatchObject([{ amountMinor: 23 }]);
});

test('a report reads derived data only', async () => {
  const shop = await createTestShop({ saleCount: 200 });
  const getMany = jest.spyOn(shop.platform.keyValueStore, 'getMany');
  const { range, totals } = await shop.services.reports.getReport('year');
  await shop.services.reports.listTopProducts(range);

  expect(totals.sales.count).toBeGreaterThan(150);
  expect(getMany.mock.calls.flat(2).filter((key) => !key.startsWith('derived/'))).toEqual([]);
});

describe('the comparison', () => {
  test('counts the same weekday only up to the current time', async () => {
    const shop = await createTestShop();
    await sellAt(shop, '2027-01-15T14:30Z', 1000);
    await sellAt(shop, '2027-01-15T14:31Z', 9000);
    await sellAt(shop, '2027-01-22T14:30Z', 1125);

    const { comparison } = await shop.services.reports.getReport('today');
    expect(comparison).toMatchObject({ previousNetMinor: 1000, changePct: 13 });
  });

  test('counts all of a shorter previous month', async () => {
    const shop = await createTestShop();
    await sellAt(shop, '2027-02-28T23:00Z', 1000);
    await sellAt(shop, '2027-03-31T08:00Z', 250);

    const { comparison } = await shop.services.reports.getReport('month');
    expect(comparison).toMatchObject({ previousNetMinor: 1000, changePct: -75 });
  });

  test('is absent when the previous net is zero', async () => {
    const shop = await createTestShop();
    await shop.sellByCash(500);
    expect((await shop.services.reports.getReport('today')).comparison).toBeNull();
  });

  test('is absent when the previous net is negative', async () => {
    const shop = await createTestShop();
    const sale = await shop.sellByCash(500);
    setTime(shop, '2027-01-16T10:00Z');
    await completeRefund(shop, sale.id, { mode: 'full' });
    await sellAt(shop, '2027-01-23T12:00Z', 500);

    expect((await shop.services.reports.getReport('today')).comparison).toBeNull();
  });
});

describe('local time', () => {
  test('a sale at 05:30 UTC in Mexico City counts in hour 23 of the day before', async () => {
    const shop = await createTestShop({
      clock: new ManualClock({ timeZone: 'America/Mexico_City' }),
    });
    await sellAt(shop, '2027-01-16T05:30Z', 500);

    const { totals } = await shop.services.reports.getReport(TODAY);
    expect(totals.salesByHour).toEqual({ 23: { count: 1, amountMinor: 500 } });
  });

  test('the hour that repeats when daylight saving ends is summed', async () => {
    const epochMs = Date.parse('2026-10-24T12:00Z');
    const shop = await createTestShop({
      clock: new ManualClock({ epochMs, timeZone: 'Europe/Madrid' }),
    });
    await sellAt(shop, '2026-10-25T00:30Z', 500);
    await sellAt(shop, '2026-10-25T01:30Z', 300);

    const { totals } = await shop.services.reports.getReport(createSingleDayRange('2026-10-25'));
    expect(totals.salesByHour).toEqual({ 2: { count: 2, amountMinor: 800 } });
  });
});
