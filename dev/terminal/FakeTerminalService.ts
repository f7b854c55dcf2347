import type { Checkout, CheckoutSummary } from '../../src/domain/checkout';
import { sumAmounts } from '../../src/domain/refundAmounts';
import { DAY_MS } from '../../src/domain/timestamp';
import type {
  AccountLink,
  AccountLocation,
  CheckoutRequest,
  ListedRefund,
  PairingCode,
  PairingStatus,
  ProviderRefund,
  RefundRequest,
  TerminalResult,
  TerminalService,
} from '../../src/terminal/TerminalService';
import {
  FAKE_DURATIONS_MS,
  getCheckoutState,
  getRefundState,
  getStateAfterCancel,
  summariseCheckout,
} from './fakeProgress';
import { createRejection, createSuccess, UNREACHABLE } from './fakeResults';
import type { CheckoutOutcome, FakeCheckout } from './fakeState';
import { FakeTerminalControls } from './FakeTerminalControls';
import { getSampleCard } from './sampleCards';

type Result<Value> = Promise<TerminalResult<Value>>;

const RETENTION_MS = 30 * DAY_MS;
const PAIRING_CODES = ['KPWRTM', 'HDNVXA', 'RBQLEZ', 'TGMCYF'];
const EVENTUAL_REFUND_STATUSES = {
  complete: 'completed',
  lose_response: 'completed',
  fail: 'failed',
  stay_pending: 'pending',
} as const;

/** An in-memory provider. It starts no timers: each call derives progress from the clock. */
export class FakeTerminalService extends FakeTerminalControls implements TerminalService {
  get isConfigured(): boolean {
    return this.state.settings.isConfigured;
  }

  async authoriseAccount(options: { requiredAccountRef: string | null }): Result<AccountLink> {
    const { accountRef, accountName, isNetworkAvailable, isAuthorisationCancelled } =
      this.state.settings;
    if (!this.isConfigured) return createRejection('not_configured');
    if (!isNetworkAvailable) return UNREACHABLE;
    if (isAuthorisationCancelled) return createRejection('authorisation_cancelled');
    if (options.requiredAccountRef !== null && options.requiredAccountRef !== accountRef) {
      return createRejection('different_account');
    }
    this.state.linkedAccountRef = accountRef;
    this.reportChange();
    return createSuccess({ accountRef, accountName });
  }

  async unlinkAccount(): Result<null> {
    this.revokeAccount();
    return createSuccess(null);
  }

  listLocations(): Result<AccountLocation[]> {
    const { locationNames, currency } = this.state.settings;
    return this.handleRequest(() =>
      createSuccess(
        locationNames.map((name, index) => ({ id: `fake-location-${index + 1}`, name, currency })),
      ),
    );
  }

  createPairingCode(_request: { locationId: string; terminalName: string }): Result<PairingCode> {
    return this.handleRequest(() => {
      const index = this.state.pairingCodes.length;
      const ref = `fake-code-${index + 1}`;
      const deviceId = `fake-device-${index + 1}`;
      this.state.pairingCodes.push({
        ref,
        deviceId,
        createdAtMs: this.getNowMs(),
        isPaired: false,
      });
      this.reportChange();
      const code = PAIRING_CODES[index % PAIRING_CODES.length] ?? '';
      return createSuccess({ ref, code, lifetimeMs: FAKE_DURATIONS_MS.pairingCodeLifetime });
    });
  }

  getPairingStatus({ ref }: PairingCode): Result<PairingStatus> {
    return this.handleRequest<PairingStatus>(() => {
      const code = this.state.pairingCodes.find((candidate) => candidate.ref === ref);
      if (!code) return createRejection('not_found');
      const { pairingMode } = this.state.settings;
      const ageMs = this.getNowMs() - code.createdAtMs;
      if (!code.isPaired && pairingMode === 'auto_pair' && ageMs >= FAKE_DURATIONS_MS.pairing) {
        code.isPaired = true;
        this.reportChange();
      }
      if (code.isPaired) return createSuccess({ status: 'paired', deviceId: code.deviceId });
      const isExpired = pairingMode === 'expire' || ageMs >= FAKE_DURATIONS_MS.pairingCodeLifetime;
      return createSuccess({ status: isExpired ? 'expired' : 'waiting' });
    });
  }

