import { ManualClock } from '../support/ManualClock';
import { createTestShop } from '../support/TestShop';
import {
  createSingleDayRange,
  exportCsvRows,
  parseCsv,
  completeRefund,
  setTime,
} from './reportSupport';

const TODAY = createSingleDayRange('2027-01-15');
const JANUARY = { firstDay: '2027-01-01', lastDay: '2027-01-31' };

test.each(['payments', 'refunds', 'tax'] as const)(
  'a cashier is refused the %s export',
  async (kind) => {
    const shop = await createTestShop();
    shop.signIn('tom');
    await expect(shop.services.reportExports.shareCsv(kind, TODAY)).rejects.toMatchObject({
      code: 'forbidden',
    });
  },
);

describe('the payments file', () => {
  test('begins with a byte order mark and is named after its days', async () => {
    const shop = await createTestShop();
    await shop.services.reportExports.shareCsv('payments', JANUARY);
    expect(shop.platform.sharing.items).toMatchObject([
      {
        kind: 'csv',
        fileName: 'payments-2027-01-01-to-2027-01-31.csv',
        content: expect.stringMatching(/^\uFEFFTime,/),
      },
    ]);
  });

  test('keeps its columns with quotes in a name, and the leading zeros of the last 4 digits', async () => {
    const shop = await createTestShop();
    const staff = shop.state.staff.map((person) => ({ ...person, name: 'Lee, Sam "Jr"' }));
    shop.services.context.store.setState({ staff });
    await shop.addAmount(500);
    await shop.chargeCard({ kind: 'approve', card: { last4: '0042' } });

    expect(await exportCsvRows(shop, 'payments', TODAY)).toMatchObject([
      { Cashier: 'Lee, Sam "Jr"', Amount: '5.00', Currency: 'EUR', 'Last 4 digits': '0042' },
    ]);
  });

  test('gives the local time with its offset', async () => {
    const shop = await createTestShop({
      clock: new ManualClock({ timeZone: 'America/Mexico_City' }),
    });
    setTime(shop, '2027-01-16T05:30Z');
    await shop.sellByCash(500);
    expect(await exportCsvRows(shop, 'payments', TODAY)).toMatchObject([
      { Time: '2027-01-15T23:30:00.000-06:00' },
    ]);
  });

  test.each([
    ['JPY', '3765'],
    ['BHD', '3.765'],
  ])('writes 3765 minor units of %s as %s', async (currency, expected) => {
    const shop = await createTestShop({ currency });
    await shop.sellByCash(3765);
    expect(await exportCsvRows(shop, 'payments', TODAY)).toMatchObject([{ Amount: expected }]);
  });

  test('omits a declined payment', async () => {
    const shop = await createTestShop();
    await shop.addAmount(500);
    await shop.chargeCard({ kind: 'decline', reason: 'Insufficient funds' });
    expect(await exportCsvRows(shop, 'payments', TODAY)).toEqual([]);
  });

  test('lists each payment of a sale once, on its own day', async () => {
    const shop = await createTestShop();
    await shop.addAmount(1000);
    await shop.takeCash(400);
    setTime(shop, '2027-01-16T10:00Z');
    await shop.takeCash();

    expect(await exportCsvRows(shop, 'payments', TODAY)).toMatchObject([{ Amount: '4.00' }]);
    expect(await exportCsvRows(shop, 'payments', JANUARY)).toHaveLength(2);
  });

  test('marks an overpayment', async () => {
    const shop = await createTestShop();
    await shop.addAmount(500);
    await shop.chargeCard({ kind: 'approve', amountMinor: 600 });
    expect(await exportCsvRows(shop, 'payments', TODAY)).toMatchObject([
      { Amount: '6.00', Overpaid: '1.00', Note: 'Overpayment' },
    ]);
  });

  test('marks money taken on a voided sale', async () => {
    const shop = await createTestShop();
    await shop.addAmount(500);
    await shop.takeCash(200);
    await shop.services.cart.cancelSale();
    expect(await exportCsvRows(shop, 'payments', TODAY)).toMatchObject([
      { Receipt: '', Amount: '2.00', Note: 'Voided sale' },
    ]);
  });

  test('marks an unreadable sale in the file and counts it in the result', async () => {
    const shop = await createTestShop();
    const damagedSale = await shop.sellByCash(500);
    await shop.sellByCash(300);
    shop.platform.keyValueStore.values.set(`sale/${damagedSale.id}`, '{');

    const result = await shop.services.reportExports.shareCsv('payments', TODAY);
    expect(result).toEqual({ status: 'shared', unreadableSaleCount: 1 });
    expect(parseCsv(shop.platform.sharing.items[0]!.content)).toMatchObject([
      { Amount: '3.00' },
      { Time: '2027-01-15', Amount: '', Note: expect.stringContaining('Damaged sale') },
    ]);
  });
});

