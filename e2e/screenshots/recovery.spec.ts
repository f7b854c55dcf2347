import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { pressDigits, signIn } from '../support/signIn';

function restartWithValues(page: Page, values: Record<string, string>) {
  return page.evaluate(async (entries) => {
    await tillwayDev.store.setMany(entries);
    tillwayDev.restart();
  }, values);
}

test('storage failures', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailWrites: true }));
  await pressDigits(page, '0000');
  await signIn(page, 'maya');
  await expect(page.getByText('This device isn’t saving')).toBeVisible();
  await captureScreenVariants('recovery-write-failure');

  await page.evaluate(() => tillwayDev.setStorageFaults({ shouldFailReads: true }));
  await page.evaluate(() => tillwayDev.restart());
  await expect(page.getByText('Your shop didn’t open')).toBeVisible();
  await captureScreen('recovery-read-failure');

  await page.evaluate(() => tillwayDev.setStorageFaults({}));
  await restartWithValues(page, { categories: '[{', 'products/0': '[{' });
  await expect(page.getByText('Some saved data is damaged')).toBeVisible();
  await captureScreen('recovery-damaged');
  await expectAccessible(page);

  await restartWithValues(page, { staff: '[{' });
  await expect(page.getByText('The staff list')).toBeVisible();
  await captureScreen('recovery-unreadable');
  await page.getByRole('button', { name: 'Erase and restore a backup' }).click();
  await captureScreen('recovery-erase');

  await restartWithValues(page, { manifest: '{"storageVersion":999}' });
  await expect(page.getByText('newer version')).toBeVisible();
  await captureScreen('recovery-newer-version');
});

test('rebuilding history', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 450 });
  const { manifest } = await page.evaluate(() => tillwayDev.store.getMany(['manifest']));
  await page.evaluate(() => tillwayDev.setStorageFaults({ readDelayMs: 800 }));
  await restartWithValues(page, {
    manifest: JSON.stringify({ ...JSON.parse(manifest!), derivedDataVersion: null }),
  });
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d$/, {
    timeout: 30_000,
  });
  await captureScreen('recovery-rebuild');
});

test('a render error', async ({ page, openApp, captureScreen, problems }) => {
  await openApp({ saleCount: 0 });
  await signIn(page, 'maya');
  await page.evaluate(() => {
    const { deviceInfo } = tillwayDev.status.getState().appProcess!.dependencies;
    Object.defineProperty(deviceInfo, 'appVersion', {
      get() {
        throw new Error('Injected render error.');
      },
    });
  });
  for (const name of ['Menu', 'Help', 'About Tillway'])
    await page.getByRole('button', { name }).click();
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await captureScreen('recovery-render-error');

  const unexpectedProblems = problems
    .splice(0)
    .filter((problem) => !problem.includes('Injected render error.'));
  expect(unexpectedProblems).toEqual([]);
});
