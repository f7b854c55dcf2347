import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressDigits,
  queryButton,
  renderSignedIn,
  selectOption,
} from '../support/renderApp';
import { createTestShop, type TestShop } from '../support/TestShop';
import { getProduct } from './sellSupport';

async function createShopWithCart(...productNames: string[]) {
  const shop = await createTestShop();
  for (const name of productNames) await shop.services.cart.addProduct(getProduct(shop, name));
  return shop;
}

async function renderCart(shop: TestShop) {
  await renderSignedIn(shop);
  await pressButton(/^Current sale/);
}

test('applies a typed quantity and a line discount', async () => {
  await renderCart(await createShopWithCart('Flat white'));
  await pressButton('Edit Flat white, €3.40 each');
  await fillField('Quantity', '12');
  await selectOption('10%');
  await pressButton('Save');

  expect(queryButton('Charge €36.72')).toBeOnTheScreen();
});

test('removes a sale discount', async () => {
  const shop = await createShopWithCart('Flat white');
  await shop.services.cart.setSaleDiscount({ kind: 'amount', amountMinor: 100 });
  await renderCart(shop);
  await pressButton('Discount');
  await pressButton('Remove');

  expect(queryButton('Charge €3.40')).toBeOnTheScreen();
});

test('adds a custom amount with its name and tax rate', async () => {
  const shop = await createTestShop();
  await renderSignedIn(shop);
  await pressButton('Custom amount');
  await pressDigits('1210');
  await fillField('Name (optional)', 'Mug');
  await selectOption('21% tax');
  await pressButton('Add €12.10');

  await shop.restart();
  expect(shop.cart.lines).toMatchObject([{ name: 'Mug', unitPriceMinor: 1210, taxRatePct: 21 }]);
});

test('asks before clearing several items', async () => {
  await renderCart(await createShopWithCart('Flat white', 'Scone'));
  await pressButton('Clear');
  expect(screen.getByText(/^This removes 2 items/)).toBeOnTheScreen();
  await pressButton('Clear sale');

  expect(await screen.findByText('Add an item to start a sale')).toBeOnTheScreen();
});

test('refuses to add a product to a part-paid sale', async () => {
  const shop = await createShopWithCart('Toastie');
  await shop.takeCash(500);
  await renderSignedIn(shop);
  await pressButton(/^Espresso/);

  expect(screen.getByText(/^This sale is part paid/)).toBeOnTheScreen();
});

test('explains the cash and card money before a part-paid sale is cancelled', async () => {
  const shop = await createShopWithCart('Toastie');
  await shop.takeCash(200);
  await shop.chargeCard({ kind: 'approve' }, 300);
  await renderCart(shop);
  await pressButton('Cancel sale');

  expect(screen.getByText(/€2\.00 back from the drawer.*€3\.00 paid by card/s)).toBeOnTheScreen();
});

test('resumes a sale that was saved for later', async () => {
  await renderCart(await createShopWithCart('Flat white'));
  await pressButton('Save for later');
  await pressButton('1 open sale');
  await pressButton(/Flat white/);

  expect(queryButton('Flat white, €3.40, 1 in sale')).toBeOnTheScreen();
});
