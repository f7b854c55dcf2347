import { DAY_MS, MINUTE_MS } from '../../src/domain/timestamp';
import { CARD_PAYMENT_DURATION_MS, createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;

const attendPayment = () => shop.services.lookups.paymentTracker.attend(shop.latestPayment.id);

function recordStatuses() {
  const statuses: string[] = [];
  shop.services.context.store.subscribe(({ cart }) => {
    const status = cart?.payments.at(-1)?.status;
    if (status && status !== statuses.at(-1)) statuses.push(status);
  });
  return statuses;
}

/** The create request never reaches the provider. */
async function chargeWithLostRequest() {
  shop.terminal.setNetworkAvailable(false);
  await shop.chargeCard();
  shop.terminal.setNetworkAvailable(true);
}

beforeEach(async () => {
  shop = await createTestShop();
  await shop.addAmount(500);
});

describe('polling', () => {
  test('follows an approval through each status', async () => {
    const statuses = recordStatuses();

    await shop.chargeCard();

    expect(statuses).toEqual(['sent', 'waiting', 'processing', 'approved']);
  });

  test.each([0, 100, 400, 740, 20_000])(
    'shows an approval within a second, %d ms into the wait',
    async (delayMs) => {
      await shop.chargeCard({ kind: 'hold' });
      attendPayment();
      await shop.clock.advanceBy(delayMs);

      shop.terminal.completeCheckout();
      await shop.clock.advanceBy(999);

      expect(shop.cart.status).toBe('paid');
    },
  );

  test('120 s without an update times out, and an open checkout returns to waiting', async () => {
    await shop.chargeCard({ kind: 'hold' });
    attendPayment();
    const statuses = recordStatuses();

    await shop.clock.advanceBy(120_000);

    expect(statuses.slice(-2)).toEqual(['timed_out', 'waiting']);
  });

  test('stops once the payment is approved', async () => {
    await shop.chargeCard();
    const getCheckout = jest.spyOn(shop.terminal, 'getCheckout');

    await shop.clock.advanceBy(MINUTE_MS);

    expect(getCheckout).not.toHaveBeenCalled();
  });

  test('continues while the app is locked', async () => {
    await shop.services.tender.chargeCard();
    shop.services.session.lock();

    await shop.clock.advanceBy(CARD_PAYMENT_DURATION_MS);

    expect(shop.cart.status).toBe('paid');
  });

  test('writes nothing while the status is unchanged', async () => {
    await shop.chargeCard({ kind: 'hold' });
    const setMany = jest.spyOn(shop.platform.keyValueStore, 'setMany');

    await shop.clock.advanceBy(MINUTE_MS);

    expect(setMany).not.toHaveBeenCalled();
  });
});

describe('while the status is unknown', () => {
  async function measureIntervals() {
    await shop.chargeCard({ kind: 'hold' });
    const timesMs: number[] = [];
    jest.spyOn(shop.terminal, 'getCheckout').mockImplementation(async () => {
      timesMs.push(shop.clock.getMonotonicMs());
      return {
        ok: false,
        error: { kind: 'unknown', code: 'provider_error', message: 'Unavailable.' },
      };
    });
    await shop.clock.advanceBy(10 * MINUTE_MS);
    return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!);
  }

  test('the polling interval doubles up to 30 s', async () => {
    const intervalsMs = await measureIntervals();

    [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000].forEach((ceilingMs, index) => {
      expect(intervalsMs[index]).toBeGreaterThanOrEqual(ceilingMs / 2);
      expect(intervalsMs[index]).toBeLessThanOrEqual(ceilingMs);
    });
  });

  test('the polling interval has jitter', async () => {
    const cappedIntervalsMs = (await measureIntervals()).slice(5);

    expect(new Set(cappedIntervalsMs).size).toBeGreaterThan(5);
  });

  test('reconnecting looks the payment up at once', async () => {
    await shop.chargeCard({ kind: 'hold' });
    shop.setOnline(false);
    await shop.clock.advanceBy(MINUTE_MS);
    shop.terminal.completeCheckout();

    shop.setOnline(true);
    await shop.clock.advanceBy(0);

    expect(shop.cart.status).toBe('paid');
  });
});

