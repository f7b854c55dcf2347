import type { Sale } from '../../src/domain/sale';
import { createTestShop, type TestShop } from '../support/TestShop';
import { refundSale } from './refundSupport';

let shop: TestShop;
let sale: Sale;

beforeEach(async () => {
  shop = await createTestShop();
});
afterEach(() => shop.stop());

test.each([
  ['getRefundQuote', () => shop.services.refunds.getRefundQuote(sale.id)],
  ['refundSale', () => refundSale(shop, sale)],
  ['repayPayment', () => shop.services.refunds.repayPayment(sale.id, 'payment')],
  ['settleExternally', () => shop.services.refunds.settleExternally(sale.id, 'payment', 'Cash')],
  ['acknowledgeFailure', () => shop.services.refunds.acknowledgeFailure(sale.id, 'refund')],
  ['abandonRefund', () => shop.services.refunds.abandonRefund(sale.id, 'refund', 'Too slow')],
  [
    'settleAbandonedRefund',
    () => shop.services.refunds.settleAbandonedRefund(sale.id, 'refund', 'Done'),
  ],
])('%s refuses a cashier', async (_name, callService) => {
  sale = await shop.sellByCash(500);
  shop.signIn('tom');
  await expect(callService()).rejects.toMatchObject({ code: 'forbidden' });
});
