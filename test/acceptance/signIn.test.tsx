import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_RECOVERY_CODE } from '../../dev/sampleShop/sampleRecords';
import { MINUTE_MS } from '../../src/domain/timestamp';
import {
  advanceTime,
  pressButton,
  pressDigits,
  queryButton,
  renderApp,
  renderSignedIn,
  signIn,
} from '../support/renderApp';
import { createTestShop } from '../support/TestShop';

test('five wrong PINs lock the pad for 60 seconds', async () => {
  const shop = await createTestShop();
  await renderApp(shop);
  for (let index = 0; index < 5; index += 1) {
    await pressDigits('0000');
    await advanceTime(shop, 0);
  }
  expect(screen.getByText('Try again in 60 seconds.')).toBeOnTheScreen();

  await advanceTime(shop, 59_000);
  expect(screen.getByText('Try again in 1 second.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

  await advanceTime(shop, 1_000);
  await signIn(shop, 'maya');
  expect(queryButton('Menu')).toBeOnTheScreen();
});

test('a disabled person is not offered at sign-in', async () => {
  const shop = await createTestShop();
  await shop.services.staff.setActive('tom', false);
  await renderApp(shop);
  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.queryByText('Tom')).toBeNull();
});

test('a manager replaces a forgotten PIN with the recovery code', async () => {
  const shop = await createTestShop();
  await renderApp(shop);
  await pressButton('Forgot PIN?');
  await pressDigits(SAMPLE_RECOVERY_CODE);
  await pressDigits('8642');
  await pressButton('Continue');
  await pressDigits('8642');
  expect(await screen.findByText(/^\d{4} \d{4} \d{4}$/)).toBeOnTheScreen();

  await pressButton('I’ve written it down');
  await pressDigits('8642');
  expect(await screen.findByRole('button', { name: 'Menu' })).toBeOnTheScreen();
});

test('a new PIN must be entered the same way twice', async () => {
  await renderApp(await createTestShop());
  await pressButton('Forgot PIN?');
  await pressDigits(`${SAMPLE_RECOVERY_CODE}8642`);
  await pressButton('Continue');
  await pressDigits('8643');
  expect(screen.getByText('Those PINs didn’t match. Start again.')).toBeOnTheScreen();
});

test('the idle lock returns to PIN Login with the same person selected', async () => {
  const shop = await createTestShop();
  await renderSignedIn(shop, 'tom');
  await advanceTime(shop, 5 * MINUTE_MS);
  expect(screen.getByRole('radio', { name: /Tom/ })).toBeChecked();
});

test.each([
  ['typing', () => fireEvent.changeText(screen.getByRole('searchbox'), 'tea')],
  ['a press', () => fireEvent.press(screen.getByRole('button', { name: 'Menu' }))],
  [
    'a touch outside any control',
    () => fireEvent(screen.getByText('Sell'), 'startShouldSetResponderCapture'),
  ],
])('%s postpones the idle lock', async (_description, performInput) => {
  const shop = await createTestShop();
  await renderSignedIn(shop);
  await advanceTime(shop, 4 * MINUTE_MS);
  performInput();
  await advanceTime(shop, 4 * MINUTE_MS);
  expect(screen.queryByText('Enter your PIN')).toBeNull();
  await advanceTime(shop, MINUTE_MS);
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});
