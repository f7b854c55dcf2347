import { DAY_MS, MINUTE_MS } from '../../src/domain/timestamp';
import { createTestShop, type TestShop } from '../support/TestShop';
import { closeShift, createShopWithFloat } from './shiftActions';

const MATCH = { differences: [], differenceCount: 0, uncheckedReason: null };

async function closeAndGetReconciliation(shop: TestShop) {
  return (await closeShift(shop)).closing?.reconciliation;
}

/** Charges a card, then returns storage to its earlier state, as a power loss can. */
async function loseCardPayment(shop: TestShop, amountMinor: number) {
  const { values } = shop.platform.keyValueStore;
  const durableValues = new Map(values);
  await shop.sellByCard(amountMinor);
  values.clear();
  for (const [key, value] of durableValues) values.set(key, value);
  await shop.restart();
  shop.signIn('maya');
}

describe('reconciliation', () => {
  test('matches a day of card payments on two terminals', async () => {
    const shop = await createTestShop({ saleCount: 100 });
    await shop.sellByCard(500);

    expect(await closeAndGetReconciliation(shop)).toEqual(MATCH);
  });

  test('reports a card payment that a power loss dropped from storage', async () => {
    const shop = await createTestShop();
    await shop.sellByCard(500);
    await loseCardPayment(shop, 1250);

    expect(await closeAndGetReconciliation(shop)).toMatchObject({
      differences: [{ recordedMinor: null, providerMinor: 1250, terminalName: 'Front counter' }],
      uncheckedReason: null,
    });
  });

  test('does not repeat a lost payment that the previous Z-report lists', async () => {
    const shop = await createTestShop();
    await loseCardPayment(shop, 1250);
    await closeShift(shop);
    await shop.services.shifts.openShift(0);

    expect(await closeAndGetReconciliation(shop)).toEqual(MATCH);
  });

  test('reports a second lost payment of the same amount', async () => {
    const shop = await createTestShop();
    await loseCardPayment(shop, 1250);
    await closeShift(shop);
    await shop.services.shifts.openShift(0);
    await loseCardPayment(shop, 1250);

    expect((await closeAndGetReconciliation(shop))?.differenceCount).toBe(1);
  });

  test('reports a payment that the provider does not have', async () => {
    const shop = await createTestShop();
    await shop.sellByCard(500);
    shop.terminal.resetState();

    expect(await closeAndGetReconciliation(shop)).toMatchObject({
      differences: [{ receiptNo: 1, recordedMinor: 500, providerMinor: null }],
    });
  });

  test('reports a payment that the provider has for another amount', async () => {
    const shop = await createTestShop();
    await shop.sellByCard(500);
    const [charge] = shop.terminal.listCharges();
    shop.terminal.resetState();
    shop.terminal.registerPastCharges([{ ...charge!, amountMinor: 550 }]);

    expect(await closeAndGetReconciliation(shop)).toMatchObject({
      differences: [{ recordedMinor: 500, providerMinor: 550 }],
    });
  });

  test('matches a recorded amount that differs from the amount requested', async () => {
    const shop = await createTestShop();
    await shop.addAmount(500);
    await shop.chargeCard({ kind: 'approve', amountMinor: 600 });

    expect(await closeAndGetReconciliation(shop)).toEqual(MATCH);
  });

  test('matches a payment that the search omits', async () => {
    const shop = await createTestShop();
    await shop.sellByCard(500);
    jest.spyOn(shop.terminal, 'listCheckouts').mockResolvedValue({ ok: true, value: [] });

    expect(await closeAndGetReconciliation(shop)).toEqual(MATCH);
  });

  test('ignores the payments of another shift on the same terminal', async () => {
    const shop = await createShopWithFloat(0);
    shop.signIn('tom');
    await shop.services.shifts.openShift(0);
    await shop.sellByCard(700);
    shop.signIn('maya');

    expect(await closeAndGetReconciliation(shop)).toEqual(MATCH);
  });

  test('is omitted for a shop that has no terminal', async () => {
    const shop = await createTestShop();
    await shop.database.transact((transaction) => transaction.saveRecords({ terminals: [] }));

    expect(await closeAndGetReconciliation(shop)).toBeNull();
  });
});

describe('a shift closes unchecked', () => {
  test('while offline', async () => {
    const shop = await createTestShop();
    await shop.sellByCard(500);
    shop.setOnline(false);

    expect(await closeAndGetReconciliation(shop)).toEqual({ ...MATCH, uncheckedReason: 'offline' });
  });

  test('when the account was revoked', async () => {
    const shop = await createTestShop();
    shop.terminal.revokeAccount();

    expect((await closeAndGetReconciliation(shop))?.uncheckedReason).toBe('account_unlinked');
  });

  test('when the provider never answers', async () => {
    const shop = await createTestShop();
    jest.spyOn(shop.terminal, 'listCheckouts').mockReturnValue(new Promise(() => {}));

    const reconciliation = closeAndGetReconciliation(shop);
    await shop.clock.advanceBy(MINUTE_MS);

    expect((await reconciliation)?.uncheckedReason).toBe('no_answer');
  });

  test('when it is older than the provider’s records', async () => {
    const shop = await createTestShop();
    await shop.sellByCard(500);
    shop.terminal.resetState();
    shop.clock.setEpochMs(shop.clock.getEpochMs() + 31 * DAY_MS);

    expect(await closeAndGetReconciliation(shop)).toEqual({ ...MATCH, uncheckedReason: 'too_old' });
  });
});
