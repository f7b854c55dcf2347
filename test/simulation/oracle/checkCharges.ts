import type { Payment } from '../../../src/domain/payment';
import { SEARCH_DELAY_MS } from '../../square/mock/MockCheckouts';
import {
  findCheckout,
  listCharges,
  listSaleHistories,
  sumNumbers,
  type Observations,
  type SaleVersion,
  type Snapshot,
} from './evidence';

const MIN_EMPTY_SEARCH_COUNT = 3;
const MIN_EMPTY_SEARCH_SPAN_MS = 1.5 * SEARCH_DELAY_MS;

/** Property 1: no sale is charged twice. */
export function* checkCharges(snapshot: Snapshot, observations: Observations) {
  for (const versions of listSaleHistories(observations)) {
    const { sale } = versions.at(-1)!;
    for (const payment of sale.payments) {
      yield* checkPayment(snapshot, observations, versions, payment);
      yield* checkLookupBeforeCharge(snapshot, observations, versions, payment);
    }
    const appliedMinor = sumNumbers(
      sale.payments
        .filter(({ status }) => status === 'approved')
        .map(({ amountMinor, overpaidMinor }) => amountMinor - overpaidMinor),
    );
    const isPaid = sale.paidAt !== null;
    if (isPaid ? appliedMinor !== sale.totalMinor : appliedMinor >= sale.totalMinor) {
      yield `Sale ${sale.id} is ${sale.status} with ${appliedMinor} applied to a total of ${sale.totalMinor}.`;
    }
  }
  yield* checkCreateRequests(snapshot, observations);
}

function* checkPayment(
  snapshot: Snapshot,
  observations: Observations,
  versions: SaleVersion[],
  payment: Payment,
) {
  const [charge, ...furtherCharges] = listCharges(snapshot, payment);
  if (!charge) return;
  const name = `Payment ${payment.id} of sale ${payment.saleId}`;
  if (furtherCharges.length > 0) yield `${name} was charged ${furtherCharges.length + 1} times.`;

  const supersession = findSupersession(versions, payment.id);
  if (supersession && !isSupersessionAllowed(snapshot, observations, payment, supersession)) {
    yield `${name} was charged, and the sale continued without a closure, empty searches or an override.`;
  }
  const chargedMinor = charge.total_money.amount;
  const excessMinor = supersession
    ? chargedMinor
    : Math.max(0, chargedMinor - payment.requestedMinor);
  if (payment.status === 'approved' && payment.overpaidMinor !== excessMinor) {
    yield `${name} has overpaidMinor ${payment.overpaidMinor}, expected ${excessMinor}.`;
  }
}

/** The first write that edited the sale, voided it or added a payment before this one was approved. */
function findSupersession(versions: SaleVersion[], paymentId: string) {
  const laterVersions = versions.filter(({ sale }) =>
    sale.payments.some(({ id }) => id === paymentId),
  );
  for (const version of laterVersions) {
    const { revision, status, payments } = version.sale;
    const isSuperseded =
      revision !== laterVersions[0]!.sale.revision ||
      status === 'voided' ||
      payments.at(-1)!.id !== paymentId;
    if (isSuperseded) return version;
    if (payments.at(-1)!.status === 'approved') break;
  }
  return undefined;
}

function isSupersessionAllowed(
  snapshot: Snapshot,
  observations: Observations,
  payment: Payment,
  { atMs, sale }: SaleVersion,
) {
  if (sale.status === 'voided' && observations.overriddenSaleIds.has(sale.id)) return true;
  const checkout = findCheckout(snapshot, payment)!;
  if ((observations.closureReportTimesMs.get(checkout.id) ?? Infinity) <= atMs) return true;

  // A search that missed a checkout which the provider would have returned does not count.
  const { sentAtMs } = observations.createRequests.find(
    ({ paymentId }) => paymentId === payment.id,
  )!;
  const endMs = Math.min(atMs, Date.parse(checkout.created_at) + SEARCH_DELAY_MS);
  const timesMs = observations.searches
    .filter(({ deviceId }) => deviceId === checkout.device_options.device_id)
    .map((search) => search.atMs)
    .filter((timeMs) => timeMs >= sentAtMs && timeMs <= endMs);
  return (
    timesMs.length >= MIN_EMPTY_SEARCH_COUNT &&
    Math.max(...timesMs) - Math.min(...timesMs) >= MIN_EMPTY_SEARCH_SPAN_MS
  );
}

/** A closure does not excuse a new charge if a lookup at that press would have found the approval. */
function* checkLookupBeforeCharge(
  snapshot: Snapshot,
  { chargePressTimesMs }: Observations,
  versions: SaleVersion[],
  payment: Payment,
) {
  const pressedAtMs = chargePressTimesMs.get(payment.id);
  if (pressedAtMs === undefined) return;
  const { sale } = versions.find((version) => version.sale.payments.at(-1)?.id === payment.id)!;
  for (const earlier of sale.payments) {
    if (earlier.status === 'approved' || earlier.checkoutRef === null) continue;
    if (
      listCharges(snapshot, earlier).some(({ updated_at }) => Date.parse(updated_at) < pressedAtMs)
    ) {
      yield `Payment ${payment.id} began although payment ${earlier.id} of sale ${sale.id} was already charged.`;
    }
  }
}

function* checkCreateRequests({ provider }: Snapshot, { createRequests }: Observations) {
  for (const checkout of provider.checkouts) {
    const requests = createRequests.filter(({ paymentId }) => paymentId === checkout.reference_id);
    const index = requests.findIndex(
      ({ arrivedAtMs }) => arrivedAtMs === Date.parse(checkout.created_at),
    );
    const { wasPaymentLeft, wasPaymentAttended } = requests[index]!;
    const isResend = requests.slice(0, index).some(({ wasUnauthorised }) => !wasUnauthorised);
    if (wasPaymentLeft || (isResend && !wasPaymentAttended)) {
      yield `${checkout.id} was created by a request sent after the cashier left payment ${checkout.reference_id}.`;
    }
  }
}
