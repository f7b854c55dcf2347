import { digestStringAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import { expoCrypto } from '../../src/platform/expoCrypto';
import { expoSecureStorage } from '../../src/platform/expoSecureStorage';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  digestStringAsync: jest.fn(),
  getRandomValues: (bytes: Uint8Array) => bytes.fill(7),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}));

test('stores a secret so that it cannot move to another device', async () => {
  await expoSecureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'this device only',
  });
});

test('hashes with SHA-256 in the default hexadecimal encoding', async () => {
  await expoCrypto.hashSha256('1234');

  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', '1234');
});

test('takes random bytes from the source that has no insecure fallback', () => {
  expect([...expoCrypto.getRandomBytes(3)]).toEqual([7, 7, 7]);
});
