import type { Page } from '@playwright/test';

import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/paymentSteps';
import { fillField } from '../support/setupSteps';
import { signIn } from '../support/signIn';

const LONG_NAME = 'The Old Harbour Street Café, Bakery and Delicatessen Company';

async function openSettings(page: Page) {
  await clickButton(page, 'Menu');
  await clickButton(page, /^Settings/);
}

test('shop settings', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await openSettings(page);
  await captureScreenVariants('settings');
  await expectAccessible(page);

  await clickButton(page, /^Business details/);
  await fillField(page, 'Business name', LONG_NAME);
  await captureScreen('settings-business');
  await clickButton(page, 'Save');

  await clickButton(page, /^Receipt footer/);
  await captureScreenVariants('settings-footer');
  await clickButton(page, 'Back');

  await clickButton(page, /^Tax rates/);
  await captureScreen('settings-tax');
  await expectAccessible(page);
  await clickButton(page, 'Add a rate');
  await fillField(page, 'Tax rate', '21');
  await clickButton(page, 'Add rate');
  await captureScreen('settings-tax-duplicate');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');

  await clickButton(page, /^Currency/);
  await page.getByPlaceholder('Search currency or country').fill('atlantis');
  await expect(page.getByText('No currency found')).toBeVisible();
  await captureScreen('settings-currency-no-results');
  await page.getByPlaceholder('Search currency or country').fill('japan');
  await page.getByRole('radio', { name: 'JPY' }).click();
  await captureScreen('settings-currency-change');
  await clickButton(page, 'Change currency');
  await page.getByText('Delete all local data').scrollIntoViewIfNeeded();
  await captureScreen('settings-end');

  await clickButton(page, /^Terminal account/);
  await clickButton(page, 'Relink account');
  await clickButton(page, 'Relink account');
  await captureScreen('account-currency-mismatch');
});

test('terminals and account', async ({ page, openApp, captureScreen, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await page.evaluate(() =>
    tillwayDev.terminal.configure({
      offlineTerminalIds: ['sample-device-2'],
      locationNames: ['High Street', 'Market stall'],
      pairingMode: 'hold',
    }),
  );
  await signIn(page);
  await openSettings(page);
  await clickButton(page, /^Terminals/);
  await captureScreenVariants('terminals');
  await expectAccessible(page);
  await clickButton(page, /^Terrace/);
  await captureScreen('terminals-edit');
  await clickButton(page, 'Unpair terminal');
  await captureScreen('terminals-unpair');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');

  await clickButton(page, /^Terminal account/);
  await captureScreenVariants('account');
  await expectAccessible(page);
  await clickButton(page, /^Location/);
  await page.getByRole('radio', { name: 'Market stall' }).click();
  await captureScreen('account-location');
  await clickButton(page, 'Use this location');
  await captureScreenVariants('terminals-pair');
  await clickButton(page, 'Back');

  await clickButton(page, 'Unlink account');
  await captureScreen('account-unlink');
  await clickButton(page, 'Unlink');
  await captureScreen('account-unlinked');
  await clickButton(page, 'Relink account');
  await clickButton(page, 'Link a different account');
  await captureScreen('account-switch');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  await clickButton(page, /^Terminals/);
  await captureScreen('terminals-empty');
  await clickButton(page, 'Pair a terminal');
  await captureScreen('terminals-link-first');
});

test('with an unresolved payment', async ({
  page,
  openApp,
  captureScreen,
  captureScreenVariants,
}) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await page.evaluate(() => tillwayDev.terminal.setNextOutcome({ kind: 'drop_network' }));
  await clickButton(page, /^Espresso/);
  await clickButton(page, /^Charge/);
  await clickButton(page, 'Serve next customer');
  await clickButton(page, 'It’s clear');
  await openSettings(page);

  await clickButton(page, /^Currency/);
  await captureScreen('settings-currency-locked');
  await clickButton(page, 'Back');
  await clickButton(page, /^Terminals/);
  await captureScreen('terminals-offline');
  await clickButton(page, 'Back');
  await clickButton(page, /^Terminal account/);
  await captureScreen('account-unresolved');
  await clickButton(page, 'Back');

  await clickButton(page, /^Delete all local data/);
  await captureScreenVariants('settings-delete');
  await expectAccessible(page);
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await clickButton(page, 'Delete everything');
  await expect(page.getByRole('button', { name: 'Set up your shop' })).toBeVisible();
});
