import {
  createErrorResponse,
  createTextResponse,
  toFetchResponse,
  type FetchResponse,
  type MockResponse,
} from './protocol';

export type Fault =
  /** Square never receives the request. */
  | { type: 'lose_request' | 'hang_request' }
  | { type: 'rate_limit'; retryAfterSeconds?: number }
  /** Square acts on the request, and the caller does not learn the result. */
  | { type: 'lose_response' | 'hang_response' | 'hang_body' }
  /** Square acts on the request only if `isProcessed`. `status` defaults to 500, or 502 for HTML. */
  | { type: 'server_error' | 'html_page'; status?: number; isProcessed?: boolean }
  /** Answers in place of Square, which does not act on the request. */
  | { type: 'respond'; response: MockResponse };

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** A hang ignores the abort signal, so that the caller's own timeout is what ends it. */
export async function applyFault(
  fault: Fault,
  processRequest: () => FetchResponse,
): Promise<FetchResponse> {
  switch (fault.type) {
    case 'lose_request':
      throw new TypeError('Network request failed');
    case 'hang_request':
      return createPendingPromise();
    case 'lose_response':
      processRequest();
      throw new TypeError('Network request failed');
    case 'hang_response':
      processRequest();
      return createPendingPromise();
    case 'hang_body':
      return { ...processRequest(), text: createPendingPromise };
    case 'rate_limit':
      return toFetchResponse(
        createErrorResponse(429, 'RATE_LIMITED', { category: 'RATE_LIMIT_ERROR' }),
        fault.retryAfterSeconds ? { 'retry-after': String(fault.retryAfterSeconds) } : {},
      );
    case 'server_error':
      if (fault.isProcessed) processRequest();
      return toFetchResponse(
        createErrorResponse(fault.status ?? 500, 'INTERNAL_SERVER_ERROR', {
          category: 'API_ERROR',
        }),
      );
    case 'html_page':
      if (fault.isProcessed) processRequest();
      return createTextResponse(fault.status ?? 502, '<html><h1>Bad gateway</h1></html>', {
        'content-type': 'text/html',
      });
    case 'respond':
      return toFetchResponse(fault.response);
  }
}
