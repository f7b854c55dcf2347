import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import {
  advanceTime,
  fillField,
  pressButton,
  pressDigits,
  renderApp,
  renderSignedIn,
} from '../support/renderApp';
import { createTestShop, type TestShop } from '../support/TestShop';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const TRUNCATED_JSON = '[{"id":"ma';

let shop: TestShop;
let storedValues: Map<string, string>;

beforeEach(async () => {
  shop = await createTestShop();
  storedValues = shop.platform.keyValueStore.values;
  jest.mocked(SplashScreen.hide).mockClear();
});

afterEach(() => jest.restoreAllMocks());

/** Suspends the store's reads until the returned function is called. */
function suspendReads() {
  const store = shop.platform.keyValueStore;
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  const spy = jest.spyOn(store, 'getMany').mockImplementation(async (keys) => {
    await resumed;
    return store.getMany(keys);
  });
  return async () => {
    spy.mockRestore();
    await act(async () => resume());
    await advanceTime(shop, 0);
  };
}

test('the splash screen stays until the shop has loaded', async () => {
  const resumeReads = suspendReads();
  await renderApp(shop);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await resumeReads();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a render error offers a way back to the same sale', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await shop.addAmount(1234);
  Object.defineProperty(shop.dependencies.deviceInfo, 'appVersion', {
    get() {
      throw new Error('Injected render error.');
    },
  });
  await renderSignedIn(shop);
  for (const name of ['Menu', /^Help/, /About Tillway/]) await pressButton(name);
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  await pressButton('Back to the sale');
  expect(await screen.findByRole('button', { name: 'Charge €12.34' })).toBeOnTheScreen();
});

test('a read failure at start-up can be retried', async () => {
  shop.platform.keyValueStore.shouldFailReads = true;
  await renderApp(shop);
  expect(screen.getByText(/Couldn’t read this device’s storage/)).toBeOnTheScreen();

  shop.platform.keyValueStore.shouldFailReads = false;
  await pressButton('Try again');
  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

test('a shop from a newer version is not offered for erasing', async () => {
  storedValues.set('manifest', '{"storageVersion":999}');
  await renderApp(shop);
  expect(screen.getByText(/newer version/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Erase/ })).toBeNull();
});

test('a truncated staff list is reported and nothing is overwritten', async () => {
  storedValues.set('staff', TRUNCATED_JSON);
  const expectedValues = new Map(storedValues);
  await renderApp(shop);
  await pressButton('Try again');
  expect(await screen.findByText(/The staff list on this device can’t be read/)).toBeOnTheScreen();
  expect(storedValues).toEqual(expectedValues);
});

test('an unreadable shop is erased only after the typed confirmation', async () => {
  storedValues.set('staff', TRUNCATED_JSON);
  await renderApp(shop);
  await pressButton('Erase and restore a backup');
  await pressButton('Erase everything');
  expect(storedValues.get('staff')).toBe(TRUNCATED_JSON);

  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Erase everything');
  expect(await screen.findByRole('button', { name: 'Restore from a backup' })).toBeOnTheScreen();
});

test('a truncated catalogue is reported and kept while selling continues', async () => {
  storedValues.set('products/0', TRUNCATED_JSON);
  await renderSignedIn(shop);
  expect(screen.getByText(/Can’t read part of the catalogue/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Menu' })).toBeOnTheScreen();
  expect(storedValues.get('products/0')).toBe(TRUNCATED_JSON);
});

test('a dismissed write warning returns with the next outage', async () => {
  async function recordFailedSignIn(shouldFailWrites: boolean) {
    shop.platform.keyValueStore.shouldFailWrites = shouldFailWrites;
    await pressDigits('0000');
    await advanceTime(shop, 0);
  }
  await renderApp(shop);
  await recordFailedSignIn(true);
  await pressButton('Dismiss warning');
  expect(screen.queryByText('This device isn’t saving')).toBeNull();

  await recordFailedSignIn(false);
  await recordFailedSignIn(true);
  expect(screen.getByText('This device isn’t saving')).toBeOnTheScreen();
});

test('progress is shown while derived data is rebuilt', async () => {
  await shop.sellByCash(500);
  const manifest = JSON.parse(storedValues.get('manifest')!) as object;
  storedValues.set('manifest', JSON.stringify({ ...manifest, derivedDataVersion: null }));
  const store = shop.platform.keyValueStore;
  const setMany = store.setMany.bind(store);
  let resumeReads = () => Promise.resolve();
  // The rebuild's first write precedes its first progress report.
  jest.spyOn(store, 'setMany').mockImplementationOnce((entries) => {
    resumeReads = suspendReads();
    return setMany(entries);
  });
  await renderApp(shop);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await resumeReads();
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});
