import { MemorySecureStorage } from '../../dev/platform/MemorySecureStorage';
import { createSquareTerminalService } from '../../src/terminal/square/SquareTerminalService';
import type { CheckoutRequest, RefundRequest } from '../../src/terminal/TerminalService';
import { ManualClock } from '../support/ManualClock';
import { nodeCrypto } from '../support/nodeCrypto';
import type { Behaviours } from './mock/MockState';
import type { ApprovalOptions, TerminalAction } from './mock/MockTerminal';
import { DEVICE_IDS, MOCK_CONFIGURATION, SquareMock } from './mock/SquareMock';
import { getValue } from './resultAssertions';
import { addSerializerChecks } from './serializerChecks';

type AdapterDependencies = Parameters<typeof createSquareTerminalService>[0];

const serializerViolations: string[] = [];

afterEach(() => {
  expect(serializerViolations.splice(0)).toEqual([]);
});

export const CHECKOUT_REQUEST: CheckoutRequest = {
  amountMinor: 500,
  currency: 'EUR',
  terminalId: DEVICE_IDS[0],
  idempotencyKey: 'checkout-key-1',
  paymentId: 'payment-1',
};

export function createRefundRequest(
  providerPaymentRef: string,
  overrides: Partial<RefundRequest> = {},
): RefundRequest {
  return {
    providerPaymentRef,
    amountMinor: 200,
    currency: 'EUR',
    idempotencyKey: 'refund-key-1',
    reason: 'Wrong item',
    ...overrides,
  };
}

/** The adapter on the mock. Terminals show each checkout at once, and buyers act only when told. */
export function createHarness(behaviours: Partial<Behaviours> = {}) {
  const clock = new ManualClock();
  const mock = new SquareMock({ clock, behaviours });
  mock.terminal.scriptCheckout = () => [{ afterMs: 0, type: 'show' }];
  const secureStorage = new MemorySecureStorage();

  /** A further call is a restart: the new adapter shares only the secure storage. */
  const createService = (overrides: Partial<AdapterDependencies> = {}) =>
    createSquareTerminalService({
      configuration: MOCK_CONFIGURATION,
      fetch: addSerializerChecks(mock.fetch, serializerViolations),
      secureStorage,
      crypto: nodeCrypto,
      clock,
      authBrowser: mock.authBrowser,
      ...overrides,
    });
  const service = createService();

  const startCheckout = async (overrides: Partial<CheckoutRequest> = {}) =>
    getValue(await service.createCheckout({ ...CHECKOUT_REQUEST, ...overrides })).ref;

  const readCheckout = async (ref: string) => getValue(await service.getCheckout(ref));

  const playCheckout = async (...actions: TerminalAction[]) => {
    const ref = await startCheckout();
    for (const action of actions) mock.terminal.performAction(ref, action);
    return ref;
  };

  /** Polls each second for 5 s and returns the last state. */
  const pollCheckout = async (ref: string) => {
    for (let pollCount = 0; pollCount < 5; pollCount += 1) {
      await service.getCheckout(ref);
      await clock.advanceBy(1_000);
    }
    return readCheckout(ref);
  };

  const takePayment = async (options: ApprovalOptions = {}) => {
    const checkout = await readCheckout(await playCheckout({ type: 'approve', ...options }));
    if (checkout.status !== 'approved') {
      throw new Error(`Expected status approved, received ${checkout.status}.`);
    }
    return checkout.approval;
  };

  return {
    clock,
    mock,
    secureStorage,
    service,
    createService,
    startCheckout,
    readCheckout,
    playCheckout,
    pollCheckout,
    takePayment,
  };
}

export async function createLinkedHarness(behaviours: Partial<Behaviours> = {}) {
  const harness = createHarness(behaviours);
  getValue(await harness.service.authoriseAccount({ requiredAccountRef: null }));
  return harness;
}
