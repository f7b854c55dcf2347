import type { Business } from '../../../src/domain/business';
import {
  findCheckout,
  listCharges,
  listSaleHistories,
  parseSales,
  sumNumbers,
  type Observations,
  type Snapshot,
} from './evidence';

const REFUND_STATUSES = {
  PENDING: 'pending',
  COMPLETED: 'completed',
  REJECTED: 'failed',
  FAILED: 'failed',
};

/** Property 2: each charge and refund is recorded exactly once, and nothing else is approved. */
export function* checkRecords(snapshot: Snapshot) {
  const sales = parseSales(snapshot);
  const approvals = sales
    .flatMap(({ payments }) => payments)
    .filter(({ method, status }) => method === 'card' && status === 'approved');
  for (const charge of snapshot.provider.payments) {
    if (charge.status !== 'COMPLETED') continue;
    const recordCount = approvals.filter(
      ({ providerPaymentRef }) => providerPaymentRef === charge.id,
    ).length;
    if (recordCount !== 1)
      yield `${charge.id} for payment ${charge.reference_id} is recorded ${recordCount} times.`;
  }
  for (const payment of approvals) {
    const charge = listCharges(snapshot, payment).find(
      ({ id }) => id === payment.providerPaymentRef,
    );
    if (charge?.total_money.amount !== payment.amountMinor) {
      yield `Payment ${payment.id} is approved for ${payment.amountMinor}, and the provider has ${charge?.total_money.amount ?? 'no charge'}.`;
    }
  }

  const refunds = sales.flatMap((sale) => sale.refunds).filter(({ method }) => method === 'card');
  for (const { id } of snapshot.provider.refunds) {
    const recordCount = refunds.filter(({ providerRefundRef }) => providerRefundRef === id).length;
    if (recordCount !== 1) yield `${id} is recorded ${recordCount} times.`;
  }
  for (const refund of refunds) {
    const record = snapshot.provider.refunds.find(({ id }) => id === refund.providerRefundRef);
    const isMatch = record
      ? REFUND_STATUSES[record.status] === refund.status &&
        record.amount_money.amount === refund.amountMinor &&
        record.payment_id ===
          approvals.find(({ id }) => id === refund.paymentId)?.providerPaymentRef
      : refund.status !== 'completed';
    if (!isMatch)
      yield `Refund ${refund.id} is ${refund.status}, and the provider has ${JSON.stringify(record)}.`;
  }
}

/** Property 2 at each write: no approval precedes its capture, and none is lost or changed later. */
export function* checkApprovalHistory(snapshot: Snapshot, observations: Observations) {
  for (const versions of listSaleHistories(observations)) {
    const approvedAmounts = new Map<string, number>();
    for (const { atMs, sale } of versions) {
      const approvals = sale.payments.filter(({ status }) => status === 'approved');
      for (const [paymentId, approvedMinor] of approvedAmounts) {
        if (approvals.find(({ id }) => id === paymentId)?.amountMinor !== approvedMinor)
          yield `Payment ${paymentId} was approved for ${approvedMinor}, and a later write changed that.`;
      }
      for (const payment of approvals.filter(({ id }) => !approvedAmounts.has(id))) {
        approvedAmounts.set(payment.id, payment.amountMinor);
        const isCaptured = listCharges(snapshot, payment).some(
          ({ updated_at }) => Date.parse(updated_at) <= atMs,
        );
        if (payment.method === 'card' && !isCaptured)
          yield `Payment ${payment.id} was stored as approved before the provider captured it.`;
      }
    }
  }
}

/** Property 3: refunds never exceed their payment. */
export function* checkRefundLimits(snapshot: Snapshot) {
  for (const { payments, refunds } of parseSales(snapshot)) {
    for (const payment of payments) {
      const receivedMinor = payment.status === 'approved' ? payment.amountMinor : 0;
      const refundedMinor = sumNumbers(
        refunds
          .filter(({ paymentId, status }) => paymentId === payment.id && status !== 'failed')
          .map(({ amountMinor }) => amountMinor),
      );
      if (refundedMinor > receivedMinor)
        yield `Payment ${payment.id} of ${receivedMinor} has refunds of ${refundedMinor}.`;
    }
  }
}

/** Property 4: receipt numbers are unique and have no gaps. */
export function* checkReceiptNumbers(snapshot: Snapshot) {
  const sales = parseSales(snapshot);
  for (const { id, paidAt, receiptNo } of sales) {
    if ((paidAt === null) !== (receiptNo === null))
      yield `Sale ${id} has paidAt ${paidAt} and receiptNo ${receiptNo}.`;
  }
  const { nextReceiptNo } = JSON.parse(snapshot.storedValues.get('business')!) as Business;
  const receiptNos = sales.flatMap(({ receiptNo }) => receiptNo ?? []).sort((a, b) => a - b);
  if ([...receiptNos, nextReceiptNo].some((receiptNo, index) => receiptNo !== index + 1)) {
    yield `The receipt numbers are ${receiptNos.join(', ')}, and nextReceiptNo is ${nextReceiptNo}.`;
  }
}

/** Property 6: only a record for which the provider has no final status is still unresolved. */
export function* checkResolution(snapshot: Snapshot) {
  for (const { payments, refunds } of parseSales(snapshot)) {
    for (const payment of payments.filter(({ resolution }) => resolution === 'unresolved')) {
      const status = findCheckout(snapshot, payment)?.status ?? 'absent';
      if (status !== 'CANCEL_REQUESTED')
        yield `Payment ${payment.id} is unresolved, and its checkout is ${status}.`;
    }
    for (const refund of refunds.filter(({ status }) => status === 'pending')) {
      const record = snapshot.provider.refunds.find(({ id }) => id === refund.providerRefundRef);
      if (record && record.status !== 'PENDING')
        yield `Refund ${refund.id} is pending, and ${record.id} is ${record.status}.`;
    }
  }
}
