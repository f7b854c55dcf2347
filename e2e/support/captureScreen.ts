import type { Page } from '@playwright/test';

import { VIEWPORTS } from './viewports';

/** Longer than any of the app's transitions, which run in JavaScript where Playwright cannot end them. */
const TRANSITION_DURATION_MS = 400;

export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
}

/** Also writes `name`-light, -small and -tablet. The shop's appearance must follow the system. */
export async function captureScreenVariants(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);

  await page.emulateMedia({ colorScheme: 'light' });
  await captureScreen(page, `${name}-light`);
  await page.emulateMedia({ colorScheme: 'dark' });

  for (const size of ['small', 'tablet'] as const) {
    await page.setViewportSize(VIEWPORTS[size]);
    await captureScreen(page, `${name}-${size}`);
  }
  await page.setViewportSize(VIEWPORTS.phone);
}
