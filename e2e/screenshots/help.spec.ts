import { expectAccessible } from '../support/expectAccessible';
import { test } from '../support/fixtures';
import { signIn } from '../support/signIn';

const ARTICLES = {
  payment: 'Taking a payment',
  checking: 'Checking with terminal',
  declined: 'A card is declined',
  split: 'Splitting a payment',
  refunds: 'Refunds',
  offline: 'Working offline',
  shifts: 'Shifts',
  terminals: 'Terminals',
  backups: 'Backups',
  pin: 'PINs and locking',
  privacy: 'Privacy',
  about: 'About Tillway',
};

test('Help, as a cashier', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page, 'tom');
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Help' }).click();
  await captureScreenVariants('help');
  await expectAccessible(page);

  for (const [fileName, name] of Object.entries(ARTICLES)) {
    await page.getByRole('button', { name }).click();
    await captureScreen(`help-${fileName}`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});
