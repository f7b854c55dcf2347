import type { CardBrand, CardDetails, EntryMode } from '../../domain/card';
import type { CardDecline } from '../../domain/checkout';
import type { SquarePayment } from './squareSchemas';

const CARD_BRANDS = new Map<string, CardBrand>([
  ['VISA', 'visa'],
  ['MASTERCARD', 'mastercard'],
  ['AMERICAN_EXPRESS', 'amex'],
  ['DISCOVER', 'discover'],
  ['DISCOVER_DINERS', 'diners'],
  ['JCB', 'jcb'],
  ['CHINA_UNIONPAY', 'unionpay'],
  ['INTERAC', 'interac'],
  ['EFTPOS', 'eftpos'],
]);

const CARD_TYPES = new Map<string, CardDetails['cardType']>([
  ['CREDIT', 'credit'],
  ['DEBIT', 'debit'],
]);

const ENTRY_MODES = new Map<string, EntryMode>([
  ['EMV', 'chip'],
  ['SWIPED', 'swipe'],
  ['CONTACTLESS', 'contactless'],
]);

const DECLINE_REASONS: [reason: string, codes: string[]][] = [
  ['Insufficient funds', ['INSUFFICIENT_FUNDS']],
  ['Over the card’s limit', ['TRANSACTION_LIMIT']],
  ['Over your Square account’s limit', ['PAYMENT_LIMIT_EXCEEDED']],
  ['Card expired', ['CARD_EXPIRED', 'EXPIRATION_FAILURE']],
  ['Wrong PIN', ['INVALID_PIN']],
  ['Too many wrong PINs', ['ALLOWABLE_PIN_TRIES_EXCEEDED']],
  [
    'Insert the card and enter the PIN',
    ['MISSING_PIN', 'CHIP_INSERTION_REQUIRED', 'CARD_DECLINED_VERIFICATION_REQUIRED'],
  ],
  ['The customer needs to call their bank', ['CARD_DECLINED_CALL_ISSUER', 'VOICE_FAILURE']],
  [
    'This card is not accepted',
    ['CARD_NOT_SUPPORTED', 'UNSUPPORTED_CARD_BRAND', 'CARDHOLDER_INSUFFICIENT_PERMISSIONS'],
  ],
  ['The card cannot be used that way', ['UNSUPPORTED_ENTRY_METHOD']],
  ['The card is not valid', ['INVALID_ACCOUNT', 'INVALID_CARD', 'PAN_FAILURE', 'CVV_FAILURE']],
  ['The terminal declined the card', ['READER_DECLINED']],
  ['Temporary problem, try the card again', ['TEMPORARY_ERROR']],
];

/** Square marks only Apple Pay, so other phone wallets are reported as contactless. */
function getEntryMode(payment: SquarePayment): EntryMode {
  if (payment.card_details?.wallet_type || payment.source_type === 'WALLET') return 'wallet';
  return ENTRY_MODES.get(payment.card_details?.entry_method ?? '') ?? 'other';
}

export function toCardDetails(payment: SquarePayment): CardDetails {
  const details = payment.card_details;
  return {
    cardBrand: CARD_BRANDS.get(details?.card?.card_brand ?? '') ?? 'other',
    cardType: CARD_TYPES.get(details?.card?.card_type ?? '') ?? null,
    last4: details?.card?.last_4?.slice(-4) ?? null,
    entryMode: getEntryMode(payment),
    authCode: details?.auth_result_code ?? null,
    applicationName: details?.application_name ?? null,
    applicationId: details?.application_identifier ?? null,
  };
}

export function toCardDecline(payment: SquarePayment): CardDecline {
  const code = payment.card_details?.errors?.[0]?.code ?? '';
  const [reason] = DECLINE_REASONS.find(([, codes]) => codes.includes(code)) ?? [];
  return { ref: payment.id, reason: reason ?? 'The bank declined the card' };
}
