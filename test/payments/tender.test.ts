import { findCartChargeRefusal } from '../../src/services/payments/TenderService';
import { CARD_PAYMENT_DURATION_MS, createTestShop, type TestShop } from '../support/TestShop';

let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
});

describe('cash', () => {
  test('stores the amount applied, the cash tendered and the change', async () => {
    await shop.addAmount(1340);

    const sale = await shop.takeCash(2000);

    expect(sale.payments).toMatchObject([
      { amountMinor: 1340, tenderedMinor: 2000, changeMinor: 660 },
    ]);
  });

  test('pays the rest of a split sale', async () => {
    await shop.addAmount(2350);
    await shop.chargeCard({ kind: 'approve' }, 1500);

    const sale = await shop.takeCash(1000);

    expect(sale).toMatchObject({
      status: 'paid',
      payments: [{ amountMinor: 1500 }, { amountMinor: 850, changeMinor: 150 }],
    });
  });

  test('a total of 0 completes with no payment', async () => {
    await shop.addAmount(1299);
    await shop.services.cart.setSaleDiscount({ kind: 'amount', amountMinor: 1299 });

    expect(await shop.takeCash()).toMatchObject({ status: 'paid', receiptNo: 1, payments: [] });
  });

  test('a repeated part payment is refused', async () => {
    await shop.addAmount(1000);
    const tender = { expectedDueMinor: 1000, tenderedMinor: 300 };
    await shop.services.tender.takeCash(tender);

    await expect(shop.services.tender.takeCash(tender)).rejects.toThrow('amount due has changed');
  });

  test('works offline', async () => {
    shop.setOnline(false);

    expect((await shop.sellByCash(500)).status).toBe('paid');
  });

  test('needs an open shift', async () => {
    shop.services.context.store.setState({ session: { staffId: 'maya', shiftId: null } });

    await expect(shop.sellByCash(500)).rejects.toMatchObject({ code: 'no_open_shift' });
  });
});

describe('card', () => {
  beforeEach(() => shop.addAmount(500));

  test('two quick presses create one payment', async () => {
    await Promise.allSettled([
      shop.services.tender.chargeCard(),
      shop.services.tender.chargeCard(),
    ]);
    await shop.clock.advanceBy(CARD_PAYMENT_DURATION_MS);

    expect(shop.terminal.listCharges()).toHaveLength(1);
  });

  test('nothing is sent when the payment cannot be stored', async () => {
    shop.platform.keyValueStore.shouldFailWrites = true;

    await expect(shop.chargeCard()).rejects.toMatchObject({ code: 'storage_failure' });

    await shop.clock.advanceBy(CARD_PAYMENT_DURATION_MS);
    expect(shop.terminal.getReceivedIdempotencyKeys()).toEqual([]);
  });

  test('an unresolved payment blocks cash', async () => {
    await shop.chargeCard({ kind: 'hold' });

    await expect(shop.takeCash()).rejects.toThrow('still being checked');
  });

  test('a change of user does not allow a second pending payment', async () => {
    await shop.chargeCard({ kind: 'hold' });
    shop.signIn('tom');

    await expect(shop.services.tender.chargeCard({ terminalId: 'terminal-2' })).rejects.toThrow(
      'still being checked',
    );
  });

  test('an unresolved payment blocks edits', async () => {
    await shop.chargeCard({ kind: 'hold' });

    await expect(shop.addAmount(100)).rejects.toThrow('being checked');
  });

  test('an amount above what is due is refused', async () => {
    await expect(shop.services.tender.chargeCard({ amountMinor: 501 })).rejects.toThrow(
      'still due',
    );
  });

  test('a rejected first request keeps the provider’s text and resolves the payment', async () => {
    await shop.chargeCard({ kind: 'busy' });

    expect(shop.latestPayment).toMatchObject({
      resolution: 'final',
      rejectionMessage: expect.stringMatching(/terminal/i),
    });
  });

  test('a charge after a closed checkout uses a new key', async () => {
    await shop.chargeCard({ kind: 'buyer_cancels' });

    await shop.chargeCard();

    expect(new Set(shop.terminal.getReceivedIdempotencyKeys()).size).toBe(2);
  });

  test('an attempt locks the currency', async () => {
    await shop.chargeCard({ kind: 'busy' });

    expect(shop.state.business?.isCurrencyLocked).toBe(true);
  });

  test('an unpaid sale takes no receipt number', async () => {
    await shop.chargeCard({ kind: 'busy' });
    await shop.services.cart.cancelSale();

    expect((await shop.sellByCard(100)).receiptNo).toBe(1);
  });

  test('money collected above the request is an overpayment', async () => {
    const sale = await shop.chargeCard({ kind: 'approve', amountMinor: 600 });

    expect(sale).toMatchObject({
      status: 'paid',
      payments: [{ amountMinor: 600, overpaidMinor: 100 }],
    });
  });

  test('money collected below the request leaves the rest due', async () => {
    const sale = await shop.chargeCard({ kind: 'approve', amountMinor: 400 });

    expect(sale).toMatchObject({
      status: 'pending',
      payments: [{ status: 'approved', amountMinor: 400 }],
    });
  });
});

describe('the reason that disables Charge', () => {
  const getReason = (changes = {}) => findCartChargeRefusal({ ...shop.state, ...changes })?.message;
  const getUnlinkedBusiness = () => ({ ...shop.state.business, linkedAt: null });

  test('is first the empty cart', () => {
    expect(getReason({ terminals: [] })).toBe('Add an item to start a sale');
  });

  describe('for an amount above the card limit', () => {
    beforeEach(() => shop.addAmount(100_000_000));

    test('is second the missing terminal', () => {
      expect(getReason({ terminals: [], business: getUnlinkedBusiness() })).toBe('Pair a terminal');
    });

    test('is third the unlinked account', () => {
      expect(getReason({ business: getUnlinkedBusiness(), isOnline: false })).toBe(
        'Relink your terminal account',
      );
    });

    test('is fourth the connection', () => {
      expect(getReason({ isOnline: false })).toBe('No connection to terminal service');
    });

    test('is last the amount', () => {
      expect(getReason()).toBe('A card can be charged up to €999,999.99');
    });
  });
});
