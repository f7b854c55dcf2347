import { expect, test } from './support/fixtures';
import { clickButton } from './support/paymentSteps';
import { chooseBackupFile, makeBackup } from './support/restoreSteps';
import { fillField, MANAGER_PIN, submitManagerPin } from './support/setupSteps';
import { pressDigits, signIn } from './support/signIn';

test('a shop is backed up, deleted and restored, and takes a card again', async ({
  page,
  openApp,
}) => {
  await openApp({ saleCount: 300 });
  await signIn(page);
  await clickButton(page, 'Menu');
  await clickButton(page, /^Settings/);
  await clickButton(page, /^Backup/);
  const backupText = await makeBackup(page);
  await clickButton(page, 'Done');
  await clickButton(page, /^Delete all local data/);
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await clickButton(page, 'Delete everything');

  await clickButton(page, 'Restore from a backup');
  await chooseBackupFile(page, backupText);
  await expect(page.getByText('300', { exact: true })).toBeVisible();
  await clickButton(page, 'Continue');
  await clickButton(page, /Maya Okafor/);
  await submitManagerPin(page);
  await fillField(page, 'Next receipt number', '7001');
  await clickButton(page, 'Restore shop');
  await page.getByRole('radio', { name: 'Maya' }).click();
  await pressDigits(page, MANAGER_PIN);
  await clickButton(page, 'I’ve written it down');
  await clickButton(page, 'Relink account');

  await clickButton(page, /^Espresso/);
  await clickButton(page, /^Charge/);
  await expect(page.getByText(/7001/).first()).toBeVisible({ timeout: 20_000 });
});
