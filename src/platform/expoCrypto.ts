import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import type { CryptoProvider } from './interfaces';

export const expoCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  // Unlike expo-crypto's `getRandomBytes`, this uses the secure generator in debug builds too.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
