import type { Page } from '@playwright/test';

import { createRange } from '../../src/domain/collections';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { openCatalogue, openCatalogueTool } from '../support/openCatalogue';
import { signIn } from '../support/signIn';

const LONG_NAME = 'Three-tier celebration cake with hand-piped sugar flowers XL';
const MIXED_CSV = [
  'Name;Price;SKU;Category;VAT;Active',
  'Espresso;2,40;1001;Coffee;10;Yes',
  'Flat white;3,40;1002;Coffee;10;Yes',
  'Cappuccino;3,20;1003;Coffee;21;No',
  `${LONG_NAME};999.999,99;0071;Cakes to order;21;Yes`,
  'Donation;variable;;;0;Yes',
  'Grinder;1.249;0072;Equipment;21;Yes',
  'Mug;9,50;5,01E+12;Equipment;21;Yes',
  'Tote bag;12,00;0074;Equipment;0,21;Yes',
].join('\n');

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

async function chooseFile(page: Page, buttonName: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const buffer = Buffer.from(content);
  await (await chooser).setFiles({ name: 'price-list.csv', mimeType: 'text/csv', buffer });
}

test('catalogue and product editor', async ({
  page,
  openApp,
  captureScreen,
  captureScreenVariants,
}) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await openCatalogue(page);
  await captureScreenVariants('catalogue');
  await expectAccessible(page);

  await page.getByLabel('Search the catalogue').fill('zzz');
  await expect(page.getByText('No matching products')).toBeVisible();
  await captureScreen('catalogue-no-results');
  await pressButton(page, 'Show all products');

  await pressButton(page, 'Flat white');
  await captureScreenVariants('catalogue-editor');
  await expectAccessible(page);
  await pressButton(page, 'Category: Coffee');
  await captureScreen('catalogue-editor-category');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete');
  await captureScreen('catalogue-editor-delete');
  await pressButton(page, 'Delete product');

  await pressButton(page, 'Add product');
  await page.getByLabel('SKU', { exact: true }).fill('1001');
  await pressButton(page, 'Save product');
  await captureScreen('catalogue-editor-errors');
  await pressButton(page, 'Back');
  await captureScreen('catalogue-editor-discard');
  await pressButton(page, 'Keep editing');

  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
  await page.getByLabel('SKU', { exact: true }).fill('');
  await page.getByRole('switch', { name: 'Open price' }).click();
  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailWrites: true }));
  await pressButton(page, 'Save product');
  await captureScreen('catalogue-editor-failed-save');
});

test('categories', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await openCatalogue(page);
  await pressButton(page, 'Manage');
  await captureScreen('catalogue-manage');
  await pressButton(page, 'Categories');
  await captureScreenVariants('catalogue-categories');
  await expectAccessible(page);

  await pressButton(page, 'Rename Lunch');
  await page.getByLabel('Category name').fill('coffee');
  await pressButton(page, 'Save category');
  await captureScreen('catalogue-categories-rename');
  await pressButton(page, 'Cancel');

  for (const name of ['Coffee', 'Bakery', 'Cold drinks', 'Lunch']) {
    await pressButton(page, `Delete ${name}`);
    if (name === 'Coffee') await captureScreen('catalogue-categories-delete');
    await pressButton(page, 'Delete category');
  }
  await captureScreen('catalogue-categories-empty');
});

test('import', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await openCatalogue(page);
  await openCatalogueTool(page, 'Import CSV');
  await captureScreen('catalogue-import');

  await chooseFile(page, 'Choose CSV file', Buffer.from('Name,Price\nCafé,1', 'latin1'));
  await expect(page.getByText('isn’t UTF-8 CSV')).toBeVisible();
  await captureScreen('catalogue-import-refused');

  await chooseFile(page, 'Choose CSV file', 'Tuote;Hinta;Koodi\nPulla;2,50;0071');
  await expect(page.getByText('Choose columns for Name and Price')).toBeVisible();
  await captureScreen('catalogue-import-columns');
  await pressButton(page, 'Price');
  await captureScreen('catalogue-import-column-options');
  await page.getByRole('radio', { name: 'Hinta' }).click();

  await chooseFile(page, 'Change file', 'Name,Price,VAT\nMug,12.10,2.10\nTeapot,24.20,4.20');
  await expect(page.getByText('Check the tax rates')).toBeVisible();
  await captureScreen('catalogue-import-unlisted-rates');

  await chooseFile(page, 'Change file', MIXED_CSV);
  await page.getByRole('radio', { name: 'Skipped: 3' }).click();
  await captureScreenVariants('catalogue-import-skipped');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'New: 2' }).click();
  await captureScreen('catalogue-import-new');
  await page.getByRole('radio', { name: 'Updated: 2' }).click();
  await captureScreen('catalogue-import-updated');

  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailWrites: true }));
  await pressButton(page, 'Import 4 products');
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await captureScreen('catalogue-import-failed');

  await page.evaluate(() => tillwayDev.setStorageFaults({}));
  await pressButton(page, 'Import 4 products');
  await captureScreen('catalogue-import-complete');
  await pressButton(page, 'View catalogue');
  await page.getByLabel('Search the catalogue').fill('ca');
  await expect(page.getByText(LONG_NAME).last()).toBeVisible();
  await captureScreenVariants('catalogue-search');
});

test('import of a file with only headings', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await openCatalogue(page);
  await openCatalogueTool(page, 'Import CSV');
  await chooseFile(page, 'Choose CSV file', 'Name,Price,SKU\n');
  await expect(page.getByText(/headings but no products/)).toBeVisible();
  await captureScreen('catalogue-import-no-products');
});

test('import of a large file', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0, productCount: 0, currency: 'JPY' });
  await signIn(page);
  await openCatalogue(page);
  await captureScreen('catalogue-empty');
  await openCatalogueTool(page, 'Import CSV');

  const rows = createRange(0, 50_001).map((index) => `Item ${index},${100 + index},S${index}`);
  await chooseFile(page, 'Choose CSV file', ['Name,Price,SKU', ...rows].join('\n'));
  await page.getByText(/^[1-9]\d?%$/).waitFor();
  // `captureScreen` waits for transitions, and reading can end in that time.
  await page.screenshot({ path: 'screenshots/catalogue-import-progress.png' });
  await page.getByRole('radio', { name: 'New: 50,000' }).click();
  await captureScreen('catalogue-import-large');
  await pressButton(page, 'Import 50,000 products');
  await pressButton(page, 'View catalogue');
  await captureScreen('catalogue-full');
});

test('catalogue for a cashier', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page, 'tom');
  await openCatalogue(page);
  await captureScreen('catalogue-cashier');
  await expectAccessible(page);
});
