import { expect, test } from './support/fixtures';
import { chargeCard, clickButton, expectHeading } from './support/paymentSteps';
import { signIn } from './support/signIn';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ saleCount: 0 });
  await signIn(page, 'tom');
  await clickButton(page, /^Flat white/);
});

test('takes a card payment and shares its receipt', async ({ page }) => {
  await chargeCard(page, { kind: 'approve', card: { last4: '0042' } });
  await expect(page.getByText('€3.40 paid')).toBeVisible({ timeout: 15_000 });

  await clickButton(page, 'PDF');

  await expect
    .poll(() => page.evaluate(() => tillwayDev.getSharedItems()))
    .toMatchObject([{ kind: 'pdf', content: expect.stringContaining('•••• 0042') }]);
});

test('resumes a payment after a reload and charges once', async ({ page, reloadApp }) => {
  await chargeCard(page, { kind: 'hold' });
  await expectHeading(page, 'Waiting for card');

  await reloadApp();
  await signIn(page, 'tom');
  await expectHeading(page, 'Waiting for card');
  await page.evaluate(() => tillwayDev.terminal.completeCheckout());

  await expect(page.getByText('€3.40 paid')).toBeVisible({ timeout: 15_000 });
  expect(await page.evaluate(() => tillwayDev.terminal.listCharges())).toHaveLength(1);
});

test('takes cash after a decline and starts the next sale', async ({ page }) => {
  await chargeCard(page, { kind: 'decline', reason: 'Card expired' });
  await expectHeading(page, 'Declined');

  await clickButton(page, 'Cash');
  await page.getByRole('radio', { name: '€5', exact: true }).click();
  await clickButton(page, 'Take €5.00');
  await expect(page.getByText('€1.60', { exact: true })).toBeVisible();
  await clickButton(page, 'New sale');

  await expect(page.getByRole('button', { name: 'Charge', exact: true })).toBeDisabled();
});
