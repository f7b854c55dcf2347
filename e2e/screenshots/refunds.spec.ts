import type { Page } from '@playwright/test';

import type { RefundOutcome } from '../../dev/terminal/fakeState';
import { MINUTE_MS } from '../../src/domain/timestamp';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { chargeCard, clickButton, expectHeading } from '../support/paymentSteps';
import { pressDigits, signIn } from '../support/signIn';
import { VIEWPORTS } from '../support/viewports';

const LONG_NAME = 'Hand-carved oak counter with brass rail and matching shelves';

const chooseOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

async function openFirstReceipt(page: Page) {
  await clickButton(page, 'Menu');
  await clickButton(page, /^Sales history/);
  await clickButton(page, /#1 ·/);
}

async function confirmRefund(page: Page, outcome: RefundOutcome) {
  await page.evaluate(
    (nextRefundOutcome) => tillwayDev.terminal.configure({ nextRefundOutcome }),
    outcome,
  );
  await clickButton(page, 'Confirm refund');
}

test('refunds of a split sale', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  test.slow();
  await openApp({ saleCount: 0 });
  await signIn(page);
  for (const name of [/Flat white/, /Flat white/, /Iced tea/, /Almond croissant/])
    await page.getByRole('button', { name }).first().click();
  await clickButton(page, 'Cash');
  await pressDigits(page, '500');
  await clickButton(page, /^Take/);
  await chargeCard(page, { kind: 'approve' });
  await clickButton(page, 'New sale');
  await openFirstReceipt(page);
  await expectHeading(page, 'Receipt 1');
  await captureScreenVariants('sale-detail');
  await expectAccessible(page);

  await clickButton(page, 'Refund');
  await expect(page.getByText('Left to refund')).toBeVisible();
  await captureScreen('refund-full');
  await page.evaluate(() => tillwayDev.setOnline(false));
  await captureScreen('refund-offline');
  await page.evaluate(() => tillwayDev.setOnline(true));
  await chooseOption(page, 'Items');
  await clickButton(page, 'Add one Flat white');
  await clickButton(page, 'Add one Iced tea');
  await chooseOption(page, 'Wrong order');
  await chooseOption(page, 'Cash first');
  await captureScreenVariants('refund-items');
  await expectAccessible(page);
  await clickButton(page, 'Refund €6.70');
  await captureScreen('refund-confirm');
  await confirmRefund(page, 'stay_pending');
  await expectHeading(page, 'Refund pending');
  await captureScreen('refund-pending');
  await page.evaluate(() => tillwayDev.terminal.settlePendingRefunds('completed'));
  await expectHeading(page, 'Refund complete');
  await captureScreenVariants('refund-complete');
  await expectAccessible(page);
  await clickButton(page, 'Done');

  await clickButton(page, 'Refund');
  await chooseOption(page, 'Amount');
  await page.getByLabel('Amount to refund').fill('999');
  await captureScreen('refund-amount-too-high');
  await page.getByLabel('Amount to refund').fill('200');
  await chooseOption(page, 'Faulty');
  await clickButton(page, 'Refund €2.00');
  await confirmRefund(page, 'too_old');
  await expectHeading(page, 'Refund failed');
  await captureScreen('refund-failed');
  await clickButton(page, 'Done');
  await captureScreen('sale-detail-refund-failed');
  await page.getByText('Copy of the receipt').scrollIntoViewIfNeeded();
  await expect(page.getByText(/1 × Flat white, 1 × Iced tea/)).toBeVisible();
  await captureScreen('sale-detail-refunds');
});

test('a sale refunded outside the app', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await clickButton(page, /Toastie/);
  await chargeCard(page, { kind: 'approve' });
  await clickButton(page, 'New sale');
  await page.evaluate(() => {
    const { providerPaymentRef, amountMinor } = tillwayDev.terminal.listCharges()[0]!;
    tillwayDev.terminal.refundOutsideApp(providerPaymentRef, amountMinor);
  });
  await openFirstReceipt(page);
  await clickButton(page, 'Refund');
  await expect(page.getByText('Nothing left to refund')).toBeVisible();
  await captureScreen('refund-nothing-left');
});

