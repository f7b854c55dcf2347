import type { Page } from '@playwright/test';

import { clickButton } from './paymentSteps';
import { pressDigits } from './signIn';

export const MANAGER_PIN = '4821';

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name }).fill(text);
}

export async function submitShop(page: Page): Promise<void> {
  await fillField(page, 'Business name', 'Corner Bakery');
  await fillField(page, 'Default tax rate', '21');
  await clickButton(page, 'Continue');
}

export async function submitManagerName(page: Page): Promise<void> {
  await fillField(page, 'Manager’s name', 'Nora Quinn');
  await clickButton(page, 'Continue');
}

export async function submitManagerPin(page: Page): Promise<void> {
  await pressDigits(page, MANAGER_PIN);
  await clickButton(page, 'Continue');
  await pressDigits(page, MANAGER_PIN);
}

export async function advanceToAccountStep(page: Page): Promise<void> {
  await clickButton(page, 'Set up your shop');
  await submitShop(page);
  await submitManagerName(page);
  await submitManagerPin(page);
  await clickButton(page, 'I’ve written it down');
}
