import type { Checkout, CheckoutSummary } from '../../domain/checkout';
import { DAY_MS } from '../../domain/timestamp';
import type { Clock } from '../../platform/interfaces';
import type { CheckoutQuery, CheckoutRequest, TerminalResult } from '../TerminalService';
import { CardAttemptMonitor } from './CardAttemptMonitor';
import { createUnknownOutcome, mapResult } from './squareErrors';
import { readAllPages, type SquareClient } from './squareHttp';
import {
  findApproval,
  getListedPayments,
  isLivePayment,
  searchPayments,
  type CheckoutPayments,
} from './squarePayments';
import {
  checkoutPageSchema,
  checkoutResponseSchema,
  newCheckoutResponseSchema,
  type SquareCheckout,
} from './squareSchemas';

const CHECKOUTS_PATH = '/v2/terminals/checkouts';
const SEARCH_PAGE_SIZE = 100;
/** With a larger error in the device's clock, Square's TLS certificate would not be valid. */
const MAX_CLOCK_ERROR_MS = 400 * DAY_MS;

/** The body depends only on `request`, because a resend must repeat it exactly. */
function buildCreateBody(request: CheckoutRequest): object {
  return {
    idempotency_key: request.idempotencyKey,
    checkout: {
      amount_money: { amount: request.amountMinor, currency: request.currency },
      reference_id: request.paymentId,
      payment_type: 'CARD_PRESENT',
      payment_options: { autocomplete: true },
      device_options: {
        device_id: request.terminalId,
        skip_receipt_screen: true,
        allow_auto_card_surcharge: false,
        tip_settings: { allow_tipping: false },
      },
    },
  };
}

function toClosedCheckout(checkout: SquareCheckout, hasLivePayment: boolean): Checkout {
  const closed = { ref: checkout.id, status: 'closed' } as const;
  // Square rules out a later completion only after a cancellation through the API.
  if (checkout.cancel_reason === 'SELLER_CANCELED') {
    return { ...closed, closeReason: 'seller', canTakeMoney: hasLivePayment };
  }
  const closeReason = checkout.cancel_reason === 'BUYER_CANCELED' ? 'buyer' : 'timeout';
  return { ...closed, closeReason, canTakeMoney: true };
}

function toCheckoutSummary(checkout: SquareCheckout): CheckoutSummary {
  const unpaidStatus = checkout.status === 'CANCELED' ? 'closed' : 'open';
  return {
    ref: checkout.id,
    paymentId: checkout.reference_id ?? null,
    status: checkout.status === 'COMPLETED' ? 'completed' : unpaidStatus,
    requestedMinor: checkout.amount_money.amount,
    createdAtMs: Date.parse(checkout.created_at),
  };
}

export class SquareCheckouts {
  private readonly cardAttempts: CardAttemptMonitor;

  constructor(
    private readonly client: SquareClient,
    clock: Clock,
  ) {
    this.cardAttempts = new CardAttemptMonitor(client, clock);
  }

  /** Returns only the id, because the response to a resend can show the original status. */
  async createCheckout(request: CheckoutRequest): Promise<TerminalResult<{ ref: string }>> {
    const result = await this.client.sendRequest({
      method: 'POST',
      path: CHECKOUTS_PATH,
      body: buildCreateBody(request),
      schema: newCheckoutResponseSchema,
      canSend: request.canSend,
    });
    return mapResult(result, ({ checkout }) => ({ ref: checkout.id }));
  }

  async getCheckout(ref: string): Promise<TerminalResult<Checkout>> {
    const result = await this.client.sendRequest({
      method: 'GET',
      path: `${CHECKOUTS_PATH}/${encodeURIComponent(ref)}`,
      schema: checkoutResponseSchema,
    });
    return result.ok ? this.resolveCheckout(result.value.checkout) : result;
  }

  async cancelCheckout(ref: string): Promise<TerminalResult<Checkout>> {
    const result = await this.client.sendRequest({
      method: 'POST',
      path: `${CHECKOUTS_PATH}/${encodeURIComponent(ref)}/cancel`,
      schema: checkoutResponseSchema,
    });
    if (result.ok) return this.resolveCheckout(result.value.checkout);
    if (result.error.code === 'rate_limited') return result;

    // Square answers with an error when the checkout has already completed.
    const lookup = await this.getCheckout(ref);
    if (!lookup.ok) return result.error.kind === 'unknown' ? result : lookup;
    const isStillOpen = lookup.value.status === 'queued' || lookup.value.status === 'waiting';
    return isStillOpen ? result : lookup;
  }

  /** Returns the oldest first. */
  async listCheckouts({
    terminalId,
    createdAfter,
    minimumCount = 0,
  }: CheckoutQuery): Promise<TerminalResult<CheckoutSummary[]>> {
    const startMs = minimumCount > 0 ? createdAfter - MAX_CLOCK_ERROR_MS : createdAfter;
    const query = {
      filter: { device_id: terminalId, created_at: { start_at: new Date(startMs).toISOString() } },
      sort: { sort_order: 'DESC' },
    };
    const result = await readAllPages(
      (cursor) =>
        this.client.sendRequest({
          method: 'POST',
          path: `${CHECKOUTS_PATH}/search`,
          body: { query, limit: SEARCH_PAGE_SIZE, cursor },
          schema: checkoutPageSchema,
        }),
      (checkouts) =>
        checkouts.length >= minimumCount &&
        checkouts.some(({ created_at }) => Date.parse(created_at) < createdAfter),
    );
    return mapResult(result, (checkouts) => {
      // A checkout created during the search can shift an item onto a second page.
      const checkoutsById = new Map(checkouts.map((checkout) => [checkout.id, checkout]));
      return [...checkoutsById.values()].reverse().map(toCheckoutSummary);
    });
  }

  private async resolveCheckout(checkout: SquareCheckout): Promise<TerminalResult<Checkout>> {
    const ref = checkout.id;
    if (checkout.status === 'PENDING') return { ok: true, value: { ref, status: 'queued' } };
    if (checkout.status === 'IN_PROGRESS') {
      return { ok: true, value: this.cardAttempts.observeCheckout(checkout) };
    }
    this.cardAttempts.forgetCheckout(ref);

    const found = await this.readPayments(checkout);
    if (!found.ok) return found;
    const approval = findApproval(found.value, checkout.amount_money.amount);
    if (approval) return { ok: true, value: { ref, status: 'approved', approval } };

    switch (checkout.status) {
      case 'COMPLETED':
        return { ok: true, value: { ref, status: 'processing' } };
      case 'CANCEL_REQUESTED':
        return { ok: true, value: { ref, status: 'cancelling' } };
      case 'CANCELED':
        return {
          ok: true,
          value: toClosedCheckout(checkout, found.value.payments.some(isLivePayment)),
        };
      default:
        return createUnknownOutcome('provider_error');
    }
  }

  private async readPayments(checkout: SquareCheckout): Promise<TerminalResult<CheckoutPayments>> {
    const listed = await getListedPayments(this.client, checkout);
    if (!listed.ok || checkout.status !== 'COMPLETED') return listed;
    if (listed.value.payments.some(isLivePayment)) return listed;

    // Square does not correct a completed checkout whose `payment_ids` omits the real payment.
    const searched = await searchPayments(this.client, checkout);
    return mapResult(searched, (payments) => ({ payments, hasMissingPayment: true }));
  }
}
