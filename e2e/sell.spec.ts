import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

const MAX_MOUNTED_TILE_COUNT = 100;

test('a grid of 10,000 products stays virtualised while it is hidden', async ({
  page,
  openApp,
}) => {
  await openApp({ saleCount: 0, productCount: 10_000 });
  await signIn(page);
  await page.getByRole('button', { name: 'Espresso, €2.20' }).click();
  await page.getByRole('button', { name: 'Charge €2.20' }).click();
  await page.getByRole('button', { name: 'New sale' }).click();

  await expect(page.getByRole('button', { name: 'Espresso, €2.20' })).toBeVisible();
  expect(await page.getByLabel(/, €\d/).count()).toBeLessThan(MAX_MOUNTED_TILE_COUNT);
});

test('a scanner adds to the next sale without a tap on the search field', async ({
  page,
  openApp,
}) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await page.getByRole('searchbox').click();
  await page.keyboard.type('1002\n');
  await page.getByRole('button', { name: 'Cash' }).click();
  await page.getByRole('button', { name: 'Take €3.40' }).click();
  await page.getByRole('button', { name: 'New sale' }).click();

  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('1001\n');

  await expect(page.getByRole('button', { name: 'Charge €2.20' })).toBeVisible();
});
