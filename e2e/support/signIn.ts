import { expect, type Page } from '@playwright/test';

import { SAMPLE_STAFF } from '../../dev/sampleShop/sampleRecords';
import { getFirstName } from '../../src/domain/text';

export async function pressDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) await page.getByRole('button', { name: digit, exact: true }).click();
}

/** Resolves once the PIN is accepted and PIN Login has closed. */
export async function signIn(
  page: Page,
  staffId: (typeof SAMPLE_STAFF)[number]['id'] = 'maya',
): Promise<void> {
  const { name, pin } = SAMPLE_STAFF.find(({ id }) => id === staffId)!;
  await page.getByRole('radio', { name: getFirstName(name) }).click();
  await pressDigits(page, pin);
  await expect(page.getByRole('radiogroup', { name: 'Who’s at the till?' })).toBeHidden();
}