describe('after a lost create request', () => {
  test('the same key is resent while the Payment screen is open', async () => {
    await chargeWithLostRequest();
    attendPayment();

    await shop.clock.advanceBy(MINUTE_MS);

    expect(shop.terminal.listCharges()).toMatchObject([
      { idempotencyKey: shop.latestPayment.idempotencyKey },
    ]);
  });

  test('nothing is resent in the background', async () => {
    await chargeWithLostRequest();

    await shop.clock.advanceBy(MINUTE_MS);

    expect(shop.terminal.getReceivedIdempotencyKeys()).toEqual([]);
  });

  test('nothing is resent after the checkout deadline', async () => {
    shop.terminal.setNetworkAvailable(false);
    await shop.chargeCard();
    attendPayment();
    await shop.clock.advanceBy(6 * MINUTE_MS);

    shop.terminal.setNetworkAvailable(true);
    await shop.clock.advanceBy(MINUTE_MS);

    expect(shop.terminal.getReceivedIdempotencyKeys()).toEqual([]);
  });

  test('repeated empty searches count as a cancellation that is not guaranteed', async () => {
    await chargeWithLostRequest();

    await shop.clock.advanceBy(MINUTE_MS);

    expect(shop.latestPayment).toMatchObject({ status: 'cancelled', resolution: 'provisional' });
  });
});

describe('recovery', () => {
  test('a restart finds a checkout whose create response was lost', async () => {
    await shop.chargeCard({ kind: 'drop_network' });
    shop.terminal.setNetworkAvailable(true);

    await shop.restart();

    expect(shop.cart.status).toBe('paid');
  });

  test('an approval whose write failed is recorded once after a restart', async () => {
    await shop.services.tender.chargeCard();
    await shop.clock.advanceBy(1_000);
    shop.platform.keyValueStore.shouldFailWrites = true;
    await shop.clock.advanceBy(CARD_PAYMENT_DURATION_MS);
    shop.platform.keyValueStore.shouldFailWrites = false;

    await shop.restart();

    expect(shop.terminal.listCharges()).toMatchObject([{ amountMinor: 500 }]);
    expect(shop.cart.payments).toMatchObject([{ status: 'approved', amountMinor: 500 }]);
  });

  test('a revoked link leaves the payment unknown and marks the account unlinked', async () => {
    await shop.chargeCard({ kind: 'hold' });

    shop.terminal.revokeAccount();
    await shop.clock.advanceBy(MINUTE_MS);

    expect(shop.state).toMatchObject({
      business: { linkedAt: null },
      cart: { payments: [{ status: 'unknown' }] },
    });
  });
});

describe('a cancellation that is not guaranteed', () => {
  beforeEach(() => shop.chargeCard({ kind: 'buyer_cancels' }));

  test('pays the unedited sale when it is approved within 10 minutes', async () => {
    await shop.clock.advanceBy(9 * MINUTE_MS);

    shop.terminal.completeCheckout();
    await shop.clock.advanceBy(MINUTE_MS);

    expect(shop.cart).toMatchObject({ status: 'paid', payments: [{ overpaidMinor: 0 }] });
  });

  test('is an overpayment when the sale was edited', async () => {
    await shop.addAmount(100);

    shop.terminal.completeCheckout();
    await shop.clock.advanceBy(MINUTE_MS);

    expect(shop.cart).toMatchObject({ status: 'pending', payments: [{ overpaidMinor: 500 }] });
  });

  test('is an overpayment when the sale was paid another way', async () => {
    await shop.takeCash();

    shop.terminal.completeCheckout();
    await shop.clock.advanceBy(MINUTE_MS);

    expect(shop.cart).toMatchObject({
      receiptNo: 1,
      payments: [{ overpaidMinor: 500 }, { method: 'cash' }],
    });
  });

  test('is looked up before a new payment', async () => {
    shop.terminal.completeCheckout();

    await expect(shop.services.tender.chargeCard()).rejects.toThrow('already paid');
  });

  test('is no longer polled after 10 minutes', async () => {
    await shop.clock.advanceBy(11 * MINUTE_MS);
    const getCheckout = jest.spyOn(shop.terminal, 'getCheckout');

    await shop.clock.advanceBy(60 * MINUTE_MS);

    expect(getCheckout).not.toHaveBeenCalled();
  });

  test('is looked up at a start-up days later', async () => {
    await shop.clock.advanceBy(3 * DAY_MS);
    shop.terminal.completeCheckout();

    await shop.restart();

    expect(shop.cart.status).toBe('paid');
  });

  test('becomes final after 30 days', async () => {
    await shop.clock.advanceBy(31 * DAY_MS);

    await shop.restart();

    expect(shop.latestPayment.resolution).toBe('final');
  });
});
