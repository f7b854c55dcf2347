import { MINUTE_MS, SECOND_MS } from '../../src/domain/timestamp';
import { BEHAVIOUR_VALUES } from '../square/mock/MockState';
import { DEVICE_IDS } from '../square/mock/SquareMock';
import { createSquareShop, type SquareShop } from './SquareShop';

let shop: SquareShop;

beforeEach(async () => {
  shop = await createSquareShop();
});

describe('an approval', () => {
  test.each([0, 1, 400, 749, 20_000, 4 * MINUTE_MS])(
    'made %i ms into the wait reaches the state within 1 s',
    async (waitMs) => {
      await shop.startCardSale();
      shop.attendPayment();
      await shop.clock.advanceBy(waitMs);

      await shop.playAction({ type: 'approve' }, SECOND_MS);

      expect(shop.cart.status).toBe('paid');
    },
  );

  test('made between background polls reaches the state when the cashier returns to the payment', async () => {
    await shop.startCardSale();
    await shop.clock.advanceBy(6 * MINUTE_MS);
    await shop.playAction({ type: 'approve_late' }, 0);

    shop.attendPayment();
    await shop.clock.advanceBy(0);

    expect(shop.cart.status).toBe('paid');
  });

  test.each(['failed_first', 'nonexistent_last', 'only_nonexistent', 'delayed'] as const)(
    'with payment_ids %s is recorded once',
    async (paymentIds) => {
      await shop.startCardSale();

      await shop.playAction({ type: 'approve', paymentIds }, 5 * SECOND_MS);

      expect(shop.cart.payments).toMatchObject([
        { status: 'approved', amountMinor: 500, overpaidMinor: 0 },
      ]);
    },
  );

  test('above the request pays the sale and flags the rest as an overpayment', async () => {
    await shop.startCardSale();

    await shop.playAction({ type: 'approve', tipMinor: 50 });

    expect(shop.cart).toMatchObject({
      status: 'paid',
      payments: [{ amountMinor: 550, overpaidMinor: 50 }],
    });
  });

  test('below the request leaves the sale unpaid', async () => {
    await shop.startCardSale();

    await shop.playAction({ type: 'approve', amountMinor: 300 });

    expect(shop.cart).toMatchObject({
      status: 'pending',
      payments: [{ status: 'approved', amountMinor: 300 }],
    });
  });

  test('is not undone by an earlier poll whose response arrives after it', async () => {
    await shop.startCardSale();
    shop.addDelay({ operation: 'getCheckout', responseMs: 30 * SECOND_MS });
    await shop.clock.advanceBy(SECOND_MS);
    await shop.playAction({ type: 'approve' }, 20 * SECOND_MS);
    const paidSale = shop.cart;

    await shop.clock.advanceBy(MINUTE_MS);

    expect(paidSale.status).toBe('paid');
    expect(shop.cart).toEqual(paidSale);
  });
});

test('an authorised payment that is never captured does not pay the sale', async () => {
  await shop.startCardSale();
  await shop.playAction({ type: 'authorise' }, 5 * SECOND_MS);
  expect(shop.latestPayment.status).toBe('processing');

  await shop.playAction({ type: 'buyer_cancel' });

  expect(shop.cart).toMatchObject({ status: 'pending', payments: [{ status: 'cancelled' }] });
});

test('a cancel that loses to the card pays the sale', async () => {
  shop.mock.terminal.scriptCancel = () => [{ afterMs: 500, type: 'approve' }];
  await shop.services.unresolvedPayments.cancelPayment(await shop.startCardSale());

  await shop.clock.advanceBy(2 * SECOND_MS);

  expect(shop.cart.status).toBe('paid');
});

test('a timed-out checkout that completes later pays the sale', async () => {
  await shop.startCardSale();
  await shop.clock.advanceBy(6 * MINUTE_MS);
  expect(shop.latestPayment.closeReason).toBe('timeout');

  await shop.playAction({ type: 'approve_late' }, 15 * SECOND_MS);

  expect(shop.cart.status).toBe('paid');
});

describe('a cancel request that never finishes', () => {
  beforeEach(async () => {
    shop.mock.terminal.scriptCancel = () => [];
    await shop.services.unresolvedPayments.cancelPayment(await shop.startCardSale());
    await shop.clock.advanceBy(20 * MINUTE_MS);
  });

  test('keeps refusing cash on that sale', async () => {
    await expect(shop.takeCash()).rejects.toThrow('still being checked');
  });

  test('does not stop the next card sale on that terminal', async () => {
    await shop.services.unresolvedPayments.serveNextCustomer();
    await shop.startCardSale();

    await shop.playAction({ type: 'approve' });

    expect(shop.cart.status).toBe('paid');
  });
});

describe('an offline terminal, which returns no error,', () => {
  beforeEach(async () => {
    shop.mock.devices.setOnline(DEVICE_IDS[0], false);
    await shop.startCardSale();
    shop.attendPayment();
    await shop.clock.advanceBy(MINUTE_MS);
  });

  test('gets no second checkout', () => {
    expect(shop.mock.listRequests('createCheckout')).toHaveLength(1);
  });

  test('can be cancelled for cash', async () => {
    await shop.services.unresolvedPayments.cancelPayment(shop.latestPayment);
    await shop.clock.advanceBy(0);

    expect((await shop.takeCash()).status).toBe('paid');
  });
});

