import type { RefundOutcome } from '../../dev/terminal/fakeState';
import type { Sale } from '../../src/domain/sale';
import { MINUTE_MS } from '../../src/domain/timestamp';
import { createTestShop, type TestShop } from '../support/TestShop';
import { listAttentionKinds, refundSale } from './refundSupport';

let shop: TestShop;
let sale: Sale;

beforeEach(async () => {
  shop = await createTestShop();
});
afterEach(() => shop.stop());

const readRefund = async () => (await shop.database.getSale(sale.id)).refunds[0]!;

async function sendCardRefund(nextRefundOutcome: RefundOutcome) {
  shop.terminal.configure({ nextRefundOutcome });
  const { refunds } = await refundSale(shop, sale);
  await shop.clock.advanceBy(0);
  return refunds[0]!;
}

describe('a card refund', () => {
  beforeEach(async () => {
    sale = await shop.sellByCard(500);
  });

  test('counts as refunded while it is pending', async () => {
    await sendCardRefund('stay_pending');
    expect(await shop.database.getSale(sale.id)).toMatchObject({
      status: 'partially_refunded',
      refunds: [{ status: 'pending' }],
    });
  });

  test('completes when the provider reports it', async () => {
    await sendCardRefund('complete');
    await shop.clock.advanceBy(MINUTE_MS);
    expect((await readRefund()).status).toBe('completed');
  });

  test('is made once for two simultaneous requests', async () => {
    await Promise.allSettled([refundSale(shop, sale), refundSale(shop, sale)]);
    await shop.clock.advanceBy(MINUTE_MS);
    expect(shop.terminal.listRefunds()).toHaveLength(1);
  });

  test('is not sent if it cannot be stored', async () => {
    shop.platform.keyValueStore.shouldFailWrites = true;
    await expect(refundSale(shop, sale)).rejects.toMatchObject({ code: 'storage_failure' });
    await shop.clock.advanceBy(MINUTE_MS);
    expect(shop.terminal.listRefunds()).toEqual([]);
  });

  test('is refused offline', async () => {
    shop.setOnline(false);
    await expect(refundSale(shop, sale)).rejects.toMatchObject({ code: 'offline' });
  });

  test('is refused under another account', async () => {
    await shop.database.transact((transaction) =>
      transaction.updateBusiness({ accountRef: 'other-account' }),
    );
    await expect(refundSale(shop, sale)).rejects.toThrow('different terminal account');
  });

  test('is capped by refunds made outside the app', async () => {
    shop.terminal.refundOutsideApp(sale.payments[0]!.providerPaymentRef!, 350);
    await expect(refundSale(shop, sale, { expectedRefundableMinor: 150 })).rejects.toThrow(
      'up to €1.50',
    );
  });

  test('is not deducted twice when the provider reports it', async () => {
    await sendCardRefund('complete');
    expect((await shop.services.refunds.getRefundQuote(sale.id)).refundableMinor).toBe(300);
  });

  test('resumes after a restart', async () => {
    await sendCardRefund('stay_pending');
    shop.stop();
    shop.terminal.settlePendingRefunds('completed');
    await shop.clock.advanceBy(MINUTE_MS);
    await shop.restart();
    expect((await readRefund()).status).toBe('completed');
  });

  test('resumes on reconnect', async () => {
    await sendCardRefund('stay_pending');
    shop.setOnline(false);
    shop.terminal.settlePendingRefunds('completed');
    await shop.clock.advanceBy(MINUTE_MS);
    shop.setOnline(true);
    await shop.clock.advanceBy(0);
    expect((await readRefund()).status).toBe('completed');
  });

  test('reaches the card once after a lost response', async () => {
    await sendCardRefund('lose_response');
    await shop.clock.advanceBy(MINUTE_MS);
    expect((await readRefund()).status).toBe('completed');
    expect(shop.terminal.listRefunds()).toHaveLength(1);
  });

  test('releases its amount when it fails', async () => {
    await sendCardRefund('fail');
    await shop.clock.advanceBy(MINUTE_MS);
    expect((await shop.database.getSale(sale.id)).status).toBe('paid');
    expect((await shop.services.refunds.getRefundQuote(sale.id)).refundableMinor).toBe(500);
  });

  test('keeps the provider’s explanation of a refusal', async () => {
    await sendCardRefund('too_old');
    expect((await readRefund()).failure?.message).toMatch(/year|old/);
  });

  test('needs attention after a failure until it is acknowledged', async () => {
    const { id } = await sendCardRefund('needs_card');
    expect(listAttentionKinds(shop)).toEqual(['refund_failed']);
    await shop.services.refunds.acknowledgeFailure(sale.id, id);
    expect(listAttentionKinds(shop)).toEqual([]);
  });

  test('cannot be abandoned within 15 minutes', async () => {
    const { id } = await sendCardRefund('stay_pending');
    await shop.clock.advanceBy(14 * MINUTE_MS);
    await expect(shop.services.refunds.abandonRefund(sale.id, id, 'Too slow')).rejects.toThrow(
      '15 minutes',
    );
  });

  test('stays listed after it is abandoned', async () => {
    const { id } = await sendCardRefund('stay_pending');
    await shop.clock.advanceBy(15 * MINUTE_MS);
    await shop.services.refunds.abandonRefund(sale.id, id, 'Too slow');
    expect(listAttentionKinds(shop)).toEqual(['refund_abandoned']);
  });

  test('leaves the list when it is abandoned and then settled', async () => {
    const { id } = await sendCardRefund('stay_pending');
    await shop.clock.advanceBy(15 * MINUTE_MS);
    await shop.services.refunds.abandonRefund(sale.id, id, 'Too slow');
    await shop.services.refunds.settleAbandonedRefund(sale.id, id, 'Seen in the dashboard');
    expect(listAttentionKinds(shop)).toEqual([]);
  });

  test('cannot be settled before it is abandoned', async () => {
    const { id } = await sendCardRefund('stay_pending');
    await expect(
      shop.services.refunds.settleAbandonedRefund(sale.id, id, 'Done'),
    ).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is never resent after it is abandoned', async () => {
    const { id } = await sendCardRefund('lose_response');
    shop.setOnline(false);
    await shop.clock.advanceBy(15 * MINUTE_MS);
    await shop.services.refunds.abandonRefund(sale.id, id, 'No connection');
    const refundPayment = jest.spyOn(shop.terminal, 'refundPayment');
    shop.setOnline(true);
    await shop.clock.advanceBy(MINUTE_MS);
    expect(refundPayment).not.toHaveBeenCalled();
  });
});
