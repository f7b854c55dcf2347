import { createHash, randomBytes, randomUUID } from 'node:crypto';

import type { CryptoProvider } from '../../src/platform/interfaces';

/** jest-expo's crypto mock returns the same digest for every input, so every PIN would match. */
export const nodeCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  hashSha256: async (text) => createHash('sha256').update(text, 'utf8').digest('hex'),
};
