import type { Checkout, CheckoutSummary } from '../../src/domain/checkout';
import type { ProviderRefund } from '../../src/terminal/TerminalService';
import type { FakeCheckout, FakeRefund, FakeSettings } from './fakeState';

export const FAKE_DURATIONS_MS = {
  queued: 500,
  waiting: 2_000,
  processing: 1_200,
  checkoutDeadline: 300_000,
  refundPending: 2_000,
  pairing: 4_000,
  pairingCodeLifetime: 300_000,
} as const;

export function createApprovedState({ ref, outcome, amountMinor, card }: FakeCheckout): Checkout {
  const overrides = outcome.kind === 'approve' ? outcome : undefined;
  const approval = {
    providerPaymentRef: `${ref}-payment`,
    amountMinor: overrides?.amountMinor ?? amountMinor,
    card: { ...card, ...overrides?.card },
  };
  return { ref, status: 'approved', approval };
}

function simulateOutcome(checkout: FakeCheckout, nowMs: number): Checkout {
  const { ref, outcome, attemptCount } = checkout;
  if (outcome.kind === 'complete_on_lookup') return createApprovedState(checkout);

  const isFirstAttempt = attemptCount === 1;
  const shownAtMs = checkout.attemptStartedAtMs + (isFirstAttempt ? FAKE_DURATIONS_MS.queued : 0);
  const cardPresentedAtMs = shownAtMs + FAKE_DURATIONS_MS.waiting;
  const isHeld = outcome.kind === 'hold' || (outcome.kind === 'drop_network' && outcome.isHeld);

  if (outcome.kind === 'unresponsive' || nowMs < shownAtMs) return { ref, status: 'queued' };
  if (isHeld || nowMs < cardPresentedAtMs) return { ref, status: 'waiting', latestDecline: null };
  if (outcome.kind === 'buyer_cancels') {
    return { ref, status: 'closed', closeReason: 'buyer', canTakeMoney: true };
  }
  if (outcome.kind === 'decline') {
    const latestDecline = { ref: `${ref}-decline-${attemptCount}`, reason: outcome.reason };
    return { ref, status: 'waiting', latestDecline };
  }
  if (nowMs < cardPresentedAtMs + FAKE_DURATIONS_MS.processing) {
    return { ref, status: 'processing' };
  }
  return createApprovedState(checkout);
}

export function getCheckoutState(checkout: FakeCheckout, nowMs: number): Checkout {
  if (checkout.fixedState) return checkout.fixedState;
  const state = simulateOutcome(checkout, nowMs);
  const isIdle = state.status === 'queued' || state.status === 'waiting';
  if (isIdle && nowMs >= checkout.createdAtMs + FAKE_DURATIONS_MS.checkoutDeadline) {
    return { ref: checkout.ref, status: 'closed', closeReason: 'timeout', canTakeMoney: true };
  }
  return state;
}

export function getStateAfterCancel(
  checkout: FakeCheckout,
  cancelMode: FakeSettings['cancelMode'],
  nowMs: number,
): Checkout {
  const state = getCheckoutState(checkout, nowMs);
  if (state.status === 'approved' || state.status === 'closed') return state;
  if (state.status === 'processing' || cancelMode === 'card_wins') {
    return createApprovedState(checkout);
  }
  if (cancelMode === 'never_finishes') return { ref: checkout.ref, status: 'cancelling' };
  return { ref: checkout.ref, status: 'closed', closeReason: 'seller', canTakeMoney: false };
}

export function summariseCheckout(checkout: FakeCheckout, nowMs: number): CheckoutSummary {
  const { status } = getCheckoutState(checkout, nowMs);
  const unpaidStatus = status === 'closed' ? 'closed' : 'open';
  return {
    ref: checkout.ref,
    paymentId: checkout.paymentId,
    status: status === 'approved' ? 'completed' : unpaidStatus,
    requestedMinor: checkout.amountMinor,
    createdAtMs: checkout.createdAtMs,
  };
}

export function getRefundState(refund: FakeRefund, nowMs: number): ProviderRefund {
  const isPending = nowMs < refund.createdAtMs + FAKE_DURATIONS_MS.refundPending;
  return {
    providerRefundRef: refund.providerRefundRef,
    status: isPending ? 'pending' : refund.eventualStatus,
  };
}
