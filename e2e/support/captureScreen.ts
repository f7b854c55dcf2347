import type { Page } from '@playwright/test';

import { emulateDevice, type Device } from './emulateDevice';
import { VIEWPORTS } from './viewports';

/** Longer than any of the app's transitions, which run in JavaScript where Playwright cannot end them. */
const TRANSITION_DURATION_MS = 400;

const LARGE_TEXT_DEVICES: Record<string, Device> = {
  'large-text': { viewport: VIEWPORTS.phone, insets: { top: 47, bottom: 34 }, fontScale: 1.3 },
  'small-large-text': { viewport: VIEWPORTS.small, insets: { top: 20, bottom: 0 }, fontScale: 1.3 },
};

export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
}

/**
 * Also writes `name`-light, -small, -tablet, -large-text and -small-large-text. The shop's appearance
 * must follow the system.
 */
export async function captureScreenVariants(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);

  await page.emulateMedia({ colorScheme: 'light' });
  await captureScreen(page, `${name}-light`);
  await page.emulateMedia({ colorScheme: 'dark' });

  for (const size of ['small', 'tablet'] as const) {
    await page.setViewportSize(VIEWPORTS[size]);
    await captureScreen(page, `${name}-${size}`);
  }
  for (const [suffix, device] of Object.entries(LARGE_TEXT_DEVICES))
    await emulateDevice(page, device, () => captureScreen(page, `${name}-${suffix}`));
  await page.setViewportSize(VIEWPORTS.phone);
}
