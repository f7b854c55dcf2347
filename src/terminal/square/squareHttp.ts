import type { z } from 'zod';

import { parseJson } from '../../domain/json';
import type { Clock } from '../../platform/interfaces';
import type { TerminalResult } from '../TerminalService';
import { SQUARE_BASE_URLS, type SquareConfiguration } from './squareConfiguration';
import { classifyErrorResponse, createUnknownOutcome, isClientErrorStatus } from './squareErrors';
import type { Page } from './squareSchemas';

const SQUARE_VERSION = '2026-09-16';
export const REQUEST_TIMEOUT_MS = 15_000;
const MAX_PAGE_COUNT = 200;

/** The part of `fetch` that the adapter uses. */
export type SquareFetch = (
  url: string,
  init: {
    method: string;
    headers: Record<string, string>;
    body?: string;
    redirect?: 'error';
    signal?: AbortSignal;
  },
) => Promise<{
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}>;

export interface HttpDependencies {
  configuration: SquareConfiguration;
  fetch: SquareFetch;
  clock: Clock;
}

export interface SquareRequest<Value> {
  method: 'GET' | 'POST';
  path: string;
  query?: Record<string, string | null | undefined>;
  body?: object;
  schema: z.ZodType<Value>;
  /** Treats a 4xx response as a result when its body also matches `schema`. */
  acceptsErrorBody?: boolean;
  /** Checked before each attempt. False rejects the request unsent. */
  canSend?: () => boolean;
}

/** Sends requests on behalf of the linked account. */
export interface SquareClient {
  sendRequest<Value>(request: SquareRequest<Value>): Promise<TerminalResult<Value>>;
}

export function buildUrl(
  configuration: SquareConfiguration,
  path: string,
  query: SquareRequest<unknown>['query'] = {},
): string {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  const search = parameters.length > 0 ? `?${parameters.join('&')}` : '';
  return `${SQUARE_BASE_URLS[configuration.environment]}${path}${search}`;
}

async function fetchAndParse<Value>(
  { configuration, fetch }: HttpDependencies,
  request: SquareRequest<Value>,
  accessToken: string | null,
  signal: AbortSignal,
): Promise<TerminalResult<Value>> {
  const response = await fetch(buildUrl(configuration, request.path, request.query), {
    method: request.method,
    headers: {
      // On iOS a cached response could hide an approval, and would keep card details on disk.
      'Cache-Control': 'no-cache, no-store',
      'Content-Type': 'application/json',
      'Square-Version': SQUARE_VERSION,
      ...(accessToken !== null && { Authorization: `Bearer ${accessToken}` }),
    },
    body: request.body && JSON.stringify(request.body),
    redirect: 'error',
    signal,
  });
  const { status } = response;
  const body = parseJson(await response.text());

  if (status === 200 || (request.acceptsErrorBody && isClientErrorStatus(status))) {
    const parsed = request.schema.safeParse(body);
    if (parsed.success) return { ok: true, value: parsed.data };
  }
  return classifyErrorResponse(status, body, response.headers.get('Retry-After'));
}

/** Sends the request once. The timeout includes the time to read the body. */
export function sendHttpRequest<Value>(
  dependencies: HttpDependencies,
  request: SquareRequest<Value>,
  accessToken: string | null,
): Promise<TerminalResult<Value>> {
  return new Promise((resolve) => {
    const controller = new AbortController();
    const cancelTimer = dependencies.clock.startTimer(REQUEST_TIMEOUT_MS, () => {
      resolve(createUnknownOutcome('unreachable'));
      controller.abort();
    });
    void fetchAndParse(dependencies, request, accessToken, controller.signal)
      .catch(() => createUnknownOutcome('unreachable'))
      .then((result) => {
        cancelTimer();
        resolve(result);
      });
  });
}

/** Fails rather than returning part of a list, because callers draw conclusions from absence. */
export async function readAllPages<Item>(
  readPage: (cursor: string | undefined) => Promise<TerminalResult<Page<Item>>>,
  hasEnoughItems: (items: readonly Item[]) => boolean = () => false,
): Promise<TerminalResult<Item[]>> {
  const items: Item[] = [];
  let cursor: string | undefined;
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount += 1) {
    const page = await readPage(cursor);
    if (!page.ok) return page;
    items.push(...page.value.items);
    if (!page.value.cursor || hasEnoughItems(items)) return { ok: true, value: items };
    cursor = page.value.cursor;
  }
  return createUnknownOutcome('provider_error');
}

/** Counts code points, so that a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
