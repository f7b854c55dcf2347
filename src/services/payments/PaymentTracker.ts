import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAccountLinked } from '../../domain/business';
import { isWithinCheckoutDeadline, type Payment } from '../../domain/payment';
import { DAY_MS, getAgeMs, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/timestamp';
import type { TerminalError } from '../../terminal/TerminalService';
import type { ServiceContext } from '../ServiceContext';
import { CheckoutSession, type SendMode } from './CheckoutSession';
import { commitPaymentEvent } from './paymentEvents';
import { STOP_POLLING, type Poller, type PollOutcome } from './Poller';

/** Short enough to show an approval within a second. */
const LIVE_POLL_INTERVAL_MS = 750;
const SEARCH_INTERVAL_MS = 5 * SECOND_MS;
const BACKGROUND_POLL_INTERVAL_MS = 15 * SECOND_MS;
const UPDATE_TIMEOUT_MS = 120 * SECOND_MS;
const LATE_APPROVAL_WINDOW_MS = 10 * MINUTE_MS;
/** No create request stays in transit for this long. */
const MAX_REQUEST_DELAY_MS = HOUR_MS;
export const CHECKOUT_RETENTION_MS = 30 * DAY_MS;

/** The latest lookup of the payment on screen. */
export interface LookupStatus {
  checkedAtMonotonicMs: number | null;
  error: TerminalError | null;
}

const NO_LOOKUP: LookupStatus = { checkedAtMonotonicMs: null, error: null };

interface TrackedPayment {
  session: CheckoutSession;
  requestedSend: SendMode;
  trackedSinceMonotonicMs: number;
  /** `Payment.updatedAt` as last observed, and the monotonic time of that update. */
  updatedAt: string;
  updatedAtMonotonicMs: number;
}

/** Follows each card payment until its outcome is final, whichever screen is showing. */
export class PaymentTracker {
  readonly lookupStore: StoreApi<LookupStatus> = createStore(() => NO_LOOKUP);
  private readonly trackedPayments = new Map<string, TrackedPayment>();
  private attendedPaymentId: string | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly poller: Poller,
  ) {}

  /** Sends the checkout request of a payment that is already stored. */
  sendPayment(payment: Payment, sendMode: 'first' | 'resend'): Promise<PollOutcome> {
    this.getTrackedPayment(payment).requestedSend = sendMode;
    return this.lookUp(payment);
  }

  lookUp({ id }: Payment): Promise<PollOutcome> {
    return this.poller.pollNow(id, () => this.pollPayment(id));
  }

  /** `recent` omits cancellations whose polling window has passed. */
  async lookUpAll(scope: 'recent' | 'all'): Promise<void> {
    const payments = this.listTrackablePayments().filter(
      (payment) =>
        scope === 'all' ||
        payment.resolution === 'unresolved' ||
        this.isInLateApprovalWindow(payment),
    );
    await Promise.all(payments.map((payment) => this.lookUp(payment)));
  }

  /**
   * Declares that the cashier is watching this payment, until the returned function is called.
   * A resend can create the checkout, so it is safe only while the customer is still there.
   */
  attend(paymentId: string): () => void {
    this.attendedPaymentId = paymentId;
    this.lookupStore.setState(NO_LOOKUP);
    // The next background poll can be many seconds away.
    const payment = this.findTrackablePayment(paymentId);
    if (payment?.checkoutRef) void this.lookUp(payment);
    return () => {
      if (this.attendedPaymentId === paymentId) this.attendedPaymentId = null;
    };
  }

  private async pollPayment(paymentId: string): Promise<PollOutcome> {
    const payment = this.findTrackablePayment(paymentId);
    if (!payment) {
      this.trackedPayments.delete(paymentId);
      return STOP_POLLING;
    }
    const { business } = this.context.store.getState();
    if (!isAccountLinked(business, payment.accountRef)) return this.suspendUntilRelink(payment);

    if (this.getMsSinceUpdate(payment) >= UPDATE_TIMEOUT_MS) {
      await commitPaymentEvent(this.context, payment, { type: 'update_timed_out' });
    }
    const error = await this.getTrackedPayment(payment).session.synchronisePayment(
      payment,
      this.takeSendMode(payment),
    );
    if (paymentId === this.attendedPaymentId) {
      this.lookupStore.setState({
        checkedAtMonotonicMs: this.context.clock.getMonotonicMs(),
        error,
      });
    }
    if (error?.kind === 'unknown') return { next: 'back_off', minimumDelayMs: error.retryAfterMs };

    const isAbsent = error ? error.code === 'not_found' : this.isKnownNotCreated(paymentId);
    if (isAbsent) await this.expireIfPastRetention(payment);
    const hasFailed = error && (!isAbsent || payment.resolution === 'unresolved');
    return hasFailed ? { next: 'back_off' } : this.getNextPoll(paymentId);
  }

  private async suspendUntilRelink(payment: Payment): Promise<PollOutcome> {
    await commitPaymentEvent(this.context, payment, { type: 'request_failed' });
    if (this.context.store.getState().business?.accountRef !== payment.accountRef)
      await this.expireIfPastRetention(payment);
    return STOP_POLLING;
  }

  private isKnownNotCreated(paymentId: string): boolean {
    const payment = this.findTrackablePayment(paymentId);
    if (payment?.closeReason !== 'not_created') return false;
    const { trackedSinceMonotonicMs } = this.getTrackedPayment(payment);
    return this.context.clock.getMonotonicMs() - trackedSinceMonotonicMs >= MAX_REQUEST_DELAY_MS;
  }

  /** The wall clock can be wrong, so this is only for a payment that no lookup can find. */
  private async expireIfPastRetention(payment: Payment): Promise<void> {
    if (getAgeMs(payment.createdAt, this.context.clock.getEpochMs()) < CHECKOUT_RETENTION_MS)
      return;
    await commitPaymentEvent(this.context, payment, { type: 'retention_expired' });
  }

  private takeSendMode(payment: Payment): SendMode {
    const tracked = this.getTrackedPayment(payment);
    const { requestedSend } = tracked;
    tracked.requestedSend = 'none';
    const sendMode =
      requestedSend === 'none' && payment.checkoutRef === null ? 'resend' : requestedSend;
    return this.canSend(payment.id, sendMode) ? sendMode : 'none';
  }

  /** Reads the current state, because the cashier can leave while a request waits for a token. */
  private canSend(paymentId: string, sendMode: SendMode): boolean {
    const payment = this.findTrackablePayment(paymentId);
    if (payment?.resolution !== 'unresolved' || payment.isCancelRequested) return false;
    if (sendMode === 'first' || payment.checkoutRef !== null) return true;
    return (
      paymentId === this.attendedPaymentId &&
      isWithinCheckoutDeadline(payment, this.context.clock.getEpochMs())
    );
  }

  private getNextPoll(paymentId: string): PollOutcome {
    const payment = this.findTrackablePayment(paymentId);
    if (!payment) {
      this.trackedPayments.delete(paymentId);
      return STOP_POLLING;
    }
    // This also records the time of any update that the lookup made.
    const isRecent = this.getMsSinceUpdate(payment) < UPDATE_TIMEOUT_MS;
    if (payment.resolution === 'provisional') {
      return this.isInLateApprovalWindow(payment)
        ? { next: 'repeat', delayMs: BACKGROUND_POLL_INTERVAL_MS }
        : STOP_POLLING;
    }
    if (payment.checkoutRef === null) return { next: 'repeat', delayMs: SEARCH_INTERVAL_MS };

    const isLive =
      paymentId === this.attendedPaymentId ||
      (isRecent && isWithinCheckoutDeadline(payment, this.context.clock.getEpochMs()));
    return {
      next: 'repeat',
      delayMs: isLive ? LIVE_POLL_INTERVAL_MS : BACKGROUND_POLL_INTERVAL_MS,
    };
  }

  private isInLateApprovalWindow(payment: Payment): boolean {
    return this.getMsSinceUpdate(payment) < LATE_APPROVAL_WINDOW_MS;
  }

  /** Uses the monotonic clock from the first observation of each update. */
  private getMsSinceUpdate(payment: Payment): number {
    const tracked = this.getTrackedPayment(payment);
    const nowMs = this.context.clock.getMonotonicMs();
    if (tracked.updatedAt !== payment.updatedAt) {
      tracked.updatedAt = payment.updatedAt;
      tracked.updatedAtMonotonicMs = nowMs;
    }
    return nowMs - tracked.updatedAtMonotonicMs;
  }

  private getTrackedPayment(payment: Payment): TrackedPayment {
    const { clock } = this.context;
    const { id, saleId, updatedAt } = payment;
    const tracked = this.trackedPayments.get(id) ?? {
      session: new CheckoutSession(this.context, { id, saleId }, (sendMode) =>
        this.canSend(id, sendMode),
      ),
      requestedSend: 'none',
      trackedSinceMonotonicMs: clock.getMonotonicMs(),
      updatedAt,
      updatedAtMonotonicMs:
        clock.getMonotonicMs() - Math.max(0, getAgeMs(updatedAt, clock.getEpochMs())),
    };
    this.trackedPayments.set(id, tracked);
    return tracked;
  }

  private findTrackablePayment(paymentId: string): Payment | undefined {
    return this.listTrackablePayments().find(({ id }) => id === paymentId);
  }

  private listTrackablePayments(): Payment[] {
    const { activeSales } = this.context.store.getState();
    return activeSales.flatMap(({ payments }) =>
      payments.filter(({ resolution }) => resolution !== 'final'),
    );
  }
}
