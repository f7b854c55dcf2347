import { FakeTerminalService } from '../../dev/terminal/FakeTerminalService';
import { getSampleCard } from '../../dev/terminal/sampleCards';
import { getError, getValue } from '../square/resultAssertions';
import { ManualClock } from '../support/ManualClock';

// Modes of the fake that have no counterpart in the contract suite.

const REQUEST = {
  amountMinor: 500,
  currency: 'EUR',
  terminalId: 'counter',
  idempotencyKey: 'key-1',
  paymentId: 'payment-1',
};
const REFUND = { ...REQUEST, providerPaymentRef: 'seeded-payment', reason: 'Wrong item' };

let clock: ManualClock;
let fake: FakeTerminalService;

beforeEach(() => {
  clock = new ManualClock();
  fake = new FakeTerminalService({ clock });
});

test.each([
  ['approve', 3_000, 'processing'],
  ['complete_on_lookup', 0, 'approved'],
  ['unresponsive', 60_000, 'queued'],
] as const)('reports the outcome %s after %i ms as %s', async (kind, elapsedMs, expectedStatus) => {
  fake.setNextOutcome({ kind });
  const { ref } = getValue(await fake.createCheckout(REQUEST));

  await clock.advanceBy(elapsedMs);

  expect(getValue(await fake.getCheckout(ref)).status).toBe(expectedStatus);
});

test.each(['busy', 'offline'] as const)(
  'rejects one checkout when the terminal is %s',
  async (kind) => {
    fake.setNextOutcome({ kind });

    expect(getError(await fake.createCheckout(REQUEST)).code).toBe(`terminal_${kind}`);
    expect((await fake.createCheckout({ ...REQUEST, idempotencyKey: 'key-2' })).ok).toBe(true);
  },
);

test('clears a decline and plays the next outcome when the key is resent', async () => {
  fake.setNextOutcome({ kind: 'decline', reason: 'Insufficient funds' });
  const { ref } = getValue(await fake.createCheckout(REQUEST));
  await clock.advanceBy(3_000);

  await fake.createCheckout(REQUEST);
  expect(getValue(await fake.getCheckout(ref))).toEqual({
    ref,
    status: 'waiting',
    latestDecline: null,
  });

  await clock.advanceBy(4_000);
  expect(fake.listCharges()).toMatchObject([{ checkoutRef: ref }]);
  expect(fake.getReceivedIdempotencyKeys()).toEqual(['key-1', 'key-1']);
});

test('continues a checkout from serialised state', async () => {
  let stateJson = '';
  const onStateChange = (state: object) => {
    stateJson = JSON.stringify(state);
  };
  const { ref } = getValue(
    await new FakeTerminalService({ clock, onStateChange }).createCheckout(REQUEST),
  );
  await clock.advanceBy(4_000);

  const reloaded = new FakeTerminalService({ clock, initialState: JSON.parse(stateJson) });

  expect(getValue(await reloaded.getCheckout(ref)).status).toBe('approved');
});

test('lists registered past charges as completed', async () => {
  const charge = { ...REFUND, checkoutRef: 'seeded', createdAtMs: 1, card: getSampleCard(0) };
  fake.registerPastCharges([charge]);

  const summaries = getValue(await fake.listCheckouts({ terminalId: 'counter', createdAfter: 0 }));

  expect(summaries).toMatchObject([{ ref: 'seeded', status: 'completed' }]);
});

test.each([
  ['too_old', 'refund_too_old', 0],
  ['needs_card', 'refund_needs_card', 0],
  ['lose_response', 'unreachable', 1],
] as const)(
  'answers the refund outcome %s with %s',
  async (nextRefundOutcome, code, refundCount) => {
    fake.configure({ nextRefundOutcome });

    expect(getError(await fake.refundPayment(REFUND)).code).toBe(code);
    expect(fake.listRefunds()).toHaveLength(refundCount);
  },
);

test('keeps a refund of a payment that it never saw pending until it is settled', async () => {
  fake.configure({ nextRefundOutcome: 'stay_pending' });
  await fake.refundPayment(REFUND);
  await clock.advanceBy(60_000);
  expect(fake.listRefunds()).toMatchObject([{ status: 'pending' }]);

  fake.settlePendingRefunds('completed');
  expect(fake.listRefunds()).toMatchObject([{ status: 'completed' }]);
});
