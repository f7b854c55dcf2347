import { expect, test } from './support/fixtures';
import { clickButton } from './support/paymentSteps';
import { signIn } from './support/signIn';
import { VIEWPORTS } from './support/viewports';

const KEYBOARD_HEIGHT = 336;

test('the focused field stays in view when a keyboard takes part of the window', async ({
  page,
  openApp,
}) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await clickButton(page, 'Menu');
  await clickButton(page, 'Close shift');
  const field = page.getByRole('textbox', { name: 'Counted cash' });
  await field.click();

  await page.setViewportSize({
    ...VIEWPORTS.phone,
    height: VIEWPORTS.phone.height - KEYBOARD_HEIGHT,
  });

  await expect(field).toBeInViewport({ ratio: 1 });
});
