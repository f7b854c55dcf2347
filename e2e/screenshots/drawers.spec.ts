import type { Page } from '@playwright/test';

import type { Staff } from '../../src/domain/staff';
import { STAFF_KEY } from '../../src/storage/keys';
import { expect, test } from '../support/fixtures';
import { chargeCard, clickButton, expectHeading } from '../support/paymentSteps';
import { pressDigits, signIn } from '../support/signIn';
import { VIEWPORTS } from '../support/viewports';

const LONG_NAMES: Record<string, string> = {
  maya: 'Maya Adaeze Chinonyerem Oluwafunmilayo Okafor-Featherstonegh',
  tom: 'Tommaso-Alessandro-Massimiliano Buonaventura della Gherardes',
};
const LONG_TEXT = 'Hand-carved oak counter with brass rail and matching shelves';

const chooseOption = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name }).click();

const scrollToHeading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());

async function goBack(page: Page, screenCount: number) {
  for (let count = 0; count < screenCount; count += 1) await clickButton(page, 'Back');
}

async function closeShift(page: Page, countedDigits: string) {
  await page.getByLabel('Counted cash').fill(countedDigits);
  await expect(page.getByText('Exact')).toBeVisible();
  await clickButton(page, 'Close shift');
  await expect(page.getByText('Shift closed')).toBeVisible();
}

async function takeCash(page: Page, digits: string) {
  await clickButton(page, 'Cash');
  await pressDigits(page, digits);
  await clickButton(page, /^Take/);
}

test('a cash refund with no drawer open, then with two', async ({
  page,
  openApp,
  captureScreen,
}) => {
  test.slow();
  await openApp({ saleCount: 0 });
  await signIn(page);
  await clickButton(page, /Toastie/);
  await takeCash(page, '650');
  await clickButton(page, 'New sale');
  await clickButton(page, 'Menu');
  await clickButton(page, 'Close shift');
  await closeShift(page, '10650');
  await clickButton(page, 'Done');
  await clickButton(page, /^Sales history/);
  await clickButton(page, /#1 ·/);
  await clickButton(page, 'Refund');
  await expect(page.getByText('Open a shift first.')).toBeVisible();
  await captureScreen('refund-no-shift');

  await clickButton(page, 'Open a shift');
  await pressDigits(page, '5000');
  await clickButton(page, 'Open shift');
  await expect(page.getByText('Enter a reason.')).toBeVisible();
  await page.evaluate(() => tillwayDev.restart());
  await signIn(page, 'tom');
  await pressDigits(page, '2000');
  await clickButton(page, 'Open shift');
  await clickButton(page, 'Menu');
  await clickButton(page, 'Lock');
  await signIn(page);
  await clickButton(page, 'Menu');
  await clickButton(page, /^Sales history/);
  await clickButton(page, /#1 ·/);
  await clickButton(page, 'Refund');
  await chooseOption(page, 'Faulty');
  await clickButton(page, /^Pay the cash from/);
  await captureScreen('refund-drawer-picker');
  await chooseOption(page, /Tom Byrne’s drawer/);
  await captureScreen('refund-drawer');
  await clickButton(page, 'Refund €6.50');
  await clickButton(page, 'Confirm refund');
  await clickButton(page, 'Done');

  await goBack(page, 2);
  await clickButton(page, /^Shifts/);
  await captureScreen('shifts-two-open');
  await clickButton(page, /Tom’s shift/);
  await clickButton(page, 'Close shift');
  await closeShift(page, '1350');
});

test('a voided sale repaid outside a shift', async ({ page, openApp, captureScreen }) => {
  test.slow();
  await openApp({ saleCount: 0, currency: 'JPY' });
  await signIn(page);
  await clickButton(page, /Toastie/);
  await chargeCard(page, { kind: 'approve', amountMinor: 200 });
  await clickButton(page, 'Continue');
  await page.evaluate(() => tillwayDev.restart());
  await signIn(page);
  await clickButton(page, 'Menu');
  await clickButton(page, /^Sales history/);
  await clickButton(page, /Part paid/);
  await captureScreen('sale-detail-part-paid');
  await clickButton(page, 'Resume sale');
  await clickButton(page, 'Menu');
  await clickButton(page, /^Sales history/);
  await clickButton(page, /Part paid/);
  await clickButton(page, 'Void');
  await clickButton(page, 'Void sale');
  await expectHeading(page, 'Voided sale');
  await captureScreen('sale-detail-voided');
  await goBack(page, 1);
  await captureScreen('history-voided');
  await goBack(page, 1);
  await clickButton(page, 'Close shift');
  await captureScreen('shift-close-money-owed');
  await closeShift(page, '10000');
  await clickButton(page, 'Done');

  await clickButton(page, /is owed money/);
  await clickButton(page, 'Refund to card');
  await captureScreen('attention-repay');
  await clickButton(page, 'Confirm refund');
  await expectHeading(page, 'Refund complete');
  await clickButton(page, 'Done');
  await expect(page.getByText('All settled')).toBeVisible();
  await goBack(page, 1);
  await clickButton(page, 'Open shift');
  await clickButton(page, 'Open shift');
  await clickButton(page, 'Close shift');
  await expect(page.getByText(/was paid back for/)).toBeVisible();
  await captureScreen('shift-close-repaid');
  await scrollToHeading(page, 'From outside a shift');
  await captureScreen('shift-close-carry-over');
  await closeShift(page, '0');
  await scrollToHeading(page, 'Money returned');
  await captureScreen('shift-z-report-carry-over');
});

test('60-character names on a small phone', async ({ page, openApp, captureScreen }) => {
  test.slow();
  await openApp({ saleCount: 500 });
  await page.evaluate(
    async ({ staffKey, names }) => {
      const text = (await tillwayDev.store.getMany([staffKey]))[staffKey]!;
      const staff = (JSON.parse(text) as Staff[]).map((person) => ({
        ...person,
        name: names[person.id] ?? person.name,
      }));
      await tillwayDev.store.setMany({ [staffKey]: JSON.stringify(staff) });
      tillwayDev.restart();
    },
    { staffKey: STAFF_KEY, names: LONG_NAMES },
  );
  await signIn(page, 'tom');
  await clickButton(page, 'Menu');
  await page.setViewportSize(VIEWPORTS.small);
  await clickButton(page, 'Cash in / out');
  await page.getByRole('textbox', { name: 'Amount' }).fill('1200');
  await page.getByLabel('Reason').fill(LONG_TEXT);
  await clickButton(page, 'Record cash out');
  await scrollToHeading(page, 'Paid in and out');
  await captureScreen('shift-cash-long-names');
  await goBack(page, 1);
  await clickButton(page, 'Lock');
  await signIn(page);

  await clickButton(page, 'Menu');
  await clickButton(page, /^Sales history/);
  await captureScreen('history-long-names');
  await goBack(page, 1);
  await clickButton(page, /^Reports/);
  await expect(page.getByText(/\d+ sold/).first()).toBeVisible();
  await scrollToHeading(page, 'Cashier');
  await captureScreen('reports-long-names');
  await goBack(page, 1);
  await clickButton(page, 'Close shift');
  await page.getByLabel('Counted cash').fill('1');
  await clickButton(page, 'Close shift');
  await clickButton(page, 'Close anyway');
  await scrollToHeading(page, 'Sales by cashier');
  await captureScreen('shift-z-report-long-names');
  await scrollToHeading(page, 'Shift');
  await captureScreen('shift-z-report-long-staff');
  await clickButton(page, 'Back up now');
  await expectHeading(page, 'Backup');
});
