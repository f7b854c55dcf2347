import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import appConfig from '../../app.json';
import { expoAuthBrowser } from '../../src/platform/expoAuthBrowser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

function openSession(result: object) {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result as WebBrowserAuthSessionResult);
  return expoAuthBrowser.openAuthSession('https://provider.example/authorize');
}

test('returns the callback URL', async () => {
  const url = 'tillway://oauth?code=abc';

  expect(await openSession({ type: 'success', url })).toBe(url);
});

test.each(['cancel', 'dismiss', 'locked'])('returns null for the result "%s"', async (type) => {
  expect(await openSession({ type })).toBeNull();
});

test('waits for a callback with the scheme that the app registers', async () => {
  await openSession({ type: 'cancel' });

  const callbackUrl = jest.mocked(openAuthSessionAsync).mock.lastCall?.[1];
  expect(callbackUrl?.split('://')[0]).toBe(appConfig.expo.scheme);
});
