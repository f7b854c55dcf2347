import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';
import { createFreshShop, MANAGER, SHOP_FORM } from './freshShop';

const REPLACEMENT_TITLE = 'This is a new code';

async function createShopAtRecoveryCodeStep() {
  const shop = await createFreshShop();
  await shop.services.setup.saveShop(SHOP_FORM);
  await shop.services.setup.saveManager(MANAGER);
  return shop;
}

test('the first recovery code is not called a replacement', async () => {
  await renderApp(await createShopAtRecoveryCodeStep());
  await screen.findByRole('button', { name: 'I’ve written it down' });

  expect(screen.queryByText(REPLACEMENT_TITLE)).toBeNull();
});

test('the code after Back and Continue is called a replacement', async () => {
  await renderApp(await createShopAtRecoveryCodeStep());
  await screen.findByRole('button', { name: 'I’ve written it down' });
  await pressButton('Back');
  await pressButton('Continue');

  expect(await screen.findByText(REPLACEMENT_TITLE)).toBeOnTheScreen();
});

test('the code after a restart is called a replacement', async () => {
  const shop = await createShopAtRecoveryCodeStep();
  await shop.services.setup.issueRecoveryCode();
  await renderApp(shop);

  expect(await screen.findByText(REPLACEMENT_TITLE)).toBeOnTheScreen();
});
