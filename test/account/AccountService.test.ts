import { listPairedTerminals } from '../../src/domain/terminal';
import { MINUTE_MS } from '../../src/domain/timestamp';
import { createShopAtAccountStep } from '../setup/freshShop';
import { createTestShop, type TestShop } from '../support/TestShop';

const MARKET_LOCATION = { id: 'fake-location-2', name: 'Market', currency: 'EUR' };

function countPairedTerminals(shop: TestShop) {
  return listPairedTerminals(shop.state.terminals).length;
}

async function createShopWithUnresolvedPayment() {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.chargeCard({ kind: 'hold' });
  return shop;
}

async function revokeAccount(shop: TestShop) {
  shop.terminal.revokeAccount();
  await expect(shop.services.account.listLocations()).rejects.toMatchObject({
    code: 'account_unlinked',
  });
}

describe('first link', () => {
  test('selects the only location', async () => {
    const shop = await createShopAtAccountStep();
    expect(await shop.services.account.linkAccount()).toEqual({ kind: 'linked' });
    expect(shop.state.business).toMatchObject({
      linkedAt: expect.any(String),
      locationName: 'High Street',
    });
  });

  test('stays unlinked until one of several locations is selected', async () => {
    const shop = await createShopAtAccountStep();
    shop.terminal.configure({ locationNames: ['High Street', 'Market'] });
    expect(await shop.services.account.linkAccount()).toMatchObject({ kind: 'choose_location' });
    expect(shop.state.business!.linkedAt).toBeNull();

    await shop.services.account.selectLocation(MARKET_LOCATION);
    expect(shop.state.business).toMatchObject({
      linkedAt: expect.any(String),
      locationName: 'Market',
    });
  });

  test.each([
    [{ isAuthorisationCancelled: true }, { kind: 'cancelled' }],
    [{ locationNames: [] }, { kind: 'no_location' }],
    [{ currency: 'GBP' }, { kind: 'currency_mismatch', accountCurrency: 'GBP' }],
  ])(
    'with provider settings %j reports %j and stays unlinked',
    async (settings, expectedOutcome) => {
      const shop = await createShopAtAccountStep();
      shop.terminal.configure(settings);
      expect(await shop.services.account.linkAccount()).toEqual(expectedOutcome);
      expect(shop.state.business!.linkedAt).toBeNull();
    },
  );

  test('fails with an offline error without a connection', async () => {
    const shop = await createShopAtAccountStep();
    shop.setOnline(false);
    await expect(shop.services.account.linkAccount()).rejects.toMatchObject({ code: 'offline' });
  });

  test('completes after the shop adopts the account currency', async () => {
    const shop = await createShopAtAccountStep();
    shop.terminal.configure({ currency: 'GBP' });
    await shop.services.account.linkAccount();
    expect(await shop.services.account.adoptAccountCurrency('GBP')).toEqual({ kind: 'linked' });
    expect(shop.state.business!.currency).toBe('GBP');
  });
});

describe('relink', () => {
  test('keeps the location and terminals without asking', async () => {
    const shop = await createTestShop();
    shop.terminal.configure({ locationNames: ['High Street', 'Market'] });
    await shop.services.account.unlinkAccount();
    expect(await shop.services.account.relinkAccount()).toEqual({ kind: 'linked' });
    expect(shop.state.business!.locationName).toBe('High Street');
    expect(countPairedTerminals(shop)).toBe(2);
  });

  test('rejects a different account', async () => {
    const shop = await createTestShop();
    shop.terminal.configure({ accountRef: 'other-account' });
    await expect(shop.services.account.relinkAccount()).rejects.toThrow('different account');
    expect(countPairedTerminals(shop)).toBe(2);
  });

  test('resolves a payment that was approved while the link was revoked', async () => {
    const shop = await createShopWithUnresolvedPayment();
    await revokeAccount(shop);
    shop.terminal.completeCheckout();
    await shop.services.account.relinkAccount();
    await shop.clock.advanceBy(0);
    expect(shop.cart.status).toBe('paid');
  });

  test('completes if the app locks while the authorisation page is open', async () => {
    const shop = await createTestShop();
    await shop.services.account.unlinkAccount();
    const outcome = shop.services.account.relinkAccount();
    shop.services.session.lock();
    expect(await outcome).toEqual({ kind: 'linked' });
  });
});

describe('another account or location', () => {
  test('another account unpairs the terminals', async () => {
    const shop = await createTestShop();
    await shop.services.account.unlinkAccount();
    shop.terminal.configure({ accountRef: 'other-account' });
    await shop.services.account.linkAccount();
    expect(shop.state.business).toMatchObject({
      accountRef: 'other-account',
      defaultTerminalId: null,
    });
    expect(countPairedTerminals(shop)).toBe(0);
  });

  test('another account is refused while one is linked', async () => {
    const shop = await createTestShop();
    await expect(shop.services.account.linkAccount()).rejects.toThrow('Unlink the current account');
  });

  test('another account is refused while a payment is unresolved', async () => {
    const shop = await createShopWithUnresolvedPayment();
    await revokeAccount(shop);
    await expect(shop.services.account.linkAccount()).rejects.toThrow('still being checked');
  });

  test('another location unpairs the terminals', async () => {
    const shop = await createTestShop();
    await shop.services.account.selectLocation(MARKET_LOCATION);
    expect(countPairedTerminals(shop)).toBe(0);
  });

  test('another location is refused while a payment is unresolved', async () => {
    const shop = await createShopWithUnresolvedPayment();
    await expect(shop.services.account.selectLocation(MARKET_LOCATION)).rejects.toThrow(
      'still being checked',
    );
    expect(countPairedTerminals(shop)).toBe(2);
  });
});

describe('unlink', () => {
  test('deletes the credentials', async () => {
    const shop = await createTestShop();
    await shop.services.account.unlinkAccount();
    expect(shop.state.business!.linkedAt).toBeNull();
    expect(shop.terminal.isAccountLinked()).toBe(false);
  });

  test('is refused while a payment is unresolved', async () => {
    const shop = await createShopWithUnresolvedPayment();
    await expect(shop.services.account.unlinkAccount()).rejects.toThrow('still being checked');
    expect(shop.terminal.isAccountLinked()).toBe(true);
  });

  test('is refused while a refund is pending', async () => {
    const shop = await createTestShop();
    const { id: saleId } = await shop.sellByCard(500);
    shop.terminal.configure({ nextRefundOutcome: 'stay_pending' });
    await shop.services.refunds.refundSale({
      saleId,
      selection: { mode: 'full' },
      reason: 'Returned',
      expectedRefundableMinor: 500,
    });
    await expect(shop.services.account.unlinkAccount()).rejects.toThrow('still being checked');
  });

  test('is allowed once the payment is abandoned', async () => {
    const shop = await createShopWithUnresolvedPayment();
    shop.setOnline(false);
    await shop.clock.advanceBy(15 * MINUTE_MS);
    shop.signIn('maya');
    await shop.services.unresolvedPayments.abandonPayment(shop.cart.id, 'No answer');
    await shop.services.account.unlinkAccount();
    expect(shop.state.business!.linkedAt).toBeNull();
  });
});