test('a lost checkout is found on a later page of the search', async () => {
  shop.mock.setMaxPageSize(1);
  shop.mock.injectFault('createCheckout', { type: 'lose_response' });
  const { saleId } = await shop.startCardSale();
  await shop.playAction({ type: 'approve' }, 0);
  await shop.services.context.terminalService.createCheckout({
    amountMinor: 100,
    currency: 'EUR',
    terminalId: DEVICE_IDS[0],
    idempotencyKey: 'other-till-key',
    paymentId: 'other-till-payment',
  });

  await shop.clock.advanceBy(2 * SECOND_MS);

  expect((await shop.getSale(saleId)).status).toBe('paid');
});

describe.each(BEHAVIOUR_VALUES.replayResponse)(
  'when a resend returns the %s checkout',
  (replayResponse) => {
    test.each([
      { type: 'lose_response' },
      { type: 'hang_response' },
      { type: 'hang_request' },
      { type: 'rate_limit' },
      { type: 'server_error', isProcessed: true },
      { type: 'html_page', isProcessed: true },
    ] as const)('a create request with the fault $type charges once', async (fault) => {
      shop = await createSquareShop({ replayResponse });
      shop.mock.terminal.scriptCheckout = () => [
        { afterMs: 0, type: 'show' },
        { afterMs: 500, type: 'approve' },
      ];
      shop.mock.injectFault('createCheckout', fault);
      await shop.startCardSale();
      shop.attendPayment();

      await shop.clock.advanceBy(MINUTE_MS);

      expect(shop.cart.status).toBe('paid');
      expect(shop.chargedAmounts).toEqual([500]);
    });
  },
);

test('polling waits for the Retry-After of a 429 response', async () => {
  await shop.startCardSale();
  shop.mock.injectFault('getCheckout', { type: 'rate_limit', retryAfterSeconds: 20 });
  await shop.clock.advanceBy(SECOND_MS);
  const requestCount = shop.mock.requests.length;

  await shop.clock.advanceBy(19 * SECOND_MS);

  expect(shop.mock.requests).toHaveLength(requestCount);
});

test('polling backs off during 5xx responses', async () => {
  await shop.startCardSale();
  shop.mock.chooseFault = () => ({ type: 'server_error', status: 503 });

  await shop.clock.advanceBy(2 * MINUTE_MS);

  // The shortest delays are 0.5, 1, 2, 4 and 8 s, and then 15 s. Live polling would make 160.
  expect(shop.mock.listRequests('getCheckout').length).toBeLessThanOrEqual(13);
  expect(shop.latestPayment).toMatchObject({ status: 'unknown', resolution: 'unresolved' });
});

test('a change of user does not start a second pending payment on another terminal', async () => {
  await shop.startCardSale();
  await shop.signIn('tom');
  await shop.services.shifts.openShift(0);

  await expect(shop.services.tender.chargeCard({ terminalId: 'terminal-2' })).rejects.toThrow(
    'still being checked',
  );
});

describe('with payments pending on two sales during an outage', () => {
  let saleIds: string[];

  const listSaleStatuses = () =>
    Promise.all(saleIds.map(async (saleId) => (await shop.getSale(saleId)).status));

  beforeEach(async () => {
    saleIds = [];
    shop.mock.terminal.scriptCancel = () => [];
    for (const terminalId of ['terminal-1', 'terminal-2']) {
      shop.mock.chooseFault = ({ operation }) =>
        operation === 'createCheckout' ? null : { type: 'lose_request' };
      await shop.addAmount(500);
      saleIds.push((await shop.services.tender.chargeCard({ terminalId })).saleId);
      await shop.clock.advanceBy(SECOND_MS);
      await shop.playAction({ type: 'approve' });
      await shop.services.unresolvedPayments.serveNextCustomer();
    }
    shop.setOutage(true);
  });

  test('the till still takes cash', async () => {
    await shop.addAmount(200);

    expect((await shop.takeCash()).status).toBe('paid');
  });

  test('each payment pays its own sale when the outage ends', async () => {
    expect(await listSaleStatuses()).toEqual(['pending', 'pending']);
    shop.setOutage(false);

    await shop.clock.advanceBy(MINUTE_MS);

    expect(await listSaleStatuses()).toEqual(['paid', 'paid']);
  });

  test('concurrent lookups with an expired token spend the refresh token once', async () => {
    shop.mock.oauth.expireAccessTokens();
    shop.setOutage(false);
    const tokenRequestCount = shop.mock.listRequests('obtainToken').length;

    await shop.services.lookups.lookUpAll('all');

    expect(shop.mock.listRequests('obtainToken')).toHaveLength(tokenRequestCount + 1);
    expect(await listSaleStatuses()).toEqual(['paid', 'paid']);
  });
});

test('reconciliation reports a card payment that a power loss dropped from storage', async () => {
  const { values } = shop.platform.keyValueStore;
  const durableEntries = [...values];
  await shop.startCardSale();
  await shop.playAction({ type: 'approve' });
  values.clear();
  for (const [key, value] of durableEntries) values.set(key, value);
  await shop.restart();
  await shop.signIn('maya');

  const reconciliation = await shop.services.shifts.reconcileCardPayments('1');

  expect(reconciliation?.differences).toMatchObject([{ recordedMinor: null, providerMinor: 500 }]);
});
