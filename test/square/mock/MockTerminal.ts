import { MINUTE_MS, type MockState } from './MockState';
import { PAYMENT_SOURCES, type CheckoutRecord, type PaymentRecord } from './records';

export const CHECKOUT_DEADLINE_MS = 5 * MINUTE_MS;
export const PAYMENT_IDS_DELAY_MS = 2_000;

export interface ApprovalOptions {
  source?: keyof typeof PAYMENT_SOURCES;
  /** Replaces the requested amount, as a surcharge does. */
  amountMinor?: number;
  tipMinor?: number;
  /** The payment reads APPROVED for this long after the checkout reads COMPLETED. */
  captureDelayMs?: number;
  paymentIds?: 'failed_first' | 'nonexistent_last' | 'only_nonexistent' | 'delayed';
}

/** An action that the checkout's status does not allow is ignored, as a terminal would ignore it. */
export type TerminalAction =
  | { type: 'show' | 'buyer_cancel' | 'confirm_cancel' | 'time_out' }
  /** Creates an APPROVED payment and leaves the checkout open. */
  | { type: 'authorise' }
  | { type: 'decline'; code?: string }
  /** `approve_late` also completes a checkout that timed out or that the buyer cancelled. */
  | ({ type: 'approve' | 'approve_late' } & ApprovalOptions);

/** `afterMs` counts from the start of the script, not from the previous step. */
export type TerminalScript = (TerminalAction & { afterMs: number })[];

/** The physical terminals and their buyers. */
export class MockTerminal {
  /** Called when a checkout reaches the front of an online device's queue. */
  scriptCheckout: (checkout: Readonly<CheckoutRecord>) => TerminalScript = () => [
    { afterMs: 500, type: 'show' },
    { afterMs: 3_000, type: 'approve' },
  ];
  /** Called when a checkout becomes CANCEL_REQUESTED. An empty script leaves it so. */
  scriptCancel: (checkout: Readonly<CheckoutRecord>) => TerminalScript = () => [
    { afterMs: 500, type: 'confirm_cancel' },
  ];

  private readonly queuesByDeviceId = new Map<string, CheckoutRecord[]>();

  constructor(private readonly state: MockState) {}

  performAction(checkoutId: string, action: TerminalAction): void {
    this.state.runDueEvents();
    const checkout = this.state.checkouts.get(checkoutId);
    if (!checkout) throw new Error(`checkoutId ${checkoutId} does not exist.`);
    this.applyAction(checkout, action);
  }

  isDeviceBusy(deviceId: string): boolean {
    return this.getQueue(deviceId).length > 0;
  }

  enqueueCheckout(checkout: CheckoutRecord): void {
    const queue = this.getQueue(checkout.device_options.device_id);
    queue.push(checkout);
    if (queue.length === 1) this.startCheckout(checkout);
    this.state.scheduleEvent(CHECKOUT_DEADLINE_MS, () => {
      this.applyAction(checkout, { type: 'time_out' });
      // A checkout in CANCEL_REQUESTED keeps that status but releases the device.
      this.dequeueCheckout(checkout);
    });
  }

  requestCancel(checkout: CheckoutRecord): void {
    if (checkout.status === 'PENDING') this.closeCheckout(checkout, 'SELLER_CANCELED');
    if (checkout.status !== 'IN_PROGRESS') return;
    this.updateCheckout(checkout, { status: 'CANCEL_REQUESTED', cancel_reason: 'SELLER_CANCELED' });
    this.runScript(checkout, this.scriptCancel(checkout));
  }

  private getQueue(deviceId: string): CheckoutRecord[] {
    const queue = this.queuesByDeviceId.get(deviceId) ?? [];
    this.queuesByDeviceId.set(deviceId, queue);
    return queue;
  }

  private dequeueCheckout(checkout: CheckoutRecord): void {
    const queue = this.getQueue(checkout.device_options.device_id);
    const index = queue.indexOf(checkout);
    if (index >= 0) queue.splice(index, 1);
    if (index === 0 && queue[0]) this.startCheckout(queue[0]);
  }

  private startCheckout(checkout: CheckoutRecord): void {
    if (!this.state.devices.get(checkout.device_options.device_id)?.isOnline) return;
    this.runScript(checkout, this.scriptCheckout(checkout));
  }

  private runScript(checkout: CheckoutRecord, script: TerminalScript): void {
    for (const step of script) {
      this.state.scheduleEvent(step.afterMs, () => this.applyAction(checkout, step));
    }
  }

