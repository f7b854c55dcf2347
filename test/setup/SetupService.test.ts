import { isSecretCorrect } from '../../src/services/credentials';
import type { SetupService } from '../../src/services/setup/SetupService';
import { nodeCrypto } from '../support/nodeCrypto';
import { createTestShop } from '../support/TestShop';
import { createFreshShop, createShopAtAccountStep, MANAGER, SHOP_FORM } from './freshShop';

test('stores the shop and the next step across a restart', async () => {
  const shop = await createFreshShop();
  await shop.services.setup.saveShop({ ...SHOP_FORM, defaultTaxRatePct: '8,875' });
  await shop.restart();
  expect(shop.state.business).toMatchObject({
    name: 'Corner Bakery',
    currency: 'EUR',
    defaultTaxRatePct: 8.875,
    setupStep: 'manager',
  });
});

test.each([{ name: ' ' }, { currency: 'XAU' }, { defaultTaxRatePct: '101' }])(
  'rejects %j and creates no shop',
  async (fields) => {
    const shop = await createFreshShop();
    await expect(shop.services.setup.saveShop({ ...SHOP_FORM, ...fields })).rejects.toMatchObject({
      code: 'invalid_input',
    });
    expect(shop.state.business).toBeNull();
  },
);

test('correcting the shop keeps the progress', async () => {
  const shop = await createShopAtAccountStep();
  await shop.services.setup.saveShop({ name: 'Bakery', currency: 'GBP', defaultTaxRatePct: '20' });
  expect(shop.state.business).toMatchObject({
    name: 'Bakery',
    currency: 'GBP',
    taxRatesPct: [20, 0],
    setupStep: 'account',
  });
});

test('saving the manager again replaces the first one', async () => {
  const shop = await createShopAtAccountStep();
  await shop.services.setup.saveManager({ name: 'Nora Q', pin: '999999' });
  expect(shop.state.staff).toMatchObject([{ name: 'Nora Q', role: 'manager', pinLength: 6 }]);
});

test('renaming the manager keeps the PIN', async () => {
  const shop = await createShopAtAccountStep();
  await shop.services.setup.renameManager('Nora Q');
  expect(await isSecretCorrect(nodeCrypto, shop.state.staff[0]!, MANAGER.pin)).toBe(true);
});

test('replaces a recovery code that was never acknowledged', async () => {
  const shop = await createFreshShop();
  await shop.services.setup.saveShop(SHOP_FORM);
  await shop.services.setup.saveManager(MANAGER);
  const firstCode = await shop.services.setup.issueRecoveryCode();
  await shop.restart();
  const secondCode = await shop.services.setup.issueRecoveryCode();

  const credential = shop.state.business!.recoveryCredential!;
  expect(await isSecretCorrect(nodeCrypto, credential, firstCode)).toBe(false);
  expect(await isSecretCorrect(nodeCrypto, credential, secondCode)).toBe(true);
});

test('does not replace an acknowledged recovery code', async () => {
  const shop = await createShopAtAccountStep();
  await expect(shop.services.setup.issueRecoveryCode()).rejects.toMatchObject({ code: 'conflict' });
});

test('cannot finish without a manager', async () => {
  const shop = await createFreshShop();
  await shop.services.setup.saveShop(SHOP_FORM);
  await expect(shop.services.setup.finishSetup()).rejects.toMatchObject({ code: 'conflict' });
});

test('discarding an unfinished setup empties the store', async () => {
  const shop = await createShopAtAccountStep();
  await shop.services.setup.discardSetup();
  expect(shop.platform.keyValueStore.values.size).toBe(0);
});

test.each<[string, (setup: SetupService) => Promise<unknown>]>([
  ['saveShop', (setup) => setup.saveShop(SHOP_FORM)],
  ['saveManager', (setup) => setup.saveManager(MANAGER)],
  ['renameManager', (setup) => setup.renameManager('Nora')],
  ['issueRecoveryCode', (setup) => setup.issueRecoveryCode()],
  ['acknowledgeRecoveryCode', (setup) => setup.acknowledgeRecoveryCode()],
  ['completeAccountStep', (setup) => setup.completeAccountStep()],
  ['finishSetup', (setup) => setup.finishSetup()],
  ['discardSetup', (setup) => setup.discardSetup()],
])('refuses %s once Setup is done', async (_name, call) => {
  const shop = await createTestShop();
  await expect(call(shop.services.setup)).rejects.toMatchObject({ code: 'forbidden' });
});
