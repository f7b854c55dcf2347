import type { Page } from '@playwright/test';

import type { FakeSettings } from '../../dev/terminal/fakeState';
import { captureScreen } from '../support/captureScreen';
import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/paymentSteps';
import {
  advanceToAccountStep,
  fillField,
  submitManagerName,
  submitManagerPin,
  submitShop,
} from '../support/setupSteps';
import { VIEWPORTS } from '../support/viewports';

/** Setup has no light variant, because a new shop is always dark. */
async function captureSizes(page: Page, name: string) {
  await captureScreen(page, name);
  await expectAccessible(page);
  for (const size of ['small', 'tablet'] as const) {
    await page.setViewportSize(VIEWPORTS[size]);
    await captureScreen(page, `${name}-${size}`);
  }
  await page.setViewportSize(VIEWPORTS.phone);
}

function configureProvider(page: Page, settings: Partial<FakeSettings>) {
  return page.evaluate((changes) => tillwayDev.terminal.configure(changes), settings);
}

test('shop and manager', async ({ page, openApp }) => {
  await openApp({ shop: 'fresh' });
  await captureSizes(page, 'setup-welcome');
  await clickButton(page, 'Set up your shop');
  await captureSizes(page, 'setup-shop');
  await clickButton(page, 'Continue');
  await captureScreen(page, 'setup-shop-errors');

  await clickButton(page, /^Currency/);
  await captureScreen(page, 'setup-currency');
  await page.getByPlaceholder('Search currency or country').fill('doubloon');
  await captureScreen(page, 'setup-currency-no-results');
  await clickButton(page, 'Close');

  await submitShop(page);
  await captureScreen(page, 'setup-manager');
  await submitManagerName(page);
  await captureSizes(page, 'setup-pin');
  await submitManagerPin(page);
  await captureSizes(page, 'setup-recovery-code');
});

test('an unfinished Setup', async ({ page, openApp }) => {
  await openApp({ shop: 'fresh' });
  await clickButton(page, 'Set up your shop');
  await submitShop(page);
  await expect(page.getByText('Who’s in charge?')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await captureScreen(page, 'setup-welcome-unfinished');
  await clickButton(page, 'Restore from a backup');
  await captureScreen(page, 'setup-welcome-discard');
});

test('linking', async ({ page, openApp }) => {
  await openApp({ shop: 'fresh' });
  await advanceToAccountStep(page);
  await captureSizes(page, 'setup-link');

  await page.evaluate(() => tillwayDev.setOnline(false));
  await captureScreen(page, 'setup-link-offline');
  await page.evaluate(() => tillwayDev.setOnline(true));

  await configureProvider(page, { isAuthorisationCancelled: true });
  await clickButton(page, 'Link terminal account');
  await captureScreen(page, 'setup-link-cancelled');

  await configureProvider(page, { isAuthorisationCancelled: false, locationNames: [] });
  await clickButton(page, 'Link terminal account');
  await captureScreen(page, 'setup-link-no-location');

  await configureProvider(page, {
    currency: 'GBP',
    locationNames: ['High Street', 'Market stall'],
  });
  await clickButton(page, 'Check again');
  await captureSizes(page, 'setup-link-currency');

  await clickButton(page, 'Change my shop to GBP');
  await page.getByRole('radio', { name: 'Market stall' }).click();
  await captureScreen(page, 'setup-link-location');
  await clickButton(page, 'Use this location');
  await expect(page.getByText('Waiting for terminal')).toBeVisible();
  await clickButton(page, 'Back');
  await captureScreen(page, 'setup-link-done');

  await configureProvider(page, { isConfigured: false });
  await page.evaluate(() => tillwayDev.restart());
  await expect(page.getByText('We couldn’t get a code')).toBeVisible();
  await captureScreen(page, 'setup-pair-error');
  await clickButton(page, 'Back');
  await captureScreen(page, 'setup-link-not-configured');
});

test('pairing', async ({ page, openApp }) => {
  await openApp({ shop: 'fresh' });
  await configureProvider(page, { pairingMode: 'hold' });
  await advanceToAccountStep(page);
  await clickButton(page, 'Link terminal account');
  await captureSizes(page, 'setup-pair');

  await page.evaluate(() => tillwayDev.setOnline(false));
  await expect(page.getByText('Still trying to check this code')).toBeVisible();
  await captureScreen(page, 'setup-pair-offline');
  await page.evaluate(() => tillwayDev.setOnline(true));

  await page.evaluate(() => tillwayDev.advanceClock(6 * 60_000));
  await captureScreen(page, 'setup-pair-expired');
  await clickButton(page, 'New code');
  await configureProvider(page, { pairingMode: 'auto_pair' });
  await fillField(page, 'Terminal name', 'Front counter');
  await captureSizes(page, 'setup-pair-done');
});
