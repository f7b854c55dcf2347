import { isBackupOverdue } from '../../src/domain/business';
import { getClosingFigures } from '../../src/domain/shiftReport';
import { DAY_MS, MINUTE_MS } from '../../src/domain/timestamp';
import { createTestShop } from '../support/TestShop';
import {
  closeShift,
  createShopWithFloat,
  createUnresolvedPayment,
  getXReport,
  refundAmount,
} from './shiftActions';

describe('a Z-report', () => {
  test('takes the next number', async () => {
    const shop = await createShopWithFloat(0);

    expect((await closeShift(shop)).closing?.zReportNo).toBe(2);
  });

  test('has the same content as the last X-report', async () => {
    const shop = await createTestShop({ saleCount: 20 });
    const xReport = await getXReport(shop);

    expect({ ...(await closeShift(shop)), closing: null }).toEqual(xReport);
  });

  test('is unchanged by a rename, a refund and a restart', async () => {
    const shop = await createTestShop();
    const sale = await shop.sellByCash(900);
    const zReport = await closeShift(shop);
    await shop.services.shifts.openShift(0);
    await refundAmount(shop, sale, 900);
    await shop.database.transact((transaction) => {
      transaction.updateBusiness({ name: 'Quay Café' });
      const staff = transaction.state.staff.map((member) => ({ ...member, name: 'Renamed' }));
      transaction.saveRecords({ staff });
    });

    await shop.restart();
    shop.signIn('maya');

    expect(await shop.services.shifts.getReport('1')).toEqual(zReport);
  });

  test('lists a pending card refund', async () => {
    const shop = await createTestShop();
    const sale = await shop.sellByCard(500);
    shop.terminal.configure({ nextRefundOutcome: 'stay_pending' });
    await refundAmount(shop, sale, 200);

    expect((await closeShift(shop)).outstandingItems).toMatchObject([
      { kind: 'pending_refund', amountMinor: 200, receiptNo: 1 },
    ]);
  });

  test('lists the money taken on an unfinished sale', async () => {
    const shop = await createTestShop();
    await shop.addAmount(2000);
    await shop.chargeCard({ kind: 'approve' }, 1500);

    expect((await closeShift(shop)).outstandingItems).toMatchObject([
      { kind: 'part_payment', amountMinor: 1500 },
    ]);
  });

  test('keeps an overpayment out of gross and lists it as owed', async () => {
    const shop = await createTestShop();
    await shop.addAmount(500);
    await shop.chargeCard({ kind: 'approve', amountMinor: 600 });

    expect(await closeShift(shop)).toMatchObject({
      totals: { sales: { amountMinor: 500 }, overpayments: { amountMinor: 100 } },
      outstandingItems: [{ kind: 'money_owed', amountMinor: 100 }],
    });
  });
});

describe('closing a shift', () => {
  test('issues one Z-report for a double press', async () => {
    const shop = await createTestShop();

    await Promise.allSettled([closeShift(shop), closeShift(shop)]);

    expect(shop.state.business?.nextZReportNo).toBe(2);
  });

  test('is refused when the figures changed after the user saw them', async () => {
    const shop = await createTestShop();
    const reviewedFigures = getClosingFigures(await getXReport(shop));
    await shop.sellByCash(300);

    await expect(
      shop.services.shifts.closeShift({ shiftId: '1', countedCashMinor: 10000, reviewedFigures }),
    ).rejects.toThrow('The figures have just changed');
    expect(shop.state.openShifts).toHaveLength(1);
  });

  test('uses no Z-report number when the write fails', async () => {
    const shop = await createTestShop();
    shop.platform.keyValueStore.shouldFailWrites = true;
    await expect(closeShift(shop)).rejects.toMatchObject({ code: 'storage_failure' });
    shop.platform.keyValueStore.shouldFailWrites = false;

    expect((await closeShift(shop)).closing?.zReportNo).toBe(1);
  });

  test('reads as many keys with a long history as with a short one', async () => {
    async function countReadKeys(saleCount: number) {
      const shop = await createTestShop({ saleCount, salesPerDay: 10 });
      const getMany = jest.spyOn(shop.platform.keyValueStore, 'getMany');
      await closeShift(shop);
      return getMany.mock.calls.flatMap(([keys]) => keys).length;
    }

    expect(await countReadKeys(600)).toBe(await countReadKeys(60));
  });

  test('calls for a backup only after more than a week without one', async () => {
    const business = (await createTestShop()).state.business!;
    const weekEndMs = Date.parse(business.createdAt) + 7 * DAY_MS;
    const backedUpBusiness = { ...business, lastBackupAt: new Date(weekEndMs).toISOString() };

    expect(isBackupOverdue(business, weekEndMs)).toBe(false);
    expect(isBackupOverdue(business, weekEndMs + 1)).toBe(true);
    expect(isBackupOverdue(backedUpBusiness, weekEndMs + 1)).toBe(false);
  });
});

