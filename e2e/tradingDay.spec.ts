import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { formatDecimalAmount, formatMoney } from '../src/domain/money';
import { expect, test } from './support/fixtures';
import { chargeCard, clickButton, expectHeading } from './support/paymentSteps';
import { pressDigits, signIn } from './support/signIn';

// Worked out by hand, in minor units. Every product is taxed at 10%.
const FLOAT = 5000;
const PAID_OUT = 300;
const CARD_REFUND = 200;
const CASH_REFUND = 100;
const CARD_TAKEN = 650 + 485;
const CASH_TAKEN = 340 + 485;
const GROSS = CARD_TAKEN + CASH_TAKEN;
const REFUNDS = CARD_REFUND + CASH_REFUND;
const NET = GROSS - REFUNDS;
const NET_TAX = 59 + 31 + (59 + 29) - (18 + 9);
const EXPECTED_CASH = FLOAT + CASH_TAKEN - CASH_REFUND - PAID_OUT;
const SHORTFALL = 50;

/** The sample shop begins with an open shift. This closes it and opens one through the screens. */
async function openNewShift(page: Page) {
  await signIn(page);
  await clickButton(page, 'Menu');
  await clickButton(page, 'Close shift');
  await page.getByLabel('Counted cash').fill('10000');
  await clickButton(page, 'Close shift');
  await clickButton(page, 'Done');
  await clickButton(page, 'Lock');
  await signIn(page);
  await pressDigits(page, String(FLOAT));
  await clickButton(page, 'Open shift');
}

async function sellByCardCashAndSplit(page: Page) {
  await clickButton(page, /^Toastie/);
  await chargeCard(page, { kind: 'approve' });
  await clickButton(page, 'New sale');

  await clickButton(page, /^Flat white/);
  await clickButton(page, 'Cash');
  await pressDigits(page, '500');
  await clickButton(page, /^Take /);
  await clickButton(page, 'New sale');

  await clickButton(page, /^Toastie/);
  await clickButton(page, /^Cappuccino/);
  await clickButton(page, /2 items/);
  await clickButton(page, /^Split/);
  await page.getByRole('radio', { name: 'Half' }).click();
  await chargeCard(page, { kind: 'approve' });
  await expect(page.getByRole('button', { name: '1 payment' })).toBeVisible();
  await clickButton(page, /^Cash/);
  await clickButton(page, /^Take /);
  await clickButton(page, 'New sale');
}

/** Begins and ends on the Menu. */
async function refundSale(page: Page, receiptNo: number, amountMinor: number) {
  await clickButton(page, /^Sales history/);
  await page
    .getByRole('button')
    .filter({ hasText: `#${receiptNo} ` })
    .click();
  await clickButton(page, 'Refund');
  await page.getByText('Amount', { exact: true }).click();
  await page.getByLabel('Amount to refund').fill(String(amountMinor));
  await page.getByRole('radio', { name: 'Wrong order' }).click();
  await clickButton(page, /^Refund /);
  await clickButton(page, 'Confirm refund');
  await expectHeading(page, 'Refund complete');
  await clickButton(page, 'Done');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
}

async function payOut(page: Page) {
  await clickButton(page, 'Cash in / out');
  await page.getByRole('textbox', { name: 'Amount' }).fill(String(PAID_OUT));
  await page.getByRole('textbox', { name: 'Reason' }).fill('Milk');
  await clickButton(page, 'Record cash out');
  await expect(page.getByText(/ paid out\.$/)).toBeVisible();
  await clickButton(page, 'Back');
}

/** Checks that each label has its amount beside or beneath it. */
async function expectFigures(page: Page, currency: string, figures: Record<string, number>) {
  for (const [label, amountMinor] of Object.entries(figures)) {
    const labelText = page.getByText(label, { exact: true }).filter({ visible: true }).first();
    const amountText = labelText
      .locator('..')
      .getByText(formatMoney(amountMinor, currency), { exact: true });
    await expect(amountText, label).toBeVisible();
  }
}

