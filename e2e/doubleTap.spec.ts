import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { clickButton, expectHeading } from './support/paymentSteps';
import { pressDigits, signIn } from './support/signIn';

test.beforeEach(async ({ page, openApp }) => {
  await page.clock.install();
  await openApp({ saleCount: 0 });
  await signIn(page, 'tom');
  await clickButton(page, /^Flat white/);
  await page.evaluate(() => tillwayDev.terminal.setNextOutcome({ kind: 'hold' }));
});

/** The clock is paused, so the second tap is immediate however slowly the next screen renders. */
async function doubleTap(page: Page, name: string | RegExp, nextButtonName: string | RegExp) {
  const button = page.getByRole('button', { name, exact: true });
  await button.click({ trial: true });
  const { x, y, width, height } = (await button.boundingBox())!;
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2_000));

  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(page.getByRole('button', { name: nextButtonName, exact: true })).toBeVisible();
  await page.mouse.click(x + width / 2, y + height / 2);

  await page.clock.resume();
  await page.clock.runFor(1_000);
}

test('a double tap on Charge does not cancel the payment', async ({ page }) => {
  await doubleTap(page, /^Charge/, 'Cancel');

  await expectHeading(page, 'Waiting for card');
});

test('a double tap on Cancel does not charge again', async ({ page }) => {
  await clickButton(page, /^Charge/);

  await doubleTap(page, 'Cancel', /^Charge/);

  expect(await page.evaluate(() => tillwayDev.terminal.getReceivedIdempotencyKeys())).toHaveLength(
    1,
  );
});

test('a double tap on Cash does not complete the sale', async ({ page }) => {
  await doubleTap(page, 'Cash', /^Take/);

  await expectHeading(page, 'Cash');
});

test('a double tap on Take keeps the change due on screen', async ({ page }) => {
  await clickButton(page, 'Cash');
  await pressDigits(page, '500');

  await doubleTap(page, /^Take/, 'New sale');

  await expect(page.getByText('€1.60', { exact: true })).toBeVisible();
});

test('a double tap on a part payment does not charge the rest', async ({ page }) => {
  await clickButton(page, 'Cash');
  await pressDigits(page, '100');

  await doubleTap(page, /^Take/, 'Charge €2.40');

  await expectHeading(page, 'Split payment');
});
