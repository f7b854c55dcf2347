import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/timestamp';
import { createSquareShop, type SquareShop } from './SquareShop';

let shop: SquareShop;

beforeEach(async () => {
  shop = await createSquareShop();
});

describe('a create request that waits for a token refresh', () => {
  beforeEach(async () => {
    shop.mock.oauth.expireAccessTokens();
    shop.addDelay({ operation: 'obtainToken', responseMs: 10 * SECOND_MS });
    await shop.startCardSale();
  });

  test('is repeated while the customer is still paying', async () => {
    await shop.clock.advanceBy(11 * SECOND_MS);

    expect(shop.latestPayment.status).toBe('waiting');
  });

  test.each(['takeCashInstead', 'serveNextCustomer'] as const)(
    'is not repeated after %s',
    async (action) => {
      await shop.services.unresolvedPayments[action]();

      await shop.clock.advanceBy(MINUTE_MS);

      expect(shop.mock.getRecords().checkouts).toEqual([]);
    },
  );

  test('ends as a final cancellation after Cancel', async () => {
    await shop.services.unresolvedPayments.cancelPayment(shop.latestPayment);

    await shop.clock.advanceBy(11 * SECOND_MS);

    expect(shop.latestPayment).toMatchObject({
      status: 'cancelled',
      closeReason: 'seller',
      resolution: 'final',
    });
  });
});

describe('a checkout whose create response was lost', () => {
  test('is found when the device clock is a week ahead', async () => {
    shop.moveDeviceClock(7 * DAY_MS);
    shop.mock.injectFault('createCheckout', { type: 'lose_response' });
    await shop.startCardSale();

    await shop.playAction({ type: 'approve' }, MINUTE_MS);

    expect(shop.cart.status).toBe('paid');
  });

  test('is not ruled out by early searches whose responses are slow', async () => {
    shop = await createSquareShop({ searchVisibility: 'delayed' });
    shop.mock.injectFault('createCheckout', { type: 'lose_response' });
    shop.addDelay({ operation: 'searchCheckouts' });
    shop.addDelay({ operation: 'searchCheckouts' });
    shop.addDelay({ operation: 'searchCheckouts', responseMs: 14.9 * SECOND_MS });
    await shop.startCardSale();
    await shop.clock.advanceBy(9 * SECOND_MS);
    void shop.services.lookups.paymentTracker.lookUp(shop.latestPayment);

    await shop.clock.advanceBy(MINUTE_MS);

    expect(shop.latestPayment).toMatchObject({ status: 'waiting', isCancelRequested: false });
  });
});

describe('after the device clock jumps past the retention period', () => {
  async function jumpPastRetention() {
    shop.moveDeviceClock(40 * DAY_MS);
    await shop.clock.advanceBy(MINUTE_MS);
  }

  test('a late approval is still recorded', async () => {
    await shop.startCardSale();
    await shop.playAction({ type: 'buyer_cancel' });
    await jumpPastRetention();

    await shop.playAction({ type: 'approve_late' }, MINUTE_MS);

    expect(shop.cart.status).toBe('paid');
  });

  test('a late approval made while the link is revoked is recorded after the relink', async () => {
    await shop.startCardSale();
    await shop.playAction({ type: 'buyer_cancel' });
    shop.mock.oauth.revokeAuthorisations();
    await jumpPastRetention();
    await shop.playAction({ type: 'approve_late' });
    await shop.signIn('maya');

    await shop.services.account.relinkAccount();
    await shop.clock.advanceBy(0);

    expect(shop.cart.status).toBe('paid');
  });

  test('a checkout that a late request creates is still cancelled', async () => {
    shop.addDelay({ operation: 'createCheckout', requestMs: 3 * MINUTE_MS });
    await shop.startCardSale();
    await jumpPastRetention();

    await shop.clock.advanceBy(3 * MINUTE_MS);

    expect(shop.mock.getRecords().checkouts).toMatchObject([
      { status: 'CANCELED', cancel_reason: 'SELLER_CANCELED' },
    ]);
  });
});

