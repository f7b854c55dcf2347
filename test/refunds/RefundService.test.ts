import type { RefundOutcome } from '../../dev/terminal/fakeState';
import { listAttentionItems } from '../../src/domain/attention';
import type { Sale } from '../../src/domain/sale';
import { MINUTE_MS } from '../../src/domain/timestamp';
import type { SaleRefundRequest } from '../../src/services/refunds/RefundService';
import { createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;
let sale: Sale;

beforeEach(async () => {
  shop = await createTestShop();
});
afterEach(() => shop.stop());

function createRequest(overrides: Partial<SaleRefundRequest> = {}): SaleRefundRequest {
  return {
    saleId: sale.id,
    selection: { mode: 'amount', amountMinor: 200 },
    reason: 'Wrong order',
    expectedRefundableMinor: 500,
    ...overrides,
  };
}

const refundSale = (overrides?: Partial<SaleRefundRequest>) =>
  shop.services.refunds.refundSale(createRequest(overrides));
const readSale = () => shop.database.getSale(sale.id);
const readRefund = async () => (await readSale()).refunds[0]!;
const listAttentionKinds = () => listAttentionItems(shop.state.activeSales).map(({ kind }) => kind);

async function sendCardRefund(nextRefundOutcome: RefundOutcome) {
  shop.terminal.configure({ nextRefundOutcome });
  const { refunds } = await refundSale();
  await shop.clock.advanceBy(0);
  return refunds[0]!;
}

describe('a card refund', () => {
  beforeEach(async () => {
    sale = await shop.sellByCard(500);
  });

  test('counts as refunded while it is pending', async () => {
    await sendCardRefund('stay_pending');
    expect(await readSale()).toMatchObject({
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
    await Promise.allSettled([refundSale(), refundSale()]);
    await shop.clock.advanceBy(MINUTE_MS);
    expect(shop.terminal.listRefunds()).toHaveLength(1);
  });

  test('is not sent if it cannot be stored', async () => {
    shop.platform.keyValueStore.shouldFailWrites = true;
    await expect(refundSale()).rejects.toMatchObject({ code: 'storage_failure' });
    await shop.clock.advanceBy(MINUTE_MS);
    expect(shop.terminal.listRefunds()).toEqual([]);
  });

  test('is refused offline', async () => {
    shop.setOnline(false);
    await expect(refundSale()).rejects.toMatchObject({ code: 'offline' });
  });

  test('is refused under another account', async () => {
    await shop.database.transact((transaction) =>
      transaction.updateBusiness({ accountRef: 'other-account' }),
    );
    await expect(refundSale()).rejects.toThrow('different terminal account');
  });

  test('is capped by refunds made outside the app', async () => {
    shop.terminal.refundOutsideApp(sale.payments[0]!.providerPaymentRef!, 350);
    await expect(refundSale({ expectedRefundableMinor: 150 })).rejects.toThrow('up to €1.50');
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
    expect((await readSale()).status).toBe('paid');
    expect((await shop.services.refunds.getRefundQuote(sale.id)).refundableMinor).toBe(500);
  });

  test('keeps the provider’s explanation of a refusal', async () => {
    await sendCardRefund('too_old');
    expect((await readRefund()).failure?.message).toMatch(/year|old/);
  });

  test('needs attention after a failure until it is acknowledged', async () => {
    const { id } = await sendCardRefund('needs_card');
    expect(listAttentionKinds()).toEqual(['refund_failed']);
    await shop.services.refunds.acknowledgeFailure(sale.id, id);
    expect(listAttentionKinds()).toEqual([]);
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
    expect(listAttentionKinds()).toEqual(['refund_abandoned']);
  });

  test('leaves the list when it is abandoned and then settled', async () => {
    const { id } = await sendCardRefund('stay_pending');
    await shop.clock.advanceBy(15 * MINUTE_MS);
    await shop.services.refunds.abandonRefund(sale.id, id, 'Too slow');
    await shop.services.refunds.settleAbandonedRefund(sale.id, id, 'Seen in the dashboard');
    expect(listAttentionKinds()).toEqual([]);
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

describe('a cash refund', () => {
  const leaveShift = () =>
    shop.services.context.store.setState({ session: { staffId: 'maya', shiftId: null } });

  beforeEach(async () => {
    sale = await shop.sellByCash(500);
  });

  test('completes offline from the user’s drawer', async () => {
    shop.setOnline(false);
    expect((await refundSale()).refunds).toMatchObject([{ status: 'completed', ledgerId: '1' }]);
  });

  test('is refused without a drawer', async () => {
    leaveShift();
    await expect(refundSale()).rejects.toMatchObject({ code: 'no_open_shift' });
  });

  test('is refused from a shift that is not open', async () => {
    await expect(refundSale({ shiftId: '99' })).rejects.toMatchObject({ code: 'no_open_shift' });
  });

  test('uses the chosen drawer when the manager has none', async () => {
    leaveShift();
    expect((await refundSale({ shiftId: '1' })).refunds).toMatchObject([{ ledgerId: '1' }]);
  });

  test('requires a reason', async () => {
    await expect(refundSale({ reason: ' ' })).rejects.toThrow('Enter a reason.');
  });

  test.each([0, -1, 1.5, NaN])('rejects the amount %p', async (amountMinor) => {
    await expect(refundSale({ selection: { mode: 'amount', amountMinor } })).rejects.toMatchObject({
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
    const { groupId } = await refundSale({ selection: { mode: 'full' } });
    expect((await readSale()).refunds).toMatchObject([
      { groupId, method: 'card', amountMinor: 300 },
      { groupId, method: 'cash', amountMinor: 200 },
    ]);
  });

  test('refunds its cash while offline', async () => {
    shop.setOnline(false);
    expect((await refundSale({ firstMethod: 'cash' })).refunds).toMatchObject([
      { method: 'cash', amountMinor: 200 },
    ]);
  });
});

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
    expect(await readSale()).toMatchObject({
      status: 'paid',
      refunds: [{ purpose: 'repayment', amountMinor: 150 }],
    });
  });

  test('is repaid once for two simultaneous requests', async () => {
    await Promise.allSettled([repayPayment(), repayPayment()]);
    expect((await readSale()).refunds).toHaveLength(1);
  });

  test('is owed again when its repayment fails', async () => {
    shop.terminal.configure({ nextRefundOutcome: 'fail' });
    await repayPayment();
    await shop.clock.advanceBy(MINUTE_MS);
    expect(listAttentionKinds()).toEqual(['money_owed', 'refund_failed']);
  });

  test('is not repaid if it was refunded outside the app', async () => {
    shop.terminal.refundOutsideApp(sale.payments[0]!.providerPaymentRef!, 150);
    await expect(repayPayment()).rejects.toThrow('already refunded outside');
  });

  test('needs no attention once it is settled outside the app', async () => {
    await shop.services.refunds.settleExternally(sale.id, sale.payments[0]!.id, 'Bank transfer');
    expect(listAttentionKinds()).toEqual([]);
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

test.each([
  ['getRefundQuote', () => shop.services.refunds.getRefundQuote(sale.id)],
  ['refundSale', () => refundSale()],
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
