import type { Page } from '@playwright/test';

import { UNREACHABLE } from '../../dev/terminal/fakeResults';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { chargeCard, clickButton, expectHeading } from '../support/paymentSteps';
import { pressDigits, signIn } from '../support/signIn';

test.setTimeout(120_000);

async function addProducts(page: Page): Promise<void> {
  for (const name of [/^Flat white/, /^Flat white/, /^Almond croissant/, /^Iced tea/])
    await clickButton(page, name);
}

function advanceClock(page: Page, durationMs: number): Promise<void> {
  return page.evaluate((ms) => tillwayDev.advanceClock(ms), durationMs);
}

async function releaseAndResumeSale(page: Page): Promise<void> {
  await clickButton(page, 'Serve next customer');
  await clickButton(page, 'It’s clear');
  await clickButton(page, /^1 open sale/);
  await clickButton(page, /^Flat white, Almond croissant/);
  await expectHeading(page, 'Checking with terminal…');
}

test('card payment', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await addProducts(page);

  await chargeCard(page, { kind: 'unresponsive' });
  await captureScreen('payment-sending');
  await advanceClock(page, 16_000);
  await expectHeading(page, 'The terminal isn’t responding');
  await captureScreen('payment-not-responding');
  await clickButton(page, 'Change terminal');
  await captureScreen('payment-change-terminal');

  await page.evaluate(() => tillwayDev.terminal.setNextOutcome({ kind: 'hold' }));
  await page.getByRole('radio', { name: 'Terrace' }).click();
  await expectHeading(page, 'Waiting for card');
  await captureScreenVariants('payment-waiting');
  await expectAccessible(page);
  await clickButton(page, 'Cancel');

  await chargeCard(page, { kind: 'decline', reason: 'Insufficient funds' });
  await expectHeading(page, 'Declined');
  await captureScreenVariants('payment-declined');
  await expectAccessible(page);
});

test('approval and receipt', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await page.clock.install();
  await openApp({ saleCount: 0 });
  await signIn(page);
  await addProducts(page);

  // A paused clock holds each short stage for its screenshot.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await chargeCard(page, { kind: 'approve' });
  await page.clock.runFor(3_200);
  await expectHeading(page, 'Processing');
  await captureScreen('payment-processing');
  await page.clock.runFor(1_200);
  await expectHeading(page, 'Approved');
  await captureScreen('payment-approved');

  await page.clock.resume();
  await expect(page.getByText('€13.30 paid')).toBeVisible();
  await captureScreenVariants('receipt-card');
  await expectAccessible(page);
});

test('closed checkouts', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await addProducts(page);

  await chargeCard(page, { kind: 'busy' });
  await captureScreen('payment-rejected');
  await chargeCard(page, { kind: 'buyer_cancels' }, 'Retry');
  await expectHeading(page, 'Cancelled on the terminal');
  await captureScreen('payment-customer-cancelled');

  await chargeCard(page, { kind: 'hold' }, 'Retry');
  await expectHeading(page, 'Waiting for card');
  await advanceClock(page, 200_000);
  // A touch restarts the idle timer.
  await page.getByText('Card terminal').click();
  await advanceClock(page, 101_000);
  await expectHeading(page, 'Time ran out');
  await captureScreen('payment-expired');

  await chargeCard(page, { kind: 'approve', amountMinor: 1000 }, 'Retry');
  await expectHeading(page, 'Partly approved');
  await captureScreen('payment-underpaid');
  await clickButton(page, 'Continue');
  await chargeCard(page, { kind: 'approve', amountMinor: 400 });
  await expectHeading(page, 'The customer paid too much');
  await captureScreen('payment-overpaid');
  await clickButton(page, 'Continue');
  await captureScreen('receipt-overpaid');
  await clickButton(page, 'New sale');

  await addProducts(page);
  await page.evaluate(() => tillwayDev.terminal.configure({ cancelMode: 'card_wins' }));
  await chargeCard(page, { kind: 'hold' });
  await clickButton(page, 'Cancel');
  await expectHeading(page, 'Paid before it was cancelled');
  await captureScreen('payment-cancel-lost');
});

test('unresolved payments', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await addProducts(page);
  await clickButton(page, 'Cash');
  await pressDigits(page, '500');
  await clickButton(page, /^Take/);

  await chargeCard(page, { kind: 'drop_network', isHeld: true });
  await expectHeading(page, 'Checking with terminal…');
  await captureScreenVariants('payment-checking');
  await expectAccessible(page);
  await clickButton(page, 'Take cash instead');
  await captureScreen('payment-take-cash-instead');
  await clickButton(page, 'Keep waiting');
  await clickButton(page, 'Serve next customer');
  await captureScreen('payment-serve-next');
  await clickButton(page, 'Keep waiting');

  await page.evaluate(() => {
    tillwayDev.terminal.configure({ cancelMode: 'never_finishes' });
    tillwayDev.setOnline(true);
  });
  await clickButton(page, 'Cancel');
  await captureScreen('payment-cancelling');
  await advanceClock(page, 16_000);
  await expectHeading(page, 'Not cancelled yet');
  await captureScreen('payment-cancel-overdue');

  await page.evaluate(() => {
    tillwayDev.setStorageFaults({ shouldFailWrites: true });
    tillwayDev.terminal.revokeAccount();
  });
  await expectHeading(page, 'This device can’t save');
  await captureScreen('payment-write-failed');
  await page.evaluate(() => tillwayDev.setStorageFaults({}));
  await expectHeading(page, 'Terminal account unlinked');
  await captureScreen('payment-unlinked');
});

