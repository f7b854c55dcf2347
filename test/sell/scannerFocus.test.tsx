import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { advanceTime, pressButton, renderSignedIn } from '../support/renderApp';
import { createTestShop, type TestShop } from '../support/TestShop';
import { scanCode } from './sellSupport';

const focusField = jest.mocked(TextInput.prototype.focus);
let shop: TestShop;

beforeEach(async () => {
  shop = await createTestShop();
  await renderSignedIn(shop);
  focusField.mockClear();
});

function showSoftKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
}

async function finishSale() {
  await pressButton('Cash');
  await pressButton(/^Take/);
  await pressButton('New sale');
  await advanceTime(shop, 1_000);
}

test('focuses the search field for the next sale after a scan', async () => {
  await scanCode('1002');

  await finishSale();

  expect(focusField).toHaveBeenCalledTimes(1);
});

test('leaves the field unfocused after a sale without a scan', async () => {
  await pressButton(/^Espresso/);

  await finishSale();

  expect(focusField).not.toHaveBeenCalled();
});

test('leaves the field unfocused after a SKU typed on the soft keyboard', async () => {
  showSoftKeyboard();
  await scanCode('1002');

  await finishSale();

  expect(focusField).not.toHaveBeenCalled();
});

test('stops focusing the field once the soft keyboard returns', async () => {
  await scanCode('1002');
  showSoftKeyboard();

  await finishSale();

  expect(focusField).not.toHaveBeenCalled();
});
