import { isSaleEditable } from '../../src/domain/sale';
import { MINUTE_MS } from '../../src/domain/timestamp';
import { CARD_PAYMENT_DURATION_MS, createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;
let saleId: string;

async function cancelPayment() {
  await shop.services.unresolvedPayments.cancelPayment(shop.latestPayment);
  await shop.clock.advanceBy(CARD_PAYMENT_DURATION_MS);
}

/** Leaves a checkout open that no cancel request can close. */
async function chargeUncancellable() {
  shop.terminal.configure({ cancelMode: 'never_finishes' });
  await shop.chargeCard({ kind: 'hold' });
}

beforeEach(async () => {
  shop = await createTestShop();
  await shop.addAmount(500);
  saleId = shop.cart.id;
});

describe('Cancel', () => {
  test('makes the cart editable once the terminal confirms', async () => {
    await shop.chargeCard({ kind: 'hold' });

    await cancelPayment();

    expect(isSaleEditable(shop.cart)).toBe(true);
  });

  test('leaves the cart read-only until the terminal confirms', async () => {
    await chargeUncancellable();

    await cancelPayment();

    expect(isSaleEditable(shop.cart)).toBe(false);
  });

  test('loses to a card that was charged first', async () => {
    shop.terminal.configure({ cancelMode: 'card_wins' });
    await shop.chargeCard({ kind: 'hold' });

    await cancelPayment();

    expect(shop.cart.status).toBe('paid');
  });

  test('keeps a declined payment declined', async () => {
    await shop.chargeCard({ kind: 'decline', reason: 'Card expired' });

    await cancelPayment();

    expect(shop.latestPayment).toMatchObject({
      status: 'declined',
      resolution: 'final',
      declineReason: 'Card expired',
    });
  });
});

test('Retry after a decline resends the same key', async () => {
  await shop.chargeCard({ kind: 'decline', reason: 'Insufficient funds' });
  const { idempotencyKey } = shop.latestPayment;

  await shop.services.unresolvedPayments.retryPayment(shop.latestPayment);
  await shop.clock.advanceBy(CARD_PAYMENT_DURATION_MS);

  expect(shop.terminal.getReceivedIdempotencyKeys()).toEqual([idempotencyKey, idempotencyKey]);
});

describe('Serve next customer', () => {
  test('allows another sale during an outage', async () => {
    await shop.chargeCard({ kind: 'drop_network', isHeld: true });

    await shop.services.unresolvedPayments.serveNextCustomer();

    expect(await shop.sellByCash(200)).toMatchObject({ status: 'paid', totalMinor: 200 });
  });

  test('cancels the checkout when it is later found open', async () => {
    await shop.chargeCard({ kind: 'drop_network', isHeld: true });
    await shop.services.unresolvedPayments.serveNextCustomer();

    shop.terminal.setNetworkAvailable(true);
    await shop.clock.advanceBy(MINUTE_MS);

    expect((await shop.database.getSale(saleId)).payments).toMatchObject([
      { status: 'cancelled', closeReason: 'seller' },
    ]);
  });

  describe('with the checkout still open', () => {
    beforeEach(async () => {
      await chargeUncancellable();
      await shop.services.unresolvedPayments.serveNextCustomer();
      await shop.addAmount(200);
    });

    test('blocks that terminal', async () => {
      await expect(shop.chargeCard()).rejects.toMatchObject({ code: 'terminal_in_use' });
    });

    test('leaves another terminal available', async () => {
      await expect(
        shop.services.tender.chargeCard({ terminalId: 'terminal-2' }),
      ).resolves.toMatchObject({ status: 'sent' });
    });

    test('unblocks that terminal after the checkout deadline', async () => {
      await shop.clock.advanceBy(5 * MINUTE_MS);

      await expect(shop.services.tender.chargeCard()).resolves.toMatchObject({
        terminalId: 'terminal-1',
      });
    });
  });
});

test('Take cash instead is refused once a part payment has been approved', async () => {
  await shop.chargeCard({ kind: 'approve' }, 200);

  await expect(shop.services.unresolvedPayments.takeCashInstead()).rejects.toThrow(
    'no longer being checked',
  );
});

describe('Take cash instead', () => {
  beforeEach(async () => {
    await chargeUncancellable();
    await shop.services.unresolvedPayments.takeCashInstead();
  });

  test('voids the sale', async () => {
    expect((await shop.database.getSale(saleId)).status).toBe('voided');
  });

  test('copies the cart to a sale that refuses cards', async () => {
    await expect(shop.services.tender.chargeCard({ terminalId: 'terminal-2' })).rejects.toThrow(
      'cash only',
    );
  });

  test('takes cash for the copy', async () => {
    expect(await shop.takeCash()).toMatchObject({ status: 'paid', totalMinor: 500 });
  });

  test('records a later approval as an overpayment', async () => {
    shop.terminal.completeCheckout();
    await shop.clock.advanceBy(MINUTE_MS);

    expect(await shop.database.getSale(saleId)).toMatchObject({
      status: 'voided',
      payments: [{ overpaidMinor: 500 }],
    });
  });
});

describe('abandoning', () => {
  const abandonPayment = () =>
    shop.services.unresolvedPayments.abandonPayment(saleId, 'Terminal broke');

  beforeEach(() => shop.chargeCard({ kind: 'drop_network' }));

  test('is refused before 15 minutes', async () => {
    await shop.clock.advanceBy(14 * MINUTE_MS);

    await expect(abandonPayment()).rejects.toThrow('15 minutes');
  });

  describe('after 15 minutes', () => {
    beforeEach(() => shop.clock.advanceBy(15 * MINUTE_MS));

    test('is refused to a cashier', async () => {
      shop.signIn('tom');

      await expect(abandonPayment()).rejects.toMatchObject({ code: 'forbidden' });
    });

    test('voids the sale and unblocks the till', async () => {
      await abandonPayment();

      expect(shop.state).toMatchObject({ cart: null, activeSales: [{ status: 'voided' }] });
    });

    test('still records the approval, as an overpayment', async () => {
      await abandonPayment();

      shop.terminal.setNetworkAvailable(true);
      await shop.clock.advanceBy(MINUTE_MS);

      expect(shop.state.activeSales).toMatchObject([
        { payments: [{ status: 'approved', overpaidMinor: 500 }] },
      ]);
    });
  });
});
