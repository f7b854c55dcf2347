/** The provider's records, in Square's wire format. */

export interface Money {
  amount: number;
  currency: string;
}

export interface LocationRecord {
  id: string;
  name: string;
  merchant_id: string;
  status: 'ACTIVE' | 'INACTIVE';
  currency: string;
  capabilities?: string[];
}

export interface CheckoutRecord {
  id: string;
  status: 'PENDING' | 'IN_PROGRESS' | 'CANCEL_REQUESTED' | 'CANCELED' | 'COMPLETED';
  amount_money: Money;
  reference_id?: string;
  location_id: string;
  device_options: { device_id: string };
  cancel_reason?: 'BUYER_CANCELED' | 'SELLER_CANCELED' | 'TIMED_OUT';
  payment_ids?: string[];
  created_at: string;
  updated_at: string;
}

export interface CardDetailsRecord {
  entry_method: string;
  wallet_type?: string;
  auth_result_code?: string;
  application_name?: string;
  application_identifier?: string;
  refund_requires_card_presence?: boolean;
  errors?: { category: string; code: string }[];
  card: { card_brand: string; card_type: string; last_4: string };
}

export interface PaymentRecord {
  id: string;
  status: 'APPROVED' | 'COMPLETED' | 'CANCELED' | 'FAILED';
  source_type: string;
  location_id: string;
  reference_id?: string;
  terminal_checkout_id: string;
  amount_money: Money;
  tip_money?: Money;
  total_money: Money;
  refunded_money?: Money;
  refund_ids?: string[];
  card_details?: CardDetailsRecord;
  created_at: string;
  updated_at: string;
}

export interface RefundRecord {
  id: string;
  status: 'PENDING' | 'COMPLETED' | 'REJECTED' | 'FAILED';
  payment_id: string;
  location_id: string;
  amount_money: Money;
  reason?: string;
  created_at: string;
  updated_at: string;
}

export const PAYMENT_SOURCES = {
  chip: {
    source_type: 'CARD',
    card_details: {
      entry_method: 'EMV',
      auth_result_code: '731904',
      application_name: 'MASTERCARD',
      application_identifier: 'A0000000041010',
      card: { card_brand: 'MASTERCARD', card_type: 'CREDIT', last_4: '0042' },
    },
  },
  swipe: {
    source_type: 'CARD',
    card_details: {
      entry_method: 'SWIPED',
      auth_result_code: '220518',
      card: { card_brand: 'AMERICAN_EXPRESS', card_type: 'CREDIT', last_4: '1007' },
    },
  },
  contactless: {
    source_type: 'CARD',
    card_details: {
      entry_method: 'CONTACTLESS',
      auth_result_code: '584013',
      card: { card_brand: 'VISA', card_type: 'DEBIT', last_4: '4242' },
    },
  },
  apple_pay: {
    source_type: 'CARD',
    card_details: {
      entry_method: 'CONTACTLESS',
      wallet_type: 'APPLE_PAY',
      auth_result_code: '906611',
      card: { card_brand: 'VISA', card_type: 'CREDIT', last_4: '1881' },
    },
  },
  interac: {
    source_type: 'CARD',
    card_details: {
      entry_method: 'EMV',
      refund_requires_card_presence: true,
      card: { card_brand: 'INTERAC', card_type: 'DEBIT', last_4: '1933' },
    },
  },
  keyed_gift_card: {
    source_type: 'CARD',
    card_details: {
      entry_method: 'KEYED',
      card: { card_brand: 'SQUARE_GIFT_CARD', card_type: 'UNKNOWN_CARD_TYPE', last_4: '7783' },
    },
  },
  qr_wallet: { source_type: 'WALLET' },
  no_card_details: { source_type: 'BUY_NOW_PAY_LATER' },
} satisfies Record<string, Pick<PaymentRecord, 'source_type' | 'card_details'>>;
