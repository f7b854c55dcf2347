import { MAX_REASON_LENGTH } from '../../src/domain/limits';
import { MAX_CASH_MOVEMENT_COUNT } from '../../src/domain/shift';
import { getClosingFigures } from '../../src/domain/shiftReport';
import { getShiftKey } from '../../src/storage/keys';
import { createTestShop } from '../support/TestShop';
import { closeShift, createShopWithFloat, getXReport, refundAmount } from './shiftActions';

const PAY_OUT = { direction: 'out', amountMinor: 1200, reason: 'Milk' } as const;

describe('expected cash', () => {
  test('counts the cash applied, not the cash tendered', async () => {
    const shop = await createShopWithFloat(10000);
    await shop.addAmount(1340);
    await shop.takeCash(2000);

    expect((await getXReport(shop)).drawer.expectedMinor).toBe(11340);
  });

  test('counts only the cash part of a split sale', async () => {
    const shop = await createShopWithFloat(0);
    await shop.addAmount(2350);
    await shop.chargeCard({ kind: 'approve' }, 1500);
    await shop.takeCash(1000);

    expect(getClosingFigures(await getXReport(shop))).toMatchObject({
      cardMinor: 1500,
      expectedCashMinor: 850,
    });
  });

  test('takes a refund from the current drawer and leaves the original shift unchanged', async () => {
    const shop = await createShopWithFloat(5000);
    const sale = await shop.sellByCash(1500);
    await closeShift(shop);
    await shop.services.shifts.openShift(5000);
    await shop.sellByCash(800);

    await refundAmount(shop, sale, 1500);

    expect((await shop.services.shifts.getReport('2')).drawer.expectedMinor).toBe(6500);
    expect((await getXReport(shop)).drawer.expectedMinor).toBe(4300);
  });

  test('gives a negative difference when the drawer is short', async () => {
    const shop = await createShopWithFloat(5000);
    for (const amountMinor of [500, 750, 1200]) await shop.sellByCard(amountMinor);
    await refundAmount(shop, await shop.sellByCash(900), 200);

    const report = await closeShift(shop, { countedCashMinor: 5650 });

    expect(getClosingFigures(report)).toEqual({
      cardMinor: 2450,
      refundMinor: 200,
      expectedCashMinor: 5700,
    });
    expect(report.closing?.differenceMinor).toBe(-50);
  });

  test('adds cash paid in and subtracts cash paid out', async () => {
    const { shifts } = (await createTestShop()).services;
    await shifts.recordCashMovement('1', PAY_OUT);
    await shifts.recordCashMovement('1', { direction: 'in', amountMinor: 500, reason: 'Change' });

    expect((await shifts.getReport('1')).drawer.expectedMinor).toBe(9300);
  });
});

describe('a cash movement', () => {
  test.each([{ reason: '  ' }, { amountMinor: 0 }, { amountMinor: -100 }])(
    'is rejected with %p',
    async (fields) => {
      const { shifts } = (await createTestShop()).services;

      await expect(shifts.recordCashMovement('1', { ...PAY_OUT, ...fields })).rejects.toMatchObject(
        { code: 'invalid_input' },
      );
    },
  );

  test('is refused in a closed shift', async () => {
    const shop = await createTestShop();
    await closeShift(shop);

    await expect(shop.services.shifts.recordCashMovement('1', PAY_OUT)).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  test('is refused at a count that keeps the closed shift under 128 KB', async () => {
    const shop = await createTestShop();
    const movement = { ...PAY_OUT, reason: '牛'.repeat(MAX_REASON_LENGTH) };
    for (let count = 0; count < MAX_CASH_MOVEMENT_COUNT; count += 1)
      await shop.services.shifts.recordCashMovement('1', movement);

    await expect(shop.services.shifts.recordCashMovement('1', movement)).rejects.toMatchObject({
      code: 'conflict',
    });
    await closeShift(shop, { countedCashMinor: 0 });
    const storedText = shop.platform.keyValueStore.values.get(getShiftKey('1'))!;
    expect(Buffer.byteLength(storedText)).toBeLessThan(128 * 1024);
  });
});
