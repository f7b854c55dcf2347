import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/paymentSteps';
import { openCatalogue } from '../support/openCatalogue';
import { pressDigits, signIn } from '../support/signIn';
import { VIEWPORTS } from '../support/viewports';

const LONG_NAME = 'Three-tier celebration cake with hand-piped sugar decoration';

async function addProducts(page: Page, ...names: string[]) {
  for (const name of names) await clickButton(page, new RegExp(`^${name}, `));
}

async function addCustomAmount(page: Page, digits: string, name: string) {
  await clickButton(page, 'Custom amount');
  await page.getByLabel('Name (optional)').fill(name);
  await pressDigits(page, digits);
  await page.getByRole('dialog').getByRole('button', { name: /^Add / }).click();
}

test('grid and cart', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await captureScreenVariants('sell-no-items');

  await addProducts(page, 'Flat white', 'Flat white', 'Almond croissant', 'Orange juice');
  await expectAccessible(page);
  await captureScreenVariants('sell');

  await clickButton(page, /^Current sale/);
  await clickButton(page, /^Edit Orange juice/);
  await page.getByRole('radio', { name: '10%' }).click();
  await captureScreenVariants('sell-line-editor');
  await page.getByLabel('Quantity').fill('10000');
  await clickButton(page, 'Save');
  await captureScreen('sell-line-editor-error');
  await page.getByLabel('Quantity').fill('1');
  await clickButton(page, 'Save');
  await expectAccessible(page);
  await captureScreenVariants('sell-cart');

  await clickButton(page, 'Discount');
  await page.getByRole('radio', { name: 'Amount off' }).click();
  await page.getByLabel('Discount amount').fill('9999');
  await captureScreen('sell-discount');
  await clickButton(page, 'Apply discount');
  await captureScreen('sell-cart-free');
  await clickButton(page, 'Clear');
  await captureScreen('sell-clear');
});

test('search, terminal and failures', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0, currency: 'JPY' });
  await signIn(page);
  const search = page.getByRole('searchbox');
  await search.fill('lasagne');
  await captureScreen('sell-no-results');

  await search.clear();
  await page.keyboard.type('1002\n1002\n1004\n5000112\n');
  await expect(page.getByRole('button', { name: 'Current sale, 3 items' })).toBeVisible();
  await expect(search).toBeFocused();
  await captureScreen('sell-unknown-sku');

  await clickButton(page, /^Terminal: /);
  await captureScreen('sell-terminal-choice');
  await page.getByRole('radio', { name: /Terrace/ }).click();

  await page.evaluate(() => tillwayDev.setOnline(false));
  await addProducts(page, 'Espresso');
  await captureScreen('sell-offline');

  await page.evaluate(() => {
    tillwayDev.setOnline(true);
    tillwayDev.setStorageFaults({ shouldFailWrites: true });
  });
  await addProducts(page, 'Espresso');
  await captureScreen('sell-failed-save');
});

test('long names and large amounts', async ({ page, openApp, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await clickButton(page, 'Custom amount');
  await pressDigits(page, '1250');
  await captureScreenVariants('sell-custom-amount');
  await clickButton(page, 'Add €12.50');
  await addCustomAmount(page, '99999999', LONG_NAME);
  await addProducts(page, 'Almond croissant');
  await captureScreenVariants('sell-large');
  await clickButton(page, /^Current sale/);
  await captureScreenVariants('sell-cart-large');
});

test('empty catalogue', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0, productCount: 0 });
  await signIn(page);
  await expectAccessible(page);
  await captureScreenVariants('sell-empty-catalogue');

  await clickButton(page, /switch user$/);
  await signIn(page, 'tom');
  await pressDigits(page, '450');
  await captureScreen('sell-empty-catalogue-cashier');
});

test('a long name on a tile', async ({ page, openApp, captureScreenVariants }) => {
  await openApp({ saleCount: 0, productCount: 3 });
  await signIn(page);
  await openCatalogue(page);
  await clickButton(page, /^Espresso/);
  await page.getByLabel('Name', { exact: true }).fill(LONG_NAME);
  await clickButton(page, 'Save product');
  await expect(page.getByRole('heading', { name: 'Catalogue' })).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await addProducts(page, LONG_NAME);
  await captureScreenVariants('sell-long-name');
});

