import type { Payment } from '../../domain/payment';
import { transitionPayment, type PaymentEvent } from '../../domain/paymentTransition';
import { replacePayment } from '../../domain/sale';
import { recordApproval } from '../../domain/settlement';
import { findPairedTerminal } from '../../domain/terminal';
import type { Timestamp } from '../../domain/timestamp';
import type { Transaction } from '../../storage/Transaction';
import { stageTerminal } from '../account/terminalChanges';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';

/** Applies `event` to the stored payment and commits its effect on the sale. */
export function commitPaymentEvent(
  context: ServiceContext,
  { saleId, id: paymentId }: Pick<Payment, 'saleId' | 'id'>,
  event: PaymentEvent,
): Promise<Payment> {
  return context.database.transact(async (transaction) => {
    const now = getCurrentTimestamp(context.clock);
    const sale = await transaction.getSale(saleId);
    const previous = sale.payments.find(({ id }) => id === paymentId);
    if (!previous) throw new Error(`Sale ${saleId} has no payment ${paymentId}.`);

    const payment = transitionPayment(previous, event, now);
    if (payment === previous) return payment;
    if (payment.status === 'approved') {
      const posting = transaction.createPosting(now, payment.shiftId);
      transaction.saveSale(recordApproval(sale, payment, posting, transaction));
    } else {
      transaction.saveSale(replacePayment(sale, payment));
    }
    if (payment.status === 'waiting' || payment.status === 'approved') {
      stageTerminalContact(transaction, payment.terminalId, now);
    }
    return payment;
  });
}

function stageTerminalContact(
  transaction: Transaction,
  terminalId: string | null,
  now: Timestamp,
): void {
  const terminal = findPairedTerminal(transaction.state.terminals, terminalId);
  if (terminal) stageTerminal(transaction, { ...terminal, status: 'paired', lastSeenAt: now });
}
