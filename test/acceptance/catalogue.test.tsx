import { act, fireEvent, screen } from '@testing-library/react-native';

import { createEmptyShop, listCatalogue } from '../catalogue/catalogueSupport';
import { fillField, pressButton, renderSignedIn, selectOption } from '../support/renderApp';
import { createTestShop, type SampleStaffId, type TestShop } from '../support/TestShop';

async function openCatalogue(shop: TestShop, staffId: SampleStaffId = 'maya') {
  await renderSignedIn(shop, staffId);
  await pressButton('Menu');
  await pressButton(/Catalogue/);
}

test('a product added with a new tax rate appears in the Sell grid with its price', async () => {
  const shop = await createEmptyShop();
  await shop.database.transact((transaction) =>
    transaction.updateBusiness({ taxRatesPct: [0], defaultTaxRatePct: 0 }),
  );
  await openCatalogue(shop);

  await pressButton('Add product');
  await fillField('Name', 'Coffee');
  await fillField('Price', '250');
  await fillField('Tax rate', '21');
  await pressButton('Save product');
  await pressButton('Back');
  await pressButton(/^(Back|Close)$/);

  expect(await screen.findByRole('heading', { name: 'Sell' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Coffee/ })).toHaveTextContent(/€2\.50/);
  await shop.restart();
  expect(listCatalogue(shop)).toMatchObject([{ name: 'Coffee', priceMinor: 250, taxRatePct: 21 }]);
});

test('a category created in the editor is selected', async () => {
  await openCatalogue(await createEmptyShop());
  await pressButton('Add product');

  await pressButton('New category');
  await fillField('Category name', 'Gifts');
  await pressButton('Save category');

  expect(screen.getByRole('button', { name: 'Category: Gifts' })).toBeOnTheScreen();
});

test('leaving the editor with unsaved changes asks for confirmation', async () => {
  await openCatalogue(await createEmptyShop());
  await pressButton('Add product');
  await fillField('Name', 'Coffee');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a cashier can read the catalogue but has no control that edits it', async () => {
  await openCatalogue(await createTestShop({ productCount: 1 }), 'tom');

  expect(screen.getByText('1001 · 10% tax')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add product|Manage|Espresso/ })).toBeNull();
});

test('an accessibility action moves a category', async () => {
  await openCatalogue(await createTestShop());
  await pressButton('Manage');
  await pressButton(/Categories/);

  const handle = screen.getByRole('button', { name: 'Reorder Coffee, 1 of 4' });
  await act(async () =>
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } }),
  );

  expect(await screen.findByRole('button', { name: 'Reorder Coffee, 2 of 4' })).toBeOnTheScreen();
});

test('a file with unrecognised headings is imported after its columns are assigned', async () => {
  const shop = await createEmptyShop();
  shop.platform.filePicker.setFile({ name: 'lista.csv', content: 'Tuote;Hinta\nPulla;2,50' });
  await openCatalogue(shop);
  await pressButton('Import CSV');
  await pressButton('Choose CSV file');

  await pressButton(/^Name/);
  await selectOption(/Tuote/);
  await pressButton(/^Price/);
  await selectOption(/Hinta/);
  await pressButton('Review import');
  await pressButton('Import 1 product');

  await shop.restart();
  expect(listCatalogue(shop)).toMatchObject([{ name: 'Pulla', priceMinor: 250 }]);
});

test('the review warns of tax rates that the shop does not have', async () => {
  const shop = await createEmptyShop();
  const content = 'Name,Price,VAT\nMug,12.10,2.10\nBun,1.00,21';
  shop.platform.filePicker.setFile({ name: 'prices.csv', content });
  await openCatalogue(shop);
  await pressButton('Import CSV');

  await pressButton('Choose CSV file');

  expect(await screen.findByText(/Not among your shop’s rates: 2\.1%\. /)).toBeOnTheScreen();
});
