import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import appConfig from '../../app.json';
import { createDevicePlatform } from '../../src/platform/createDevicePlatform';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ currencyCode: 'GBP' }] }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('opens the database that installed copies already use', () => {
  createDevicePlatform();

  expect(createAsyncStorage).toHaveBeenCalledWith('tillway');
});

test("reports the app's version and the region's currency", () => {
  expect(createDevicePlatform().deviceInfo).toEqual({
    appVersion: appConfig.expo.version,
    regionCurrency: 'GBP',
  });
});

test('the clock gives a positive offset east of UTC', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);

  expect(createDevicePlatform().clock.getUtcOffsetMinutes(0)).toBe(120);
});

test('the clock fires only the timers that were not cancelled', () => {
  jest.useFakeTimers();
  const { clock } = createDevicePlatform();
  const firedNames: string[] = [];
  clock.startTimer(100, () => firedNames.push('kept'));
  const cancelTimer = clock.startTimer(100, () => firedNames.push('cancelled'));

  cancelTimer();
  jest.advanceTimersByTime(100);

  expect(firedNames).toEqual(['kept']);
});
