import { screen, waitFor } from '@testing-library/react-native';

import { readStoredState } from '../payments/paymentScreenSupport';
import {
  fillField,
  pressButton,
  pressDigits,
  queryButton,
  renderSignedIn,
  selectOption,
} from '../support/renderApp';
import { createTestShop } from '../support/TestShop';
import { scanCode, updateProduct } from './sellSupport';

test('hides an inactive product', async () => {
  const shop = await createTestShop();
  await updateProduct(shop, 'Espresso', { active: false });
  await renderSignedIn(shop);

  expect(queryButton(/^Flat white/)).toBeOnTheScreen();
  expect(queryButton(/^Espresso/)).toBeNull();
});

test('shows only the products of the chosen category', async () => {
  await renderSignedIn(await createTestShop());
  await selectOption('Bakery');

  expect(queryButton(/^Scone/)).toBeOnTheScreen();
  expect(queryButton(/^Espresso/)).toBeNull();
});

test('searches every category, whichever is chosen', async () => {
  await renderSignedIn(await createTestShop());
  await selectOption('Coffee');
  await fillField('Name or SKU', 'CREME');

  await waitFor(() => expect(queryButton(/^Crème brûlée tart/)).toBeOnTheScreen());
  expect(queryButton(/^Espresso/)).toBeNull();
});

test('adds each scanned SKU and clears the field', async () => {
  await renderSignedIn(await createTestShop());
  await scanCode('1002');
  await scanCode('1002');

  expect(queryButton('Flat white, €3.40, 2 in sale')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name or SKU')).toHaveDisplayValue('');
});

test('reports an unknown SKU', async () => {
  await renderSignedIn(await createTestShop());
  await scanCode('100');

  expect(screen.getByText('No product has the SKU “100”. Nothing was added.')).toBeOnTheScreen();
});

test('refuses the SKU of an inactive product', async () => {
  const shop = await createTestShop();
  await updateProduct(shop, 'Espresso', { active: false });
  await renderSignedIn(shop);
  await scanCode('1001');

  expect(screen.getByText('Espresso isn’t on sale. Nothing was added.')).toBeOnTheScreen();
});

test('asks for the price of an open-price product', async () => {
  const shop = await createTestShop();
  await updateProduct(shop, 'Espresso', { isOpenPrice: true });
  await renderSignedIn(shop);
  await pressButton('Espresso, Enter price');
  await pressDigits('175');
  await pressButton('Add €1.75');

  expect(queryButton('Charge €1.75')).toBeEnabled();
});

test('plays haptic feedback when a product is added', async () => {
  const shop = await createTestShop();
  await renderSignedIn(shop);
  const previousCount = shop.platform.haptics.played.length;
  await pressButton(/^Espresso/);

  expect(shop.platform.haptics.played.slice(previousCount)).toEqual(['selection']);
});

test('reports a failed write and keeps the item in the cart', async () => {
  const shop = await createTestShop();
  await renderSignedIn(shop);
  shop.platform.keyValueStore.shouldFailWrites = true;
  await pressButton(/^Espresso/);

  expect(screen.getByText(/the change isn’t saved/)).toBeOnTheScreen();
  expect(queryButton('Charge €2.20')).toBeOnTheScreen();
});

test('lets a cashier sell an amount when the catalogue is empty', async () => {
  await renderSignedIn(await createTestShop({ productCount: 0 }), 'tom');
  await pressDigits('450');
  await pressButton('Add to sale');

  expect(queryButton('Charge €4.50')).toBeEnabled();
  expect(queryButton('Add your first product')).toBeNull();
});

test('applies the chosen tax rate to an amount when the catalogue is empty', async () => {
  const shop = await createTestShop({ productCount: 0 });
  await renderSignedIn(shop, 'tom');
  await pressDigits('450');
  await selectOption('No tax');
  await pressButton('Add to sale');

  expect((await readStoredState(shop)).cart?.lines).toMatchObject([{ taxRatePct: 0 }]);
});