  getTerminalStatus(terminalId: string): Result<'online' | 'offline' | 'unknown'> {
    const isOffline = this.state.settings.offlineTerminalIds.includes(terminalId);
    return this.handleRequest(() => createSuccess(isOffline ? 'offline' : 'online'));
  }

  createCheckout(request: CheckoutRequest): Result<{ ref: string }> {
    return this.handleRequest(() => {
      const { idempotencyKey } = request;
      this.state.receivedIdempotencyKeys.push(idempotencyKey);
      const existing = this.state.checkouts.find((item) => item.idempotencyKey === idempotencyKey);
      const result = existing ? this.resendCheckout(existing) : this.startCheckout(request);
      this.reportChange();
      return this.state.settings.isNetworkAvailable ? result : UNREACHABLE;
    });
  }

  getCheckout(ref: string): Result<Checkout> {
    return this.handleCheckoutRequest(ref, (checkout) => {
      const state = getCheckoutState(checkout, this.getNowMs());
      // A final state is stored so that a clock change cannot reverse it.
      const isFinal = state.status === 'approved' || state.status === 'closed';
      return isFinal ? this.setFixedState(checkout, state) : state;
    });
  }

  cancelCheckout(ref: string): Result<Checkout> {
    return this.handleCheckoutRequest(ref, (checkout) => {
      const { cancelMode } = this.state.settings;
      return this.setFixedState(
        checkout,
        getStateAfterCancel(checkout, cancelMode, this.getNowMs()),
      );
    });
  }

  listCheckouts(query: { terminalId: string; createdAfter: number }): Result<CheckoutSummary[]> {
    return this.handleRequest(() =>
      createSuccess(
        this.listAccountCheckouts()
          .filter((checkout) => checkout.terminalId === query.terminalId)
          .filter((checkout) => checkout.createdAtMs >= query.createdAfter)
          .map((checkout) => summariseCheckout(checkout, this.getNowMs())),
      ),
    );
  }

  refundPayment(request: RefundRequest): Result<ProviderRefund> {
    return this.handleRequest(() => {
      const { providerPaymentRef, amountMinor, idempotencyKey } = request;
      const existing = this.state.refunds.find((item) => item.idempotencyKey === idempotencyKey);
      if (existing) return createSuccess(getRefundState(existing, this.getNowMs()));

      const outcome = this.state.settings.nextRefundOutcome;
      this.configure({ nextRefundOutcome: 'complete' });
      if (outcome === 'too_old') return createRejection('refund_too_old');
      if (outcome === 'needs_card') return createRejection('refund_needs_card');
      if (this.exceedsPayment(request)) return createRejection('refund_amount_invalid');

      const refund = this.addRefund({
        providerPaymentRef,
        amountMinor,
        idempotencyKey,
        eventualStatus: EVENTUAL_REFUND_STATUSES[outcome],
      });
      if (outcome === 'lose_response') return UNREACHABLE;
      return createSuccess(getRefundState(refund, this.getNowMs()));
    });
  }

  getRefund(providerRefundRef: string): Result<ProviderRefund> {
    return this.handleRequest(() => {
      const refund = this.state.refunds.find(
        (item) => item.providerRefundRef === providerRefundRef,
      );
      if (!refund) return createRejection('not_found');
      return createSuccess(getRefundState(refund, this.getNowMs()));
    });
  }

  listPaymentRefunds(providerPaymentRef: string): Result<ListedRefund[]> {
    return this.handleRequest(() =>
      createSuccess(
        this.listRefunds().filter((item) => item.providerPaymentRef === providerPaymentRef),
      ),
    );
  }

