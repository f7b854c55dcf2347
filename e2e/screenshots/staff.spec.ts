import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { pressDigits, signIn } from '../support/signIn';

const LONG_NAME = 'Alexandria Montgomery-Featherstonehaugh de la Cruz Fernández';

test('Staff', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
  async function enterNewPin(pin: string) {
    await pressDigits(page, pin);
    await pressButton('Continue');
    await pressDigits(page, pin);
  }

  await openApp({ saleCount: 0 });
  await signIn(page, 'maya');
  for (const name of ['Menu', /^Settings/, /^Staff/, 'Maya Okafor']) await pressButton(name);
  await captureScreen('staff-last-manager');
  await pressButton(/^Back$/);

  await pressButton('Add a person');
  await page.getByRole('textbox', { name: 'Name' }).fill('Tom Byrne');
  await pressButton('Choose a PIN');
  await captureScreen('staff-add-invalid');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await page.getByRole('radio', { name: 'Manager' }).click();
  await pressButton('Choose a PIN');
  await captureScreen('staff-add-pin');
  await enterNewPin('4444');

  await pressButton('Tom Byrne');
  await pressButton('Reset PIN');
  await enterNewPin('55555');
  await expect(page.getByText('The new PIN is saved.')).toBeVisible();
  await captureScreenVariants('staff-edit');
  await expectAccessible(page);
  await pressButton('Disable Tom');
  await captureScreen('staff-disable');
  await pressButton(/^Disable$/);
  await expect(page.getByRole('button', { name: 'Enable Tom' })).toBeVisible();
  await pressButton(/^Back$/);
  await captureScreenVariants('staff');
  await expectAccessible(page);

  await pressButton('Recovery code');
  await captureScreen('staff-recovery');
  await pressButton('Issue a new code');
  await captureScreen('staff-recovery-issued');
  await pressButton('I’ve written it down');

  await pressButton('Maya Okafor');
  await page.getByRole('radio', { name: 'Cashier' }).click();
  await pressButton('Save');
  await captureScreen('staff-demote-self');
  await pressButton('Make me a cashier');
  await expect(page.getByRole('radio', { name: 'Maya, Cashier' })).toBeVisible();
});
