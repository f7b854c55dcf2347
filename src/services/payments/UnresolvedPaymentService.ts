import { AppError } from '../../domain/AppError';
import { createDraftSale, editCart } from '../../domain/cart';
import { parseInput, reasonSchema } from '../../domain/fields';
import { isOldEnoughToAbandon, type Payment } from '../../domain/payment';
import { findBlockingPayment, isSaleOpen, replacePayment, type Sale } from '../../domain/sale';
import type { Transaction } from '../../storage/Transaction';
import { requireManager, requireStaff } from '../access';
import { getOpenCart, requestCancellation, stageVoid } from '../sales/saleChanges';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { runTillOperation } from '../tillOperation';
import { commitPaymentEvent } from './paymentEvents';
import type { PaymentTracker } from './PaymentTracker';

/** What staff can do about a card payment that is still unresolved. */
export class UnresolvedPaymentService {
  constructor(
    private readonly context: ServiceContext,
    private readonly tracker: PaymentTracker,
  ) {}

  /** Resolves once the request is stored. The payment stays unresolved until the terminal confirms. */
  async cancelPayment(payment: Payment): Promise<void> {
    requireStaff(this.context.store.getState());
    await commitPaymentEvent(this.context, payment, { type: 'cancel_requested' });
    void this.tracker.lookUp(payment);
  }

  /** Resends a declined payment's key, which returns its checkout that is still open. */
  async retryPayment(payment: Payment): Promise<void> {
    requireStaff(this.context.store.getState());
    const retriedPayment = await commitPaymentEvent(this.context, payment, {
      type: 'retry_requested',
    });
    if (retriedPayment.status === 'sent') void this.tracker.sendPayment(retriedPayment, 'resend');
  }

  /** Moves the sale at the till to the open sales and cancels its checkout when that is possible. */
  serveNextCustomer(): Promise<void> {
    return this.releaseTill((transaction, sale) => {
      transaction.saveSale(requestCancellation(sale, getCurrentTimestamp(this.context.clock)));
      transaction.setCart(null);
    });
  }

  /**
   * Voids the sale at the till and replaces it with a cash-only copy. If the card is approved
   * later, that money is an overpayment on the voided sale.
   */
  takeCashInstead(): Promise<void> {
    return this.releaseTill((transaction, sale) => {
      if (!findBlockingPayment(sale)) throw createAlreadyResolvedError();
      const draft = createDraftSale({
        id: this.context.database.allocateSaleId(),
        staffId: requireStaff(transaction.state).id,
        createdAt: getCurrentTimestamp(this.context.clock),
      });
      // The copy continues from the same revision, because line ids are derived from it.
      const copy = editCart(
        { ...draft, revision: sale.revision, originalSaleId: sale.id },
        { lines: sale.lines, discount: sale.discount },
      );
      stageVoid(this.context, transaction, sale);
      transaction.saveSale(copy);
      transaction.setCart(copy);
    });
  }

  /** Stops a payment from blocking anything and voids its sale. It is still looked up. */
  async abandonPayment(saleId: string, reason: string): Promise<void> {
    const { database, clock } = this.context;
    const payment = await database.transact(async (transaction) => {
      const staffId = requireManager(transaction.state).id;
      const sale = await transaction.getSale(saleId);
      const blockingPayment = findBlockingPayment(sale);
      if (!blockingPayment) throw createAlreadyResolvedError();
      if (!isOldEnoughToAbandon(blockingPayment.createdAt, clock.getEpochMs())) {
        throw new AppError('conflict', 'A payment can be abandoned 15 minutes after it was sent.');
      }
      const abandonment = {
        at: getCurrentTimestamp(clock),
        staffId,
        reason: parseInput(reasonSchema, reason),
      };
      const abandonedSale = replacePayment(sale, { ...blockingPayment, abandonment });
      if (isSaleOpen(sale)) stageVoid(this.context, transaction, abandonedSale);
      else transaction.saveSale(abandonedSale);
      return blockingPayment;
    });
    void this.tracker.lookUp(payment);
  }

  private releaseTill(stage: (transaction: Transaction, sale: Sale) => void): Promise<void> {
    return runTillOperation(this.context, async () => {
      const payment = await this.context.database.transact(async (transaction) => {
        requireStaff(transaction.state);
        const sale = await getOpenCart(transaction);
        stage(transaction, sale);
        return findBlockingPayment(sale);
      });
      if (payment) void this.tracker.lookUp(payment);
    });
  }
}

function createAlreadyResolvedError(): AppError {
  return new AppError('conflict', 'This payment is no longer being checked.');
}
