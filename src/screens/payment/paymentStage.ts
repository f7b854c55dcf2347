import { isPaymentBlocking, type Payment } from '../../domain/payment';
import { isSaleOpen, type Sale } from '../../domain/sale';
import { getAgeMs, SECOND_MS, type Timestamp } from '../../domain/timestamp';

const TERMINAL_RESPONSE_TIMEOUT_MS = 15 * SECOND_MS;
const CANCEL_TIMEOUT_MS = 15 * SECOND_MS;
const PROCESSING_TIMEOUT_MS = 30 * SECOND_MS;

type UnresolvedStage =
  | 'sending'
  | 'not_responding'
  | 'waiting'
  | 'processing'
  | 'processing_overdue'
  | 'declined'
  | 'cancelling'
  | 'cancel_overdue'
  | 'checking'
  | 'unlinked_unresolved'
  | 'write_failed';
type ApprovedStage = 'approved' | 'approved_after_cancel' | 'overpaid' | 'underpaid';
type ClosedStage =
  | 'declined'
  | 'cancelled_by_cashier'
  | 'cancelled_by_customer'
  | 'expired'
  | 'not_delivered'
  | 'rejected'
  | 'unlinked'
  | 'relinked';

/** A situation that the cashier must distinguish. It is finer than `Payment.status`. */
export type PaymentStage = UnresolvedStage | ApprovedStage | ClosedStage;

export interface StageConditions {
  nowMs: number;
  /** Null while the account is unlinked. */
  linkedAt: Timestamp | null;
  hasWriteFailure: boolean;
}

const STAGES_BY_CLOSE_REASON: Record<NonNullable<Payment['closeReason']>, ClosedStage> = {
  seller: 'cancelled_by_cashier',
  buyer: 'cancelled_by_customer',
  timeout: 'expired',
  not_created: 'not_delivered',
  rejected: 'rejected',
};

/** The latest card payment, unless an earlier one became unresolved again and blocks the sale. */
export function findDisplayedPayment(sale: Sale): Payment | undefined {
  const cardPayments = sale.payments.filter(({ method }) => method === 'card');
  const blockingPayments = isSaleOpen(sale) ? cardPayments.filter(isPaymentBlocking) : [];
  return blockingPayments.at(-1) ?? cardPayments.at(-1);
}

/** Depends only on stored data and the time, so the stage is the same after a restart. */
export function getPaymentStage(payment: Payment, conditions: StageConditions): PaymentStage {
  if (payment.status === 'approved') return getApprovedStage(payment);
  if (payment.resolution === 'unresolved') return getUnresolvedStage(payment, conditions);
  return getClosedStage(payment, conditions);
}

function getClosedStage(payment: Payment, { linkedAt }: StageConditions): ClosedStage {
  if (linkedAt === null) return 'unlinked';
  if (payment.status === 'declined') return 'declined';
  // A rejection from before the relink would still tell the cashier that the account is unlinked.
  const isRelinked = Date.parse(linkedAt) > Date.parse(payment.updatedAt);
  if (payment.closeReason === 'rejected' && isRelinked) return 'relinked';
  return STAGES_BY_CLOSE_REASON[payment.closeReason ?? 'seller'];
}

function getApprovedStage(payment: Payment): ApprovedStage {
  if (payment.overpaidMinor > 0) return 'overpaid';
  if (payment.amountMinor < payment.requestedMinor) return 'underpaid';
  return payment.isCancelRequested ? 'approved_after_cancel' : 'approved';
}

function getUnresolvedStage(payment: Payment, conditions: StageConditions): UnresolvedStage {
  const { status } = payment;
  // The absolute value keeps the exits reachable after the clock is set back.
  const elapsedMs = Math.abs(getAgeMs(payment.updatedAt, conditions.nowMs));

  if (conditions.hasWriteFailure) return 'write_failed';
  if (conditions.linkedAt === null) return 'unlinked_unresolved';
  if (status === 'unknown' || status === 'timed_out') return 'checking';
  if (status === 'processing')
    return elapsedMs < PROCESSING_TIMEOUT_MS ? 'processing' : 'processing_overdue';
  if (payment.isCancelRequested)
    return elapsedMs < CANCEL_TIMEOUT_MS ? 'cancelling' : 'cancel_overdue';
  if (status === 'sent')
    return elapsedMs < TERMINAL_RESPONSE_TIMEOUT_MS ? 'sending' : 'not_responding';
  return status === 'declined' ? 'declined' : 'waiting';
}