test('items that need attention', async ({
  page,
  openApp,
  captureScreen,
  captureScreenVariants,
}) => {
  test.slow();
  await openApp({ saleCount: 0 });
  await signIn(page);
  await clickButton(page, /Toastie/);
  await chargeCard(page, { kind: 'approve', amountMinor: 800 });
  await clickButton(page, 'Continue');
  await clickButton(page, 'New sale');
  await captureScreen('attention-sell');
  await clickButton(page, /Flat white/);
  await chargeCard(page, { kind: 'drop_network', isHeld: true });
  await clickButton(page, 'Serve next customer');
  await clickButton(page, 'It’s clear');
  await clickButton(page, 'Menu');
  await captureScreen('attention-menu');
  await clickButton(page, /is owed money/);
  await captureScreenVariants('attention');
  await expectAccessible(page);

  await page.evaluate((durationMs) => tillwayDev.advanceClock(durationMs), 16 * MINUTE_MS);
  await signIn(page, 'tom');
  await clickButton(page, 'Menu');
  await clickButton(page, /is owed money/);
  await captureScreen('attention-cashier');

  await page.evaluate(() => tillwayDev.restart());
  await signIn(page);
  await clickButton(page, /is owed money/);
  await clickButton(page, 'Abandon');
  await page.getByLabel('Reason').fill('Terminal lost power');
  await captureScreen('attention-abandon');
  await clickButton(page, 'Abandon payment');
  await clickButton(page, 'Mark as settled');
  await page.getByLabel('How was it settled?').fill('Bank transfer');
  await captureScreen('attention-settle');
  await clickButton(page, 'Confirm settled');
  await captureScreen('attention-abandoned');

  await page.evaluate(() => tillwayDev.setOnline(true));
  await expect(page.getByText('All settled')).toBeVisible({ timeout: 30_000 });
  await captureScreen('attention-empty');
});

test('an abandoned refund', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await clickButton(page, /Toastie/);
  await chargeCard(page, { kind: 'approve' });
  await clickButton(page, 'New sale');
  await openFirstReceipt(page);
  await clickButton(page, 'Refund');
  await chooseOption(page, 'Faulty');
  await clickButton(page, /^Refund €/);
  await confirmRefund(page, 'stay_pending');
  await expectHeading(page, 'Refund pending');

  await page.evaluate((durationMs) => tillwayDev.advanceClock(durationMs), 16 * MINUTE_MS);
  await signIn(page);
  await clickButton(page, 'Menu');
  await clickButton(page, /refund is pending/);
  await captureScreen('attention-refund-pending');
  await clickButton(page, 'Abandon');
  await page.getByLabel('Reason').fill('No answer from Square');
  await clickButton(page, 'Abandon refund');
  await expect(page.getByText('Refund abandoned')).toBeVisible();
  await captureScreenVariants('attention-refund-abandoned');
  await clickButton(page, 'Mark as settled');
  await page.getByLabel('How was it settled?').fill('Refunded in the Square Dashboard');
  await captureScreen('attention-refund-settle');
  await clickButton(page, 'Confirm settled');
  await expect(page.getByText('All settled')).toBeVisible();

  await clickButton(page, 'Back');
  await clickButton(page, /^Sales history/);
  await clickButton(page, /#1 ·/);
  await clickButton(page, /Settled/);
  await expectHeading(page, 'Refund settled');
  await captureScreen('refund-settled');
});

test('a large amount and a long name on a small phone', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp({ saleCount: 0, currency: 'JPY' });
  await signIn(page);
  await clickButton(page, 'Custom amount');
  await page.getByLabel('Name (optional)').fill(LONG_NAME);
  await pressDigits(page, '99999999');
  await page.getByRole('dialog').getByRole('button', { name: /^Add / }).click();
  await chargeCard(page, { kind: 'approve' });
  await clickButton(page, 'New sale');
  await page.setViewportSize(VIEWPORTS.small);
  await openFirstReceipt(page);
  await clickButton(page, 'Refund');
  await chooseOption(page, 'Items');
  await clickButton(page, /^Add one/);
  await page.getByLabel('Reason', { exact: true }).fill(LONG_NAME);
  await captureScreen('refund-large');
  await clickButton(page, /^Refund ¥/);
  await confirmRefund(page, 'complete');
  await expectHeading(page, 'Refund complete');
  await captureScreen('refund-complete-large');
  await clickButton(page, 'Done');
  await captureScreen('sale-detail-large');
  await page.getByText('Copy of the receipt').scrollIntoViewIfNeeded();
  await captureScreen('sale-detail-refunds-large');
  await clickButton(page, 'Back');
  await captureScreen('history-large');
});

test('a refund refused to a cashier', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page, 'tom');
  await clickButton(page, /Toastie/);
  await chargeCard(page, { kind: 'approve' });
  await clickButton(page, 'New sale');
  await openFirstReceipt(page);
  await clickButton(page, 'Refund');
  await expectHeading(page, 'Managers only');
  await captureScreen('refund-refused');
});
