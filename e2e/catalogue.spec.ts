import { expect, test } from './support/fixtures';
import { openCatalogue, openCatalogueTool } from './support/openCatalogue';
import { signIn } from './support/signIn';

test('dragging a category stores its new position', async ({ page, openApp }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await openCatalogue(page);
  await openCatalogueTool(page, 'Categories');

  const target = (await page.getByRole('button', { name: 'Reorder Cold drinks' }).boundingBox())!;
  await page.getByRole('button', { name: 'Reorder Coffee' }).hover();
  await page.mouse.down();
  // A finger rests on the handle before it moves.
  await page.waitForTimeout(300);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Reorder Coffee, 3 of 4' })).toBeVisible();

  await page.evaluate(() => tillwayDev.restart());
  await signIn(page);
  await expect(page.getByRole('radio')).toHaveText([
    'All',
    'Bakery',
    'Cold drinks',
    'Coffee',
    'Lunch',
  ]);
});
