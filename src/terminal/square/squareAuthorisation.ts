import type { AuthBrowser, CryptoProvider } from '../../platform/interfaces';
import type { AccountLink, TerminalResult } from '../TerminalService';
import type { SquareConfiguration } from './squareConfiguration';
import { createRejection, type Failure } from './squareErrors';
import { buildUrl } from './squareHttp';
import { merchantResponseSchema } from './squareSchemas';
import type { SquareSession } from './SquareSession';

const SCOPES = [
  'MERCHANT_PROFILE_READ',
  'DEVICE_CREDENTIAL_MANAGEMENT',
  'DEVICES_READ',
  'PAYMENTS_WRITE',
  'PAYMENTS_READ',
];
const RANDOM_BYTE_COUNT = 32;

interface AuthorisationDependencies {
  configuration: SquareConfiguration;
  crypto: CryptoProvider;
  authBrowser: AuthBrowser;
}

function encodeBase64Url(bytes: Iterable<number>): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** The S256 method of RFC 7636. */
async function createCodeChallenge(crypto: CryptoProvider, verifier: string): Promise<string> {
  const hexPairs = (await crypto.hashSha256(verifier)).match(/../g) ?? [];
  return encodeBase64Url(hexPairs.map((pair) => parseInt(pair, 16)));
}

function createLinkFailure(): Failure {
  return createRejection('refused', 'Square could not finish linking your account. Try again.');
}

async function requestAuthorisationCode(
  { configuration, crypto, authBrowser }: AuthorisationDependencies,
  verifier: string,
): Promise<TerminalResult<string>> {
  const state = encodeBase64Url(crypto.getRandomBytes(RANDOM_BYTE_COUNT));
  const callbackUrl = await authBrowser.openAuthSession(
    buildUrl(configuration, '/oauth2/authorize', {
      client_id: configuration.applicationId,
      scope: SCOPES.join(' '),
      // The device is shared, so a sign-in left in its browser must not be reused.
      session: 'false',
      state,
      code_challenge: await createCodeChallenge(crypto, verifier),
      code_challenge_method: 'S256',
      redirect_uri: configuration.redirectUrl,
    }),
  );
  if (callbackUrl === null) return createRejection('authorisation_cancelled');

  const parameters = new URL(callbackUrl).searchParams;
  if (parameters.get('error') === 'access_denied')
    return createRejection('authorisation_cancelled');
  const code = parameters.get('code');
  return code && parameters.get('state') === state
    ? { ok: true, value: code }
    : createLinkFailure();
}

/** The account is already linked at this point, so a failure only costs its name. */
async function getAccountName(session: SquareSession): Promise<string> {
  const result = await session.sendRequest({
    method: 'GET',
    path: '/v2/merchants/me',
    schema: merchantResponseSchema,
  });
  return (result.ok && result.value.merchant.business_name) || 'Square account';
}

export async function authoriseAccount(
  dependencies: AuthorisationDependencies,
  session: SquareSession,
  requiredAccountRef: string | null,
): Promise<TerminalResult<AccountLink>> {
  const verifier = encodeBase64Url(dependencies.crypto.getRandomBytes(RANDOM_BYTE_COUNT));
  const code = await requestAuthorisationCode(dependencies, verifier).catch(createLinkFailure);
  if (!code.ok) return code;

  const credentials = await session.obtainCredentials({
    grant_type: 'authorization_code',
    code: code.value,
    code_verifier: verifier,
    redirect_uri: dependencies.configuration.redirectUrl,
  });
  if (!credentials.ok) {
    return credentials.error.code === 'unauthorised' ? createLinkFailure() : credentials;
  }

  const accountRef = credentials.value.merchantId;
  if (requiredAccountRef !== null && accountRef !== requiredAccountRef) {
    return createRejection('different_account');
  }
  const saved = await session.replaceCredentials(credentials.value);
  if (!saved.ok) return saved;
  return { ok: true, value: { accountRef, accountName: await getAccountName(session) } };
}
