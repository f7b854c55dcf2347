import { expect, type Page } from '@playwright/test';

export async function openCatalogue(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: 'Catalogue' }).click();
}

export async function openCatalogueTool(
  page: Page,
  name: 'Categories' | 'Import CSV',
): Promise<void> {
  await page.getByRole('button', { name: 'Manage' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
