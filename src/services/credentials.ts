import { RECOVERY_CODE_LENGTH } from '../domain/pinPolicy';
import type { Credential } from '../domain/staff';
import type { CryptoProvider } from '../platform/interfaces';

/** The largest multiple of 10 that fits in a byte. Bytes from here up would favour digits 0 to 5. */
const UNBIASED_BYTE_LIMIT = 250;

export function createRecoveryCode(crypto: CryptoProvider): string {
  let code = '';
  while (code.length < RECOVERY_CODE_LENGTH) {
    for (const byte of crypto.getRandomBytes(RECOVERY_CODE_LENGTH - code.length)) {
      if (byte < UNBIASED_BYTE_LIMIT) code += String(byte % 10);
    }
  }
  return code;
}

export async function createCredential(
  crypto: CryptoProvider,
  secret: string,
): Promise<Credential> {
  const pinSalt = crypto.createUuid();
  const pinHash = await hashSecret(crypto, pinSalt, secret);
  return { pinHash, pinSalt, pinLength: secret.length, failedTries: 0, lockedUntil: null };
}

export async function isSecretCorrect(
  crypto: CryptoProvider,
  credential: Credential,
  secret: string,
): Promise<boolean> {
  return credential.pinHash === (await hashSecret(crypto, credential.pinSalt, secret));
}

function hashSecret(crypto: CryptoProvider, salt: string, secret: string): Promise<string> {
  return crypto.hashSha256(`${salt}:${secret}`);
}
