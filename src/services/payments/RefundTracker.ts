import type { Payment } from '../../domain/payment';
import type { Refund } from '../../domain/refund';
import { replaceRefund } from '../../domain/sale';
import { getAgeMs, MINUTE_MS, SECOND_MS } from '../../domain/timestamp';
import { requireBusiness } from '../../storage/Transaction';
import type { ProviderRefund, TerminalResult } from '../../terminal/TerminalService';
import { callProvider } from '../callProvider';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { STOP_POLLING, type Poller, type PollOutcome } from './Poller';

const MIN_POLL_INTERVAL_MS = 2 * SECOND_MS;
const MAX_POLL_INTERVAL_MS = 5 * MINUTE_MS;
/** A refund can stay pending for days, so the interval is this fraction of its age. */
const POLL_INTERVAL_PER_AGE = 0.1;
const REPORTED_FAILURE_MESSAGE = 'The payment provider couldn’t complete this refund.';

interface PendingRefund {
  refund: Refund;
  payment: Payment;
}

type RefundUpdate = Pick<Refund, 'status' | 'providerRefundRef'> & { failureMessage: string };

/** Sends each stored card refund and follows it until it completes or fails. */
export class RefundTracker {
  private readonly unsentRefundIds = new Set<string>();

  constructor(
    private readonly context: ServiceContext,
    private readonly poller: Poller,
  ) {}

  /** Makes the first request for a refund that was just stored. */
  async send(refundId: string): Promise<void> {
    this.unsentRefundIds.add(refundId);
    await this.lookUp(refundId);
  }

  async lookUpAll(): Promise<void> {
    await Promise.all(this.listPendingRefunds().map(({ refund }) => this.lookUp(refund.id)));
  }

  private lookUp(refundId: string): Promise<PollOutcome> {
    return this.poller.pollNow(refundId, () => this.poll(refundId));
  }

  private async poll(refundId: string): Promise<PollOutcome> {
    const isFirstRequest = this.unsentRefundIds.delete(refundId);
    const pending = this.listPendingRefunds().find(({ refund }) => refund.id === refundId);
    if (!pending || !this.canRequest(pending)) return STOP_POLLING;

    const result = await this.requestStatus(pending);
    if (result.ok) {
      await this.commitUpdate(pending, {
        ...result.value,
        failureMessage: REPORTED_FAILURE_MESSAGE,
      });
      return result.value.status === 'pending' ? this.getNextPoll(pending.refund) : STOP_POLLING;
    }
    const { error } = result;
    if (error.kind === 'unknown') return { next: 'back_off', minimumDelayMs: error.retryAfterMs };
    // The rejection of a resend says nothing about the original request.
    if (!isFirstRequest) return this.getNextPoll(pending.refund);
    await this.commitUpdate(pending, {
      status: 'failed',
      providerRefundRef: null,
      failureMessage: error.message,
    });
    return STOP_POLLING;
  }

  /** An abandoned refund is never resent, because the manager may have made it another way. */
  private canRequest({ refund, payment }: PendingRefund): boolean {
    const { business } = this.context.store.getState();
    const isAccountLinked =
      Boolean(business?.linkedAt) && business?.accountRef === payment.accountRef;
    return isAccountLinked && (refund.providerRefundRef !== null || refund.abandonment === null);
  }

  private requestStatus({
    refund,
    payment,
  }: PendingRefund): Promise<TerminalResult<ProviderRefund>> {
    const { providerRefundRef, amountMinor, idempotencyKey, reason } = refund;
    const { providerPaymentRef } = payment;
    if (providerPaymentRef === null)
      throw new Error(`Payment ${payment.id} has no providerPaymentRef.`);
    const { currency } = requireBusiness(this.context.store.getState());
    return callProvider(this.context, (terminalService) =>
      providerRefundRef === null
        ? terminalService.refundPayment({
            providerPaymentRef,
            amountMinor,
            currency,
            idempotencyKey,
            reason,
          })
        : terminalService.getRefund(providerRefundRef),
    );
  }

  private commitUpdate(pending: PendingRefund, update: RefundUpdate): Promise<void> {
    const { status, providerRefundRef, failureMessage } = update;
    return this.context.database.transact(async (transaction) => {
      const sale = await transaction.getSale(pending.payment.saleId);
      const refund = sale.refunds.find(({ id }) => id === pending.refund.id);
      if (refund?.status !== 'pending') return;
      if (status === 'pending' && providerRefundRef === refund.providerRefundRef) return;

      const posting = transaction.createPosting(
        getCurrentTimestamp(this.context.clock),
        refund.ledgerId,
      );
      const failure =
        status === 'failed' ? { ...posting, message: failureMessage, isAcknowledged: false } : null;
      transaction.saveSale(replaceRefund(sale, { ...refund, status, providerRefundRef, failure }));
    });
  }

  private getNextPoll(refund: Refund): PollOutcome {
    const intervalMs =
      getAgeMs(refund.createdAt, this.context.clock.getEpochMs()) * POLL_INTERVAL_PER_AGE;
    return {
      next: 'repeat',
      delayMs: Math.min(MAX_POLL_INTERVAL_MS, Math.max(MIN_POLL_INTERVAL_MS, intervalMs)),
    };
  }

  private listPendingRefunds(): PendingRefund[] {
    return this.context.store
      .getState()
      .activeSales.flatMap(({ payments, refunds }) =>
        payments.flatMap((payment) =>
          refunds
            .filter(({ status, paymentId }) => status === 'pending' && paymentId === payment.id)
            .map((refund) => ({ refund, payment })),
        ),
      );
  }
}