test('open sales', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await addProducts(page, 'Espresso', 'Cappuccino');
  await clickButton(page, /^Current sale/);
  await clickButton(page, 'Save for later');

  await addProducts(page, 'Toastie', 'Iced tea');
  await clickButton(page, 'Cash');
  await pressDigits(page, '500');
  await clickButton(page, /^Take /);
  await clickButton(page, 'Back');
  await clickButton(page, /^Current sale/);
  await captureScreen('sell-cart-part-paid');
  await clickButton(page, 'Cancel sale');
  await captureScreen('sell-cancel-sale');
  await clickButton(page, 'Keep sale');
  await clickButton(page, 'Save for later');

  await page.evaluate(() => {
    tillwayDev.terminal.configure({ cancelMode: 'never_finishes' });
    tillwayDev.terminal.setNextOutcome({ kind: 'drop_network', isHeld: true });
  });
  await addProducts(page, 'Flat white');
  await clickButton(page, 'Charge €3.40');
  await clickButton(page, 'Serve next customer');
  await page.getByRole('dialog').getByRole('button').first().click();
  await page.evaluate(() => tillwayDev.setOnline(true));

  await addProducts(page, 'Espresso');
  await page.setViewportSize(VIEWPORTS.small);
  await captureScreen('sell-open-sales-count-small');
  await page.setViewportSize(VIEWPORTS.phone);
  await clickButton(page, 'Charge €2.20');
  await captureScreen('sell-terminal-in-use');
  await clickButton(page, 'Close');

  await clickButton(page, /^3 open sales/);
  await expectAccessible(page);
  await captureScreenVariants('sell-open-sales');
});

test('no open sales', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await page.evaluate(() => tillwayDev.terminal.setNextOutcome({ kind: 'drop_network' }));
  await addProducts(page, 'Flat white');
  await clickButton(page, 'Charge €3.40');
  await clickButton(page, 'Serve next customer');
  await page.getByRole('dialog').getByRole('button').first().click();
  await clickButton(page, /^1 open sale/);

  await page.evaluate(() => {
    tillwayDev.terminal.completeCheckout();
    tillwayDev.setOnline(true);
  });
  await expect(page.getByText('No open sales')).toBeVisible();
  await captureScreen('sell-open-sales-empty');
});

test('a card payment that the customer cancelled', async ({
  page,
  openApp,
  captureScreenVariants,
}) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await page.evaluate(() => tillwayDev.terminal.setNextOutcome({ kind: 'buyer_cancels' }));
  await addProducts(page, 'Flat white');
  await clickButton(page, 'Charge €3.40');
  await expect(page.getByRole('heading', { name: 'Cancelled on the terminal' })).toBeVisible();
  await clickButton(page, 'Back to sale');
  await expect(page.getByText('The last card payment didn’t go through.')).toBeVisible();
  await captureScreenVariants('sell-last-payment-failed');
});

test('cash-only sale and unlinked account', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0, productCount: 10_000 });
  await signIn(page);
  await page.getByRole('searchbox').fill('creme 49');
  await addProducts(page, 'Crème brûlée tart no. 490');
  await captureScreen('sell-search');

  await page.evaluate(() =>
    tillwayDev.terminal.setNextOutcome({ kind: 'drop_network', isHeld: true }),
  );
  await clickButton(page, /^Charge/);
  await clickButton(page, 'Take cash instead');
  await page.getByRole('dialog').getByRole('button').first().click();
  await clickButton(page, 'Back');
  await page.evaluate(() => tillwayDev.setOnline(true));
  await clickButton(page, /^Current sale/);
  await captureScreen('sell-cart-cash-only');

  await clickButton(page, 'Save for later');
  await page.evaluate(() => tillwayDev.terminal.revokeAccount());
  await addProducts(page, 'Espresso');
  await clickButton(page, /^Charge/);
  await clickButton(page, 'Back to sale');
  await captureScreen('sell-unlinked');
});