test('a payment whose checkout was never created becomes final after 30 days', async () => {
  shop.mock.injectFault('createCheckout', { type: 'lose_request' });
  await shop.startCardSale();
  await shop.clock.advanceBy(31 * DAY_MS);

  await shop.services.lookups.lookUpAll('all');

  expect(shop.latestPayment).toMatchObject({ closeReason: 'not_created', resolution: 'final' });
});

describe('a new charge after a closure that is not guaranteed', () => {
  beforeEach(async () => {
    await shop.startCardSale(250);
    await shop.playAction({ type: 'buyer_cancel' });
    await shop.playAction({ type: 'approve_late' }, 0);
  });

  test('is refused when the lookup finds that part of the sale was paid', async () => {
    await expect(shop.services.tender.chargeCard({ amountMinor: 250 })).rejects.toThrow(
      'just gone through',
    );
  });

  test('is refused when the lookup is rejected', async () => {
    const response = {
      status: 400,
      body: { errors: [{ category: 'API_ERROR', code: 'BAD_REQUEST' }] },
    };
    shop.mock.injectFault('getCheckout', { type: 'respond', response });

    await expect(shop.services.tender.chargeCard()).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('a card refund', () => {
  async function sendRefund(expectedRefundableMinor = 500) {
    const { refunds } = await shop.services.refunds.refundSale({
      saleId: shop.cart.id,
      selection: { mode: 'amount', amountMinor: 200 },
      reason: 'Wrong item',
      expectedRefundableMinor,
    });
    return refunds[0]!;
  }

  async function abandonDuringOutage(refundId: string) {
    await shop.clock.advanceBy(0);
    shop.setOutage(true);
    await shop.clock.advanceBy(15 * MINUTE_MS);
    await shop.signIn('maya');
    await shop.services.refunds.abandonRefund(shop.cart.id, refundId, 'No connection');
    shop.setOutage(false);
    await shop.clock.advanceBy(MINUTE_MS);
  }

  beforeEach(async () => {
    await shop.startCardSale();
    await shop.playAction({ type: 'approve' });
  });

  test.each([
    ['COMPLETED', 'completed'],
    ['FAILED', 'failed'],
  ] as const)(
    'that was abandoned after a lost response follows the status %s',
    async (status, expectedStatus) => {
      shop.mock.payments.scriptRefund = () => ({ afterMs: SECOND_MS, status });
      shop.mock.injectFault('refundPayment', { type: 'lose_response' });

      await abandonDuringOutage((await sendRefund()).id);

      expect(shop.cart.refunds).toMatchObject([{ status: expectedStatus }]);
    },
  );

  test('that was abandoned after a lost request is not matched to an earlier refund', async () => {
    await sendRefund();
    await shop.clock.advanceBy(MINUTE_MS);
    shop.mock.injectFault('refundPayment', { type: 'lose_request' });

    await abandonDuringOutage((await sendRefund(300)).id);

    expect(shop.cart.refunds).toMatchObject([
      { status: 'completed' },
      { status: 'pending', providerRefundRef: null },
    ]);
  });

  test('that was rejected fails even if the first write of the rejection fails', async () => {
    const response = {
      status: 400,
      body: { errors: [{ category: 'REFUND_ERROR', code: 'PAYMENT_NOT_REFUNDABLE' }] },
    };
    shop.mock.chooseFault = ({ operation }) =>
      operation === 'refundPayment' ? { type: 'respond', response } : null;
    await sendRefund();
    shop.platform.keyValueStore.shouldFailWrites = true;
    await shop.clock.advanceBy(0);
    shop.platform.keyValueStore.shouldFailWrites = false;

    await shop.clock.advanceBy(MINUTE_MS);

    expect(shop.cart.refunds).toMatchObject([{ status: 'failed' }]);
  });
});
