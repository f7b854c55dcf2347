import { createHash } from 'node:crypto';

import type { SquareConfiguration } from '../../../src/terminal/square/squareConfiguration';
import { DAY_MS, MINUTE_MS, type MockState } from './MockState';
import { createErrorResponse, createOkResponse, type MockResponse } from './protocol';

export const MERCHANT_ID = 'MERCHANT_MAIN';
/** Every token starts with this prefix, so that a test can search any output for a leak. */
export const TOKEN_PREFIX = 'mock-token-';

interface Grant {
  merchantId: string;
  scopes: string[];
  isRevoked: boolean;
}

interface Token {
  grant: Grant;
  expiresAtMs: number;
}

export interface TokenRequestBody {
  client_id: string;
  client_secret?: string;
  grant_type: string;
  code?: string;
  code_verifier?: string;
  redirect_uri?: string;
  refresh_token?: string;
}

function createAuthenticationError(status: number, code: string): MockResponse {
  return createErrorResponse(status, code, { category: 'AUTHENTICATION_ERROR' });
}

export class MockOAuth {
  /** What the seller does on the authorisation page. */
  sellerAction: 'approve' | 'deny' | 'close_browser' = 'approve';
  signedInMerchantId = MERCHANT_ID;
  withheldScopes: string[] = [];
  tokenErrorFormat: 'v2' | 'v1' = 'v2';

  private readonly grants: Grant[] = [];
  private readonly codes = new Map<string, Token & { challenge: string | null }>();
  private readonly accessTokens = new Map<string, Token>();
  private readonly refreshTokens = new Map<string, Token & { accessToken: string }>();

  constructor(
    private readonly state: MockState,
    private readonly configuration: SquareConfiguration,
  ) {}

  /** Plays the authorisation page and the redirect page. Returns the app's callback URL. */
  visitAuthorisationPage(url: string): string | null {
    const { pathname, searchParams } = new URL(url);
    const isRegistered =
      pathname === '/oauth2/authorize' &&
      searchParams.get('client_id') === this.configuration.applicationId &&
      searchParams.get('redirect_uri') === this.configuration.redirectUrl;
    if (!isRegistered || this.sellerAction === 'close_browser') return null;

    const callbackUrl = `tillway://oauth/callback?state=${searchParams.get('state')}`;
    if (this.sellerAction === 'deny') {
      return `${callbackUrl}&error=access_denied&error_description=user_denied`;
    }
    const requestedScopes = searchParams.get('scope')?.split(' ') ?? [];
    const scopes = requestedScopes.filter((scope) => !this.withheldScopes.includes(scope));
    const grant = { merchantId: this.signedInMerchantId, scopes, isRevoked: false };
    const code = this.state.createId('mock-code-');
    this.grants.push(grant);
    this.codes.set(code, {
      grant,
      challenge: searchParams.get('code_challenge'),
      expiresAtMs: this.state.getNowMs() + 5 * MINUTE_MS,
    });
    return `${callbackUrl}&response_type=code&code=${code}`;
  }

  /** Refresh tokens stay valid. */
  expireAccessTokens(): void {
    for (const token of this.accessTokens.values()) token.expiresAtMs = this.state.getNowMs();
  }

  /** Ends every existing authorisation, as disconnecting the app in the Square Dashboard does. */
  revokeAuthorisations(): void {
    for (const grant of this.grants) grant.isRevoked = true;
  }

  obtainToken(body: TokenRequestBody): MockResponse {
    const isPublicClient =
      body.client_id === this.configuration.applicationId && !body.client_secret;
    const grant =
      isPublicClient &&
      (body.grant_type === 'refresh_token' ? this.redeemRefreshToken(body) : this.redeemCode(body));
    if (grant && !grant.isRevoked) return this.issueTokens(grant);
    if (this.tokenErrorFormat === 'v2') return createAuthenticationError(401, 'UNAUTHORIZED');
    return { status: 401, body: { type: 'service.not_authorized', message: 'Not Authorized' } };
  }

  authenticate(header: string | undefined, scope: string): { merchantId: string } | MockResponse {
    const token = this.accessTokens.get(header?.match(/^Bearer (.+)$/)?.[1] ?? '');
    if (!token) return createAuthenticationError(401, 'UNAUTHORIZED');
    if (token.grant.isRevoked) return createAuthenticationError(401, 'ACCESS_TOKEN_REVOKED');
    if (this.isExpired(token)) return createAuthenticationError(401, 'ACCESS_TOKEN_EXPIRED');
    if (!token.grant.scopes.includes(scope)) {
      return createAuthenticationError(403, 'INSUFFICIENT_SCOPES');
    }
    return { merchantId: token.grant.merchantId };
  }

  private isExpired(token: Token): boolean {
    return this.state.getNowMs() >= token.expiresAtMs;
  }

  private redeemCode({
    code = '',
    code_verifier = '',
    redirect_uri,
  }: TokenRequestBody): Grant | null {
    const issued = this.codes.get(code);
    this.codes.delete(code);
    if (!issued || this.isExpired(issued)) return null;
    const isValid =
      /^[\w.~-]{43,128}$/.test(code_verifier) &&
      createHash('sha256').update(code_verifier).digest('base64url') === issued.challenge &&
      redirect_uri === this.configuration.redirectUrl;
    return isValid ? issued.grant : null;
  }

  private redeemRefreshToken({ refresh_token = '' }: TokenRequestBody): Grant | null {
    const token = this.refreshTokens.get(refresh_token);
    this.refreshTokens.delete(refresh_token);
    if (!token || this.isExpired(token)) return null;
    if (this.state.behaviours.previousAccessToken === 'invalid') {
      this.accessTokens.delete(token.accessToken);
    }
    return token.grant;
  }

  private issueTokens(grant: Grant): MockResponse {
    const nowMs = this.state.getNowMs();
    const accessToken = this.state.createId(`${TOKEN_PREFIX}access-`);
    const refreshToken = this.state.createId(`${TOKEN_PREFIX}refresh-`);
    this.accessTokens.set(accessToken, { grant, expiresAtMs: nowMs + 30 * DAY_MS });
    this.refreshTokens.set(refreshToken, { grant, accessToken, expiresAtMs: nowMs + 90 * DAY_MS });
    return createOkResponse({
      access_token: accessToken,
      token_type: 'bearer',
      expires_at: this.state.getTimestamp(30 * DAY_MS),
      merchant_id: grant.merchantId,
      refresh_token: refreshToken,
      refresh_token_expires_at: this.state.getTimestamp(90 * DAY_MS),
    });
  }
}
