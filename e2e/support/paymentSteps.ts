import { expect, type Page } from '@playwright/test';

import type { CheckoutOutcome } from '../../dev/terminal/fakeState';

export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function expectHeading(page: Page, name: string): Promise<void> {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible({ timeout: 15_000 });
}

/** Sets the simulated terminal's next outcome and presses `buttonName`. */
export async function chargeCard(
  page: Page,
  outcome: CheckoutOutcome,
  buttonName: string | RegExp = /^Charge/,
): Promise<void> {
  await page.evaluate((nextOutcome) => tillwayDev.terminal.setNextOutcome(nextOutcome), outcome);
  await clickButton(page, buttonName);
}
