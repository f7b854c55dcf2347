import { serialization } from 'square';

import type { SquareFetch } from '../../src/terminal/square/squareHttp';
import { parseRequest, type Operation } from './mock/protocol';

interface Serializer {
  parse(raw: unknown): { ok: true } | { ok: false; errors: { path: string[]; message: string }[] };
}

const SERIALIZERS: Record<Operation, { request?: Serializer; response: Serializer }> = {
  obtainToken: {
    request: serialization.ObtainTokenRequest,
    response: serialization.ObtainTokenResponse,
  },
  getMerchant: { response: serialization.GetMerchantResponse },
  listLocations: { response: serialization.ListLocationsResponse },
  createDeviceCode: {
    request: serialization.devices.CreateDeviceCodeRequest,
    response: serialization.CreateDeviceCodeResponse,
  },
  getDeviceCode: { response: serialization.GetDeviceCodeResponse },
  listDevices: { response: serialization.ListDevicesResponse },
  createCheckout: {
    request: serialization.terminal.CreateTerminalCheckoutRequest,
    response: serialization.CreateTerminalCheckoutResponse,
  },
  searchCheckouts: {
    request: serialization.terminal.SearchTerminalCheckoutsRequest,
    response: serialization.SearchTerminalCheckoutsResponse,
  },
  getCheckout: { response: serialization.GetTerminalCheckoutResponse },
  cancelCheckout: { response: serialization.CancelTerminalCheckoutResponse },
  listPayments: { response: serialization.ListPaymentsResponse },
  getPayment: { response: serialization.GetPaymentResponse },
  refundPayment: {
    request: serialization.RefundPaymentRequest,
    response: serialization.RefundPaymentResponse,
  },
  getRefund: { response: serialization.GetPaymentRefundResponse },
};

function findViolations(
  label: string,
  serializer: Serializer | undefined,
  body: unknown,
): string[] {
  if (!serializer) return body === undefined ? [] : [`${label}: expected no body`];
  const result = serializer.parse(body);
  if (result.ok) return [];
  return result.errors.map(({ path, message }) => `${label}: ${path.join('.')}: ${message}`);
}

/**
 * Checks each request and JSON response with the serializers of Square's SDK. It appends to
 * `violations` instead of throwing, because the adapter reports any exception as a network failure.
 */
export function addSerializerChecks(fetch: SquareFetch, violations: string[]): SquareFetch {
  return async (url, init) => {
    const { operation, body } = parseRequest(url, init);
    const serializers = SERIALIZERS[operation];
    violations.push(...findViolations(`${operation} request`, serializers.request, body));

    const response = await fetch(url, init);
    if (response.headers.get('Content-Type') !== 'application/json') return response;
    const readCheckedText = async () => {
      const text = await response.text();
      const responseBody: object = JSON.parse(text);
      // The SDK has no serializer for the token endpoint's v1 error format.
      const isV1Error = operation === 'obtainToken' && 'type' in responseBody;
      if (!isV1Error) {
        violations.push(
          ...findViolations(`${operation} response`, serializers.response, responseBody),
        );
      }
      return text;
    };
    return { ...response, text: readCheckedText };
  };
}
