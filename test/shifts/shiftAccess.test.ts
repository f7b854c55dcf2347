import { createTestShop } from '../support/TestShop';
import { closeShift, createShopWithFloat } from './shiftActions';

describe('a cashier who is not in a shift', () => {
  const reviewedFigures = { cardMinor: 0, refundMinor: 0, expectedCashMinor: 0 };
  const forbidden = { code: 'forbidden' };

  async function createCashierService() {
    const shop = await createShopWithFloat(0);
    shop.signIn('tom');
    return shop.services.shifts;
  }

  test('cannot read its report', async () => {
    const shifts = await createCashierService();

    await expect(shifts.getReport('2')).rejects.toMatchObject(forbidden);
  });

  test('cannot pay cash out of it', async () => {
    const shifts = await createCashierService();

    await expect(
      shifts.recordCashMovement('2', { direction: 'out', amountMinor: 100, reason: 'Milk' }),
    ).rejects.toMatchObject(forbidden);
  });

  test('cannot close it', async () => {
    const shifts = await createCashierService();

    await expect(
      shifts.closeShift({ shiftId: '2', countedCashMinor: 0, reviewedFigures }),
    ).rejects.toMatchObject(forbidden);
  });
});

test('lets a manager close a cashier’s shift and stay in their own', async () => {
  const shop = await createShopWithFloat(0);
  shop.signIn('tom');
  const { id: shiftId } = await shop.services.shifts.openShift(0);
  shop.signIn('maya');

  expect(await closeShift(shop, { shiftId })).toMatchObject({
    openedByName: 'Tom Byrne',
    closing: { closedByName: 'Maya Okafor' },
  });
  expect(shop.state.session?.shiftId).toBe('2');
});

describe('the list of closed shifts', () => {
  test('shows a cashier only their own', async () => {
    const shop = await createShopWithFloat(0);
    await closeShift(shop);
    shop.signIn('tom');

    const page = await shop.services.shifts.listClosedShifts(null);

    expect(page.shifts.map(({ id }) => id)).toEqual(['1']);
  });

  test('pages through every Z-report once, newest first', async () => {
    const shop = await createTestShop({ saleCount: 200, salesPerDay: 2 });
    const firstPage = await shop.services.shifts.listClosedShifts(null);
    const lastPage = await shop.services.shifts.listClosedShifts(firstPage.nextCursor);

    const reportCount = shop.state.business!.nextZReportNo - 1;
    expect(
      [...firstPage.shifts, ...lastPage.shifts].map(({ zReport }) => zReport?.closing?.zReportNo),
    ).toEqual(Array.from({ length: reportCount }, (_, index) => reportCount - index));
    expect(lastPage.nextCursor).toBeNull();
  });
});
