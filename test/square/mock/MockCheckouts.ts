import { DAY_MS, type MockState } from './MockState';
import type { MockTerminal } from './MockTerminal';
import {
  checkLengths,
  createErrorResponse,
  createOkResponse,
  createPageResponse,
  NOT_FOUND,
  type MockResponse,
} from './protocol';
import type { CheckoutRecord } from './records';

export const SEARCH_DELAY_MS = 10_000;
const RETENTION_MS = 30 * DAY_MS;

export interface CheckoutRequestBody {
  idempotency_key: string;
  checkout: Pick<CheckoutRecord, 'amount_money' | 'reference_id' | 'device_options'>;
}

export interface SearchRequestBody {
  limit?: number;
  cursor?: string;
  query?: {
    filter?: { device_id?: string; created_at?: { start_at?: string } };
    sort?: { sort_order?: string };
  };
}

export class MockCheckouts {
  constructor(
    private readonly state: MockState,
    private readonly terminal: MockTerminal,
  ) {}

  createCheckout(body: CheckoutRequestBody, merchantId: string): MockResponse {
    const lengthError = checkLengths([
      [body.idempotency_key, 64],
      [body.checkout.reference_id, 40],
    ]);
    if (lengthError) return lengthError;
    return this.state.runIdempotently(`${merchantId}:checkout`, body, () =>
      this.addCheckout(body.checkout, merchantId),
    );
  }

  getCheckout(id: string, merchantId: string): MockResponse {
    const checkout = this.findCheckout(id, merchantId);
    return checkout ? createOkResponse({ checkout }) : NOT_FOUND;
  }

  cancelCheckout(id: string, merchantId: string): MockResponse {
    const checkout = this.findCheckout(id, merchantId);
    if (!checkout) return NOT_FOUND;
    if (checkout.status === 'COMPLETED' || checkout.status === 'CANCELED') {
      return createErrorResponse(400, 'BAD_REQUEST');
    }
    this.terminal.requestCancel(checkout);
    return createOkResponse({ checkout });
  }

  searchCheckouts(
    { query, cursor, limit = 10 }: SearchRequestBody,
    merchantId: string,
  ): MockResponse {
    if (limit < 1 || limit > 100) return createErrorResponse(400, 'BAD_REQUEST');
    const deviceId = query?.filter?.device_id;
    const startAt = query?.filter?.created_at?.start_at ?? this.state.getTimestamp(-DAY_MS);
    const delayMs = this.state.behaviours.searchVisibility === 'delayed' ? SEARCH_DELAY_MS : 0;
    const checkouts = [...this.state.checkouts.values()].filter(
      (checkout) =>
        (!deviceId || checkout.device_options.device_id === deviceId) &&
        Date.parse(checkout.created_at) >= Date.parse(startAt) &&
        this.state.getAgeMs(checkout) >= delayMs &&
        this.findCheckout(checkout.id, merchantId),
    );
    if (query?.sort?.sort_order !== 'ASC') checkouts.reverse();
    return createPageResponse(
      'checkouts',
      checkouts,
      cursor,
      Math.min(limit, this.state.maxPageSize),
    );
  }

  private findCheckout(id: string, merchantId: string): CheckoutRecord | undefined {
    const checkout = this.state.findRecord(this.state.checkouts, id, merchantId);
    return checkout && this.state.getAgeMs(checkout) <= RETENTION_MS ? checkout : undefined;
  }

  private addCheckout(fields: CheckoutRequestBody['checkout'], merchantId: string): MockResponse {
    const deviceId = fields.device_options.device_id;
    const { amount, currency } = fields.amount_money;
    const location = this.state.findLocation(
      this.state.devices.get(deviceId)?.locationId,
      merchantId,
    );
    if (!location) {
      const detail = `Merchant not authorized for device_id=${deviceId}`;
      return createErrorResponse(400, 'BAD_REQUEST', { detail });
    }
    if (currency !== location.currency) return createErrorResponse(400, 'CURRENCY_MISMATCH');
    if (!Number.isInteger(amount) || amount < 1) return createErrorResponse(400, 'INVALID_VALUE');
    if (this.state.behaviours.busyDevice === 'rejects' && this.terminal.isDeviceBusy(deviceId)) {
      return createErrorResponse(400, 'BAD_REQUEST', { detail: 'The device is busy.' });
    }

    const checkout: CheckoutRecord = {
      ...fields,
      id: this.state.createId('CHECKOUT'),
      status: 'PENDING',
      location_id: location.id,
      created_at: this.state.getTimestamp(),
      updated_at: this.state.getTimestamp(),
    };
    this.state.checkouts.set(checkout.id, checkout);
    this.terminal.enqueueCheckout(checkout);
    return createOkResponse({ checkout });
  }
}
