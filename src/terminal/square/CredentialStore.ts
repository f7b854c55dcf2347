import { z } from 'zod';

import { parseJson } from '../../domain/json';
import type { SecureStorage } from '../../platform/interfaces';
import type { TerminalResult } from '../TerminalService';
import { createRejection, type Failure } from './squareErrors';

const STORAGE_KEY = 'square.credentials';

const credentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  merchantId: z.string(),
  obtainedAtMs: z.number(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

function createStorageFailure(): Failure {
  return createRejection(
    'refused',
    'Tillway could not reach this phone’s secure storage. Unlock the phone and try again.',
  );
}

/** Holds both tokens in one secure-store value. The caller serialises access. */
export class CredentialStore {
  /** Undefined until the stored value has been read. */
  private credentials: Credentials | null | undefined;
  private hasUnsavedRotation = false;

  constructor(private readonly secureStorage: SecureStorage) {}

  async loadCredentials(): Promise<TerminalResult<Credentials>> {
    if (this.credentials === undefined) {
      try {
        const text = await this.secureStorage.getItem(STORAGE_KEY);
        this.credentials = credentialsSchema.safeParse(parseJson(text ?? '')).data ?? null;
      } catch {
        return createStorageFailure();
      }
    }
    if (this.credentials === null) return createRejection('unauthorised');
    if (this.hasUnsavedRotation) await this.saveCredentials(this.credentials);
    return { ok: true, value: this.credentials };
  }

  /** Keeps the previous credentials when the write fails. */
  async saveCredentials(credentials: Credentials | null): Promise<TerminalResult<null>> {
    try {
      if (credentials) await this.secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
      else await this.secureStorage.removeItem(STORAGE_KEY);
    } catch {
      return createStorageFailure();
    }
    this.credentials = credentials;
    this.hasUnsavedRotation = false;
    return { ok: true, value: null };
  }

  /**
   * The previous refresh token is spent, so the new one is kept in memory when the write fails.
   * Each later load repeats the write.
   */
  async rotateCredentials(credentials: Credentials): Promise<void> {
    this.credentials = credentials;
    this.hasUnsavedRotation = true;
    await this.saveCredentials(credentials);
  }
}
