import type { Page } from '@playwright/test';

import { IDLE_TIMEOUT_MS } from '../../src/domain/pinPolicy';
import { DAY_MS } from '../../src/domain/timestamp';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { chargeCard, clickButton } from '../support/paymentSteps';
import { pressDigits, signIn } from '../support/signIn';

async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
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
  await clickButton(page, 'Menu');
  await captureScreenVariants('menu');
  await expectAccessible(page);

  await clickButton(page, 'Cash in / out');
  await clickButton(page, 'Record cash out');
  await captureScreen('shift-cash-invalid');
  await page.getByRole('textbox', { name: 'Amount' }).fill('1200');
  await page.getByLabel('Reason').fill('Milk from the corner shop');
  await clickButton(page, 'Record cash out');
  await expect(page.getByText('€12.00 paid out.')).toBeVisible();
  await captureScreenVariants('shift-cash');
  await expectAccessible(page);
  await clickButton(page, 'Back');

  await clickButton(page, /^Shifts/);
  await captureScreenVariants('shifts');
  await expectAccessible(page);
  await clickButton(page, /Maya’s shift/);
  await captureScreen('shift-x-report');

  await clickButton(page, 'Close shift');
  await expect(page.getByText('Matches the terminal')).toBeVisible();
  await captureScreen('shift-close-empty');
  await page.getByLabel('Counted cash').fill('14000');
  await captureScreenVariants('shift-close');
  await expectAccessible(page);
  await clickButton(page, 'Close shift');
  await captureScreen('shift-close-confirm');
  await clickButton(page, 'Close anyway');
  await expect(page.getByText('Shift closed')).toBeVisible();
  await captureScreen('shift-closed');

  await clickButton(page, 'Done');
  await clickButton(page, /^Today/);
  await captureScreenVariants('shift-z-report');
  await expectAccessible(page);
  await scrollToText(page, 'Sales by cashier');
  await captureScreen('shift-z-report-middle');
  await scrollToText(page, 'Last receipt');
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
  await clickButton(page, 'Menu');
  await clickButton(page, /^Shifts/);
  await captureScreen('shifts-empty');
  await clickButton(page, 'Back');
  await clickButton(page, 'Close shift');
  await page.getByLabel('Counted cash').fill('10000');
  await clickButton(page, 'Close shift');
  await clickButton(page, 'Done');
  await captureScreen('menu-no-shift');

  await clickButton(page, 'Lock');
  await signIn(page);
  await pressDigits(page, '99999999');
  await captureScreenVariants('shift-open');
  await expectAccessible(page);
  await clickButton(page, 'Open shift');
  await clickButton(page, 'Menu');
  await clickButton(page, 'Lock');
  await signIn(page, 'tom');
  await captureScreenVariants('shift-join');
  await clickButton(page, /Join Maya’s shift/);
  await captureScreen('shift-join-confirm');
  await clickButton(page, 'Join shift');
  await clickButton(page, 'Menu');
  await captureScreen('menu-cashier');
});

test('a cashier closes a cash-only shift after a lock', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp({ saleCount: 0 });
  await page.evaluate((durationMs) => tillwayDev.advanceClock(durationMs), 8 * DAY_MS);
  await signIn(page, 'tom');
  await clickButton(page, /^Espresso/);
  await clickButton(page, 'Menu');
  await clickButton(page, 'Cash in / out');
  await page.getByRole('textbox', { name: 'Amount' }).fill('99900');
  await page.getByLabel('Reason').fill('Bank deposit');
  await clickButton(page, 'Record cash out');
  await captureScreen('shift-cash-confirm');
  await clickButton(page, 'Change amount');
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');

  await clickButton(page, 'Close shift');
  await page.getByLabel('Counted cash').fill('10000');
  await page.evaluate((durationMs) => tillwayDev.advanceClock(durationMs), IDLE_TIMEOUT_MS);
  await signIn(page, 'tom');
  await clickButton(page, 'Menu');
  await clickButton(page, 'Close shift');
  await expect(page.getByText(/Typed before the till locked/)).toBeVisible();
  await expect(page.getByText('No card payments')).toBeVisible();
  await captureScreen('shift-close-unpaid-cart');
  await clickButton(page, 'Close shift');
  await expect(page.getByText(/Ask a manager to back up/)).toBeVisible();
  await captureScreen('shift-closed-cashier');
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
  await clickButton(page, 'Menu');
  await clickButton(page, 'Close shift');
  await scrollToText(page, /Compare the card total/);
  await captureScreen('shift-close-difference');

  await page.evaluate(() => tillwayDev.setOnline(false));
  await scrollToText(page, 'Check again');
  await captureScreen('shift-close-offline');

  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailWrites: true }));
  await page.getByLabel('Counted cash').fill('1');
  await clickButton(page, 'Close shift');
  await clickButton(page, 'Close anyway');
  await expect(page.getByText(/Couldn’t save/).last()).toBeVisible();
  await captureScreen('shift-close-failed');

  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');
  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailReads: true }));
  await clickButton(page, 'Cash in / out');
  await expect(page.getByText('These figures may be out of date')).toBeVisible();
  await captureScreen('shift-stale');
  await clickButton(page, 'Back');
  await clickButton(page, /^Shifts/);
  await expect(page.getByText('Couldn’t load your shifts')).toBeVisible();
  await captureScreen('shift-error');
});

test('closing with an unresolved payment', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 3 });
  await signIn(page, 'tom');
  await clickButton(page, /^Espresso/);
  await chargeCard(page, { kind: 'drop_network' });
  await clickButton(page, 'Serve next customer');
  await clickButton(page, 'It’s clear');
  await clickButton(page, 'Menu');
  await captureScreen('menu-open-sales');
  await clickButton(page, 'Close shift');
  await captureScreen('shift-close-refused');

  await page.evaluate(() => tillwayDev.setOnline(true));
  await expect(page.getByText('Matches the terminal')).toBeVisible();
  await expect(page.getByText('Card payment being checked')).toBeHidden();
  await captureScreen('shift-close-resolved');
});
