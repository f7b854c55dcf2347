import { screen } from '@testing-library/react-native';

import { pressButton, renderSignedIn } from '../support/renderApp';
import { createTestShop } from '../support/TestShop';

const VOIDED_TEXT = /stays in Sales history as voided/;

test('clearing a sale that had a card attempt says that it stays in history', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.chargeCard({ kind: 'buyer_cancels' });
  await renderSignedIn(shop);
  await pressButton('Current sale, 1 item');
  await pressButton('Clear');

  expect(screen.getByText(VOIDED_TEXT)).toBeOnTheScreen();
});

test('clearing a draft does not mention history', async () => {
  const shop = await createTestShop();
  await shop.addAmount(500);
  await shop.addAmount(200);
  await renderSignedIn(shop);
  await pressButton('Current sale, 2 items');
  await pressButton('Clear');

  expect(screen.getByText(/^This removes 2 items/)).not.toHaveTextContent(VOIDED_TEXT);
});