test('cash and split', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await addProducts(page);

  await clickButton(page, 'Cash');
  await page.getByRole('radio', { name: '€20' }).click();
  await captureScreenVariants('cash');
  await expectAccessible(page);
  await pressDigits(page, '500');
  await captureScreen('cash-part-payment');
  await clickButton(page, /^Take/);
  await page.getByRole('radio', { name: 'Half' }).click();
  await captureScreenVariants('split');
  await expectAccessible(page);

  await clickButton(page, 'Cash');
  await page.getByRole('radio', { name: '€10' }).click();
  await clickButton(page, /^Take/);
  await captureScreen('split-change');
  await clickButton(page, '2 payments');
  await captureScreen('split-payments');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();

  await clickButton(page, 'Cash');
  await page.getByRole('radio', { name: '€5', exact: true }).click();
  await clickButton(page, /^Take/);
  await captureScreen('receipt-cash');
  await clickButton(page, 'New sale');

  await addProducts(page);
  await chargeCard(page, { kind: 'buyer_cancels' });
  await expectHeading(page, 'Cancelled on the terminal');
  await clickButton(page, 'Cash');
  await page.evaluate(() => tillwayDev.terminal.completeCheckout());
  await advanceClock(page, 16_000);
  await expect(page.getByText('The card went through after all')).toBeVisible();
  await captureScreen('receipt-late-approval');
});

test('large amounts in yen', async ({ page, openApp, captureScreen }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp({ saleCount: 0, currency: 'JPY' });
  await signIn(page);
  await clickButton(page, 'Custom amount');
  await pressDigits(page, '98765432');
  await clickButton(page, /^Add ¥/);

  await clickButton(page, 'Cash');
  await captureScreen('cash-large');
  await pressDigits(page, '12345678');
  await clickButton(page, /^Take/);
  await captureScreen('split-large');
  await chargeCard(page, { kind: 'approve' });
  await expect(page.getByText('¥98,765,432 paid')).toBeVisible({ timeout: 15_000 });
  await captureScreen('receipt-large');
});

test('unlinked account as a cashier', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page, 'tom');
  await addProducts(page);

  await page.evaluate(() => tillwayDev.terminal.revokeAccount());
  await clickButton(page, /^Charge/);
  await expectHeading(page, 'Terminal account unlinked');
  await captureScreen('payment-unlinked-cashier');
});

test('relinked, interrupted and undelivered payments', async ({
  page,
  openApp,
  reloadApp,
  captureScreen,
}) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await addProducts(page);

  await page.evaluate(() => tillwayDev.terminal.revokeAccount());
  await clickButton(page, /^Charge/);
  await clickButton(page, 'Relink account');
  await expectHeading(page, 'Link account');
  await clickButton(page, 'Relink account');
  await expectHeading(page, 'Ready for cards again');
  await captureScreen('payment-relinked');

  await chargeCard(page, { kind: 'drop_network', isHeld: true }, 'Retry');
  await releaseAndResumeSale(page);
  await reloadApp();
  await signIn(page);
  await page.evaluate(() => tillwayDev.setOnline(true));
  await expectHeading(page, 'Cancelled');
  await captureScreen('payment-cancelled-after-restart');

  await page.evaluate((result) => {
    tillwayDev.terminal.createCheckout = async () => result;
  }, UNREACHABLE);
  await clickButton(page, 'Retry');
  await releaseAndResumeSale(page);
  for (let searchIndex = 0; searchIndex < 3; searchIndex += 1) {
    await expect(page.getByText(/We keep checking|Not reached/)).toBeVisible();
    await advanceClock(page, 11_000);
  }
  await expectHeading(page, 'It never reached the terminal');
  await captureScreen('payment-not-delivered');
});

test('slow bank', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await addProducts(page);

  await page.evaluate(() => {
    tillwayDev.terminal.getCheckout = async (ref) => ({
      ok: true,
      value: { ref, status: 'processing' },
    });
  });
  await clickButton(page, /^Charge/);
  await expectHeading(page, 'Processing');
  await advanceClock(page, 31_000);
  await expectHeading(page, 'Still processing');
  await captureScreen('payment-still-processing');
});
