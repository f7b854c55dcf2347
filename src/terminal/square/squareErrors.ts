import { NO_CONNECTION_MESSAGE } from '../../domain/chargeAvailability';
import type { RejectionCode, TerminalError, TerminalResult } from '../TerminalService';
import { errorResponseSchema, type SquareError } from './squareSchemas';

// Every message is fixed text. Square's `detail` is written for developers and can quote a request.

export type Failure = Extract<TerminalResult<never>, { ok: false }>;

const DEFAULT_RETRY_AFTER_MS = 2_000;
const MAX_RETRY_AFTER_MS = 60_000;

const REJECTION_MESSAGES: Record<RejectionCode, string> = {
  not_configured:
    'Card payments are not set up in this version of Tillway. You can still take cash.',
  authorisation_cancelled: 'Your Square account was not linked. Try again when you are ready.',
  different_account: 'That is a different Square account. Sign in to the one you linked before.',
  unauthorised: 'Your Square account is no longer linked. A manager needs to link it again.',
  terminal_busy:
    'This terminal is busy with another payment. Finish that one or use another terminal.',
  terminal_offline: 'This terminal is offline. Check its power and Wi-Fi, or use another terminal.',
  terminal_not_paired: 'This terminal is no longer paired. A manager needs to pair it again.',
  not_found: 'Square could not find this. Check it in your Square Dashboard.',
  refund_too_old: 'This payment is more than a year old, so Square cannot refund it to the card.',
  refund_needs_card:
    'This refund needs the customer’s card at the terminal. Refund it through Square.',
  refund_amount_invalid:
    'That is more than is left to refund on this payment. Enter a smaller amount.',
  refused: 'Square refused the request. Try again, or check your Square Dashboard.',
};

const UNKNOWN_MESSAGES: Record<Extract<TerminalError, { kind: 'unknown' }>['code'], string> = {
  unreachable: NO_CONNECTION_MESSAGE,
  rate_limited: 'Square is busy. Wait a moment.',
  provider_error: 'Square is not answering properly. Wait a moment.',
};

const OVER_LIMIT = 'This amount is over your Square limit. Enter a smaller amount.';
const REFUSAL_MESSAGES = new Map(
  Object.entries({
    CLIENT_DISABLED: 'Square has switched off this app’s access. Contact whoever supplied Tillway.',
    CARD_PROCESSING_NOT_ENABLED:
      'Your Square account cannot take cards yet. Finish setting it up in your Square Dashboard.',
    INVALID_LOCATION: 'This Square location cannot take the payment. Check your Square Dashboard.',
    CURRENCY_MISMATCH: 'Your Square account uses a different currency from this shop. Take cash.',
    UNSUPPORTED_CURRENCY: 'Square does not accept this shop’s currency. Use cash instead.',
    PAYMENT_LIMIT_EXCEEDED: OVER_LIMIT,
    VALUE_TOO_HIGH: OVER_LIMIT,
    PAYMENT_NOT_REFUNDABLE:
      'Square cannot refund this payment. It may be too old or have had too many refunds. Check your Square Dashboard.',
    PAYMENT_NOT_REFUNDABLE_DUE_TO_DISPUTE:
      'The customer has disputed this payment, so it cannot be refunded. Check your Square Dashboard.',
    REFUND_DECLINED: 'The customer’s bank declined the refund. Agree another way to pay them back.',
    REFUND_ALREADY_PENDING: 'Another refund of this payment is in progress. Try again later.',
    REFUND_ERROR_PAYMENT_NEEDS_COMPLETION: 'This payment has not finished yet. Try again later.',
    INSUFFICIENT_PERMISSIONS_FOR_REFUND:
      'Your Square account is not allowed to make this refund. Contact Square.',
    UNSUPPORTED_SOURCE_TYPE: 'This kind of payment can only be refunded in your Square Dashboard.',
  }),
);

export function createRejection(
  code: RejectionCode,
  message: string = REJECTION_MESSAGES[code],
): Failure {
  return { ok: false, error: { kind: 'rejected', code, message } };
}

export function createUnknownOutcome(
  code: keyof typeof UNKNOWN_MESSAGES,
  retryAfterMs?: number,
): Failure {
  const error = { kind: 'unknown', code, message: UNKNOWN_MESSAGES[code], retryAfterMs } as const;
  return { ok: false, error };
}

export function mapResult<Input, Output>(
  result: TerminalResult<Input>,
  mapValue: (value: Input) => Output,
): TerminalResult<Output> {
  return result.ok ? { ok: true, value: mapValue(result.value) } : result;
}

function parseRetryAfterMs(header: string | null): number {
  const seconds = Number(header);
  return seconds > 0 ? Math.min(seconds * 1000, MAX_RETRY_AFTER_MS) : DEFAULT_RETRY_AFTER_MS;
}

/** Square has no code for several of these conditions and names them only in `detail`. */
function getRejectionCode(status: number, error: SquareError): RejectionCode {
  const { code } = error;
  const detail = error.detail ?? '';
  if (code === 'CLIENT_DISABLED') return 'refused';
  if (status === 401 || error.category === 'AUTHENTICATION_ERROR') return 'unauthorised';
  if (code === 'NOT_FOUND') return 'not_found';
  if (code === 'REFUND_AMOUNT_INVALID') return 'refund_amount_invalid';
  if (`${code} ${detail}`.includes('CARD_PRESENCE_REQUIRED')) return 'refund_needs_card';
  if (code === 'PAYMENT_NOT_REFUNDABLE' && /year|365/.test(detail)) return 'refund_too_old';
  if (detail.startsWith('Merchant not authorized for device_id=')) return 'terminal_not_paired';
  if (/\bbusy\b/i.test(detail)) return 'terminal_busy';
  if (/\boffline\b/i.test(detail)) return 'terminal_offline';
  return 'refused';
}

export function isClientErrorStatus(status: number): boolean {
  return status >= 400 && status < 500 && status !== 408;
}

/** Only a 4xx response with Square's own error body proves that the request changed nothing. */
export function classifyErrorResponse(
  status: number,
  body: unknown,
  retryAfterHeader: string | null,
): Failure {
  if (status === 429)
    return createUnknownOutcome('rate_limited', parseRetryAfterMs(retryAfterHeader));

  const error = errorResponseSchema.safeParse(body).data;
  if (!error || !isClientErrorStatus(status)) return createUnknownOutcome('provider_error');
  // A reused key means that an earlier request with that key did arrive.
  if (error.code === 'IDEMPOTENCY_KEY_REUSED' || error.code === 'TEMPORARY_ERROR') {
    return createUnknownOutcome('provider_error');
  }

  const code = getRejectionCode(status, error);
  return createRejection(code, code === 'refused' ? REFUSAL_MESSAGES.get(error.code) : undefined);
}
