import { createTestShop } from '../support/TestShop';
import { closeShift, createShopWithFloat, getXReport } from './shiftActions';

describe('opening a shift', () => {
  test('stores the float and puts the user in the shift', async () => {
    const shop = await createShopWithFloat(5000);

    expect(shop.state.openShifts).toMatchObject([{ id: '2', openingCashMinor: 5000 }]);
    expect(shop.state.session).toEqual({ staffId: 'maya', shiftId: '2' });
  });

  test('opens one shift for a double press', async () => {
    const shop = await createTestShop();
    await closeShift(shop);

    await Promise.all([shop.services.shifts.openShift(0), shop.services.shifts.openShift(0)]);

    expect(shop.state.openShifts).toHaveLength(1);
  });

  test.each([-1, 1.5, Number.NaN])('rejects a float of %p', async (openingCashMinor) => {
    const shop = await createTestShop();

    await expect(shop.services.shifts.openShift(openingCashMinor)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('leaves the user without a shift when the write fails', async () => {
    const shop = await createTestShop();
    await closeShift(shop);
    shop.platform.keyValueStore.shouldFailWrites = true;

    await expect(shop.services.shifts.openShift(0)).rejects.toMatchObject({
      code: 'storage_failure',
    });
    expect(shop.state.session?.shiftId).toBeNull();
  });
});

describe('joining a shift', () => {
  test('shares the drawer and credits each sale to its own cashier', async () => {
    const shop = await createShopWithFloat(0);
    await shop.sellByCash(300);
    shop.signIn('tom');

    await shop.services.shifts.joinShift('2');
    await shop.sellByCash(500);

    expect(await getXReport(shop)).toMatchObject({
      drawer: { expectedMinor: 800 },
      salesByCashier: [
        { name: 'Tom Byrne', amountMinor: 500 },
        { name: 'Maya Okafor', amountMinor: 300 },
      ],
    });
  });

  test('refuses a closed shift', async () => {
    const shop = await createTestShop();
    await closeShift(shop);

    await expect(shop.services.shifts.joinShift('1')).rejects.toMatchObject({ code: 'conflict' });
  });
});
