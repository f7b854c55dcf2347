import { emulateDevice } from './support/emulateDevice';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/paymentSteps';
import { signIn } from './support/signIn';
import { VIEWPORTS } from './support/viewports';

const KEYBOARD_HEIGHT = 336;
const SMALL_PHONE_WITH_LARGE_TEXT = {
  viewport: VIEWPORTS.small,
  insets: { top: 20, bottom: 0 },
  fontScale: 1.3,
};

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

const KEYPAD_SCREENS = [
  { name: 'Cash', productCount: 3, buttonNames: [/^Espresso/, 'Cash'] },
  { name: 'Split', productCount: 3, buttonNames: [/^Espresso/, /^Current sale/, 'Split'] },
  { name: 'Custom amount', productCount: 3, buttonNames: ['Custom amount'] },
  { name: 'the empty catalogue', productCount: 0, buttonNames: [] },
];

for (const { name, productCount, buttonNames } of KEYPAD_SCREENS) {
  test(`the last keypad row of ${name} is visible on a small phone with large text`, async ({
    page,
    openApp,
  }) => {
    await openApp({ saleCount: 0, productCount });
    await signIn(page);
    for (const buttonName of buttonNames) await clickButton(page, buttonName);
    const doubleZeroKey = page.getByRole('button', { name: '00', exact: true });
    await doubleZeroKey.waitFor();

    await emulateDevice(page, SMALL_PHONE_WITH_LARGE_TEXT, () =>
      expect(doubleZeroKey).toBeInViewport({ ratio: 0.99 }),
    );
  });
}
