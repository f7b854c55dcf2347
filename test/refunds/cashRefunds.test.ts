import type { Sale } from '../../src/domain/sale';
import { createTestShop, type TestShop } from '../support/TestShop';
import { refundSale } from './refundSupport';

let shop: TestShop;
let sale: Sale;

beforeEach(async () => {
  shop = await createTestShop();
});
afterEach(() => shop.stop());

describe('a cash refund', () => {
  const leaveShift = () =>
    shop.services.context.store.setState({ session: { staffId: 'maya', shiftId: null } });

  beforeEach(async () => {
    sale = await shop.sellByCash(500);
  });

  test('completes offline from the user’s drawer', async () => {
    shop.setOnline(false);
    expect((await refundSale(shop, sale)).refunds).toMatchObject([
      { status: 'completed', ledgerId: '1' },
    ]);
  });

  test('is refused without a drawer', async () => {
    leaveShift();
    await expect(refundSale(shop, sale)).rejects.toMatchObject({ code: 'no_open_shift' });
  });

  test('is refused from a shift that is not open', async () => {
    await expect(refundSale(shop, sale, { shiftId: '99' })).rejects.toMatchObject({
      code: 'no_open_shift',
    });
  });

  test('uses the chosen drawer when the manager has none', async () => {
    leaveShift();
    expect((await refundSale(shop, sale, { shiftId: '1' })).refunds).toMatchObject([
      { ledgerId: '1' },
    ]);
  });

  test('requires a reason', async () => {
    await expect(refundSale(shop, sale, { reason: ' ' })).rejects.toThrow('Enter a reason.');
  });

  test.each([0, -1, 1.5, NaN])('rejects the amount %p', async (amountMinor) => {
    await expect(
      refundSale(shop, sale, { selection: { mode: 'amount', amountMinor } }),
    ).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('a split sale', () => {
  beforeEach(async () => {
    await shop.addAmount(500);
    await shop.chargeCard({ kind: 'approve' }, 300);
    sale = await shop.takeCash();
  });

  test('stores one group for both payments', async () => {
    const { groupId } = await refundSale(shop, sale, { selection: { mode: 'full' } });
    expect((await shop.database.getSale(sale.id)).refunds).toMatchObject([
      { groupId, method: 'card', amountMinor: 300 },
      { groupId, method: 'cash', amountMinor: 200 },
    ]);
  });

  test('refunds its cash while offline', async () => {
    shop.setOnline(false);
    expect((await refundSale(shop, sale, { firstMethod: 'cash' })).refunds).toMatchObject([
      { method: 'cash', amountMinor: 200 },
    ]);
  });
});
