import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/paymentSteps';
import { chooseBackupFile, makeBackup } from '../support/restoreSteps';
import { fillField, MANAGER_PIN, submitManagerPin } from '../support/setupSteps';
import { pressDigits, signIn } from '../support/signIn';

async function openBackup(page: Page) {
  await clickButton(page, 'Menu');
  await clickButton(page, /^Settings/);
  await clickButton(page, /^Backup/);
}

async function openRestore(page: Page) {
  await clickButton(page, 'Done');
  await clickButton(page, /^Delete all local data/);
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await clickButton(page, 'Delete everything');
  await clickButton(page, 'Restore from a backup');
}

/** Keeps the progress of a small file on screen for long enough to capture. */
function delayFileReads(page: Page) {
  return page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = async function () {
      await new Promise((resolve) => setTimeout(resolve, 800));
      return arrayBuffer.call(this);
    };
  });
}

test('backup and restore', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 400 });
  await signIn(page);
  await openBackup(page);
  await captureScreenVariants('backup');
  await expectAccessible(page);
  await page.evaluate(() => tillwayDev.setStorageFaults({ readDelayMs: 1500 }));
  await clickButton(page, 'Back up now');
  await expect(page.getByText('25%')).toBeVisible();
  await captureScreen('backup-progress');
  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailReads: true }));
  await expect(page.getByText('The backup didn’t finish')).toBeVisible();
  await captureScreen('backup-failed');
  await page.evaluate(() => tillwayDev.setStorageFaults({}));
  const backupText = await makeBackup(page);
  await captureScreen('backup-done');

  await openRestore(page);
  await captureScreenVariants('restore-file');
  await chooseBackupFile(page, backupText.slice(0, 5_000));
  await expect(page.getByText(/end of the file is missing/)).toBeVisible();
  await captureScreen('restore-refused');
  await delayFileReads(page);
  await chooseBackupFile(page, backupText);
  await expect(page.getByText('Checking the file…')).toBeVisible();
  await captureScreen('restore-checking');
  await expect(page.getByText(/^Backed up/)).toBeVisible();
  await captureScreenVariants('restore-review');
  await expectAccessible(page);
  await clickButton(page, 'Continue');
  await captureScreen('restore-manager');
  await clickButton(page, /Maya Okafor/);
  await captureScreenVariants('restore-pin');
  await submitManagerPin(page);
  await captureScreenVariants('restore-commit');
  await expectAccessible(page);
  await fillField(page, 'Next receipt number', '12');
  await clickButton(page, 'Restore shop');
  await captureScreen('restore-commit-invalid');
  await fillField(page, 'Next receipt number', '5001');
  await page.evaluate(() => tillwayDev.setStorageFaults({ writeDelayMs: 700 }));
  await clickButton(page, 'Restore shop');
  await expect(page.getByText('Restoring your shop…')).toBeVisible();
  await captureScreen('restore-progress');
  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailWrites: true }));
  await expect(page.getByText('Nothing was restored')).toBeVisible();
  await captureScreen('restore-failed');
});

test('a backup with unfinished and damaged sales', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 20 });
  await signIn(page);
  await page.evaluate(() => tillwayDev.store.setMany({ 'sale/3': '{' }));
  await page.evaluate(() => tillwayDev.terminal.setNextOutcome({ kind: 'drop_network' }));
  await clickButton(page, /^Espresso/);
  await clickButton(page, /^Charge/);
  await clickButton(page, 'Serve next customer');
  await clickButton(page, 'It’s clear');
  await clickButton(page, /^Espresso/);
  await openBackup(page);
  const backupText = await makeBackup(page);
  await captureScreen('backup-incomplete');

  await openRestore(page);
  await chooseBackupFile(page, backupText);
  await expect(page.getByText(/^Backed up/)).toBeVisible();
  await captureScreen('restore-review-warnings');
  await clickButton(page, 'Continue');
  await clickButton(page, /Maya Okafor/);
  await submitManagerPin(page);
  await clickButton(page, 'Restore shop');
  await page.evaluate(() => tillwayDev.setOnline(true));
  await page.getByRole('radio', { name: 'Maya' }).click();
  await captureScreen('restore-sign-in');
  await pressDigits(page, MANAGER_PIN);
  await clickButton(page, 'I’ve written it down');
  await captureScreen('restore-relink');
  await clickButton(page, 'Back');
  await clickButton(page, 'Restore from a backup');
  await captureScreen('restore-erase');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Continue setting up');
  await clickButton(page, 'Relink account');
  await clickButton(page, /owed money/);
  await captureScreen('restore-attention');
  await clickButton(page, 'Refund to card');
  await captureScreen('restore-attention-refund');
});
