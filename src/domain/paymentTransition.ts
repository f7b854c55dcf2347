import type { Checkout } from './checkout';
import type { Payment } from './payment';
import type { Timestamp } from './timestamp';

export type PaymentEvent =
  | { type: 'checkout_found'; checkoutRef: string }
  | { type: 'checkout_reported'; checkout: Checkout }
  /** Only for the first request: the rejection of a resend says nothing about the original. */
  | { type: 'first_request_rejected'; message: string }
  /** Repeated searches found no checkout for a payment whose create response was lost. */
  | { type: 'checkout_not_found' }
  | { type: 'request_failed' }
  | { type: 'update_timed_out' }
  | { type: 'retry_requested' }
  | { type: 'cancel_requested' }
  /** The provider no longer retains the checkout. */
  | { type: 'retention_expired' };

type Changes = Partial<Payment>;

/**
 * Owns every change of a card payment's status. Returns `payment` itself when `event` changes
 * nothing. An approval wins over every other status, because the money has moved.
 */
export function transitionPayment(payment: Payment, event: PaymentEvent, now: Timestamp): Payment {
  const changes = getChanges(payment, event);
  const isUnchanged = Object.entries(changes).every(
    ([field, value]) => payment[field as keyof Payment] === value,
  );
  return isUnchanged ? payment : { ...payment, ...changes, updatedAt: now };
}

function getChanges(payment: Payment, event: PaymentEvent): Changes {
  if (payment.status === 'approved') return {};
  if (event.type === 'checkout_reported' && event.checkout.status === 'approved') {
    const { providerPaymentRef, amountMinor, card } = event.checkout.approval;
    return {
      ...card,
      status: 'approved',
      resolution: 'final',
      checkoutRef: event.checkout.ref,
      providerPaymentRef,
      amountMinor,
      declineReason: null,
      closeReason: null,
    };
  }
  switch (payment.resolution) {
    case 'unresolved':
      return getUnresolvedChanges(payment, event);
    case 'provisional':
      return getProvisionalChanges(payment, event);
    case 'final':
      return {};
  }
}

function getUnresolvedChanges(payment: Payment, event: PaymentEvent): Changes {
  const hasCheckout = payment.checkoutRef !== null;
  switch (event.type) {
    case 'checkout_found':
      return { checkoutRef: event.checkoutRef };
    case 'checkout_reported':
      return { checkoutRef: event.checkout.ref, ...getCheckoutChanges(payment, event.checkout) };
    case 'first_request_rejected':
      if (hasCheckout) return {};
      if (payment.isCancelRequested) return getClosureChanges(payment, 'seller', 'final');
      return {
        ...getClosureChanges(payment, 'rejected', 'final'),
        rejectionMessage: event.message,
      };
    case 'checkout_not_found':
      return hasCheckout ? {} : getClosureChanges(payment, 'not_created', 'provisional');
    case 'request_failed':
      return { status: 'unknown' };
    case 'update_timed_out':
      return ['sent', 'waiting', 'processing'].includes(payment.status)
        ? { status: 'timed_out' }
        : {};
    case 'retry_requested':
      if (payment.status !== 'declined' || payment.isCancelRequested) return {};
      return { status: 'sent', declineReason: null };
    case 'cancel_requested':
      return { isCancelRequested: true };
    case 'retention_expired':
      return payment.abandonment ? { resolution: 'final' } : {};
  }
}

function getCheckoutChanges(payment: Payment, checkout: Checkout): Changes {
  const openStatus = payment.declineReason === null ? 'waiting' : 'declined';
  switch (checkout.status) {
    case 'queued':
      return { status: 'sent' };
    case 'waiting': {
      const decline = checkout.latestDecline;
      if (decline === null || decline.ref === payment.declineRef) return { status: openStatus };
      return { status: 'declined', declineRef: decline.ref, declineReason: decline.reason };
    }
    case 'cancelling':
      return { status: openStatus, isCancelRequested: true };
    case 'processing':
    case 'approved':
      return { status: 'processing', declineReason: null };
    case 'closed':
      return getClosureChanges(
        payment,
        checkout.closeReason,
        checkout.canTakeMoney ? 'provisional' : 'final',
      );
  }
}

function getProvisionalChanges(payment: Payment, event: PaymentEvent): Changes {
  if (event.type === 'retention_expired') return { resolution: 'final' };
  if (event.type === 'checkout_found' && payment.checkoutRef === null) {
    // A delayed request created the checkout after the cashier was told that there was none.
    return {
      status: 'unknown',
      resolution: 'unresolved',
      checkoutRef: event.checkoutRef,
      closeReason: null,
      isCancelRequested: true,
    };
  }
  if (event.type !== 'checkout_reported') return {};
  const { checkout } = event;
  if (checkout.status === 'processing') {
    // A card was charged after the checkout closed, and its capture is not confirmed yet.
    return {
      status: 'processing',
      resolution: 'unresolved',
      closeReason: null,
      declineReason: null,
    };
  }
  return checkout.status === 'closed' && !checkout.canTakeMoney ? { resolution: 'final' } : {};
}

function getClosureChanges(
  payment: Payment,
  closeReason: Payment['closeReason'],
  resolution: Payment['resolution'],
): Changes {
  return {
    status: payment.declineReason === null ? 'cancelled' : 'declined',
    closeReason,
    resolution,
  };
}
