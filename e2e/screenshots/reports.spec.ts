import type { Page } from '@playwright/test';

import { createRange } from '../../src/domain/collections';
import { createEmptyTotals, type Totals } from '../../src/domain/totals';
import { getDayKey } from '../../src/storage/keys';
import { emulateDevice } from '../support/emulateDevice';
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
  await choosePeriod(page, 'Choose dates');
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
  await choosePeriod(page, 'Choose dates');
  await choosePeriod(page, 'Yesterday');
  await captureScreen('reports-damaged-sale');
});

test('date range with large text on a small phone', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await openReports(page);
  await choosePeriod(page, 'Choose dates');
  const device = { viewport: VIEWPORTS.small, insets: { top: 20, bottom: 0 }, fontScale: 1.5 };
  await emulateDevice(page, device, async () => {
    await captureScreen('reports-dates-large-text');
    await expect(page.getByRole('button', { name: 'Apply' })).toBeInViewport({ ratio: 1 });
  });
});

test('top products that fail to load', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 3 });
  await signIn(page);
  await page.evaluate(() => {
    const { store } = tillwayDev;
    const getMany = store.getMany.bind(store);
    store.getMany = (keys) =>
      keys.some((key) => key.startsWith('derived/products/'))
        ? Promise.reject(new Error('Read failed.'))
        : getMany(keys);
  });
  await openReports(page);
  await page.getByText('Couldn’t load top products').scrollIntoViewIfNeeded();
  await captureScreen('reports-products-error');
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

/** A shop that trades all night, with large amounts and every kind of exception. */
function createExtremeTotals(): Totals {
  const createTally = (amountMinor: number, count = 1) => ({ count, amountMinor });
  const sales = createTally(99_999_999, 12_345);
  const card = createTally(80_005_000);
  const hours = createRange(0, 24).map((hour) => [
    hour,
    createTally(3_000_000 + (hour % 7) * 400_000, 514),
  ]);
  return {
    ...createEmptyTotals(),
    sales,
    discountMinor: 1_234_567,
    refunds: createTally(1_100_000),
    overpayments: createTally(2_500),
    voidedSales: createTally(1_500),
    repayments: createTally(4_000),
    paymentsByMethod: { card, cash: createTally(19_999_999) },
    paymentsByCardBrand: { amex: card },
    paymentsByEntryMode: { wallet: card },
    refundsByMethod: { card: createTally(1_104_000) },
    salesByStaff: { maya: sales },
    salesByHour: Object.fromEntries(hours),
    taxByRate: {
      8.875: {
        salesMinor: 99_999_999,
        taxMinor: 8_151_550,
        refundedMinor: 1_100_000,
        refundedTaxMinor: 89_667,
      },
    },
  };
}

test('extreme figures on a small phone', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  const dayRecord = { totals: createExtremeTotals(), netByMinute: {}, saleIds: [] };
  await page.evaluate((entries) => tillwayDev.store.setMany(entries), {
    [getDayKey('2027-01-15')]: JSON.stringify(dayRecord),
  });
  await signIn(page);
  await openReports(page);
  await page.setViewportSize(VIEWPORTS.small);
  await captureScreen('reports-extreme');

  await page.getByRole('button', { name: 'Next hour' }).click();
  await expect(page.getByText('07:00 · €30,000.00 · 514 sales')).toBeVisible();
  await scrollToHeading(page, 'By hour');
  await captureScreen('reports-extreme-chart');
  await scrollToHeading(page, 'Money taken');
  await captureScreen('reports-extreme-money');
  await scrollToHeading(page, 'Tax by rate');
  await captureScreen('reports-extreme-tax');
});