  getRefundedAmount(providerPaymentRef: string): Result<number> {
    return this.handleRequest(() => createSuccess(this.sumRefunds(providerPaymentRef)));
  }

  private async handleRequest<Value>(respond: () => TerminalResult<Value>): Result<Value> {
    if (!this.isConfigured) return createRejection('not_configured');
    if (!this.state.settings.isNetworkAvailable) return UNREACHABLE;
    if (!this.isAccountLinked()) return createRejection('unauthorised');
    return respond();
  }

  private handleCheckoutRequest(
    ref: string,
    respond: (checkout: FakeCheckout) => Checkout,
  ): Result<Checkout> {
    return this.handleRequest(() => {
      const checkout = this.listAccountCheckouts().find((candidate) => candidate.ref === ref);
      const isRetained = checkout && this.getNowMs() - checkout.createdAtMs <= RETENTION_MS;
      return isRetained ? createSuccess(respond(checkout)) : createRejection('not_found');
    });
  }

  private listAccountCheckouts(): FakeCheckout[] {
    return this.state.checkouts.filter((item) => item.accountRef === this.state.linkedAccountRef);
  }

  private consumeNextOutcome(): CheckoutOutcome {
    const outcome = this.state.settings.nextOutcome;
    this.configure({
      nextOutcome: { kind: 'approve' },
      isNetworkAvailable: outcome.kind !== 'drop_network',
    });
    return outcome;
  }

  private startCheckout(request: CheckoutRequest): TerminalResult<{ ref: string }> {
    const { idempotencyKey, paymentId, terminalId, amountMinor } = request;
    if (this.state.settings.offlineTerminalIds.includes(terminalId)) {
      return createRejection('terminal_offline');
    }
    const outcome = this.consumeNextOutcome();
    if (outcome.kind === 'busy') return createRejection('terminal_busy');
    if (outcome.kind === 'offline') return createRejection('terminal_offline');

    const index = this.state.checkouts.length;
    const ref = `fake-checkout-${index + 1}`;
    this.state.checkouts.push({
      ref,
      idempotencyKey,
      paymentId,
      terminalId,
      amountMinor,
      outcome,
      accountRef: this.state.linkedAccountRef,
      createdAtMs: this.getNowMs(),
      attemptStartedAtMs: this.getNowMs(),
      attemptCount: 1,
      card: getSampleCard(index),
      fixedState: null,
    });
    return createSuccess({ ref });
  }

  private resendCheckout(checkout: FakeCheckout): TerminalResult<{ ref: string }> {
    const state = getCheckoutState(checkout, this.getNowMs());
    if (state.status === 'waiting' && state.latestDecline) {
      const outcome = this.consumeNextOutcome();
      // The terminal already shows this checkout, so it cannot refuse it as busy or offline.
      const isRejection = outcome.kind === 'busy' || outcome.kind === 'offline';
      checkout.outcome = isRejection ? { kind: 'hold' } : outcome;
      checkout.attemptStartedAtMs = this.getNowMs();
      checkout.attemptCount += 1;
    }
    return createSuccess({ ref: checkout.ref });
  }

  private setFixedState(checkout: FakeCheckout, state: Checkout): Checkout {
    if (checkout.fixedState !== state) {
      checkout.fixedState = state;
      this.reportChange();
    }
    return state;
  }

  /** A payment that the fake never saw has no known amount, so any refund of it is accepted. */
  private exceedsPayment({ providerPaymentRef, amountMinor }: RefundRequest): boolean {
    const charge = this.listCharges().find(
      (item) => item.providerPaymentRef === providerPaymentRef,
    );
    if (!charge) return false;
    return this.sumRefunds(providerPaymentRef) + amountMinor > charge.amountMinor;
  }

  private sumRefunds(providerPaymentRef: string): number {
    const refunds = this.listRefunds().filter(
      (refund) => refund.providerPaymentRef === providerPaymentRef && refund.status !== 'failed',
    );
    return sumAmounts(refunds);
  }
}
