import { createRange } from '../../src/domain/collections';
import { EMPTY_HISTORY_FILTER, type HistoryFilter } from '../../src/domain/historyFilter';
import type { Sale } from '../../src/domain/sale';
import { DAY_MS, getDay } from '../../src/domain/timestamp';
import { listDayItems } from '../../src/screens/history/historyListItems';
import type { HistoryResult } from '../../src/services/history/HistoryService';
import { refundAmount } from '../shifts/shiftActions';
import { createTestShop, type TestShop } from '../support/TestShop';

const SALE_COUNT = 1_400;

async function readResults(shop: TestShop, changes: Partial<HistoryFilter> = {}) {
  const filter = { ...EMPTY_HISTORY_FILTER, ...changes };
  const results: HistoryResult[] = [];
  do {
    results.push(
      await shop.services.history.listSales(filter, { cursor: results.at(-1)?.nextCursor }),
    );
  } while (results.at(-1)!.nextCursor);
  return results;
}

describe('a long history', () => {
  let shop: TestShop;
  /** Newest first. */
  let sales: Sale[];

  beforeAll(async () => {
    shop = await createTestShop({ saleCount: SALE_COUNT });
    const saleIds = createRange(1, shop.state.manifest.nextSaleId).map(String).reverse();
    sales = await Promise.all(saleIds.map((saleId) => shop.database.getSale(saleId)));
  });
  afterAll(() => shop.stop());
  afterEach(() => jest.restoreAllMocks());

  const listIds = async (changes?: Partial<HistoryFilter>) =>
    (await readResults(shop, changes)).flatMap(({ rows }) => rows.map(({ saleId }) => saleId));
  const selectIds = (isSelected: (sale: Sale) => boolean) =>
    sales.filter(isSelected).map(({ id }) => id);
  const hasMethod = (sale: Sale, method: string) =>
    sale.payments.some((payment) => payment.method === method);
  const getMiddleDay = () => getDay(sales[SALE_COUNT / 2]!.paidAt!);

  function spyOnPageReads() {
    const getMany = jest.spyOn(shop.platform.keyValueStore, 'getMany');
    return () =>
      getMany.mock.calls.flatMap(([keys]) => keys).filter((key) => key.includes('history')).length;
  }

  test('lists every sale once, newest first', async () => {
    expect(await listIds()).toEqual(selectIds(() => true));
  });

  test.each<[string, Partial<HistoryFilter>, (sale: Sale) => boolean]>([
    ['status', { status: 'refunded' }, ({ status }) => status === 'refunded'],
    ['cashier', { staffId: 'tom' }, ({ staffId }) => staffId === 'tom'],
    ['cash', { method: 'cash' }, (sale) => hasMethod(sale, 'cash')],
    ['card', { method: 'card' }, (sale) => hasMethod(sale, 'card')],
    [
      'cashier and method together',
      { staffId: 'tom', method: 'cash' },
      (sale) => sale.staffId === 'tom' && hasMethod(sale, 'cash'),
    ],
    ['a whole receipt number', { searchText: ' #12 ' }, ({ receiptNo }) => receiptNo === 12],
  ])('selects by %s', async (_name, filter, isSelected) => {
    const saleIds = await listIds(filter);
    expect(saleIds).not.toEqual([]);
    expect(saleIds).toEqual(selectIds(isSelected));
  });

  test('finds last 4 digits that begin with a zero', async () => {
    const oldSale = sales.findLast(({ payments }) => payments[0]!.last4?.startsWith('0'))!;
    expect(await listIds({ searchText: oldSale.payments[0]!.last4! })).toContain(oldSale.id);
  });

  test('finds nothing for text that is not a number', async () => {
    expect(await listIds({ searchText: 'null"' })).toEqual([]);
  });

  test('selects by date range', async () => {
    const day = getMiddleDay();
    expect(await listIds({ range: { firstDay: day, lastDay: day } })).toEqual(
      selectIds(({ paidAt }) => getDay(paidAt!) === day),
    );
  });

  test('reads only the pages of a date range', async () => {
    const countPageReads = spyOnPageReads();
    await listIds({ range: { firstDay: getMiddleDay(), lastDay: getMiddleDay() } });
    expect(countPageReads()).toBeLessThanOrEqual(2);
  });

  test('reads one page for the first result', async () => {
    const countPageReads = spyOnPageReads();
    await shop.services.history.listSales(EMPTY_HISTORY_FILTER);
    expect(countPageReads()).toBe(1);
  });

  test('reads only the page that holds a receipt number', async () => {
    const countPageReads = spyOnPageReads();
    await listIds({ searchText: '12' });
    expect(countPageReads()).toBe(1);
  });

  test('reads no page for a status that no sale has', async () => {
    const countPageReads = spyOnPageReads();
    await listIds({ status: 'voided' });
    expect(countPageReads()).toBe(0);
  });

  test('reads no page after an abort', async () => {
    const countPageReads = spyOnPageReads();
    const controller = new AbortController();
    const search = shop.services.history.listSales(
      { ...EMPTY_HISTORY_FILTER, searchText: '1' },
      { signal: controller.signal },
    );
    controller.abort();
    await search;
    expect(countPageReads()).toBe(0);
  });

  test('lets a write commit during a search', async () => {
    const completions: string[] = [];
    await Promise.all([
      listIds({ searchText: '1' }).then(() => completions.push('search')),
      shop.addAmount(100).then(() => completions.push('write')),
    ]);
    expect(completions).toEqual(['write', 'search']);
  });

  test('gives day totals that equal the sum of the day’s sales', async () => {
    const day = getMiddleDay();
    const amounts = sales
      .filter(({ paidAt }) => getDay(paidAt!) === day)
      .map(({ totalMinor }) => totalMinor);
    const [result] = await readResults(shop, { range: { firstDay: day, lastDay: day } });
    expect(result!.salesByDay[day]).toEqual({
      count: amounts.length,
      amountMinor: amounts.reduce((a, b) => a + b),
    });
  });

  test('gives no day totals when a filter omits sales', async () => {
    const [result] = await readResults(shop, { method: 'cash' });
    expect(result!.salesByDay).toEqual({});
  });
});

test('finds an old sale by the status that a later refund gave it', async () => {
  const shop = await createTestShop();
  const sale = await shop.sellByCash(500);
  await refundAmount(shop, sale, 100);
  const [result] = await readResults(shop, { status: 'partially_refunded' });
  expect(result!.rows.map(({ saleId }) => saleId)).toEqual([sale.id]);
});

test('a new shop has an empty history', async () => {
  const shop = await createTestShop();
  expect(await readResults(shop)).toEqual([{ rows: [], salesByDay: {}, nextCursor: null }]);
});

test('list keys stay unique when a clock set back repeats a day', async () => {
  const shop = await createTestShop();
  const startMs = shop.clock.getEpochMs();
  for (const epochMs of [startMs, startMs + DAY_MS, startMs]) {
    shop.clock.setEpochMs(epochMs);
    await shop.sellByCash(500);
  }
  const keys = listDayItems(await readResults(shop)).map(({ key }) => key);
  expect(new Set(keys).size).toBe(6);
});
