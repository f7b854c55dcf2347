import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from '../support/fixtures';
import { chargeCard, clickButton, expectHeading } from '../support/paymentSteps';
import { fillField, submitManagerName, submitManagerPin, submitShop } from '../support/setupSteps';
import { pressDigits, signIn } from '../support/signIn';
import { VIEWPORTS } from '../support/viewports';

test('a late approval after cash was chosen', async ({ page, openApp, captureScreenVariants }) => {
  await openApp({ saleCount: 0 });
  await signIn(page, 'tom');
  await clickButton(page, /^Espresso/);
  await chargeCard(page, { kind: 'drop_network', isHeld: true });
  await clickButton(page, 'Take cash instead');
  await clickButton(page, 'No approval shown');
  await expectHeading(page, 'Cash');
  await page.evaluate(() => {
    tillwayDev.terminal.completeCheckout();
    tillwayDev.setOnline(true);
  });
  await expect(page.getByText('The card was charged €2.20 after all')).toBeVisible();
  await expectAccessible(page);
  await captureScreenVariants('cash-card-charged');
  await clickButton(page, 'Back');
  await captureScreenVariants('sell-card-charged');
  await clickButton(page, 'Cash');
  await clickButton(page, 'Take €2.20');
  await captureScreenVariants('receipt-card-charged');
});

test('a keypad amount, and clearing after a card attempt', async ({
  page,
  openApp,
  captureScreen,
  captureScreenVariants,
}) => {
  await openApp({ saleCount: 0, productCount: 0 });
  await signIn(page);
  await pressDigits(page, '480');
  await clickButton(page, 'Add to sale');
  await pressDigits(page, '300');
  await captureScreenVariants('sell-keypad-amount');
  await clickButton(page, 'Add to sale');
  await chargeCard(page, { kind: 'buyer_cancels' });
  await expectHeading(page, 'Cancelled on the terminal');
  await page.evaluate(() => tillwayDev.restart());
  await signIn(page);
  await clickButton(page, /^Current sale/);
  await clickButton(page, 'Clear');
  await captureScreen('cart-clear-after-card');
});

test('a replaced recovery code', async ({ page, openApp, captureScreen }) => {
  await openApp({ shop: 'fresh' });
  await clickButton(page, 'Set up your shop');
  await submitShop(page);
  await submitManagerName(page);
  await submitManagerPin(page);
  await expect(page.getByRole('button', { name: 'I’ve written it down' })).toBeVisible();
  await page.evaluate(() => tillwayDev.restart());
  await expect(page.getByText('This is a new code')).toBeVisible();
  await captureScreen('setup-recovery-code-replaced');
  await page.setViewportSize(VIEWPORTS.small);
  await captureScreen('setup-recovery-code-replaced-small');
});

test('the terminal editor', async ({ page, openApp, captureScreen }) => {
  await openApp({ saleCount: 0 });
  await signIn(page);
  await clickButton(page, 'Menu');
  await clickButton(page, /^Settings/);
  await clickButton(page, /^Terminals/);
  await clickButton(page, /^Front counter/);
  await fillField(page, 'Terminal name', 'Terrace');
  await clickButton(page, 'Save');
  await captureScreen('terminals-duplicate-name');
  await clickButton(page, 'Unpair terminal');
  await captureScreen('terminals-unpair-default');
});
