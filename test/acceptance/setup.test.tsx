import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/timestamp';
import { createFreshShop, createShopAtAccountStep, MANAGER, SHOP_FORM } from '../setup/freshShop';
import {
  advanceTime,
  fillField,
  pressButton,
  pressDigits,
  renderApp,
  renderSignedIn,
  selectOption,
} from '../support/renderApp';
import { createTestShop } from '../support/TestShop';

async function openSettings() {
  await pressButton('Menu');
  await pressButton(/^Settings/);
}

test('a fresh install reaches Sell with the empty catalogue prompt', async () => {
  await renderApp(await createFreshShop());
  await pressButton('Set up your shop');
  await fillField('Business name', SHOP_FORM.name);
  await pressButton(/^Currency/);
  await fillField('Search currency or country', 'sterling');
  await selectOption(/GBP/);
  await fillField('Default tax rate', '20');
  await pressButton('Continue');
  await fillField('Manager’s name', MANAGER.name);
  await pressButton('Continue');
  await pressDigits(MANAGER.pin);
  await pressButton('Continue');
  await pressDigits(MANAGER.pin);
  await pressButton('I’ve written it down');
  await pressButton('Skip for now');

  await pressDigits(MANAGER.pin);
  await pressButton('Open shift');

  expect(await screen.findByText('Add your first product')).toBeOnTheScreen();
  expect(screen.getAllByText('£0.00')).not.toHaveLength(0);
});

test('an interrupted Setup resumes at its step, and Back shows what was entered', async () => {
  await renderApp(await createShopAtAccountStep());
  expect(await screen.findByRole('button', { name: 'Link terminal account' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByLabelText('Manager’s name')).toHaveDisplayValue(MANAGER.name);
});

test('a restart after pairing leads to sign-in, without another pairing code', async () => {
  const shop = await createShopAtAccountStep();
  const { account, pairing, setup } = shop.services;
  await account.linkAccount();
  await setup.completeAccountStep();
  const stopWatching = pairing.watchPairing(await pairing.startPairing(), () => {});
  await shop.clock.advanceBy(MINUTE_MS);
  stopWatching();

  await renderApp(shop);

  expect(await screen.findByText('Who’s at the till?')).toBeOnTheScreen();
});

test('Back asks before it discards the details of a new shop', async () => {
  await renderApp(await createFreshShop());
  await pressButton('Set up your shop');
  await fillField('Business name', SHOP_FORM.name);
  await pressButton('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('discarding an unfinished Setup opens Restore', async () => {
  const shop = await createFreshShop();
  await shop.services.setup.saveShop(SHOP_FORM);
  await renderApp(shop);
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Restore from a backup');
  await pressButton('Discard and restore');
  expect(await screen.findByRole('button', { name: 'Choose backup file' })).toBeOnTheScreen();
});

test('a build without provider configuration continues with cash', async () => {
  const shop = await createShopAtAccountStep();
  shop.terminal.configure({ isConfigured: false });
  await renderApp(shop);
  await pressButton('Continue with cash');
  expect(await screen.findByText('Who’s at the till?')).toBeOnTheScreen();
});

test('an expired pairing code can be replaced', async () => {
  const shop = await createShopAtAccountStep();
  shop.terminal.configure({ pairingMode: 'hold' });
  await renderApp(shop);
  await pressButton('Link terminal account');
  expect(await screen.findByText('Expires in 5:00')).toBeOnTheScreen();

  await advanceTime(shop, 5 * MINUTE_MS);
  await pressButton('New code');

  expect(await screen.findByLabelText('Pairing code H D N V X A')).toBeOnTheScreen();
});

test('a cashier is refused access to Settings', async () => {
  await renderSignedIn(await createTestShop(), 'tom');
  await openSettings();
  expect(await screen.findByText('Managers only')).toBeOnTheScreen();
  expect(screen.queryByText('Business details')).toBeNull();
});

test('deleting all local data returns to Welcome', async () => {
  await renderSignedIn(await createTestShop());
  await openSettings();
  await pressButton(/^Delete all local data/);
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
  expect(await screen.findByRole('button', { name: 'Set up your shop' })).toBeOnTheScreen();
});
