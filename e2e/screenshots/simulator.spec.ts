import { test } from '../support/fixtures';

test('the simulator panel', async ({ page, openApp, captureScreenVariants }) => {
  await openApp({ isPanelVisible: true });
  await page.getByRole('button', { name: 'Simulator' }).click();
  await captureScreenVariants('simulator');
});
