import type { CardDecline, Checkout } from '../../domain/checkout';
import type { Clock } from '../../platform/interfaces';
import type { TerminalError, TerminalResult } from '../TerminalService';
import { toCardDecline } from './squareCards';
import { mapResult } from './squareErrors';
import type { SquareClient } from './squareHttp';
import { getListedPayments, isLivePayment, searchPayments } from './squarePayments';
import type { SquareCheckout, SquarePayment } from './squareSchemas';

const LOOKUP_INTERVAL_MS = 2_000;
const FAILED_LOOKUP_INTERVAL_MS = 10_000;

interface CardAttempts {
  latestDecline: CardDecline | null;
  hasLivePayment: boolean;
  /** Monotonic time. Infinity while a lookup is in flight. */
  nextLookupAtMs: number;
}

function getBackoffMs(error: TerminalError): number {
  const retryAfterMs = error.kind === 'unknown' ? error.retryAfterMs : undefined;
  return Math.max(FAILED_LOOKUP_INTERVAL_MS, retryAfterMs ?? 0);
}

/**
 * An IN_PROGRESS checkout reports neither a decline nor a presented card; only its payments do.
 * That information is optional, so it is read in the background and reported by the next poll.
 */
export class CardAttemptMonitor {
  private readonly attemptsByCheckoutId = new Map<string, CardAttempts>();

  constructor(
    private readonly client: SquareClient,
    private readonly clock: Clock,
  ) {}

  /** Returns what is known now, and starts a lookup if one is due. */
  observeCheckout(checkout: SquareCheckout): Checkout {
    const attempts = this.attemptsByCheckoutId.get(checkout.id) ?? {
      latestDecline: null,
      hasLivePayment: false,
      nextLookupAtMs: -Infinity,
    };
    this.attemptsByCheckoutId.set(checkout.id, attempts);
    if (this.clock.getMonotonicMs() >= attempts.nextLookupAtMs) {
      void this.updateAttempts(checkout, attempts);
    }
    if (attempts.hasLivePayment) return { ref: checkout.id, status: 'processing' };
    return { ref: checkout.id, status: 'waiting', latestDecline: attempts.latestDecline };
  }

  forgetCheckout(checkoutId: string): void {
    this.attemptsByCheckoutId.delete(checkoutId);
  }

  private async updateAttempts(checkout: SquareCheckout, attempts: CardAttempts): Promise<void> {
    attempts.nextLookupAtMs = Infinity;
    const result = await this.readPayments(checkout);
    const payments = result.ok ? result.value : [];

    // A failed lookup clears this flag, so that stale information never hides Cancel.
    attempts.hasLivePayment = payments.some(isLivePayment);
    const declined = payments.filter(({ status }) => status === 'FAILED').at(-1);
    if (declined) attempts.latestDecline = toCardDecline(declined);

    const delayMs = result.ok ? LOOKUP_INTERVAL_MS : getBackoffMs(result.error);
    attempts.nextLookupAtMs = this.clock.getMonotonicMs() + delayMs;
  }

  private async readPayments(checkout: SquareCheckout): Promise<TerminalResult<SquarePayment[]>> {
    if (!checkout.payment_ids?.length) return searchPayments(this.client, checkout);
    return mapResult(await getListedPayments(this.client, checkout), ({ payments }) => payments);
  }
}
