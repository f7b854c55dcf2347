import type { SquareFetch } from '../../src/terminal/square/squareHttp';
import type { Fault } from '../square/mock/faults';
import type { CheckoutRequestBody, SearchRequestBody } from '../square/mock/MockCheckouts';
import { MINUTE_MS } from '../square/mock/MockState';
import {
  parseRequest,
  type FetchResponse,
  type MockRequest,
  type Operation,
} from '../square/mock/protocol';
import type { CheckoutRecord } from '../square/mock/records';
import type { CreateRequest } from './oracle/evidence';
import type { SimulatedProcess } from './SimulatedProcess';
import type { World } from './World';

const NETWORK_FAULTS = [
  [3, 'lost_request'],
  [3, 'lost_response'],
  [2, 'late_request'],
  [3, 'delayed_request'],
  [3, 'delayed_response'],
  [1, 'hung_request'],
  [1, 'hung_body'],
  [1, 'rate_limit'],
  [1, 'server_error'],
  [1, 'html_error'],
  [1, 'kill_before_request'],
  [1, 'kill_during_request'],
  [1, 'kill_after_request'],
] as const;
type NetworkFault = (typeof NETWORK_FAULTS)[number][1];

/** Polls outnumber these requests by far, so an equal probability would rarely affect them. */
const FAULT_PROBABILITIES: Partial<Record<Operation, number>> = {
  createCheckout: 0.4,
  cancelCheckout: 0.3,
  refundPayment: 0.4,
  obtainToken: 0.3,
  searchCheckouts: 0.15,
};
const POLL_FAULT_PROBABILITY = 0.03;
const MAX_LATENCY_MS = 120;
/** The app's request timeout is 15 s, so a delayed message can arrive on either side of it. */
const MAX_DELAY_MS = 18_000;

/** Carries requests to the Square mock. Independent delays reorder concurrent messages. */
export class SimulatedNetwork {
  outageUntilMs = 0;

  constructor(private readonly world: World) {}

  createFetch(appProcess: SimulatedProcess): SquareFetch {
    return (url, init) => appProcess.guardCall(() => this.exchangeMessages(appProcess, url, init));
  }

  private async exchangeMessages(
    appProcess: SimulatedProcess,
    ...[url, init]: Parameters<SquareFetch>
  ) {
    const { world } = this;
    const request = parseRequest(url, init);
    const { operation } = request;
    const createRequest = this.observeCreateRequest(request);
    if (world.nowMs < this.outageUntilMs) throw new TypeError('Network request failed');

    const probability = FAULT_PROBABILITIES[operation] ?? POLL_FAULT_PROBABILITY;
    const fault = world.drawFault(probability, NETWORK_FAULTS, operation);
    if (fault === 'kill_before_request' || fault === 'kill_during_request') appProcess.kill();
    if (fault === 'kill_before_request') throw new TypeError('Network request failed');
    await this.delayRequest(fault);

    const arrivedAtMs = world.nowMs;
    if (createRequest) createRequest.arrivedAtMs = arrivedAtMs;
    const mockFault = this.getMockFault(fault);
    if (mockFault) world.mock.injectFault(operation, mockFault);
    const response = await world.mock.fetch(url, init);
    if (operation in FAULT_PROBABILITIES)
      world.logEvent(`provider: ${operation} answered ${response.status}`);
    if (fault === 'kill_after_request') appProcess.kill();
    await world.waitBetween(5, fault === 'delayed_response' ? MAX_DELAY_MS : MAX_LATENCY_MS);

    if (appProcess.isAlive && !init.signal?.aborted && fault !== 'hung_body') {
      if (createRequest) createRequest.wasUnauthorised = response.status === 401;
      if (response.status === 200) {
        this.observeSearch(request, arrivedAtMs);
        await this.observeClosure(request, response);
      }
    }
    return response;
  }

  private delayRequest(fault: NetworkFault | null) {
    const { world } = this;
    if (fault === 'late_request') {
      return world.waitBetween(15_000, world.random.pickItem([1, 1, 3, 12]) * MINUTE_MS);
    }
    return world.waitBetween(5, fault === 'delayed_request' ? MAX_DELAY_MS : MAX_LATENCY_MS);
  }

  private getMockFault(fault: NetworkFault | null): Fault | null {
    const { random } = this.world;
    switch (fault) {
      case 'lost_request':
        return { type: 'lose_request' };
      case 'lost_response':
        return { type: random.pickItem(['lose_response', 'hang_response']) };
      case 'hung_request':
        return { type: 'hang_request' };
      case 'hung_body':
        return { type: 'hang_body' };
      case 'rate_limit':
        return { type: 'rate_limit', retryAfterSeconds: random.pickItem([0, 5, 30]) };
      case 'server_error':
        return { type: 'server_error', isProcessed: random.hasOccurred(0.5) };
      case 'html_error':
        return { type: 'html_page', isProcessed: random.hasOccurred(0.5) };
      default:
        return null;
    }
  }

  private observeCreateRequest({ operation, body }: MockRequest) {
    if (operation !== 'createCheckout') return null;
    const { observations, nowMs } = this.world;
    const paymentId = (body as CheckoutRequestBody).checkout.reference_id ?? '';
    const createRequest: CreateRequest = {
      paymentId,
      sentAtMs: nowMs,
      arrivedAtMs: null,
      wasUnauthorised: false,
      wasPaymentLeft: observations.leftPaymentIds.has(paymentId),
      wasPaymentAttended: observations.attendedPaymentId === paymentId,
    };
    observations.createRequests.push(createRequest);
    this.world.logEvent(`app: sends createCheckout for ${paymentId}`);
    return createRequest;
  }

  private observeSearch({ operation, body }: MockRequest, atMs: number) {
    if (operation !== 'searchCheckouts') return;
    const { cursor, query } = body as SearchRequestBody;
    const deviceId = query?.filter?.device_id ?? '';
    if (!cursor) this.world.observations.searches.push({ deviceId, atMs });
  }

  private async observeClosure({ operation, resourceId }: MockRequest, response: FetchResponse) {
    const { closureReportTimesMs } = this.world.observations;
    if (operation !== 'getCheckout' || closureReportTimesMs.has(resourceId)) return;
    const { checkout } = JSON.parse(await response.text()) as { checkout: CheckoutRecord };
    if (checkout.status === 'CANCELED' && checkout.cancel_reason !== 'SELLER_CANCELED') {
      closureReportTimesMs.set(resourceId, this.world.nowMs);
      this.world.logEvent(`app: receives ${checkout.cancel_reason} for ${checkout.reference_id}`);
    }
  }
}
