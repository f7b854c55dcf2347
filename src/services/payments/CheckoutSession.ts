import type { Payment } from '../../domain/payment';
import type { PaymentEvent } from '../../domain/paymentTransition';
import { DAY_MS, SECOND_MS } from '../../domain/timestamp';
import { requireBusiness } from '../../storage/ShopState';
import type { TerminalError, TerminalResult } from '../../terminal/TerminalService';
import { callProvider } from '../callProvider';
import type { ServiceContext } from '../ServiceContext';
import { commitPaymentEvent } from './paymentEvents';

/** Allows for a device clock that is ahead of the provider's. */
const SEARCH_MARGIN_MS = DAY_MS;
/** The newest checkouts are searched whatever their time, in case the clock was further ahead. */
const SEARCH_MINIMUM_COUNT = 100;
/** A new checkout can be missing from search results, so one empty result proves nothing. */
const REQUIRED_EMPTY_SEARCH_COUNT = 3;
const REQUIRED_EMPTY_SEARCH_SPAN_MS = 20 * SECOND_MS;
/** A cancel request can fail to reach the terminal, so it is repeated while the checkout is open. */
const CANCELLABLE_STATUSES = ['queued', 'waiting'];

export type SendMode = 'first' | 'resend' | 'none';

/** The requests that bring one payment up to date with its checkout at the provider. */
export class CheckoutSession {
  /** The monotonic time at which each empty search ended. */
  private emptySearchTimesMs: number[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly paymentKey: Pick<Payment, 'id' | 'saleId'>,
    private readonly canSend: (sendMode: SendMode) => boolean,
  ) {}

  /** Returns the error that stopped the update, or null. */
  async synchronisePayment(payment: Payment, sendMode: SendMode): Promise<TerminalError | null> {
    const result = await this.obtainCheckoutRef(payment, sendMode);
    if (!result.ok) return this.recordFailure(result.error);
    if (result.value === null) return null;

    const checkoutRef = result.value;
    await this.commitEvent({ type: 'checkout_found', checkoutRef });
    return this.readCheckout(checkoutRef);
  }

  private async obtainCheckoutRef(
    payment: Payment,
    sendMode: SendMode,
  ): Promise<TerminalResult<string | null>> {
    if (sendMode !== 'none') {
      const result = await this.sendCheckout(payment, sendMode);
      if (result.ok) return { ok: true, value: payment.checkoutRef ?? result.value.ref };
      if (result.error.kind === 'unknown') {
        this.emptySearchTimesMs = [];
        return result;
      }
      if (sendMode === 'first') {
        await this.commitEvent({ type: 'first_request_rejected', message: result.error.message });
        return { ok: true, value: null };
      }
    }
    return payment.checkoutRef === null
      ? this.searchCheckout(payment)
      : { ok: true, value: payment.checkoutRef };
  }

  private sendCheckout(
    payment: Payment,
    sendMode: SendMode,
  ): Promise<TerminalResult<{ ref: string }>> {
    return callProvider(this.context, (terminalService) =>
      terminalService.createCheckout({
        amountMinor: payment.requestedMinor,
        currency: requireBusiness(this.context.store.getState()).currency,
        terminalId: getDeviceId(payment),
        idempotencyKey: payment.idempotencyKey,
        paymentId: payment.id,
        canSend: () => this.canSend(sendMode),
      }),
    );
  }

  private async searchCheckout(payment: Payment): Promise<TerminalResult<string | null>> {
    const startedAtMs = this.context.clock.getMonotonicMs();
    const result = await callProvider(this.context, (terminalService) =>
      terminalService.listCheckouts({
        terminalId: getDeviceId(payment),
        createdAfter: Date.parse(payment.createdAt) - SEARCH_MARGIN_MS,
        minimumCount: SEARCH_MINIMUM_COUNT,
      }),
    );
    if (!result.ok) return result;
    const checkoutRef = result.value.find(({ paymentId }) => paymentId === payment.id)?.ref ?? null;
    if (checkoutRef === null && payment.resolution === 'unresolved')
      await this.recordEmptySearch(startedAtMs);
    return { ok: true, value: checkoutRef };
  }

  /** A slow response can be stale, so the span ends when the latest search began. */
  private async recordEmptySearch(startedAtMs: number): Promise<void> {
    this.emptySearchTimesMs.push(this.context.clock.getMonotonicMs());
    const isConclusive =
      this.emptySearchTimesMs.length >= REQUIRED_EMPTY_SEARCH_COUNT &&
      startedAtMs - Math.min(...this.emptySearchTimesMs) >= REQUIRED_EMPTY_SEARCH_SPAN_MS;
    await this.commitEvent({ type: isConclusive ? 'checkout_not_found' : 'request_failed' });
  }

  private async readCheckout(checkoutRef: string): Promise<TerminalError | null> {
    const lookup = await callProvider(this.context, (terminalService) =>
      terminalService.getCheckout(checkoutRef),
    );
    if (!lookup.ok) return this.recordFailure(lookup.error);
    const payment = await this.commitEvent({ type: 'checkout_reported', checkout: lookup.value });
    if (!payment.isCancelRequested || !CANCELLABLE_STATUSES.includes(lookup.value.status))
      return null;

    const cancellation = await callProvider(this.context, (terminalService) =>
      terminalService.cancelCheckout(checkoutRef),
    );
    if (!cancellation.ok) return this.recordFailure(cancellation.error);
    await this.commitEvent({ type: 'checkout_reported', checkout: cancellation.value });
    return null;
  }

  private async recordFailure(error: TerminalError): Promise<TerminalError> {
    await this.commitEvent({ type: 'request_failed' });
    return error;
  }

  private commitEvent(event: PaymentEvent): Promise<Payment> {
    return commitPaymentEvent(this.context, this.paymentKey, event);
  }
}

function getDeviceId(payment: Payment): string {
  if (payment.deviceId === null) throw new Error(`Payment ${payment.id} has no deviceId.`);
  return payment.deviceId;
}
