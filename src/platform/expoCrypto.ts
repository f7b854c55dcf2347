import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import type { CryptoProvider } from './interfaces';

export const expoCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  // expo-crypto's own `getRandomBytes` can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
