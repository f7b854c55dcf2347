import { parseSquareConfiguration } from '../../src/terminal/square/squareConfiguration';
import { nodeCrypto } from '../support/nodeCrypto';
import { MERCHANT_ID } from './mock/MockOAuth';
import { DAY_MS, MINUTE_MS } from './mock/MockState';
import { createErrorResponse } from './mock/protocol';
import { DEVICE_IDS, LOCATION_ID, MOCK_CONFIGURATION } from './mock/SquareMock';
import { getError, getValue } from './resultAssertions';
import { CHECKOUT_REQUEST, createHarness, createLinkedHarness } from './squareHarness';

const ANY_ACCOUNT = { requiredAccountRef: null };
const PAIRING_REQUEST = { locationId: LOCATION_ID, terminalName: 'Counter' };

describe('configuration', () => {
  const values = {
    applicationId: 'app',
    environment: 'production',
    redirectUrl: 'https://tillway.example/oauth/callback/',
  };

  test('accepts complete values', () => {
    expect(parseSquareConfiguration(values)).toEqual({ ...values, sandboxDeviceId: null });
  });

  test.each([undefined, '', ' '])('is absent when applicationId is %p', (applicationId) => {
    expect(parseSquareConfiguration({ ...values, applicationId })).toBeNull();
  });

  test.each([
    ['redirectUrl', 'http://tillway.example/'],
    ['redirectUrl', undefined],
    ['environment', 'live'],
    ['environment', undefined],
    ['sandboxDeviceId', 'test-device'],
  ])('names %s when it is %p', (name, value) => {
    expect(() => parseSquareConfiguration({ ...values, [name]: value })).toThrow(name);
  });

  test('rejects calls without a request when it is absent', async () => {
    const { createService, mock } = createHarness();
    const service = createService({ configuration: null });

    expect(service.isConfigured).toBe(false);
    expect(getError(await service.authoriseAccount(ANY_ACCOUNT)).code).toBe('not_configured');
    expect(getError(await service.createCheckout(CHECKOUT_REQUEST)).code).toBe('not_configured');
    expect(mock.requests).toEqual([]);
  });

  test('pairs the sandbox test device without a terminal', async () => {
    const { createService, mock } = await createLinkedHarness();
    const service = createService({
      configuration: {
        ...MOCK_CONFIGURATION,
        environment: 'sandbox',
        sandboxDeviceId: 'test-device',
      },
    });
    const code = getValue(await service.createPairingCode(PAIRING_REQUEST));

    expect(getValue(await service.getPairingStatus(code))).toEqual({
      status: 'paired',
      deviceId: 'test-device',
    });
    expect(mock.requests.at(-1)?.url.origin).toBe('https://connect.squareupsandbox.com');
  });
});

