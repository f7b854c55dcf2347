import { listAttentionItems } from '../../src/domain/attention';
import type { Sale } from '../../src/domain/sale';
import { MINUTE_MS } from '../../src/domain/timestamp';
import { createTestShop, type TestShop } from '../support/TestShop';
import { listAttentionKinds } from './refundSupport';

let shop: TestShop;
let sale: Sale;

beforeEach(async () => {
  shop = await createTestShop();
});
afterEach(() => shop.stop());

describe('an overpayment', () => {
  const repayPayment = () => shop.services.refunds.repayPayment(sale.id, sale.payments[0]!.id);

  beforeEach(async () => {
    await shop.addAmount(500);
    sale = await shop.chargeCard({ kind: 'approve', amountMinor: 650 });
  });

  test('is listed with the amount owed', () => {
    expect(listAttentionItems(shop.state.activeSales)).toMatchObject([
      { kind: 'money_owed', amountMinor: 150 },
    ]);
  });

  test('is repaid without changing the sale’s status', async () => {
    await repayPayment();
    expect(await shop.database.getSale(sale.id)).toMatchObject({
      status: 'paid',
      refunds: [{ purpose: 'repayment', amountMinor: 150 }],
    });
  });

  test('is repaid once for two simultaneous requests', async () => {
    await Promise.allSettled([repayPayment(), repayPayment()]);
    expect((await shop.database.getSale(sale.id)).refunds).toHaveLength(1);
  });

  test('is owed again when its repayment fails', async () => {
    shop.terminal.configure({ nextRefundOutcome: 'fail' });
    await repayPayment();
    await shop.clock.advanceBy(MINUTE_MS);
    expect(listAttentionKinds(shop)).toEqual(['money_owed', 'refund_failed']);
  });

  test('is not repaid if it was refunded outside the app', async () => {
    shop.terminal.refundOutsideApp(sale.payments[0]!.providerPaymentRef!, 150);
    await expect(repayPayment()).rejects.toThrow('already refunded outside');
  });

  test('needs no attention once it is settled outside the app', async () => {
    await shop.services.refunds.settleExternally(sale.id, sale.payments[0]!.id, 'Bank transfer');
    expect(listAttentionKinds(shop)).toEqual([]);
  });
});

test('card money on a voided sale is repaid in full', async () => {
  await shop.addAmount(500);
  sale = await shop.chargeCard({ kind: 'approve' }, 300);
  await shop.services.cart.cancelSale();
  await shop.services.refunds.repayPayment(sale.id, sale.payments[0]!.id);
  await shop.clock.advanceBy(MINUTE_MS);
  expect(shop.terminal.listRefunds()).toMatchObject([{ amountMinor: 300, status: 'completed' }]);
});
