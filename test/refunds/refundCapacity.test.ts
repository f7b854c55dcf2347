import { createRange } from '../../src/domain/collections';
import { MAX_LINE_COUNT, MAX_REASON_LENGTH } from '../../src/domain/limits';
import { assertRefundCapacity } from '../../src/domain/refundCapacity';
import type { RefundSelection } from '../../src/domain/refundPlan';
import { getSaleKey } from '../../src/storage/keys';
import { completeRefund } from '../reports/reportSupport';
import { createTestShop, type TestShop } from '../support/TestShop';
import { applyRefund, createPaidSale, failRefund } from './refundedSales';

const MAX_VALUE_BYTES = 512 * 1024;
/** Three bytes a character in UTF-8. */
const createWideText = (length: number) => '語'.repeat(length);

describe('the largest sale, refunded a cent at a time', () => {
  let shop: TestShop;
  let saleId: string;
  let refusal: unknown;

  const refund = (selection: RefundSelection) =>
    completeRefund(shop, saleId, selection, createWideText(MAX_REASON_LENGTH));

  beforeAll(async () => {
    shop = await createTestShop();
    const item = { name: createWideText(60), amountMinor: 1000, taxRatePct: 21 };
    await Promise.all(
      createRange(0, MAX_LINE_COUNT).map(() => shop.services.cart.addCustomAmount(item)),
    );
    saleId = (await shop.takeCash()).id;
    for (let refundCount = 0; refundCount < 1000 && !refusal; refundCount += 1) {
      shop.signIn('maya');
      await refund({ mode: 'amount', amountMinor: 1 }).catch((error) => (refusal = error));
    }
    shop.signIn('maya');
    await refund({ mode: 'full' });
  }, 120_000);

  test('refuses a further partial refund', () => {
    expect(refusal).toMatchObject({
      message: expect.stringContaining('too many separate refunds'),
    });
  });

  test('still accepts a refund of the rest', async () => {
    expect((await shop.database.getSale(saleId)).status).toBe('refunded');
  });

  test('stays within the size limit of one stored value', () => {
    const text = shop.platform.keyValueStore.values.get(getSaleKey(saleId))!;
    expect(new TextEncoder().encode(text).length).toBeLessThan(MAX_VALUE_BYTES);
  });
});

test('full refunds that keep failing are bounded too', () => {
  const sale = createPaidSale([{ priceMinor: 500, taxRatePct: 21 }]);
  const [failedRefund] = failRefund(applyRefund(sale, { mode: 'full' }), 0).refunds;
  const refunds = createRange(0, 1000).map(() => failedRefund!);

  expect(() => assertRefundCapacity({ ...sale, refunds }, {})).toThrow('any more refunds');
});
