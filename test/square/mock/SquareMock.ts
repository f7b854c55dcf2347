import type { AuthBrowser, Clock } from '../../../src/platform/interfaces';
import type { SquareConfiguration } from '../../../src/terminal/square/squareConfiguration';
import type { SquareFetch } from '../../../src/terminal/square/squareHttp';
import { applyFault, type Fault } from './faults';
import { MockCheckouts, type CheckoutRequestBody, type SearchRequestBody } from './MockCheckouts';
import { MockDevices, type DeviceCodeRequestBody } from './MockDevices';
import { MERCHANT_ID, MockOAuth, type TokenRequestBody } from './MockOAuth';
import { MockPayments, type RefundRequestBody } from './MockPayments';
import { MockState, type Behaviours } from './MockState';
import { MockTerminal } from './MockTerminal';
import {
  createOkResponse,
  parseRequest,
  toFetchResponse,
  type MockRequest,
  type MockResponse,
  type Operation,
} from './protocol';
import type { CheckoutRecord, LocationRecord, PaymentRecord, RefundRecord } from './records';

export const LOCATION_ID = 'LOCATION_MAIN';
export const DEVICE_IDS = ['SERIAL_COUNTER', 'SERIAL_TERRACE'] as const;

export const MOCK_CONFIGURATION: SquareConfiguration = {
  applicationId: 'mock-application-id',
  environment: 'production',
  redirectUrl: 'https://tillway.example/oauth/callback',
  sandboxDeviceId: null,
};

export interface SquareMockOptions {
  clock: Pick<Clock, 'getEpochMs' | 'getMonotonicMs'>;
  behaviours?: Partial<Behaviours>;
  /** The default is EUR. */
  currency?: string;
}

/** Square's API as a `fetch` function. It starts with one location and two paired terminals. */
export class SquareMock {
  readonly oauth: MockOAuth;
  readonly devices: MockDevices;
  readonly terminal: MockTerminal;
  readonly payments: MockPayments;
  /** Every request that was sent, including those lost to a fault. */
  readonly requests: MockRequest[] = [];
  /** Consulted for each request that has no injected fault. */
  chooseFault: (request: MockRequest) => Fault | null = () => null;

  private readonly state: MockState;
  private readonly checkouts: MockCheckouts;
  private readonly injectedFaults: { operation: Operation; fault: Fault }[] = [];

  constructor({ clock, behaviours, currency = 'EUR' }: SquareMockOptions) {
    this.state = new MockState(clock, behaviours);
    this.oauth = new MockOAuth(this.state, MOCK_CONFIGURATION);
    this.devices = new MockDevices(this.state);
    this.terminal = new MockTerminal(this.state);
    this.payments = new MockPayments(this.state);
    this.checkouts = new MockCheckouts(this.state, this.terminal);
    this.addLocation({ id: LOCATION_ID, name: 'High Street', currency });
    for (const deviceId of DEVICE_IDS) this.devices.addDevice(deviceId, LOCATION_ID);
  }

  readonly authBrowser: AuthBrowser = {
    openAuthSession: async (url) => this.oauth.visitAuthorisationPage(url),
  };

  readonly fetch: SquareFetch = async (url, init) => {
    const request = parseRequest(url, init);
    this.requests.push(request);
    const processRequest = () => toFetchResponse(this.handleRequest(request));
    const fault = this.takeInjectedFault(request.operation) ?? this.chooseFault(request);
    return fault ? applyFault(fault, processRequest) : processRequest();
  };

  /** Applies `fault` to the next request for `operation`. */
  injectFault(operation: Operation, fault: Fault): void {
    this.injectedFaults.push({ operation, fault });
  }

  addLocation(fields: Pick<LocationRecord, 'id' | 'name'> & Partial<LocationRecord>): void {
    this.state.locations.push({
      merchant_id: MERCHANT_ID,
      status: 'ACTIVE',
      currency: 'EUR',
      capabilities: ['CREDIT_CARD_PROCESSING'],
      ...fields,
    });
  }

  setMaxPageSize(maxPageSize: number): void {
    this.state.maxPageSize = maxPageSize;
  }

  listRequests(operation: Operation): MockRequest[] {
    return this.requests.filter((request) => request.operation === operation);
  }

  /** Returns copies of the provider's records, whatever the API would currently reveal. */
  getRecords(): {
    checkouts: CheckoutRecord[];
    payments: PaymentRecord[];
    refunds: RefundRecord[];
  } {
    this.state.runDueEvents();
    return structuredClone({
      checkouts: [...this.state.checkouts.values()],
      payments: [...this.state.payments.values()],
      refunds: [...this.state.refunds.values()],
    });
  }

  private takeInjectedFault(operation: Operation): Fault | undefined {
    const index = this.injectedFaults.findIndex((injected) => injected.operation === operation);
    return index < 0 ? undefined : this.injectedFaults.splice(index, 1)[0]?.fault;
  }

  private handleRequest(request: MockRequest): MockResponse {
    this.state.runDueEvents();
    const { operation, resourceId, body, url } = request;
    if (operation === 'obtainToken') return this.oauth.obtainToken(body as TokenRequestBody);

    const caller = this.oauth.authenticate(
      request.headers.Authorization,
      request.requiredScope ?? '',
    );
    if ('status' in caller) return caller;
    const { merchantId } = caller;
    switch (operation) {
      case 'getMerchant':
        return createOkResponse({
          merchant: { id: merchantId, business_name: 'Corner Café', country: 'IE' },
        });
      case 'listLocations':
        return createOkResponse({
          locations: this.state.locations.filter(({ merchant_id }) => merchant_id === merchantId),
        });
      case 'createDeviceCode':
        return this.devices.createDeviceCode(body as DeviceCodeRequestBody, merchantId);
      case 'getDeviceCode':
        return this.devices.getDeviceCode(resourceId, merchantId);
      case 'listDevices':
        return this.devices.listDevices(url.searchParams, merchantId);
      case 'createCheckout':
        return this.checkouts.createCheckout(body as CheckoutRequestBody, merchantId);
      case 'searchCheckouts':
        return this.checkouts.searchCheckouts(body as SearchRequestBody, merchantId);
      case 'getCheckout':
        return this.checkouts.getCheckout(resourceId, merchantId);
      case 'cancelCheckout':
        return this.checkouts.cancelCheckout(resourceId, merchantId);
      case 'listPayments':
        return this.payments.listPayments(url.searchParams, merchantId);
      case 'getPayment':
        return this.payments.getPayment(resourceId, merchantId);
      case 'refundPayment':
        return this.payments.refundPayment(body as RefundRequestBody, merchantId);
      case 'getRefund':
        return this.payments.getRefund(resourceId, merchantId);
    }
  }
}
