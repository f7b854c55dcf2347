import { z } from 'zod';

import { cardDetailsSchema, NO_CARD_DETAILS } from './card';
import { amountMinorSchema, postingSchema, staffNoteSchema, timestampSchema } from './fields';
import { getAgeMs, MINUTE_MS, type Timestamp } from './timestamp';

export const paymentMethodSchema = z.enum(['card', 'cash']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = { card: 'Card', cash: 'Cash' };

/** How long the provider keeps a checkout open. */
const CHECKOUT_DEADLINE_MS = 5 * MINUTE_MS;
/** How long a payment or refund must be unresolved before a manager can abandon it. */
const ABANDON_DELAY_MS = 15 * MINUTE_MS;

export const paymentSchema = cardDetailsSchema.extend({
  id: z.string(),
  saleId: z.string(),
  /** `Sale.revision` when the payment began. A different value means that the cart was edited. */
  saleRevision: z.int(),
  staffId: z.string(),
  shiftId: z.string(),
  method: paymentMethodSchema,
  status: z.enum([
    'sent',
    'waiting',
    'processing',
    'approved',
    'declined',
    'cancelled',
    'timed_out',
    'unknown',
  ]),
  /**
   * - `unresolved`: the checkout may be open, so the sale accepts no edit and no other payment.
   * - `provisional`: the checkout is closed, but the provider does not rule out a late approval.
   * - `final`: nothing more can happen.
   */
  resolution: z.enum(['unresolved', 'provisional', 'final']),
  requestedMinor: amountMinorSchema,
  /** Once approved, the amount collected. For cash, the amount applied to the sale. */
  amountMinor: amountMinorSchema,
  /** The part of `amountMinor` that did not go towards the sale and is owed to the customer. */
  overpaidMinor: amountMinorSchema,
  tenderedMinor: amountMinorSchema.nullable(),
  changeMinor: amountMinorSchema.nullable(),
  terminalId: z.string().nullable(),
  deviceId: z.string().nullable(),
  accountRef: z.string().nullable(),
  idempotencyKey: z.string(),
  checkoutRef: z.string().nullable(),
  providerPaymentRef: z.string().nullable(),
  isCancelRequested: z.boolean(),
  /** The latest decline that was shown. It remains after Retry, so that it is shown only once. */
  declineRef: z.string().nullable(),
  declineReason: z.string().nullable(),
  closeReason: z.enum(['seller', 'buyer', 'timeout', 'not_created', 'rejected']).nullable(),
  /** The provider's text when it rejected the first request. */
  rejectionMessage: z.string().nullable(),
  /** Set when the money is received. */
  posting: postingSchema.nullable(),
  abandonment: staffNoteSchema.nullable(),
  /** Set when a manager settles the money owed to the customer outside the app. */
  externalSettlement: staffNoteSchema.nullable(),
  /** Set if its sale was active in a restored backup. The old device may have settled it since. */
  isRestored: z.literal(true).optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

/** The fields that the caller chooses for any new payment. */
export interface PaymentOrigin {
  id: string;
  idempotencyKey: string;
  saleId: string;
  saleRevision: number;
  staffId: string;
  shiftId: string;
  createdAt: Timestamp;
}

function createPayment(origin: PaymentOrigin, method: PaymentMethod, amountMinor: number): Payment {
  return {
    ...origin,
    ...NO_CARD_DETAILS,
    method,
    status: 'sent',
    resolution: 'unresolved',
    requestedMinor: amountMinor,
    amountMinor,
    overpaidMinor: 0,
    tenderedMinor: null,
    changeMinor: null,
    terminalId: null,
    deviceId: null,
    accountRef: null,
    checkoutRef: null,
    providerPaymentRef: null,
    isCancelRequested: false,
    declineRef: null,
    declineReason: null,
    closeReason: null,
    rejectionMessage: null,
    posting: null,
    abandonment: null,
    externalSettlement: null,
    updatedAt: origin.createdAt,
  };
}

export function createCardPayment(
  origin: PaymentOrigin,
  amountMinor: number,
  destination: Pick<Payment, 'terminalId' | 'deviceId' | 'accountRef'>,
): Payment {
  return { ...createPayment(origin, 'card', amountMinor), ...destination };
}

export function createCashPayment(
  origin: PaymentOrigin,
  amountMinor: number,
  tenderedMinor: number,
): Payment {
  return {
    ...createPayment(origin, 'cash', amountMinor),
    status: 'approved',
    resolution: 'final',
    tenderedMinor,
    changeMinor: tenderedMinor - amountMinor,
    posting: { at: origin.createdAt, ledgerId: origin.shiftId },
  };
}

/** An abandoned payment is still looked up, but it blocks nothing. */
export function isPaymentBlocking(payment: Payment): boolean {
  return payment.resolution === 'unresolved' && payment.abandonment === null;
}

/** The amount that went towards the sale. */
export function getAppliedMinor(payment: Payment): number {
  return payment.status === 'approved' ? payment.amountMinor - payment.overpaidMinor : 0;
}

/** The absolute age is used so that setting the clock back cannot block a record indefinitely. */
export function isOldEnoughToAbandon(createdAt: Timestamp, nowMs: number): boolean {
  return Math.abs(getAgeMs(createdAt, nowMs)) >= ABANDON_DELAY_MS;
}

export function isWithinCheckoutDeadline(payment: Payment, nowMs: number): boolean {
  return Math.abs(getAgeMs(payment.createdAt, nowMs)) < CHECKOUT_DEADLINE_MS;
}

/** `payment` is an approved card payment. */
export function getProviderPaymentRef({ id, providerPaymentRef }: Payment): string {
  if (providerPaymentRef === null) throw new Error(`Payment ${id} has no providerPaymentRef.`);
  return providerPaymentRef;
}
