import { screen } from '@testing-library/react-native';

import {
  createEmptyDevice,
  makeBackup,
  relinkAccount,
  replaceWithBackup,
  restoreBackup,
} from '../backup/backupSupport';
import { createUnresolvedPayment } from '../shifts/shiftActions';
import {
  fillField,
  pressButton,
  pressDigits,
  renderApp,
  renderSignedIn,
  selectOption,
} from '../support/renderApp';
import { createTestShop } from '../support/TestShop';

const NEW_PIN = '4821';

async function signInWithNewPin() {
  await selectOption(/Maya/);
  await pressDigits(NEW_PIN);
}

async function renderRestoredShop() {
  const device = await createEmptyDevice();
  await restoreBackup(device, await makeBackup(await createTestShop()));
  await renderApp(device);
}

async function renderReviewStep() {
  const content = await makeBackup(await createTestShop());
  const device = await createEmptyDevice();
  device.platform.filePicker.setFile({ name: 'backup.ndjson', content });
  await renderApp(device);
  await pressButton('Restore from a backup');
  await pressButton('Choose backup file');
}

test('a manager backs up, deletes all data, restores and signs in to the same history', async () => {
  const shop = await createTestShop();
  await shop.sellByCash(1234);
  await shop.addAmount(100);
  await renderSignedIn(shop);
  await pressButton('Menu');
  await pressButton(/^Settings/);
  await pressButton(/^Backup/);
  await pressButton('Back up now');
  await pressButton('Done');
  await pressButton(/^Delete all local data/);
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');

  shop.platform.filePicker.setFile({
    name: 'backup.ndjson',
    content: shop.platform.sharing.items[0]!.content,
  });
  await pressButton('Restore from a backup');
  await pressButton('Choose backup file');
  await pressButton('Continue');
  await pressButton(/Maya Okafor/);
  await pressDigits(NEW_PIN);
  await pressButton('Continue');
  await pressDigits(NEW_PIN);
  await pressButton('Restore shop');
  await signInWithNewPin();
  await pressButton('I’ve written it down');
  await pressButton('Relink account');
  await pressButton('Menu');
  await pressButton(/^Sales history/);

  expect(await screen.findByText('€12.34')).toBeOnTheScreen();
});

test('Back returns to the previous step of a restore', async () => {
  await renderReviewStep();
  await pressButton('Continue');
  await pressButton('Back');
  expect(await screen.findByText(/^Backed up/)).toBeOnTheScreen();
});

test('a restored shop asks for the PIN before it shows a recovery code', async () => {
  await renderRestoredShop();
  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByText('Recovery code')).toBeNull();
});

test('Setup of a restored shop has no steps that would overwrite it', async () => {
  await renderRestoredShop();
  await signInWithNewPin();
  await pressButton('I’ve written it down');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Continue setting up' })).toBeOnTheScreen();
});

test('restoring over a restored shop warns that its sales are erased', async () => {
  await renderRestoredShop();
  await signInWithNewPin();
  await pressButton('Back');
  await pressButton('Restore from a backup');
  expect(await screen.findByText(/all its sales are erased/)).toBeOnTheScreen();
});

test('a manager is warned before refunding a payment that came from a backup', async () => {
  const shop = await createTestShop();
  await createUnresolvedPayment(shop, 500);
  await replaceWithBackup(shop, await makeBackup(shop));
  await relinkAccount(shop);
  await renderApp(shop);
  await signInWithNewPin();
  await pressButton(/owed money/);
  await pressButton('Refund to card');
  expect(await screen.findByText(/may be owed nothing[^]*It goes back to/)).toBeOnTheScreen();
});
