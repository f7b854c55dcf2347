import type { CardApproval } from '../../src/domain/checkout';
import type { Clock } from '../../src/platform/interfaces';
import type { ProviderRefund } from '../../src/terminal/TerminalService';
import { createApprovedState, getCheckoutState, getRefundState } from './fakeProgress';
import {
  createFakeState,
  type CheckoutOutcome,
  type FakeRefund,
  type FakeSettings,
  type FakeTerminalState,
} from './fakeState';

export interface FakeTerminalOptions {
  clock: Pick<Clock, 'getEpochMs'>;
  initialState?: FakeTerminalState;
  /** Receives the live state object after each change. Serialise it; do not modify it. */
  onStateChange?: (state: FakeTerminalState) => void;
}

export interface FakeCharge extends CardApproval {
  checkoutRef: string;
  idempotencyKey: string;
  paymentId: string;
  terminalId: string;
  createdAtMs: number;
}

/** The state of the fake provider, with the controls of the simulator panel and the tests. */
export class FakeTerminalControls {
  protected state: FakeTerminalState;

  constructor(private readonly options: FakeTerminalOptions) {
    this.state = options.initialState ?? createFakeState();
  }

  getSettings(): Readonly<FakeSettings> {
    return this.state.settings;
  }

  configure(changes: Partial<FakeSettings>): void {
    this.state.settings = { ...this.state.settings, ...changes };
    this.reportChange();
  }

  setNextOutcome(nextOutcome: CheckoutOutcome): void {
    this.configure({ nextOutcome });
  }

  setNetworkAvailable(isNetworkAvailable: boolean): void {
    this.configure({ isNetworkAvailable });
  }

  isAccountLinked(): boolean {
    return this.state.linkedAccountRef !== null;
  }

  /** Every call is rejected as `unauthorised` until `authoriseAccount` succeeds. */
  revokeAccount(): void {
    this.state.linkedAccountRef = null;
    this.reportChange();
  }

  resetState(): void {
    this.state = createFakeState();
    this.reportChange();
  }

  /**
   * Charges the card for `ref`, by default the latest checkout that can still take money, which
   * can be a closed one. Returns false if there is no such checkout.
   */
  completeCheckout(ref?: string): boolean {
    const checkout = this.state.checkouts
      .filter((candidate) => ref === undefined || candidate.ref === ref)
      .findLast((candidate) => {
        const state = getCheckoutState(candidate, this.getNowMs());
        return state.status === 'closed' ? state.canTakeMoney : state.status !== 'approved';
      });
    if (!checkout) return false;
    checkout.fixedState = createApprovedState(checkout);
    this.reportChange();
    return true;
  }

  /** Adds approved checkouts, such as the card payments of a seeded shop. */
  registerPastCharges(charges: FakeCharge[]): void {
    for (const { checkoutRef: ref, providerPaymentRef, ...charge } of charges) {
      const approval = { providerPaymentRef, amountMinor: charge.amountMinor, card: charge.card };
      this.state.checkouts.push({
        ...charge,
        ref,
        accountRef: this.state.linkedAccountRef,
        outcome: { kind: 'approve' },
        attemptStartedAtMs: charge.createdAtMs,
        attemptCount: 1,
        fixedState: { ref, status: 'approved', approval },
      });
    }
    this.reportChange();
  }

  refundOutsideApp(providerPaymentRef: string, amountMinor: number): void {
    this.addRefund({
      providerPaymentRef,
      amountMinor,
      idempotencyKey: null,
      eventualStatus: 'completed',
    });
  }

  /** Ends every refund that was created with the outcome `stay_pending`. */
  settlePendingRefunds(status: 'completed' | 'failed'): void {
    for (const refund of this.state.refunds) {
      if (refund.eventualStatus === 'pending') refund.eventualStatus = status;
    }
    this.reportChange();
  }

  /** The key of each `createCheckout` request that arrived, in order and with repeats. */
  getReceivedIdempotencyKeys(): string[] {
    return [...this.state.receivedIdempotencyKeys];
  }

  listCharges(): FakeCharge[] {
    return this.state.checkouts.flatMap((checkout) => {
      const state = getCheckoutState(checkout, this.getNowMs());
      if (state.status !== 'approved') return [];
      const { ref: checkoutRef, idempotencyKey, paymentId, terminalId, createdAtMs } = checkout;
      return { ...state.approval, checkoutRef, idempotencyKey, paymentId, terminalId, createdAtMs };
    });
  }

  listRefunds(): (FakeRefund & ProviderRefund)[] {
    return this.state.refunds.map((refund) => ({
      ...refund,
      ...getRefundState(refund, this.getNowMs()),
    }));
  }

  protected addRefund(fields: Omit<FakeRefund, 'providerRefundRef' | 'createdAtMs'>): FakeRefund {
    const refund = {
      ...fields,
      providerRefundRef: `fake-refund-${this.state.refunds.length + 1}`,
      createdAtMs: this.getNowMs(),
    };
    this.state.refunds.push(refund);
    this.reportChange();
    return refund;
  }

  protected getNowMs(): number {
    return this.options.clock.getEpochMs();
  }

  protected reportChange(): void {
    this.options.onStateChange?.(this.state);
  }
}
