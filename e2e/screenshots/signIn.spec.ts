import type { Page } from '@playwright/test';

import { SAMPLE_RECOVERY_CODE } from '../../dev/sampleShop/sampleRecords';
import type { Business } from '../../src/domain/business';
import type { Staff } from '../../src/domain/staff';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { pressDigits } from '../support/signIn';

/** Replaces the staff list with copies of the sample manager, and restarts the app. */
function replaceStaff(page: Page, overrides: Partial<Staff>[]) {
  return page.evaluate(async (staffOverrides) => {
    const [manager] = JSON.parse((await tillwayDev.store.getMany(['staff'])).staff!) as Staff[];
    const staff = staffOverrides.map((fields) => ({ ...manager, ...fields }));
    await tillwayDev.store.setMany({ staff: JSON.stringify(staff) });
    tillwayDev.restart();
  }, overrides);
}

test('PIN Login', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await pressDigits(page, '000');
  await captureScreenVariants('login');
  await expectAccessible(page);
  await pressDigits(page, '0');
  await captureScreen('login-wrong');
  await pressDigits(page, '0'.repeat(16));
  await expect(page.getByText('Too many wrong tries')).toBeVisible();
  await captureScreen('login-locked');

  const names = ['Noor Ali', 'Sam Lee', 'Sam Ward', 'Wolfeschlegelsteinhausenbergerdorff'];
  const cashiers = Array.from({ length: 29 }, (_, index) => ({
    id: `cashier-${index}`,
    name: names[index] ?? `Cashier ${index}`,
    role: 'cashier' as const,
    pinHash: null,
  }));
  await replaceStaff(page, [{ failedTries: 0, lockedUntil: null }, ...cashiers]);
  await expect(page.getByRole('radio')).toHaveCount(30);
  await expect(page.getByRole('radio', { name: 'Maya' })).toBeInViewport();
  await page.getByRole('radio', { name: 'Noor' }).click();
  await captureScreen('login-many-staff');
  await replaceStaff(page, [{}]);
  await expect(page.getByRole('radio')).toHaveCount(1);
  await captureScreen('login-one-person');
});

test('Forgot PIN', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await page.getByRole('radio', { name: 'Tom' }).click();
  await page.getByRole('button', { name: 'Forgot PIN?' }).click();
  await captureScreen('forgot-cashier');
  await page.getByRole('button', { name: 'Back to sign-in' }).click();

  await page.getByRole('radio', { name: 'Maya' }).click();
  await page.getByRole('button', { name: 'Forgot PIN?' }).click();
  await pressDigits(page, SAMPLE_RECOVERY_CODE.slice(0, 6));
  await captureScreenVariants('forgot-code');
  await pressDigits(page, `${SAMPLE_RECOVERY_CODE.slice(6)}8642`);
  await captureScreen('forgot-new-pin');
  await page.getByRole('button', { name: 'Continue' }).click();
  await pressDigits(page, '8642');
  await captureScreenVariants('forgot-done');
  await expectAccessible(page);
});

test('Forgot PIN without a recovery code or another manager', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp({ saleCount: 0 });
  await page.evaluate(async () => {
    const business = JSON.parse(
      (await tillwayDev.store.getMany(['business'])).business!,
    ) as Business;
    await tillwayDev.store.setMany({
      business: JSON.stringify({ ...business, recoveryCredential: null }),
    });
    tillwayDev.restart();
  });
  await page.getByRole('radio', { name: 'Maya' }).click();
  await page.getByRole('button', { name: 'Forgot PIN?' }).click();
  await expect(page.getByRole('heading', { name: 'Restore your backup again' })).toBeVisible();
  await captureScreen('forgot-only-manager');
});
