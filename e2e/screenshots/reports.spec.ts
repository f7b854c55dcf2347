import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';
import { VIEWPORTS } from '../support/viewports';

async function openReports(page: Page) {
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: /^Reports/ }).click();
}

async function choosePeriod(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
  await expect(page.getByLabel('Updating')).toBeHidden();
}

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('reports', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp();
  await signIn(page);
  await openReports(page);
  await expect(page.getByText(/\d+ sold/).first()).toBeVisible();
  await captureScreenVariants('reports');
  await expectAccessible(page);

  await choosePeriod(page, 'Week');
  await captureScreen('reports-week');
  await choosePeriod(page, 'Month');
  await captureScreen('reports-month');
  await scrollToHeading(page, 'Top products');
  await captureScreen('reports-products');
  await scrollToHeading(page, 'Money taken');
  await captureScreen('reports-money-and-tax');
  await page.setViewportSize(VIEWPORTS.small);
  await captureScreen('reports-money-and-tax-small');
  await scrollToHeading(page, 'By day');
  await captureScreen('reports-charts-small');
});

test('date range and export', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ currency: 'JPY' });
  await signIn(page);
  await openReports(page);
  await page.getByRole('button', { name: 'Choose dates' }).click();
  await page.getByLabel('Tuesday 12 January 2027').click();
  await page.getByLabel('Thursday 7 January 2027').click();
  await captureScreenVariants('reports-dates');
  await expectAccessible(page);

  await page.getByLabel('Tuesday 12 January 2027').click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByLabel('Monday 2 November 2026').click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByRole('heading', { name: 'By month' })).toBeVisible();
  await captureScreen('reports-range-yen');

  await page.getByRole('button', { name: 'Export CSV' }).click();
  await captureScreen('reports-export');
  await expectAccessible(page);
  await page.evaluate(() => tillwayDev.setStorageFaults({ readDelayMs: 300 }));
  await page.getByRole('button', { name: /^Payments/ }).click();
  await expect(page.getByRole('dialog').getByText(/^[1-9]\d%$/)).toBeVisible();
  await captureScreen('reports-export-progress');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailReads: true }));
  await page.getByRole('button', { name: /^Payments/ }).click();
  await expect(page.getByText('Couldn’t read this device’s storage')).toBeVisible();
  await captureScreen('reports-export-failed');
  expect(await page.evaluate(() => tillwayDev.getSharedItems())).toEqual([]);

  await page.evaluate(() => {
    tillwayDev.setStorageFaults({});
    return tillwayDev.store.setMany({ 'sale/100': 'damaged' });
  });
  await page.getByRole('button', { name: /^Payments/ }).click();
  await expect(page.getByText('That file is incomplete')).toBeVisible();
  await captureScreen('reports-export-incomplete');
  await page.getByRole('button', { name: 'Close' }).click();
  await choosePeriod(page, 'Yesterday');
  await captureScreen('reports-damaged-sale');
});

test('reports without figures', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await page.evaluate(() => tillwayDev.setStorageFaults({ readDelayMs: 1_500 }));
  await openReports(page);
  await expect(page.getByText('Adding up your sales…')).toBeVisible();
  await captureScreen('reports-loading');

  await page.evaluate(() => tillwayDev.setStorageFaults({}));
  await expect(page.getByText('No sales yet today')).toBeVisible();
  await captureScreen('reports-empty');

  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailReads: true }));
  await choosePeriod(page, 'Week');
  await expect(page.getByText('Couldn’t load this report')).toBeVisible();
  await captureScreen('reports-error');
});