describe('authorisation', () => {
  test('returns the merchant', async () => {
    const link = getValue(await createHarness().service.authoriseAccount(ANY_ACCOUNT));

    expect(link).toEqual({ accountRef: MERCHANT_ID, accountName: 'Corner Café' });
  });

  test('keeps the link across a restart', async () => {
    const { createService } = await createLinkedHarness();

    expect((await createService().listLocations()).ok).toBe(true);
  });

  test('links the account when its name cannot be read', async () => {
    const { service, mock } = createHarness();
    mock.injectFault('getMerchant', { type: 'lose_request' });

    expect(getValue(await service.authoriseAccount(ANY_ACCOUNT)).accountName).toBe(
      'Square account',
    );
  });

  test.each(['deny', 'close_browser'] as const)('is cancelled by the action %s', async (action) => {
    const { service, mock } = createHarness();
    mock.oauth.sellerAction = action;

    expect(getError(await service.authoriseAccount(ANY_ACCOUNT)).code).toBe(
      'authorisation_cancelled',
    );
  });

  test('does not exchange a code that arrives with the wrong state', async () => {
    const { createService, mock } = createHarness();
    const openAuthSession = async (url: string) =>
      mock.oauth.visitAuthorisationPage(url.replace('state=', 'state=other'));

    const result = await createService({ authBrowser: { openAuthSession } }).authoriseAccount(
      ANY_ACCOUNT,
    );

    expect(getError(result).code).toBe('refused');
    expect(mock.requests).toEqual([]);
  });

  test('is refused when the verifier does not match the challenge', async () => {
    const crypto = { ...nodeCrypto, hashSha256: () => nodeCrypto.hashSha256('other') };
    const service = createHarness().createService({ crypto });

    expect(getError(await service.authoriseAccount(ANY_ACCOUNT)).code).toBe('refused');
  });

  test.each(['v1', 'v2'] as const)('is refused for an expired code (%s error)', async (format) => {
    const { createService, mock, clock } = createHarness();
    mock.oauth.tokenErrorFormat = format;
    const openAuthSession = async (url: string) => {
      const callbackUrl = mock.oauth.visitAuthorisationPage(url);
      await clock.advanceBy(6 * MINUTE_MS);
      return callbackUrl;
    };

    const result = await createService({ authBrowser: { openAuthSession } }).authoriseAccount(
      ANY_ACCOUNT,
    );

    expect(getError(result)).toMatchObject({ kind: 'rejected', code: 'refused' });
  });

  test('is refused for a used code', async () => {
    const { createService, mock } = createHarness();
    const crypto = { ...nodeCrypto, getRandomBytes: (count: number) => new Uint8Array(count) };
    let firstCallbackUrl: string | null = null;
    const openAuthSession = async (url: string) =>
      (firstCallbackUrl ??= mock.oauth.visitAuthorisationPage(url));
    const service = createService({ crypto, authBrowser: { openAuthSession } });
    getValue(await service.authoriseAccount(ANY_ACCOUNT));

    expect(getError(await service.authoriseAccount(ANY_ACCOUNT)).code).toBe('refused');
  });

  test('is refused when the browser cannot open', async () => {
    const openAuthSession = () => Promise.reject(new Error('No browser is installed.'));
    const service = createHarness().createService({ authBrowser: { openAuthSession } });

    expect(getError(await service.authoriseAccount(ANY_ACCOUNT)).code).toBe('refused');
  });

  test('keeps the previous account when the new tokens cannot be stored', async () => {
    const { service, mock, secureStorage } = await createLinkedHarness();
    mock.oauth.signedInMerchantId = 'MERCHANT_OTHER';
    jest.spyOn(secureStorage, 'setItem').mockRejectedValueOnce(new Error('Keychain is locked.'));

    expect(getError(await service.authoriseAccount(ANY_ACCOUNT)).code).toBe('refused');
    expect(getValue(await service.listLocations())).toMatchObject([{ id: LOCATION_ID }]);
  });

  test('asks for a relink when a scope was not granted', async () => {
    const { service, mock } = createHarness();
    mock.oauth.withheldScopes = ['PAYMENTS_WRITE'];
    await service.authoriseAccount(ANY_ACCOUNT);

    expect(getError(await service.createCheckout(CHECKOUT_REQUEST)).code).toBe('unauthorised');
  });

  test('does not ask for a relink when Square has disabled the application', async () => {
    const { service, mock } = await createLinkedHarness();
    const response = createErrorResponse(401, 'CLIENT_DISABLED', {
      category: 'AUTHENTICATION_ERROR',
    });
    mock.injectFault('listLocations', { type: 'respond', response });

    expect(getError(await service.listLocations()).code).toBe('refused');
  });

  test('does not ask for a relink when secure storage cannot be read', async () => {
    const { createService, secureStorage } = await createLinkedHarness();
    const service = createService();
    jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked.'));

    expect(getError(await service.listLocations()).code).toBe('refused');
    expect((await service.listLocations()).ok).toBe(true);
  });
});

describe('locations and terminals', () => {
  test('lists only active locations that can take cards', async () => {
    const { service, mock } = await createLinkedHarness();
    mock.addLocation({ id: 'CLOSED', name: 'Closed', status: 'INACTIVE' });
    mock.addLocation({ id: 'OFFICE', name: 'Office', capabilities: ['AUTOMATIC_TRANSFERS'] });

    expect(getValue(await service.listLocations())).toEqual([
      { id: LOCATION_ID, name: 'High Street', currency: 'EUR' },
    ]);
  });

  test('reports the same device id when a terminal is paired twice', async () => {
    const { service, mock } = await createLinkedHarness();
    const pairTerminal = async () => {
      const code = getValue(await service.createPairingCode(PAIRING_REQUEST));
      mock.devices.enterPairingCode(code.code, 'SERIAL_NEW');
      return getValue(await service.getPairingStatus(code));
    };

    const expected = { status: 'paired', deviceId: 'SERIAL_NEW' };
    expect([await pairTerminal(), await pairTerminal()]).toEqual([expected, expected]);
  });

  test('takes the lifetime of a code from Square when the device clock is wrong', async () => {
    const { service, clock } = await createLinkedHarness();
    clock.setEpochMs(clock.getEpochMs() + DAY_MS);

    expect(getValue(await service.createPairingCode(PAIRING_REQUEST)).lifetimeMs).toBe(
      5 * MINUTE_MS,
    );
  });

  test('asks for a new pairing when the terminal has signed out', async () => {
    const { service, mock } = await createLinkedHarness();
    mock.devices.signOutDevice(CHECKOUT_REQUEST.terminalId);

    expect(getError(await service.createCheckout(CHECKOUT_REQUEST)).code).toBe(
      'terminal_not_paired',
    );
  });

  test.each([
    [DEVICE_IDS[0], 'online'],
    [DEVICE_IDS[1], 'offline'],
    ['SERIAL_UNLISTED', 'unknown'],
  ])('reports %s as %s across pages', async (terminalId, expectedStatus) => {
    const { service, mock } = await createLinkedHarness();
    mock.setMaxPageSize(1);
    mock.devices.setOnline(DEVICE_IDS[1], false);

    expect(getValue(await service.getTerminalStatus(terminalId))).toBe(expectedStatus);
  });
});
