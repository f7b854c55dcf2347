import { expect, type Page } from '@playwright/test';

import { clickButton } from './paymentSteps';

/** Starts on the Backup screen. Returns the text of the shared file. */
export async function makeBackup(page: Page): Promise<string> {
  await clickButton(page, 'Back up now');
  await expect(page.getByText('In the file', { exact: true })).toBeVisible();
  return page.evaluate(() => tillwayDev.getSharedItems().at(-1)!.content);
}

export async function chooseBackupFile(page: Page, content: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose backup file');
  await (
    await chooser
  ).setFiles({
    name: 'tillway-backup.ndjson',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
