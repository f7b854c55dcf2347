import { SquareClient } from 'square';

import { REQUEST_TIMEOUT_MS, type SquareFetch } from '../../src/terminal/square/squareHttp';
import type { Fault } from './mock/faults';
import { TOKEN_PREFIX } from './mock/MockOAuth';
import {
  createErrorResponse,
  createOkResponse,
  parseRequest,
  toFetchResponse,
} from './mock/protocol';
import { getError } from './resultAssertions';
import { addSerializerChecks } from './serializerChecks';
import { CHECKOUT_REQUEST, createLinkedHarness } from './squareHarness';

describe('a create request with an unknown outcome', () => {
  test.each<[Fault, string]>([
    [{ type: 'lose_request' }, 'unreachable'],
    [{ type: 'lose_response' }, 'unreachable'],
    [{ type: 'hang_request' }, 'unreachable'],
    [{ type: 'hang_response' }, 'unreachable'],
    [{ type: 'hang_body' }, 'unreachable'],
    [{ type: 'rate_limit' }, 'rate_limited'],
    [{ type: 'server_error', isProcessed: true }, 'provider_error'],
    [{ type: 'server_error', status: 408 }, 'provider_error'],
    [{ type: 'html_page', status: 502 }, 'provider_error'],
    [{ type: 'html_page', status: 403 }, 'provider_error'],
    [{ type: 'html_page', status: 200, isProcessed: true }, 'provider_error'],
    [{ type: 'respond', response: createOkResponse({}) }, 'provider_error'],
    [{ type: 'respond', response: createErrorResponse(400, 'TEMPORARY_ERROR') }, 'provider_error'],
  ])('is not resent after %j and reports %s', async (fault, code) => {
    const { service, mock, clock } = await createLinkedHarness();
    mock.injectFault('createCheckout', fault);

    const pendingResult = service.createCheckout(CHECKOUT_REQUEST);
    await clock.advanceBy(REQUEST_TIMEOUT_MS);

    expect(getError(await pendingResult)).toMatchObject({ kind: 'unknown', code });
    expect(mock.listRequests('createCheckout')).toHaveLength(1);
  });
});

describe('transport', () => {
  test.each([
    [7, 7_000],
    [undefined, 2_000],
    [3_600, 60_000],
  ])('turns Retry-After %p into a delay of %i ms', async (retryAfterSeconds, retryAfterMs) => {
    const { service, mock } = await createLinkedHarness();
    mock.injectFault('listLocations', { type: 'rate_limit', retryAfterSeconds });

    expect(getError(await service.listLocations())).toMatchObject({ retryAfterMs });
  });

  test('aborts a request at the timeout', async () => {
    const { createService, clock } = await createLinkedHarness();
    const fetch = jest.fn<ReturnType<SquareFetch>, Parameters<SquareFetch>>(
      () => new Promise(jest.fn()),
    );

    void createService({ fetch }).listLocations();
    await clock.advanceBy(REQUEST_TIMEOUT_MS);

    expect(fetch.mock.calls[0]?.[1].signal?.aborted).toBe(true);
  });

  test('leaves no timer after a response', async () => {
    const { takePayment, clock } = await createLinkedHarness();

    await takePayment();

    expect(clock.pendingTimerCount).toBe(0);
  });
});

describe('privacy', () => {
  test('sends every request to Square over HTTPS with a pinned version', async () => {
    const { mock, takePayment } = await createLinkedHarness();
    await takePayment();

    const targets = mock.requests.map(
      ({ url, headers }) => `${url.origin} ${headers['Square-Version']}`,
    );
    expect([...new Set(targets)]).toEqual(['https://connect.squareup.com 2026-09-16']);
  });

  test('omits a token that Square quotes in an error', async () => {
    const { service, mock } = await createLinkedHarness();
    mock.chooseFault = ({ headers }) => ({
      type: 'respond',
      response: createErrorResponse(400, 'BAD_REQUEST', { detail: headers.Authorization }),
    });

    expect(JSON.stringify(getError(await service.listLocations()))).not.toContain(TOKEN_PREFIX);
  });
});

describe('agreement with the Square SDK', () => {
  test('reports a request and a response that the SDK rejects', async () => {
    const violations: string[] = [];
    const fetchInvalidBody = async () => toFetchResponse(createOkResponse({ refund: { id: 5 } }));
    const fetch = addSerializerChecks(fetchInvalidBody, violations);

    const init = { method: 'POST', headers: {}, body: '{"amount":1}' };
    await (await fetch('https://square.invalid/v2/refunds', init)).text();

    expect(violations).toContainEqual(expect.stringContaining('refundPayment request: amount'));
    expect(violations).toContainEqual(expect.stringContaining('refundPayment response: refund.id'));
  });

  const idempotencyKey = 'key';
  const amountMoney = { amount: 1n, currency: 'EUR' } as const;
  const checkout = { amountMoney, deviceOptions: { deviceId: 'id' } };
  const deviceCode = { productType: 'TERMINAL_API' } as const;

  test.each<[string, (client: SquareClient) => Promise<unknown>]>([
    ['obtainToken', (client) => client.oAuth.obtainToken({ clientId: 'id', grantType: 'code' })],
    ['getMerchant', (client) => client.merchants.get({ merchantId: 'me' })],
    ['listLocations', (client) => client.locations.list()],
    ['createDeviceCode', (client) => client.devices.codes.create({ idempotencyKey, deviceCode })],
    ['getDeviceCode', (client) => client.devices.codes.get({ id: 'id' })],
    ['listDevices', (client) => client.devices.list()],
    ['createCheckout', (client) => client.terminal.checkouts.create({ idempotencyKey, checkout })],
    ['searchCheckouts', (client) => client.terminal.checkouts.search({})],
    ['getCheckout', (client) => client.terminal.checkouts.get({ checkoutId: 'id' })],
    ['cancelCheckout', (client) => client.terminal.checkouts.cancel({ checkoutId: 'id' })],
    ['listPayments', (client) => client.payments.list()],
    ['getPayment', (client) => client.payments.get({ paymentId: 'id' })],
    ['refundPayment', (client) => client.refunds.refundPayment({ idempotencyKey, amountMoney })],
    ['getRefund', (client) => client.refunds.get({ refundId: 'id' })],
  ])('routes the method and path of %s', async (expectedOperation, callSdk) => {
    const operations: string[] = [];
    // The injected fetch answers every request, so the SDK opens no connection.
    const fetch: typeof globalThis.fetch = async (url, init) => {
      operations.push(
        parseRequest(String(url), { method: init?.method ?? '', headers: {} }).operation,
      );
      return new Response('{}');
    };

    await callSdk(new SquareClient({ token: 'unused', baseUrl: 'https://square.invalid', fetch }));

    expect(operations).toEqual([expectedOperation]);
  });
});
