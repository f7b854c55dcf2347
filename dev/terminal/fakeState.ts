import type { CardDetails } from '../../src/domain/card';
import type { Checkout } from '../../src/domain/checkout';
import type { ProviderRefund } from '../../src/terminal/TerminalService';

export type CheckoutOutcome =
  /** `card` overrides the next sample card. `amountMinor` overrides the amount collected. */
  | { kind: 'approve'; card?: Partial<CardDetails>; amountMinor?: number }
  | { kind: 'decline'; reason: string }
  /** Creates the checkout, loses the response and disconnects. The buyer pays unless `isHeld`. */
  | { kind: 'drop_network'; isHeld?: boolean }
  /** Stays `waiting` until the checkout's deadline. */
  | { kind: 'hold' }
  /** Stays `queued` until the checkout's deadline. */
  | { kind: 'unresponsive' }
  | { kind: 'complete_on_lookup' | 'buyer_cancels' | 'busy' | 'offline' };

export type RefundOutcome =
  'complete' | 'fail' | 'stay_pending' | 'too_old' | 'needs_card' | 'lose_response';

export interface FakeSettings {
  /** Applies to one checkout or one resend after a decline, then returns to `approve`. */
  nextOutcome: CheckoutOutcome;
  /** Applies to one refund, then returns to `complete`. */
  nextRefundOutcome: RefundOutcome;
  cancelMode: 'confirm' | 'never_finishes' | 'card_wins';
  /** Applies to every unpaired code, including those already created. */
  pairingMode: 'auto_pair' | 'hold' | 'expire';
  isNetworkAvailable: boolean;
  isConfigured: boolean;
  isAuthorisationCancelled: boolean;
  /** The account that the next authorisation signs in to. */
  accountRef: string;
  accountName: string;
  currency: string;
  locationNames: string[];
  offlineTerminalIds: string[];
}

export interface FakeCheckout {
  ref: string;
  idempotencyKey: string;
  paymentId: string;
  terminalId: string;
  accountRef: string | null;
  amountMinor: number;
  createdAtMs: number;
  outcome: CheckoutOutcome;
  /** The time of creation, or of the latest resend after a decline. */
  attemptStartedAtMs: number;
  attemptCount: number;
  card: CardDetails;
  /** Replaces the state that `outcome` would give. */
  fixedState: Checkout | null;
}

export interface FakeRefund {
  providerRefundRef: string;
  providerPaymentRef: string;
  /** Null for a refund made outside the app. */
  idempotencyKey: string | null;
  amountMinor: number;
  createdAtMs: number;
  eventualStatus: ProviderRefund['status'];
}

/** JSON-serialisable, so that the dev entry can keep it across a reload. */
export interface FakeTerminalState {
  settings: FakeSettings;
  /** Null after an unlink or a revocation. */
  linkedAccountRef: string | null;
  checkouts: FakeCheckout[];
  refunds: FakeRefund[];
  pairingCodes: { ref: string; createdAtMs: number; deviceId: string; isPaired: boolean }[];
  receivedIdempotencyKeys: string[];
}

export const FAKE_ACCOUNT_REF = 'fake-account';

/** The fake starts linked, so that a seeded shop needs no authorisation. */
export function createFakeState(): FakeTerminalState {
  return {
    settings: {
      nextOutcome: { kind: 'approve' },
      nextRefundOutcome: 'complete',
      cancelMode: 'confirm',
      pairingMode: 'auto_pair',
      isNetworkAvailable: true,
      isConfigured: true,
      isAuthorisationCancelled: false,
      accountRef: FAKE_ACCOUNT_REF,
      accountName: 'Simulated account',
      currency: 'EUR',
      locationNames: ['High Street'],
      offlineTerminalIds: [],
    },
    linkedAccountRef: FAKE_ACCOUNT_REF,
    checkouts: [],
    refunds: [],
    pairingCodes: [],
    receivedIdempotencyKeys: [],
  };
}
