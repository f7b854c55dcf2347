import type { SquareFetch } from '../../../src/terminal/square/squareHttp';

export type FetchResponse = Awaited<ReturnType<SquareFetch>>;

const ROUTES = [
  ['obtainToken', 'POST', /^\/oauth2\/token$/, null],
  ['getMerchant', 'GET', /^\/v2\/merchants\/me$/, 'MERCHANT_PROFILE_READ'],
  ['listLocations', 'GET', /^\/v2\/locations$/, 'MERCHANT_PROFILE_READ'],
  ['createDeviceCode', 'POST', /^\/v2\/devices\/codes$/, 'DEVICE_CREDENTIAL_MANAGEMENT'],
  ['getDeviceCode', 'GET', /^\/v2\/devices\/codes\/([^/]+)$/, 'DEVICE_CREDENTIAL_MANAGEMENT'],
  ['listDevices', 'GET', /^\/v2\/devices$/, 'DEVICES_READ'],
  ['createCheckout', 'POST', /^\/v2\/terminals\/checkouts$/, 'PAYMENTS_WRITE'],
  ['searchCheckouts', 'POST', /^\/v2\/terminals\/checkouts\/search$/, 'PAYMENTS_READ'],
  ['getCheckout', 'GET', /^\/v2\/terminals\/checkouts\/([^/]+)$/, 'PAYMENTS_READ'],
  ['cancelCheckout', 'POST', /^\/v2\/terminals\/checkouts\/([^/]+)\/cancel$/, 'PAYMENTS_WRITE'],
  ['listPayments', 'GET', /^\/v2\/payments\/?$/, 'PAYMENTS_READ'],
  ['getPayment', 'GET', /^\/v2\/payments\/([^/]+)$/, 'PAYMENTS_READ'],
  ['refundPayment', 'POST', /^\/v2\/refunds$/, 'PAYMENTS_WRITE'],
  ['getRefund', 'GET', /^\/v2\/refunds\/([^/]+)$/, 'PAYMENTS_READ'],
] as const;

export type Operation = (typeof ROUTES)[number][0];

export interface MockRequest {
  operation: Operation;
  requiredScope: string | null;
  url: URL;
  /** The id in the path, or an empty string. */
  resourceId: string;
  headers: Record<string, string>;
  body: unknown;
}

/** Throws for a method and path that Square does not have. */
export function parseRequest(...[urlText, init]: Parameters<SquareFetch>): MockRequest {
  const url = new URL(urlText);
  for (const [operation, method, pathPattern, requiredScope] of ROUTES) {
    const match = method === init.method && pathPattern.exec(url.pathname);
    if (!match) continue;
    const resourceId = decodeURIComponent(match[1] ?? '');
    const body: unknown = init.body ? JSON.parse(init.body) : undefined;
    return { operation, requiredScope, url, resourceId, headers: init.headers, body };
  }
  throw new Error(`No Square operation matches ${init.method} ${url.pathname}.`);
}

export interface MockResponse {
  status: number;
  body: object;
}

export function createOkResponse(body: object): MockResponse {
  return { status: 200, body };
}

export function createErrorResponse(
  status: number,
  code: string,
  { category = 'INVALID_REQUEST_ERROR', detail }: { category?: string; detail?: string } = {},
): MockResponse {
  return { status, body: { errors: [{ category, code, detail }] } };
}

export const NOT_FOUND = createErrorResponse(404, 'NOT_FOUND');

/** Returns an error for the first text that exceeds its limit. */
export function checkLengths(
  limits: [text: string | undefined, maxLength: number][],
): MockResponse | null {
  const isTooLong = limits.some(([text = '', maxLength]) => Array.from(text).length > maxLength);
  return isTooLong ? createErrorResponse(400, 'VALUE_TOO_LONG') : null;
}

/** Omits an empty list, as Square does. */
export function createPageResponse(
  listName: string,
  items: object[],
  cursor: string | null | undefined,
  pageSize: number,
): MockResponse {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + pageSize;
  const page = items.slice(startIndex, endIndex);
  return createOkResponse({
    [listName]: page.length > 0 ? page : undefined,
    cursor: endIndex < items.length ? String(endIndex) : undefined,
  });
}

export function createTextResponse(
  status: number,
  text: string,
  headers: Record<string, string>,
): FetchResponse {
  return {
    status,
    headers: { get: (name) => headers[name.toLowerCase()] ?? null },
    text: async () => text,
  };
}

export function toFetchResponse(
  { status, body }: MockResponse,
  headers: Record<string, string> = {},
): FetchResponse {
  const jsonHeaders = { 'content-type': 'application/json', ...headers };
  return createTextResponse(status, JSON.stringify(body), jsonHeaders);
}