  private isActionAllowed(checkout: CheckoutRecord, type: TerminalAction['type']): boolean {
    const { status } = checkout;
    const isOnScreen = status === 'IN_PROGRESS' || status === 'CANCEL_REQUESTED';
    switch (type) {
      case 'show':
        return (
          status === 'PENDING' && this.getQueue(checkout.device_options.device_id)[0] === checkout
        );
      case 'time_out':
        return status === 'PENDING' || status === 'IN_PROGRESS';
      case 'confirm_cancel':
        return status === 'CANCEL_REQUESTED';
      case 'approve_late':
        return (
          isOnScreen || (status === 'CANCELED' && checkout.cancel_reason !== 'SELLER_CANCELED')
        );
      default:
        return isOnScreen;
    }
  }

  private applyAction(checkout: CheckoutRecord, action: TerminalAction): void {
    if (!this.isActionAllowed(checkout, action.type)) return;
    switch (action.type) {
      case 'show':
        return this.updateCheckout(checkout, { status: 'IN_PROGRESS' });
      case 'authorise':
        this.addPayment(checkout, 'APPROVED', {});
        return;
      case 'decline':
        return this.declineCard(checkout, action.code ?? 'GENERIC_DECLINE');
      case 'approve':
      case 'approve_late':
        return this.approveCard(checkout, action);
      case 'buyer_cancel':
        return this.closeCheckout(checkout, 'BUYER_CANCELED');
      case 'confirm_cancel':
        return this.closeCheckout(checkout, 'SELLER_CANCELED');
      case 'time_out':
        return this.closeCheckout(checkout, 'TIMED_OUT');
    }
  }

  private updateCheckout(checkout: CheckoutRecord, changes: Partial<CheckoutRecord>): void {
    Object.assign(checkout, changes, { updated_at: this.state.getTimestamp() });
  }

  private findAuthorisation(checkout: CheckoutRecord): PaymentRecord | undefined {
    return [...this.state.payments.values()].find(
      (payment) => payment.terminal_checkout_id === checkout.id && payment.status === 'APPROVED',
    );
  }

  private closeCheckout(checkout: CheckoutRecord, reason: CheckoutRecord['cancel_reason']): void {
    const authorisation = this.findAuthorisation(checkout);
    if (authorisation) authorisation.status = 'CANCELED';
    this.updateCheckout(checkout, { status: 'CANCELED', cancel_reason: reason });
    this.dequeueCheckout(checkout);
  }

  private declineCard(checkout: CheckoutRecord, code: string): void {
    const payment = this.addPayment(checkout, 'FAILED', {});
    const errors = [{ category: 'PAYMENT_METHOD_ERROR', code }];
    payment.card_details = { ...PAYMENT_SOURCES.chip.card_details, errors };
    if (this.state.behaviours.declineVisibility === 'payment_ids') {
      this.updateCheckout(checkout, { payment_ids: [...(checkout.payment_ids ?? []), payment.id] });
    }
  }

  private approveCard(checkout: CheckoutRecord, options: ApprovalOptions): void {
    const ids = [...(checkout.payment_ids ?? [])];
    if (options.paymentIds === 'failed_first') ids.push(this.addPayment(checkout, 'FAILED', {}).id);

    const payment =
      this.findAuthorisation(checkout) ?? this.addPayment(checkout, 'APPROVED', options);
    const capturePayment = (): void => {
      Object.assign(payment, { status: 'COMPLETED', updated_at: this.state.getTimestamp() });
    };
    if (options.captureDelayMs) this.state.scheduleEvent(options.captureDelayMs, capturePayment);
    else capturePayment();

    if (options.paymentIds !== 'only_nonexistent') ids.push(payment.id);
    if (options.paymentIds?.includes('nonexistent')) ids.push(this.state.createId('ORDER'));
    const publishIds = (): void => this.updateCheckout(checkout, { payment_ids: ids });
    if (options.paymentIds === 'delayed')
      this.state.scheduleEvent(PAYMENT_IDS_DELAY_MS, publishIds);
    else publishIds();

    this.updateCheckout(checkout, { status: 'COMPLETED', cancel_reason: undefined });
    this.dequeueCheckout(checkout);
  }

  private addPayment(
    checkout: CheckoutRecord,
    status: PaymentRecord['status'],
    { source = 'contactless', amountMinor, tipMinor = 0 }: ApprovalOptions,
  ): PaymentRecord {
    const { currency } = checkout.amount_money;
    const amount = amountMinor ?? checkout.amount_money.amount;
    const payment: PaymentRecord = {
      ...PAYMENT_SOURCES[source],
      id: this.state.createId('PAYMENT'),
      status,
      location_id: checkout.location_id,
      reference_id: checkout.reference_id,
      terminal_checkout_id: checkout.id,
      amount_money: { amount, currency },
      tip_money: tipMinor > 0 ? { amount: tipMinor, currency } : undefined,
      total_money: { amount: amount + tipMinor, currency },
      created_at: this.state.getTimestamp(),
      updated_at: this.state.getTimestamp(),
    };
    this.state.payments.set(payment.id, payment);
    return payment;
  }
}
