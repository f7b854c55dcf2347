import { sumBy } from '../../domain/arithmetic';
import type { CardApproval } from '../../domain/checkout';
import type { TerminalResult } from '../TerminalService';
import { toCardDetails } from './squareCards';
import { createRejection, mapResult } from './squareErrors';
import { readAllPages, type SquareClient } from './squareHttp';
import {
  paymentPageSchema,
  paymentResponseSchema,
  type SquareCheckout,
  type SquarePayment,
} from './squareSchemas';

export interface CheckoutPayments {
  payments: SquarePayment[];
  hasMissingPayment: boolean;
}

export async function getPayment(
  client: SquareClient,
  paymentId: string,
): Promise<TerminalResult<SquarePayment>> {
  // With an empty id the path would be that of ListPayments.
  if (paymentId === '') return createRejection('not_found');
  const result = await client.sendRequest({
    method: 'GET',
    path: `/v2/payments/${encodeURIComponent(paymentId)}`,
    schema: paymentResponseSchema,
  });
  return mapResult(result, ({ payment }) => payment);
}

/** Reads all of `payment_ids`, which can also hold failed payments and ids that do not exist. */
export async function getListedPayments(
  client: SquareClient,
  checkout: SquareCheckout,
): Promise<TerminalResult<CheckoutPayments>> {
  const ids = [...new Set(checkout.payment_ids)];
  const payments: SquarePayment[] = [];
  for (const result of await Promise.all(ids.map((id) => getPayment(client, id)))) {
    if (result.ok) payments.push(result.value);
    else if (result.error.code !== 'not_found') return result;
  }
  return { ok: true, value: { payments, hasMissingPayment: payments.length < ids.length } };
}

function belongsToCheckout(payment: SquarePayment, checkout: SquareCheckout): boolean {
  if (payment.terminal_checkout_id) return payment.terminal_checkout_id === checkout.id;
  return Boolean(checkout.reference_id) && payment.reference_id === checkout.reference_id;
}

/** Returns the oldest first. ListPayments cannot filter by checkout, and it can lag by seconds. */
export async function searchPayments(
  client: SquareClient,
  checkout: SquareCheckout,
): Promise<TerminalResult<SquarePayment[]>> {
  const query = {
    location_id: checkout.location_id,
    begin_time: checkout.created_at,
    sort_order: 'ASC',
  };
  const result = await readAllPages((cursor) =>
    client.sendRequest({
      method: 'GET',
      path: '/v2/payments',
      query: { ...query, cursor },
      schema: paymentPageSchema,
    }),
  );
  return mapResult(result, (payments) =>
    payments.filter((payment) => belongsToCheckout(payment, checkout)),
  );
}

/** True unless Square reports that the payment took no money. */
export function isLivePayment({ status }: SquarePayment): boolean {
  return status !== 'FAILED' && status !== 'CANCELED';
}

function getCollectedMinor(payment: SquarePayment): number {
  // Square's APPROVED is an authorisation, which can still be cancelled.
  if (payment.status !== 'COMPLETED') return 0;
  return (payment.total_money ?? payment.amount_money)?.amount ?? 0;
}

/** Returns null while nothing is captured, or while a shortfall could still be made up. */
export function findApproval(
  { payments, hasMissingPayment }: CheckoutPayments,
  requestedMinor: number,
): CardApproval | null {
  const livePayments = payments.filter(isLivePayment);
  const captured = livePayments.filter((payment) => getCollectedMinor(payment) > 0);
  const [firstCaptured] = captured;
  if (!firstCaptured) return null;

  const amountMinor = sumBy(captured, getCollectedMinor);
  const canCollectMore = hasMissingPayment || captured.length < livePayments.length;
  if (amountMinor < requestedMinor && canCollectMore) return null;
  return { providerPaymentRef: firstCaptured.id, amountMinor, card: toCardDetails(firstCaptured) };
}
