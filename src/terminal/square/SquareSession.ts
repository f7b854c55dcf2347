import { Mutex } from 'async-mutex';

import { DAY_MS, HOUR_MS } from '../../domain/timestamp';
import type { SecureStorage } from '../../platform/interfaces';
import type { TerminalResult } from '../TerminalService';
import { CredentialStore, type Credentials } from './CredentialStore';
import { createRejection, mapResult } from './squareErrors';
import {
  sendHttpRequest,
  type HttpDependencies,
  type SquareClient,
  type SquareRequest,
} from './squareHttp';
import { tokenResponseSchema } from './squareSchemas';

/** Square advises a weekly refresh. An access token lasts 30 days. */
const REFRESH_AGE_MS = 7 * DAY_MS;
const EARLY_REFRESH_INTERVAL_MS = HOUR_MS;
/** The second attempt can use a token that another call obtained and that has since expired. */
const MAX_ATTEMPT_COUNT = 3;
const WITHDRAWN_MESSAGE = 'This was stopped before it was sent.';

type TokenGrant =
  | { grant_type: 'authorization_code'; code: string; code_verifier: string; redirect_uri: string }
  | { grant_type: 'refresh_token'; refresh_token: string };

/** Owns the account's tokens, and adds the access token to requests. */
export class SquareSession implements SquareClient {
  private readonly store: CredentialStore;
  /** Stops a refresh from overwriting an unlink or a newer link. */
  private readonly storeMutex = new Mutex();
  private refreshInFlight: Promise<TerminalResult<Credentials>> | null = null;
  private nextEarlyRefreshAtMs = -Infinity;

  constructor(private readonly dependencies: HttpDependencies & { secureStorage: SecureStorage }) {
    this.store = new CredentialStore(dependencies.secureStorage);
  }

  async sendRequest<Value>(request: SquareRequest<Value>): Promise<TerminalResult<Value>> {
    const loaded = await this.storeMutex.runExclusive(() => this.store.loadCredentials());
    if (!loaded.ok) return loaded;
    let credentials = await this.refreshEarlyIfDue(loaded.value);

    for (let attemptCount = 1; ; attemptCount += 1) {
      if (request.canSend?.() === false) return createRejection('refused', WITHDRAWN_MESSAGE);
      const result = await sendHttpRequest(this.dependencies, request, credentials.accessToken);
      const isTokenRejected = !result.ok && result.error.code === 'unauthorised';
      if (!isTokenRejected || attemptCount === MAX_ATTEMPT_COUNT) return result;

      // Square rejected the request before acting on it, so a repeat is safe.
      const refreshed = await this.refreshCredentials(credentials);
      if (!refreshed.ok) return refreshed;
      if (refreshed.value.merchantId !== credentials.merchantId) {
        return createRejection('different_account');
      }
      credentials = refreshed.value;
    }
  }

  async obtainCredentials(grant: TokenGrant): Promise<TerminalResult<Credentials>> {
    const { configuration, clock } = this.dependencies;
    const body = { client_id: configuration.applicationId, ...grant };
    const result = await sendHttpRequest(
      this.dependencies,
      { method: 'POST', path: '/oauth2/token', body, schema: tokenResponseSchema },
      null,
    );
    return mapResult(result, (tokens) => ({
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
      merchantId: tokens.merchant_id,
      obtainedAtMs: clock.getEpochMs(),
    }));
  }

  /** Null deletes the stored credentials. */
  replaceCredentials(credentials: Credentials | null): Promise<TerminalResult<null>> {
    return this.storeMutex.runExclusive(() => this.store.saveCredentials(credentials));
  }

  /** A failure is ignored: the current access token stays in use until Square rejects it. */
  private async refreshEarlyIfDue(credentials: Credentials): Promise<Credentials> {
    const { clock } = this.dependencies;
    // The age is negative when the device's clock has been set back.
    const ageMs = Math.abs(clock.getEpochMs() - credentials.obtainedAtMs);
    if (ageMs < REFRESH_AGE_MS || clock.getMonotonicMs() < this.nextEarlyRefreshAtMs) {
      return credentials;
    }
    this.nextEarlyRefreshAtMs = clock.getMonotonicMs() + EARLY_REFRESH_INTERVAL_MS;
    const refreshed = await this.refreshCredentials(credentials);
    return refreshed.ok ? refreshed.value : credentials;
  }

  /** A refresh token is single-use, so concurrent callers share one request. */
  private refreshCredentials(stale: Credentials): Promise<TerminalResult<Credentials>> {
    this.refreshInFlight ??= this.storeMutex
      .runExclusive(() => this.exchangeRefreshToken(stale))
      .finally(() => {
        this.refreshInFlight = null;
      });
    return this.refreshInFlight;
  }

  private async exchangeRefreshToken(stale: Credentials): Promise<TerminalResult<Credentials>> {
    const current = await this.store.loadCredentials();
    if (!current.ok || current.value.accessToken !== stale.accessToken) return current;

    const result = await this.obtainCredentials({
      grant_type: 'refresh_token',
      refresh_token: current.value.refreshToken,
    });
    if (result.ok) {
      await this.store.rotateCredentials(result.value);
      return result;
    }
    // Square does not document its error for a spent refresh token, so any refusal counts.
    return result.error.kind === 'rejected' ? createRejection('unauthorised') : result;
  }
}
