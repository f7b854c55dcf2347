import { isAccountLinked } from '../../domain/business';
import { getProviderPaymentRef, type Payment } from '../../domain/payment';
import { isRefundBlocking, type Refund } from '../../domain/refund';
import { replaceRefund, type Sale } from '../../domain/sale';
import { getAgeMs, MINUTE_MS, SECOND_MS } from '../../domain/timestamp';
import { requireBusiness } from '../../storage/ShopState';
import type { Transaction } from '../../storage/Transaction';
import type { ListedRefund, ProviderRefund, TerminalResult } from '../../terminal/TerminalService';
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

type RefundUpdate = Pick<Refund, 'status' | 'providerRefundRef'>;

/** Sends each stored card refund and follows it until it completes or fails. */
export class RefundTracker {
  /** The refunds for which no request can have taken effect. */
  private readonly unsentRefundIds = new Set<string>();

  constructor(
    private readonly context: ServiceContext,
    private readonly poller: Poller,
  ) {}

  /** Makes the first request for a refund that was just stored. */
  async sendRefund(refundId: string): Promise<void> {
    this.unsentRefundIds.add(refundId);
    await this.lookUpRefund(refundId);
  }

  async lookUpAll(): Promise<void> {
    await Promise.all(this.listPendingRefunds().map(({ refund }) => this.lookUpRefund(refund.id)));
  }

  private lookUpRefund(refundId: string): Promise<PollOutcome> {
    return this.poller.pollNow(refundId, () => this.pollRefund(refundId));
  }

  private async pollRefund(refundId: string): Promise<PollOutcome> {
    const pending = this.listPendingRefunds().find(({ refund }) => refund.id === refundId);
    const { business } = this.context.store.getState();
    if (!pending || !isAccountLinked(business, pending.payment.accountRef)) return STOP_POLLING;
    // An abandoned refund is never resent, because the manager may have made it another way.
    if (pending.refund.abandonment && pending.refund.providerRefundRef === null)
      return this.searchRefund(pending);

    const result = await this.requestStatus(pending);
    if (result.ok || result.error.kind === 'unknown') this.unsentRefundIds.delete(refundId);
    if (result.ok) {
      await this.commitUpdate(pending, result.value, REPORTED_FAILURE_MESSAGE);
      return result.value.status === 'pending' ? this.getNextPoll(pending.refund) : STOP_POLLING;
    }
    const { error } = result;
    if (error.kind === 'unknown') return { next: 'back_off', minimumDelayMs: error.retryAfterMs };
    // The rejection of a resend says nothing about the original request.
    if (!this.unsentRefundIds.has(refundId)) return this.getNextPoll(pending.refund);
    await this.commitUpdate(pending, { status: 'failed', providerRefundRef: null }, error.message);
    this.unsentRefundIds.delete(refundId);
    return STOP_POLLING;
  }

  /** Looks for the refund among those of its payment, which cannot create one. */
  private async searchRefund({ refund, payment }: PendingRefund): Promise<PollOutcome> {
    const result = await callProvider(this.context, (terminalService) =>
      terminalService.listPaymentRefunds(getProviderPaymentRef(payment)),
    );
    if (!result.ok) return this.getNextPoll(refund);
    const isFound = await this.context.database.transact(async (transaction) => {
      const sale = await transaction.getSale(payment.saleId);
      const match = findUnclaimedRefund(sale, refund, result.value);
      if (match) this.stageUpdate(transaction, sale, refund.id, match, REPORTED_FAILURE_MESSAGE);
      return match !== undefined;
    });
    return isFound ? this.getNextPoll(refund) : STOP_POLLING;
  }

  private requestStatus({
    refund,
    payment,
  }: PendingRefund): Promise<TerminalResult<ProviderRefund>> {
    const { providerRefundRef, amountMinor, idempotencyKey, reason } = refund;
    const providerPaymentRef = getProviderPaymentRef(payment);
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

  private commitUpdate(
    { refund, payment }: PendingRefund,
    update: RefundUpdate,
    failureMessage: string,
  ): Promise<void> {
    return this.context.database.transact(async (transaction) => {
      const sale = await transaction.getSale(payment.saleId);
      this.stageUpdate(transaction, sale, refund.id, update, failureMessage);
    });
  }

  private stageUpdate(
    transaction: Transaction,
    sale: Sale,
    refundId: string,
    { status, providerRefundRef }: RefundUpdate,
    failureMessage: string,
  ): void {
    const refund = sale.refunds.find(({ id }) => id === refundId);
    if (refund?.status !== 'pending') return;
    if (status === 'pending' && providerRefundRef === refund.providerRefundRef) return;

    const posting = transaction.createPosting(
      getCurrentTimestamp(this.context.clock),
      refund.ledgerId,
    );
    const failure =
      status === 'failed' ? { ...posting, message: failureMessage, isAcknowledged: false } : null;
    transaction.saveSale(replaceRefund(sale, { ...refund, status, providerRefundRef, failure }));
  }

  private getNextPoll(refund: Refund): PollOutcome {
    const intervalMs =
      Math.abs(getAgeMs(refund.createdAt, this.context.clock.getEpochMs())) * POLL_INTERVAL_PER_AGE;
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

/** The provider does not return idempotency keys, so a refund is matched by its amount. */
function findUnclaimedRefund(
  sale: Sale,
  refund: Refund,
  listedRefunds: readonly ListedRefund[],
): ListedRefund | undefined {
  const equalRefunds = sale.refunds.filter(
    ({ paymentId, amountMinor }) =>
      paymentId === refund.paymentId && amountMinor === refund.amountMinor,
  );
  // A refund that is still being sent can own the listed one.
  if (equalRefunds.some((other) => isRefundBlocking(other) && other.providerRefundRef === null))
    return undefined;
  return listedRefunds.find(
    ({ amountMinor, providerRefundRef }) =>
      amountMinor === refund.amountMinor &&
      !equalRefunds.some((other) => other.providerRefundRef === providerRefundRef),
  );
}
