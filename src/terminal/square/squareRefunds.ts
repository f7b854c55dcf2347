import { sumBy } from '../../domain/arithmetic';
import type {
  ListedRefund,
  ProviderRefund,
  RefundRequest,
  TerminalResult,
} from '../TerminalService';
import { mapResult } from './squareErrors';
import { truncateText, type SquareClient } from './squareHttp';
import { getPayment } from './squarePayments';
import { refundResponseSchema, type SquareRefund } from './squareSchemas';

const MAX_REASON_LENGTH = 192;

/** An unrecognised status is `pending`, which keeps the amount reserved. */
function toProviderRefund({ id, status }: SquareRefund): ProviderRefund {
  if (status === 'REJECTED' || status === 'FAILED') {
    return { providerRefundRef: id, status: 'failed' };
  }
  return { providerRefundRef: id, status: status === 'COMPLETED' ? 'completed' : 'pending' };
}

async function readRefund(
  client: SquareClient,
  refundId: string,
): Promise<TerminalResult<SquareRefund>> {
  const result = await client.sendRequest({
    method: 'GET',
    path: `/v2/refunds/${encodeURIComponent(refundId)}`,
    schema: refundResponseSchema,
  });
  return mapResult(result, ({ refund }) => refund);
}

export async function refundPayment(
  client: SquareClient,
  request: RefundRequest,
): Promise<TerminalResult<ProviderRefund>> {
  const result = await client.sendRequest({
    method: 'POST',
    path: '/v2/refunds',
    body: {
      idempotency_key: request.idempotencyKey,
      payment_id: request.providerPaymentRef,
      amount_money: { amount: request.amountMinor, currency: request.currency },
      reason: truncateText(request.reason, MAX_REASON_LENGTH),
    },
    schema: refundResponseSchema,
    // Square can return an error together with the failed refund that it recorded.
    acceptsErrorBody: true,
  });
  return mapResult(result, ({ refund }) => toProviderRefund(refund));
}

export async function getRefund(
  client: SquareClient,
  refundId: string,
): Promise<TerminalResult<ProviderRefund>> {
  return mapResult(await readRefund(client, refundId), toProviderRefund);
}

async function readRefunds(
  client: SquareClient,
  refundIds: readonly string[],
): Promise<TerminalResult<ListedRefund[]>> {
  const refunds: ListedRefund[] = [];
  for (const result of await Promise.all(refundIds.map((id) => readRefund(client, id)))) {
    if (!result.ok) return result;
    refunds.push({
      ...toProviderRefund(result.value),
      amountMinor: result.value.amount_money.amount,
    });
  }
  return { ok: true, value: refunds };
}

export async function listPaymentRefunds(
  client: SquareClient,
  paymentId: string,
): Promise<TerminalResult<ListedRefund[]>> {
  const payment = await getPayment(client, paymentId);
  return payment.ok ? readRefunds(client, payment.value.refund_ids ?? []) : payment;
}

/** Reads each refund, because Square does not say whether `refunded_money` counts pending ones. */
export async function getRefundedAmount(
  client: SquareClient,
  paymentId: string,
): Promise<TerminalResult<number>> {
  const payment = await getPayment(client, paymentId);
  if (!payment.ok) return payment;
  const { refund_ids: refundIds, refunded_money: refundedMoney } = payment.value;
  if (!refundIds) return { ok: true, value: refundedMoney?.amount ?? 0 };

  return mapResult(await readRefunds(client, refundIds), (refunds) =>
    sumBy(refunds, ({ status, amountMinor }) => (status === 'failed' ? 0 : amountMinor)),
  );
}