/** Presses a button that shares something, and returns the content. */
async function shareWithButton(page: Page, name: string | RegExp) {
  const getItems = () => page.evaluate(() => tillwayDev.getSharedItems());
  const itemCount = (await getItems()).length;
  await clickButton(page, name);
  await expect.poll(getItems).toHaveLength(itemCount + 1);
  return (await getItems())[itemCount]!.content;
}

async function exportCsvRows(page: Page, name: RegExp) {
  return Papa.parse(await shareWithButton(page, name), { header: true, skipEmptyLines: true }).data;
}

async function closeShiftAndCheckZReport(page: Page, currency: string) {
  await clickButton(page, 'Close shift');
  await expect(page.getByText('Matches the terminal')).toBeVisible();
  await page.getByLabel('Counted cash').fill(String(EXPECTED_CASH - SHORTFALL));
  await expectFigures(page, currency, {
    'Card total': CARD_TAKEN,
    'Refund total': REFUNDS,
    'Cash taken': CASH_TAKEN,
    'Expected cash': EXPECTED_CASH,
    Difference: -SHORTFALL,
  });
  await clickButton(page, 'Close shift');
  await clickButton(page, 'Close anyway');

  const zReportText = await shareWithButton(page, 'Text');
  const expectedFigures = {
    'Gross (3 sales)': GROSS,
    'Refunds (2)': -REFUNDS,
    'Net sales': NET,
    'Card (2)': CARD_TAKEN,
    'Cash (2)': CASH_TAKEN,
    'Expected cash': EXPECTED_CASH,
    'Tax at 10%': NET_TAX,
  };
  for (const [label, amountMinor] of Object.entries(expectedFigures))
    expect(zReportText).toContain(`${label}: ${formatMoney(amountMinor, currency)}\n`);
  await clickButton(page, 'Done');
}

async function checkReport(page: Page, currency: string) {
  await clickButton(page, /^Reports/);
  await expectFigures(page, currency, {
    'Net sales · 15 Jan 2027': NET,
    Gross: GROSS,
    Refunds: REFUNDS,
    Card: CARD_TAKEN,
    Cash: CASH_TAKEN,
    'To cards': CARD_REFUND,
    'In cash': CASH_REFUND,
    'Total tax': NET_TAX,
  });
}

async function checkExports(page: Page, currency: string) {
  const formatAmount = (amountMinor: number) => formatDecimalAmount(amountMinor, currency);
  await clickButton(page, 'Export CSV');
  expect(await exportCsvRows(page, /^Payments/)).toMatchObject([
    { Receipt: '1', Method: 'Card', Amount: formatAmount(650), Currency: currency },
    { Receipt: '2', Method: 'Cash', Amount: formatAmount(340) },
    { Receipt: '3', Method: 'Card', Amount: formatAmount(485) },
    { Receipt: '3', Method: 'Cash', Amount: formatAmount(485) },
  ]);
  expect(await exportCsvRows(page, /^Refunds/)).toMatchObject([
    { Receipt: '1', Method: 'Card', Amount: formatAmount(CARD_REFUND), Status: 'Completed' },
    { Receipt: '2', Method: 'Cash', Amount: formatAmount(CASH_REFUND), Status: 'Completed' },
  ]);
  expect(await exportCsvRows(page, /^Tax by rate/)).toMatchObject([
    {
      'Sales with tax': formatAmount(GROSS),
      'Refunds with tax': formatAmount(REFUNDS),
      'Net tax': formatAmount(NET_TAX),
    },
  ]);
}

for (const currency of ['EUR', 'JPY']) {
  test(`the Z-report, Reports and the exports agree after a day in ${currency}`, async ({
    page,
    openApp,
  }) => {
    await openApp({ saleCount: 0, currency });
    await openNewShift(page);
    await sellByCardCashAndSplit(page);
    await clickButton(page, 'Menu');
    await refundSale(page, 1, CARD_REFUND);
    await refundSale(page, 2, CASH_REFUND);
    await payOut(page);

    await closeShiftAndCheckZReport(page, currency);
    await checkReport(page, currency);
    await checkExports(page, currency);
  });
}
