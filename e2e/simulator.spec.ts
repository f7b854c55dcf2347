import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';

test('the simulated terminal keeps its state across a reload', async ({
  page,
  openApp,
  reloadApp,
}) => {
  await openApp({ shop: 'fresh', isPanelVisible: true });
  await page.getByRole('button', { name: 'Simulator' }).click();
  await page.getByRole('button', { name: 'Cut the network' }).click();

  await reloadApp();

  await expect(page.getByText('Network cut')).toBeVisible();
});

test('a reset to a fresh install deletes the stored data', async ({ page, openApp }) => {
  await openApp({ shop: 'fresh' });
  await page.evaluate(() => tillwayDev.store.setMany({ marker: 'value' }));

  await page.evaluate(() => tillwayDev.reset({ shop: 'fresh' }));

  expect(await page.evaluate(() => tillwayDev.store.getMany(['marker']))).toEqual({ marker: null });
});

test('the open panel has no serious accessibility finding', async ({ page, openApp }) => {
  await openApp({ shop: 'fresh', isPanelVisible: true });

  await page.getByRole('button', { name: 'Simulator' }).click();

  await expectAccessible(page);
});
