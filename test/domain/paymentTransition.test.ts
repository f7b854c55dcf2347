import { getSampleCard } from '../../dev/terminal/sampleCards';
import type { Checkout } from '../../src/domain/checkout';
import { createCardPayment, type Payment } from '../../src/domain/payment';
import { transitionPayment, type PaymentEvent } from '../../src/domain/paymentTransition';

const NOW = '2027-01-15T10:01:00.000+00:00';
const ref = 'checkout-1';
const card = getSampleCard(0);

const NEW_PAYMENT = createCardPayment(
  {
    id: 'payment-1',
    idempotencyKey: 'key-1',
    saleId: '1',
    saleRevision: 1,
    staffId: 'tom',
    shiftId: '1',
    createdAt: '2027-01-15T10:00:00.000+00:00',
  },
  500,
  { terminalId: 'terminal-1', deviceId: 'device-1', accountRef: 'account-1' },
);
const createPaymentWithCheckout = (fields: Partial<Payment>): Payment => ({
  ...NEW_PAYMENT,
  checkoutRef: ref,
  ...fields,
});
const DECLINE = { declineRef: 'decline-1', declineReason: 'Insufficient funds' };

const PAYMENTS = {
  sentWithoutRef: NEW_PAYMENT,
  sent: createPaymentWithCheckout({}),
  waiting: createPaymentWithCheckout({ status: 'waiting' }),
  processing: createPaymentWithCheckout({ status: 'processing' }),
  declined: createPaymentWithCheckout({ status: 'declined', ...DECLINE }),
  timedOut: createPaymentWithCheckout({ status: 'timed_out' }),
  unknown: createPaymentWithCheckout({ status: 'unknown' }),
  unknownWithoutRef: { ...NEW_PAYMENT, status: 'unknown' },
  cancelledProvisional: createPaymentWithCheckout({
    status: 'cancelled',
    resolution: 'provisional',
  }),
  cancelledWithoutRef: { ...NEW_PAYMENT, status: 'cancelled', resolution: 'provisional' },
  cancelledFinal: createPaymentWithCheckout({ status: 'cancelled', resolution: 'final' }),
  declinedFinal: createPaymentWithCheckout({ status: 'declined', resolution: 'final', ...DECLINE }),
  approved: createPaymentWithCheckout({ status: 'approved', resolution: 'final' }),
} satisfies Record<string, Payment>;

const createReportEvent = (checkout: Checkout): PaymentEvent => ({
  type: 'checkout_reported',
  checkout,
});

const EVENTS = {
  found: { type: 'checkout_found', checkoutRef: ref },
  notFound: { type: 'checkout_not_found' },
  rejected: { type: 'first_request_rejected', message: 'The terminal is busy.' },
  failed: { type: 'request_failed' },
  timedOut: { type: 'update_timed_out' },
  retry: { type: 'retry_requested' },
  cancel: { type: 'cancel_requested' },
  expired: { type: 'retention_expired' },
  queued: createReportEvent({ ref, status: 'queued' }),
  waiting: createReportEvent({ ref, status: 'waiting', latestDecline: null }),
  newDecline: createReportEvent({
    ref,
    status: 'waiting',
    latestDecline: { ref: 'decline-2', reason: 'Card expired' },
  }),
  processing: createReportEvent({ ref, status: 'processing' }),
  cancelling: createReportEvent({ ref, status: 'cancelling' }),
  closedForGood: createReportEvent({
    ref,
    status: 'closed',
    closeReason: 'seller',
    canTakeMoney: false,
  }),
  closedForNow: createReportEvent({
    ref,
    status: 'closed',
    closeReason: 'timeout',
    canTakeMoney: true,
  }),
  approved: createReportEvent({
    ref,
    status: 'approved',
    approval: { providerPaymentRef: 'charge-1', amountMinor: 500, card },
  }),
} satisfies Record<string, PaymentEvent>;

type Outcomes = Partial<
  Record<keyof typeof EVENTS, `${Payment['status']} ${Payment['resolution']}`>
>;

