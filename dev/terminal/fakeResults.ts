import { NO_CONNECTION_MESSAGE } from '../../src/domain/chargeAvailability';
import type { RejectionCode, TerminalResult } from '../../src/terminal/TerminalService';

const REJECTION_MESSAGES: Record<RejectionCode, string> = {
  not_configured:
    'Card payments are not set up in this version of Tillway. You can still take cash.',
  authorisation_cancelled: 'The account was not linked. Try again when you are ready.',
  different_account: 'That is a different account. Sign in to the one you linked before.',
  unauthorised: 'The terminal account is no longer linked. A manager needs to link it again.',
  terminal_busy: 'This terminal is busy with another payment.',
  terminal_offline: 'This terminal is offline. Check its power and Wi-Fi.',
  terminal_not_paired: 'This terminal is no longer paired. Pair it again.',
  not_found: 'The terminal service has no record of this.',
  refund_too_old: 'This payment is more than a year old, so it cannot go back to the card.',
  refund_needs_card: 'This card can only be refunded when it is presented at the terminal.',
  refund_amount_invalid: 'That is more than is left to refund on this payment.',
  refused: 'The terminal service refused the request.',
};

export const UNREACHABLE: TerminalResult<never> = {
  ok: false,
  error: { kind: 'unknown', code: 'unreachable', message: NO_CONNECTION_MESSAGE },
};

export function createSuccess<Value>(value: Value): TerminalResult<Value> {
  return { ok: true, value };
}

export function createRejection(code: RejectionCode): TerminalResult<never> {
  return { ok: false, error: { kind: 'rejected', code, message: REJECTION_MESSAGES[code] } };
}