describe('the refunds file', () => {
  test('keeps a reason that resembles a formula as text', async () => {
    const shop = await createTestShop();
    const sale = await shop.sellByCash(500);
    await completeRefund(shop, sale.id, { mode: 'full' }, '=1+1');
    expect(await exportCsvRows(shop, 'refunds', TODAY)).toMatchObject([{ Reason: "'=1+1" }]);
  });

  test('reverses a failed refund with a negative row', async () => {
    const shop = await createTestShop();
    const sale = await shop.sellByCard(500);
    shop.terminal.configure({ nextRefundOutcome: 'fail' });
    await completeRefund(shop, sale.id, { mode: 'amount', amountMinor: 200 });

    expect(await exportCsvRows(shop, 'refunds', TODAY)).toMatchObject([
      { Amount: '2.00', Tax: '0.35', Status: 'Failed' },
      { Amount: '-2.00', Tax: '-0.35', Status: 'Failed' },
    ]);
  });
});

test('the tax file shows the arithmetic of each rate', async () => {
  const shop = await createTestShop();
  const sale = await shop.sellByCash(500);
  await completeRefund(shop, sale.id, { mode: 'amount', amountMinor: 200 });

  expect(await exportCsvRows(shop, 'tax', TODAY)).toMatchObject([
    {
      'Tax rate %': '21',
      'Sales with tax': '5.00',
      'Tax on sales': '0.87',
      'Refunds with tax': '2.00',
      'Tax on refunds': '0.35',
      'Net before tax': '2.48',
      'Net tax': '0.52',
    },
  ]);
});

describe('a long export', () => {
  test('reports progress after each day', async () => {
    const shop = await createTestShop();
    await shop.sellByCash(500);
    setTime(shop, '2027-01-16T10:00Z');
    await shop.sellByCash(500);
    const onProgress = jest.fn();
    const range = { firstDay: '2027-01-15', lastDay: '2027-01-16' };

    await shop.services.reportExports.shareCsv('payments', range, { onProgress });
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('holds the wake lock only while the file is written', async () => {
    const shop = await createTestShop();
    await shop.sellByCash(500);
    const heldCounts: number[] = [];
    const onProgress = () => heldCounts.push(shop.platform.wakeLock.heldCount);

    await shop.services.reportExports.shareCsv('payments', TODAY, { onProgress });
    expect([...heldCounts, shop.platform.wakeLock.heldCount]).toEqual([1, 0]);
  });

  test('reads a busy day in small batches', async () => {
    const shop = await createTestShop({ saleCount: 400, salesPerDay: 300 });
    const getMany = jest.spyOn(shop.platform.keyValueStore, 'getMany');

    expect((await exportCsvRows(shop, 'payments', JANUARY)).length).toBeGreaterThan(350);
    expect(Math.max(...getMany.mock.calls.map(([keys]) => keys.length))).toBeLessThanOrEqual(50);
  });

  test('shares nothing once cancelled', async () => {
    const shop = await createTestShop({ saleCount: 100 });
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    expect(await shop.services.reportExports.shareCsv('payments', JANUARY, options)).toEqual({
      status: 'cancelled',
    });
    expect(shop.platform.sharing.items).toEqual([]);
  });

  test('shares nothing once the app has locked', async () => {
    const shop = await createTestShop();
    await shop.sellByCash(500);
    const onProgress = () => shop.services.context.store.setState({ session: null });

    await expect(
      shop.services.reportExports.shareCsv('payments', TODAY, { onProgress }),
    ).rejects.toMatchObject({ code: 'forbidden' });
    expect(shop.platform.sharing.items).toEqual([]);
  });
});
