import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { clickButton, expectHeading } from '../support/paymentSteps';
import { signIn } from '../support/signIn';

async function openHistory(page: Page) {
  await clickButton(page, 'Menu');
  await clickButton(page, /^Sales history/);
}

async function chooseFilter(page: Page, filterName: string, optionName: string) {
  await clickButton(page, filterName);
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

test('history, filters and search', async ({
  page,
  openApp,
  captureScreen,
  captureScreenVariants,
}) => {
  await openApp({ saleCount: 600 });
  await signIn(page);
  await clickButton(page, /Flat white/);
  await openHistory(page);
  await expectHeading(page, 'Today');
  await captureScreenVariants('history');
  await expectAccessible(page);

  await clickButton(page, /Saved/);
  await captureScreen('sale-detail-open');
  await clickButton(page, 'Void');
  await captureScreen('sale-detail-void');
  await clickButton(page, 'Void sale');

  await clickButton(page, 'Date');
  await captureScreen('history-dates');
  await page.getByLabel('Tuesday 12 January 2027').click();
  await clickButton(page, 'Previous month');
  await page.getByLabel('Monday 28 December 2026').click();
  await captureScreen('history-dates-across-months');
  await clickButton(page, 'Apply');
  await expect(page.getByRole('heading', { name: /12 Jan/ })).toBeVisible();
  await clickButton(page, /^Date: 28 Dec/);
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await chooseFilter(page, 'Status', 'Refunded');
  await captureScreen('history-filtered');

  await page.getByLabel('Receipt number or last 4 digits').fill('99999');
  await expect(page.getByText('No matching sales')).toBeVisible();
  await captureScreen('history-no-results');
  await clickButton(page, 'Show all sales');

  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailReads: true }));
  await chooseFilter(page, 'Method', 'Cash');
  await expect(page.getByText('Couldn’t load your sales')).toBeVisible();
  await captureScreen('history-error');
});

test('empty history', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page, 'tom');
  await openHistory(page);
  await expect(page.getByText('No sales yet')).toBeVisible();
  await captureScreen('history-empty');
});
