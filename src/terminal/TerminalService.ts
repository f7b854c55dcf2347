import type { Checkout, CheckoutSummary } from '../domain/checkout';

export type RejectionCode =
  | 'not_configured'
  | 'authorisation_cancelled'
  | 'different_account'
  | 'unauthorised'
  | 'terminal_busy'
  | 'terminal_offline'
  | 'terminal_not_paired'
  | 'not_found'
  | 'refund_too_old'
  | 'refund_needs_card'
  | 'refund_amount_invalid'
  | 'refused';

/** `message` is a sentence for the user. It never contains a token. */
export type TerminalError =
  /** The provider refused this request, and this request changed nothing. */
  | { kind: 'rejected'; code: RejectionCode; message: string }
  /** The request may or may not have taken effect. */
  | {
      kind: 'unknown';
      code: 'unreachable' | 'rate_limited' | 'provider_error';
      message: string;
      retryAfterMs?: number;
    };

export type TerminalResult<Value> =
  { ok: true; value: Value } | { ok: false; error: TerminalError };

export interface AccountLink {
  accountRef: string;
  accountName: string;
}

export interface AccountLocation {
  id: string;
  name: string;
  currency: string;
}

export interface PairingCode {
  ref: string;
  /** The characters that the user types on the terminal. */
  code: string;
  /** Time from creation to expiry, so that the countdown does not depend on the device's clock. */
  lifetimeMs: number;
}

export type PairingStatus =
  { status: 'waiting' | 'expired' } | { status: 'paired'; deviceId: string };

export interface CheckoutRequest {
  amountMinor: number;
  currency: string;
  /** The provider's id of the terminal: `Terminal.deviceId`. */
  terminalId: string;
  idempotencyKey: string;
  paymentId: string;
  /** Checked after any token refresh, which can take seconds. False rejects the call unsent. */
  canSend?: () => boolean;
}

export interface CheckoutQuery {
  terminalId: string;
  /** In epoch milliseconds. */
  createdAfter: number;
  /** Adds older checkouts until the result has this many, in case the device's clock was wrong. */
  minimumCount?: number;
}

export interface RefundRequest {
  providerPaymentRef: string;
  amountMinor: number;
  currency: string;
  idempotencyKey: string;
  reason: string;
}

export interface ProviderRefund {
  providerRefundRef: string;
  status: 'pending' | 'completed' | 'failed';
}

export interface ListedRefund extends ProviderRefund {
  amountMinor: number;
}

/**
 * The payment provider. Every call settles within a bounded time and none throws.
 * No call repeats a request whose outcome is unknown: the caller decides when a resend is safe.
 */
export interface TerminalService {
  /** False in a build that has no provider configuration. */
  readonly isConfigured: boolean;
  /** Rejects any account other than a non-null `requiredAccountRef` and keeps the stored link. */
  authoriseAccount(options: {
    requiredAccountRef: string | null;
  }): Promise<TerminalResult<AccountLink>>;
  /** Deletes the stored credentials. It revokes nothing at the provider. */
  unlinkAccount(): Promise<TerminalResult<null>>;
  /** Lists the active locations that can take cards. */
  listLocations(): Promise<TerminalResult<AccountLocation[]>>;
  createPairingCode(request: {
    locationId: string;
    terminalName: string;
  }): Promise<TerminalResult<PairingCode>>;
  getPairingStatus(code: PairingCode): Promise<TerminalResult<PairingStatus>>;
  /** A hint that can be stale. It never blocks a charge. */
  getTerminalStatus(terminalId: string): Promise<TerminalResult<'online' | 'offline' | 'unknown'>>;
  /** A repeated `idempotencyKey` returns the same checkout. Read its status with `getCheckout`. */
  createCheckout(request: CheckoutRequest): Promise<TerminalResult<{ ref: string }>>;
  getCheckout(ref: string): Promise<TerminalResult<Checkout>>;
  /** Returns the checkout after the request, which is `approved` if the card was charged first. */
  cancelCheckout(ref: string): Promise<TerminalResult<Checkout>>;
  /** Reads every page. A new checkout can be missing. */
  listCheckouts(query: CheckoutQuery): Promise<TerminalResult<CheckoutSummary[]>>;
  /** A repeated `idempotencyKey` returns the same refund. */
  refundPayment(request: RefundRequest): Promise<TerminalResult<ProviderRefund>>;
  getRefund(providerRefundRef: string): Promise<TerminalResult<ProviderRefund>>;
  /** Every refund of a payment, including failed ones and those made outside this app. */
  listPaymentRefunds(providerPaymentRef: string): Promise<TerminalResult<ListedRefund[]>>;
  /** The sum of a payment's pending and completed refunds, including those made outside this app. */
  getRefundedAmount(providerPaymentRef: string): Promise<TerminalResult<number>>;
}
