import { expect, test } from './support/fixtures';
import { clickButton } from './support/paymentSteps';
import { advanceToAccountStep, fillField, MANAGER_PIN } from './support/setupSteps';
import { pressDigits } from './support/signIn';

test('a fresh install is set up, takes a card payment and shares the receipt', async ({
  page,
  openApp,
}) => {
  await openApp({ shop: 'fresh' });
  await advanceToAccountStep(page);
  await clickButton(page, 'Link terminal account');
  await expect(page.getByText('Waiting for terminal')).toBeVisible();
  await fillField(page, 'Terminal name', 'Front counter');
  await clickButton(page, 'Done');

  await pressDigits(page, MANAGER_PIN);
  await clickButton(page, 'Open shift');
  await expect(page.getByText('Add your first product')).toBeVisible();
  await pressDigits(page, '450');
  await clickButton(page, 'Add to sale');
  await clickButton(page, 'Charge €4.50');
  await clickButton(page, 'Text');

  await expect
    .poll(() => page.evaluate(() => tillwayDev.getSharedItems()))
    .toMatchObject([
      { kind: 'text', content: expect.stringMatching(/Corner Bakery[^]*€4\.50[^]*Auth code/) },
    ]);
  expect(await page.evaluate(() => tillwayDev.terminal.listCharges())).toMatchObject([
    { amountMinor: 450 },
  ]);
});
