import { expectAccessible } from './support/expectAccessible';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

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

test('tiles keep their width beside the side panel', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await openApp({ saleCount: 0, isPanelVisible: true });

  await signIn(page);

  const tile = page.getByRole('button', { name: 'Espresso, €2.20' });
  await expect.poll(async () => (await tile.boundingBox())?.width).toBeGreaterThan(150);
});
