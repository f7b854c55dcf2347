import { DAY_MS, type MockState } from './MockState';
import {
  checkLengths,
  createErrorResponse,
  createOkResponse,
  createPageResponse,
  NOT_FOUND,
  type MockResponse,
} from './protocol';
import type { Money, PaymentRecord, RefundRecord } from './records';

const LIST_PAYMENTS_DELAY_MS = 1_000;
const MAX_REFUND_COUNT = 20;

export interface RefundRequestBody {
  idempotency_key: string;
  payment_id: string;
  amount_money: Money;
  reason?: string;
}

export type RefundScript =
  | { afterMs: number; status: RefundRecord['status'] }
  /** Answers with an error whose body also holds the FAILED refund. */
  | 'decline_immediately';

function createRefundError(code: string, detail?: string): MockResponse {
  return createErrorResponse(400, code, { category: 'REFUND_ERROR', detail });
}

export class MockPayments {
  scriptRefund: (refund: Readonly<RefundRecord>) => RefundScript = () => ({
    afterMs: 2_000,
    status: 'COMPLETED',
  });

  constructor(private readonly state: MockState) {}

  /** Refunds as the seller does in the Square Dashboard. */
  refundOutsideApp(paymentId: string, amountMinor: number): void {
    this.state.runDueEvents();
    const payment = this.state.payments.get(paymentId);
    if (!payment || amountMinor > this.getRefundableMinor(payment)) {
      throw new Error(`paymentId ${paymentId} has less than ${amountMinor} left to refund.`);
    }
    const amount = { ...payment.total_money, amount: amountMinor };
    this.setRefundStatus(this.addRefund(payment, amount).id, 'COMPLETED');
  }

  /** Has no effect on a refund that is no longer PENDING. */
  setRefundStatus(refundId: string, status: RefundRecord['status']): void {
    this.state.runDueEvents();
    const refund = this.state.refunds.get(refundId);
    const payment = this.state.payments.get(refund?.payment_id ?? '');
    if (refund?.status !== 'PENDING' || !payment) return;
    Object.assign(refund, { status, updated_at: this.state.getTimestamp() });
    if (status !== 'COMPLETED') return;
    const amount = (payment.refunded_money?.amount ?? 0) + refund.amount_money.amount;
    payment.refunded_money = { ...refund.amount_money, amount };
  }

  getPayment(id: string, merchantId: string): MockResponse {
    const payment = this.state.findRecord(this.state.payments, id, merchantId);
    return payment ? createOkResponse({ payment }) : NOT_FOUND;
  }

  listPayments(query: URLSearchParams, merchantId: string): MockResponse {
    const mainLocation = this.state.locations.find(({ merchant_id }) => merchant_id === merchantId);
    const location = this.state.findLocation(
      query.get('location_id') ?? mainLocation?.id,
      merchantId,
    );
    const beginMs = Date.parse(query.get('begin_time') ?? this.state.getTimestamp(-365 * DAY_MS));
    const showsDeclines = this.state.behaviours.declineVisibility === 'list_payments';
    const payments = [...this.state.payments.values()].filter(
      (payment) =>
        payment.location_id === location?.id &&
        (showsDeclines || payment.status !== 'FAILED') &&
        Date.parse(payment.created_at) >= beginMs &&
        this.state.getAgeMs(payment) >= LIST_PAYMENTS_DELAY_MS,
    );
    if (query.get('sort_order') !== 'ASC') payments.reverse();
    return createPageResponse('payments', payments, query.get('cursor'), this.state.maxPageSize);
  }

  refundPayment(body: RefundRequestBody, merchantId: string): MockResponse {
    const lengthError = checkLengths([
      [body.idempotency_key, 45],
      [body.reason, 192],
    ]);
    if (lengthError) return lengthError;
    return this.state.runIdempotently(`${merchantId}:refund`, body, () => {
      const payment = this.state.findRecord(this.state.payments, body.payment_id, merchantId);
      if (!payment) return NOT_FOUND;
      return this.checkRefund(payment, body.amount_money) ?? this.startRefund(payment, body);
    });
  }

  getRefund(id: string, merchantId: string): MockResponse {
    const refund = this.state.findRecord(this.state.refunds, id, merchantId);
    return refund ? createOkResponse({ refund }) : NOT_FOUND;
  }

  private listRefunds(payment: PaymentRecord): RefundRecord[] {
    return (payment.refund_ids ?? []).flatMap((id) => this.state.refunds.get(id) ?? []);
  }

  private getRefundableMinor(payment: PaymentRecord): number {
    return this.listRefunds(payment)
      .filter(({ status }) => status === 'PENDING' || status === 'COMPLETED')
      .reduce((rest, refund) => rest - refund.amount_money.amount, payment.total_money.amount);
  }

  private checkRefund(payment: PaymentRecord, { amount, currency }: Money): MockResponse | null {
    const refunds = this.listRefunds(payment);
    if (payment.status !== 'COMPLETED') {
      return createRefundError('REFUND_ERROR_PAYMENT_NEEDS_COMPLETION');
    }
    if (payment.card_details?.refund_requires_card_presence) {
      return createErrorResponse(400, 'BAD_REQUEST', { detail: 'CARD_PRESENCE_REQUIRED' });
    }
    if (this.state.getAgeMs(payment) > 365 * DAY_MS) {
      return createRefundError('PAYMENT_NOT_REFUNDABLE', 'The payment is over one year old.');
    }
    if (refunds.length >= MAX_REFUND_COUNT || refunds.some(({ status }) => status === 'FAILED')) {
      return createRefundError('PAYMENT_NOT_REFUNDABLE');
    }
    if (currency !== payment.total_money.currency) {
      return createErrorResponse(400, 'CURRENCY_MISMATCH');
    }
    const isAmountValid = amount >= 1 && amount <= this.getRefundableMinor(payment);
    return isAmountValid ? null : createRefundError('REFUND_AMOUNT_INVALID');
  }

  private startRefund(payment: PaymentRecord, body: RefundRequestBody): MockResponse {
    const refund = this.addRefund(payment, body.amount_money, body.reason);
    const script = this.scriptRefund(refund);
    if (script === 'decline_immediately') {
      this.setRefundStatus(refund.id, 'FAILED');
      return { status: 402, body: { ...createRefundError('REFUND_DECLINED').body, refund } };
    }
    this.state.scheduleEvent(script.afterMs, () => this.setRefundStatus(refund.id, script.status));
    return createOkResponse({ refund });
  }

  private addRefund(payment: PaymentRecord, amount: Money, reason?: string): RefundRecord {
    const refund: RefundRecord = {
      id: this.state.createId(`${payment.id}_REFUND`),
      status: 'PENDING',
      payment_id: payment.id,
      location_id: payment.location_id,
      amount_money: amount,
      reason,
      created_at: this.state.getTimestamp(),
      updated_at: this.state.getTimestamp(),
    };
    this.state.refunds.set(refund.id, refund);
    payment.refund_ids = [...(payment.refund_ids ?? []), refund.id];
    return refund;
  }
}