const APPROVAL: Outcomes = { approved: 'approved final' };
const UNRESOLVED: Outcomes = {
  ...APPROVAL,
  failed: 'unknown unresolved',
  queued: 'sent unresolved',
  waiting: 'waiting unresolved',
  newDecline: 'declined unresolved',
  processing: 'processing unresolved',
  cancelling: 'waiting unresolved',
  closedForGood: 'cancelled final',
  closedForNow: 'cancelled provisional',
};
const LIVE: Outcomes = { ...UNRESOLVED, timedOut: 'timed_out unresolved' };
const WITHOUT_REF: Outcomes = { rejected: 'cancelled final', notFound: 'cancelled provisional' };
const PROVISIONAL: Outcomes = {
  ...APPROVAL,
  expired: 'cancelled final',
  closedForGood: 'cancelled final',
  processing: 'processing unresolved',
};

/** A pair that is not listed keeps its status and resolution. */
const EXPECTED_OUTCOMES: Record<keyof typeof PAYMENTS, Outcomes> = {
  sentWithoutRef: { ...LIVE, ...WITHOUT_REF },
  sent: LIVE,
  waiting: LIVE,
  processing: LIVE,
  declined: {
    ...UNRESOLVED,
    retry: 'sent unresolved',
    waiting: 'declined unresolved',
    cancelling: 'declined unresolved',
    closedForGood: 'declined final',
    closedForNow: 'declined provisional',
  },
  timedOut: UNRESOLVED,
  unknown: UNRESOLVED,
  unknownWithoutRef: { ...UNRESOLVED, ...WITHOUT_REF },
  cancelledProvisional: PROVISIONAL,
  cancelledWithoutRef: { ...PROVISIONAL, found: 'unknown unresolved' },
  cancelledFinal: APPROVAL,
  declinedFinal: APPROVAL,
  approved: {},
};

function applyEvents(payment: Payment, ...events: PaymentEvent[]) {
  return events.reduce((current, event) => transitionPayment(current, event, NOW), payment);
}

describe.each(Object.keys(PAYMENTS) as (keyof typeof PAYMENTS)[])(
  'a payment in state %s',
  (stateName) => {
    const payment = PAYMENTS[stateName];
    const cases = (Object.keys(EVENTS) as (keyof typeof EVENTS)[]).map((eventName) => ({
      eventName,
      expectedOutcome:
        EXPECTED_OUTCOMES[stateName][eventName] ?? `${payment.status} ${payment.resolution}`,
    }));

    test.each(cases)(
      'is $expectedOutcome after event $eventName',
      ({ eventName, expectedOutcome }) => {
        const { status, resolution } = applyEvents(payment, EVENTS[eventName]);

        expect(`${status} ${resolution}`).toBe(expectedOutcome);
      },
    );
  },
);

test('an approval records the card details', () => {
  expect(applyEvents(PAYMENTS.waiting, EVENTS.approved)).toMatchObject({
    ...card,
    providerPaymentRef: 'charge-1',
  });
});

test('a decline that was shown is not shown again after Retry', () => {
  const payment = applyEvents(PAYMENTS.waiting, EVENTS.newDecline, EVENTS.retry, EVENTS.newDecline);

  expect(payment.status).toBe('waiting');
});

test('a declined payment returns to declined after a failed lookup', () => {
  expect(applyEvents(PAYMENTS.declined, EVENTS.failed, EVENTS.waiting).status).toBe('declined');
});

test('Retry does not undo a cancel request', () => {
  expect(applyEvents(PAYMENTS.declined, EVENTS.cancel, EVENTS.retry).status).toBe('declined');
});

test('a checkout that appears after a presumed cancellation is marked for cancellation', () => {
  expect(applyEvents(PAYMENTS.cancelledWithoutRef, EVENTS.found).isCancelRequested).toBe(true);
});

test('an abandoned payment becomes final when the provider stops retaining it', () => {
  const abandonment = { at: NOW, staffId: 'maya', reason: 'Terminal broken' };

  expect(applyEvents({ ...PAYMENTS.unknown, abandonment }, EVENTS.expired).resolution).toBe(
    'final',
  );
});

test('an event that changes nothing returns the same object', () => {
  expect(applyEvents(PAYMENTS.waiting, EVENTS.waiting)).toBe(PAYMENTS.waiting);
});
