import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { pressDigits, signIn } from '../support/signIn';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

async function showText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
}

test('a day from the menu to the Z-report', async ({
  page,
  openApp,
  captureScreen,
  captureScreenVariants,
}) => {
  await openApp({ saleCount: 500 });
  await signIn(page);
  await pressButton(page, 'Menu');
  await captureScreenVariants('menu');
  await expectAccessible(page);

  await pressButton(page, 'Cash in / out');
  await pressButton(page, 'Record cash out');
  await captureScreen('shift-cash-invalid');
  await page.getByLabel('Amount').fill('1200');
  await page.getByLabel('Reason').fill('Milk from the corner shop');
  await pressButton(page, 'Record cash out');
  await expect(page.getByText('€12.00 paid out.')).toBeVisible();
  await captureScreenVariants('shift-cash');
  await expectAccessible(page);
  await pressButton(page, 'Back');

  await pressButton(page, /^Shifts/);
  await captureScreenVariants('shifts');
  await expectAccessible(page);
  await pressButton(page, /Maya’s shift/);
  await captureScreen('shift-x-report');

  await pressButton(page, 'Close shift');
  await expect(page.getByText('Matches the terminal')).toBeVisible();
  await captureScreen('shift-close-empty');
  await page.getByLabel('Counted cash').fill('14000');
  await captureScreenVariants('shift-close');
  await expectAccessible(page);
  await pressButton(page, 'Close shift');
  await captureScreen('shift-close-confirm');
  await pressButton(page, 'Close anyway');
  await expect(page.getByText('Shift closed')).toBeVisible();
  await captureScreen('shift-closed');

  await pressButton(page, 'Done');
  await pressButton(page, /^Today/);
  await captureScreenVariants('shift-z-report');
  await expectAccessible(page);
  await showText(page, 'Sales by cashier');
  await captureScreen('shift-z-report-middle');
  await showText(page, 'Last receipt');
  await captureScreen('shift-z-report-end');
});

test('opening and joining a shift', async ({
  page,
  openApp,
  captureScreen,
  captureScreenVariants,
}) => {
  await openApp({ saleCount: 0, currency: 'JPY' });
  await signIn(page);
  await pressButton(page, 'Menu');
  await pressButton(page, /^Shifts/);
  await captureScreen('shifts-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close shift');
  await page.getByLabel('Counted cash').fill('10000');
  await pressButton(page, 'Close shift');
  await pressButton(page, 'Done');
  await captureScreen('menu-no-shift');

  await pressButton(page, 'Lock');
  await signIn(page);
  await pressDigits(page, '99999999');
  await captureScreenVariants('shift-open');
  await expectAccessible(page);
  await pressButton(page, 'Open shift');
  await pressButton(page, 'Menu');
  await pressButton(page, 'Lock');
  await signIn(page, 'tom');
  await captureScreenVariants('shift-join');
  await pressButton(page, /Join Maya’s shift/);
  await pressButton(page, 'Menu');
  await captureScreen('menu-cashier');
});

test('closing with problems', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 3 });
  await page.evaluate(() => {
    const [charge] = tillwayDev.terminal.listCharges();
    tillwayDev.terminal.registerPastCharges([
      { ...charge!, checkoutRef: 'lost-checkout', paymentId: 'lost-payment', amountMinor: 1250 },
    ]);
  });
  await signIn(page, 'tom');
  await pressButton(page, 'Menu');
  await pressButton(page, 'Close shift');
  await showText(page, /Compare the card total/);
  await captureScreen('shift-close-difference');

  await page.evaluate(() => tillwayDev.setOnline(false));
  await showText(page, 'Check again');
  await captureScreen('shift-close-offline');

  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailWrites: true }));
  await page.getByLabel('Counted cash').fill('1');
  await pressButton(page, 'Close shift');
  await pressButton(page, 'Close anyway');
  await expect(page.getByText(/Couldn’t save/).last()).toBeVisible();
  await captureScreen('shift-close-failed');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailReads: true }));
  await pressButton(page, 'Cash in / out');
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreen('shift-error');
});
