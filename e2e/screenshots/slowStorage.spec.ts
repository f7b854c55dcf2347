import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/paymentSteps';
import { signIn } from '../support/signIn';

const READ_DELAY_MS = 1_500;

/** Presses `buttonName`, captures the loading and error states of its screen, then retries. */
async function captureQueryStates(
  page: Page,
  captureScreen: (name: string) => Promise<void>,
  { buttonName, fileName }: { buttonName: string | RegExp; fileName: string },
) {
  await page.evaluate(
    (readDelayMs) => tillwayDev.setStorageFaults({ readDelayMs, shouldFailReads: true }),
    READ_DELAY_MS,
  );
  await page.getByRole('button', { name: buttonName }).first().click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(`${fileName}-loading`);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(`${fileName}-read-failed`);
  await page.evaluate(() => tillwayDev.setStorageFaults({}));
  await clickButton(page, 'Try again');
}

test('loading and failed reads of sales', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 20 });
  await signIn(page);
  await clickButton(page, 'Menu');
  await captureQueryStates(page, captureScreen, {
    buttonName: /^Sales history/,
    fileName: 'history',
  });
  await expect(page.getByRole('button', { name: /#20 ·/ })).toBeVisible();
  await captureQueryStates(page, captureScreen, { buttonName: /#20 ·/, fileName: 'sale-detail' });
  await expect(page.getByRole('heading', { name: 'Receipt 20' })).toBeVisible();
  await captureQueryStates(page, captureScreen, { buttonName: /^Refund$/, fileName: 'refund' });
  await expect(page.getByText('Left to refund')).toBeVisible();
});

test('loading and failed reads of shifts', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 300 });
  await signIn(page);
  await clickButton(page, 'Menu');
  await captureQueryStates(page, captureScreen, { buttonName: /^Shifts/, fileName: 'shifts' });
  await expect(page.getByRole('heading', { name: 'Closed' })).toBeVisible();
  await captureQueryStates(page, captureScreen, {
    buttonName: /Z-report/,
    fileName: 'shift-report',
  });
  await expect(page.getByText('Cash difference')).toBeVisible();
});