describe('with an unresolved payment', () => {
  test('a cashier cannot close the shift', async () => {
    const shop = await createTestShop();
    await createUnresolvedPayment(shop, 870);
    shop.signIn('tom');

    await expect(closeShift(shop)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a manager closes the shift and the Z-report lists the payment', async () => {
    const shop = await createTestShop();
    await createUnresolvedPayment(shop, 870);

    expect((await closeShift(shop)).outstandingItems).toMatchObject([
      { kind: 'unresolved_payment', amountMinor: 870 },
    ]);
  });

  test('an abandoned payment is listed and does not stop a cashier', async () => {
    const shop = await createTestShop();
    const sale = await createUnresolvedPayment(shop, 870);
    await shop.clock.advanceBy(15 * MINUTE_MS);
    await shop.services.unresolvedPayments.abandonPayment(sale.id, 'Customer left');
    shop.signIn('tom');

    expect((await closeShift(shop)).outstandingItems).toMatchObject([
      { kind: 'abandoned_payment', amountMinor: 870 },
    ]);
  });

  test('an abandoned payment is no longer listed once its checkout has closed', async () => {
    const shop = await createTestShop();
    await shop.addAmount(870);
    const sale = await shop.chargeCard({ kind: 'drop_network', isHeld: true });
    await shop.clock.advanceBy(15 * MINUTE_MS);
    shop.signIn('maya');
    await shop.services.unresolvedPayments.abandonPayment(sale.id, 'Customer left');
    shop.setOnline(true);
    await shop.clock.advanceBy(MINUTE_MS);

    expect(shop.state.activeSales[0]?.payments[0]?.resolution).toBe('provisional');
    expect((await closeShift(shop)).outstandingItems).toEqual([]);
  });

  test('closing looks the payment up first', async () => {
    const shop = await createTestShop();
    await createUnresolvedPayment(shop, 870);
    shop.terminal.setNetworkAvailable(true);

    await shop.services.shifts.reconcileCardPayments('1');

    expect(shop.latestPayment.status).toBe('approved');
  });
});

describe('an approval after its shift closed', () => {
  async function createShopWithLateApproval() {
    const shop = await createTestShop();
    await createUnresolvedPayment(shop, 870);
    await closeShift(shop);
    shop.setOnline(true);
    await shop.clock.advanceBy(MINUTE_MS);
    await shop.services.shifts.openShift(0);
    return shop;
  }

  test('joins the next X-report and Z-report', async () => {
    const shop = await createShopWithLateApproval();
    const expected = {
      totals: { sales: { amountMinor: 870 }, paymentsByMethod: { card: { amountMinor: 870 } } },
      carriedOver: { receivedMinor: 870 },
    };

    expect(await getXReport(shop)).toMatchObject(expected);
    expect(await closeShift(shop)).toMatchObject(expected);
  });

  test('is in no later Z-report', async () => {
    const shop = await createShopWithLateApproval();
    await closeShift(shop);
    await shop.services.shifts.openShift(0);

    expect((await closeShift(shop)).totals.sales.count).toBe(0);
  });
});
