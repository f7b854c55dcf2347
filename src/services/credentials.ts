import type { Credential } from '../domain/staff';
import type { CryptoProvider } from '../platform/interfaces';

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
