import { AppError } from '../../domain/AppError';
import { transitionPayment } from '../../domain/paymentTransition';
import { createRefund } from '../../domain/refund';
import { isSaleOpen, type Sale } from '../../domain/sale';
import { voidSale } from '../../domain/settlement';
import type { Timestamp } from '../../domain/timestamp';
import type { Transaction } from '../../storage/Transaction';
import { requireShift, requireStaff } from '../access';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';

/** Returns the sale at the till, which must be open. */
export async function getOpenCart(transaction: Transaction): Promise<Sale> {
  const { cart } = transaction.state;
  if (!cart) throw new AppError('conflict', 'There is no sale at the till.');
  return assertOpen(await transaction.getSale(cart.id));
}

export function assertOpen(sale: Sale): Sale {
  if (isSaleOpen(sale)) return sale;
  throw new AppError(
    'conflict',
    sale.status === 'voided' ? 'This sale was voided.' : 'This sale is already paid.',
  );
}

/** Marks each unresolved payment for cancellation. `PaymentTracker` sends the requests. */
export function requestCancellation(sale: Sale, now: Timestamp): Sale {
  const payments = sale.payments.map((payment) =>
    transitionPayment(payment, { type: 'cancel_requested' }, now),
  );
  return { ...sale, payments };
}

/**
 * Voids an open sale and records the return of its cash from the user's drawer. Card money stays
 * owed to the customer until a manager refunds it.
 */
export function stageVoid(context: ServiceContext, transaction: Transaction, sale: Sale): void {
  const { state } = transaction;
  const now = getCurrentTimestamp(context.clock);
  const groupId = context.crypto.createUuid();
  const refunds = sale.payments
    .filter(({ method }) => method === 'cash')
    .map((payment) =>
      createRefund(payment, {
        id: context.crypto.createUuid(),
        idempotencyKey: context.crypto.createUuid(),
        groupId,
        purpose: 'repayment',
        amountMinor: payment.amountMinor,
        reason: 'Sale cancelled',
        staffId: requireStaff(state).id,
        ledgerId: requireShift(state).id,
        createdAt: now,
      }),
    );
  const cancelledSale = {
    ...requestCancellation(sale, now),
    refunds: [...sale.refunds, ...refunds],
  };
  const posting = transaction.createPosting(now, state.session?.shiftId ?? sale.shiftId);
  transaction.saveSale(voidSale(cancelledSale, posting, transaction));
}
