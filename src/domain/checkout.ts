import type { CardDetails } from './card';

/** A declined card. `ref` distinguishes successive declines on one checkout. */
export interface CardDecline {
  ref: string;
  /** A phrase for the cashier, without a full stop, such as "Insufficient funds". */
  reason: string;
}

export interface CardApproval {
  providerPaymentRef: string;
  /** The amount collected, which can differ from the amount requested. */
  amountMinor: number;
  card: CardDetails;
}

/**
 * The provider's view of one request for payment.
 *
 * - `queued`: the provider has it and the terminal has not shown it.
 * - `waiting`: the terminal asks for a card. A decline leaves it in this status.
 * - `processing`: a card was presented and the capture is not confirmed.
 * - `cancelling`: the terminal has not confirmed a cancel request, so the card can still be charged.
 */
export type Checkout = { ref: string } & (
  | { status: 'queued' | 'processing' | 'cancelling' }
  | { status: 'waiting'; latestDecline: CardDecline | null }
  | { status: 'approved'; approval: CardApproval }
  | {
      status: 'closed';
      closeReason: 'seller' | 'buyer' | 'timeout';
      /** False only when the provider guarantees that no approval can follow. */
      canTakeMoney: boolean;
    }
);

/** A search result. It omits the payment details, which cost further requests. */
export interface CheckoutSummary {
  ref: string;
  /** The `paymentId` that created it, or null if it has none. */
  paymentId: string | null;
  status: 'open' | 'completed' | 'closed';
  requestedMinor: number;
  createdAtMs: number;
}
