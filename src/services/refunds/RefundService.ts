import { AppError } from '../../domain/AppError';
import { parseInput, reasonSchema, type StaffNote } from '../../domain/fields';
import { isOldEnoughToAbandon, type Payment, type PaymentMethod } from '../../domain/payment';
import { createRefund, isRefundBlocking, type Refund } from '../../domain/refund';
import { assertRefundCapacity } from '../../domain/refundCapacity';
import {
  getRefundableMinor,
  planRefund,
  refundSelectionSchema,
  type PlannedRefund,
  type RefundSelection,
} from '../../domain/refundPlan';
import {
  getOwedMinor,
  replacePayment,
  replaceRefund,
  replaceRefunds,
  type Sale,
} from '../../domain/sale';
import type { Transaction } from '../../storage/Transaction';
import { requireManager } from '../access';
import type { RefundTracker } from '../payments/RefundTracker';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { readCardRefundLimits, type CardRefundLimits } from './cardRefundLimits';

export interface RefundQuote extends CardRefundLimits {
  refundableMinor: number;
}

export interface SaleRefundRequest {
  saleId: string;
  selection: RefundSelection;
  reason: string;
  /** The refundable amount that the manager saw. A repeated request no longer matches it. */
  expectedRefundableMinor: number;
  /** Defaults to `card`. */
  firstMethod?: PaymentMethod;
  /** The open shift that records the refund and pays its cash. Defaults to the user's shift. */
  shiftId?: string;
}

/** The stored refunds of one decision. Its card refunds are still pending. */
interface RefundGroup {
  groupId: string;
  refunds: Refund[];
}

const REPAYMENT_REASON = 'Payment taken in error';

/** Money going back to customers. Every call requires a manager. */
export class RefundService {
  constructor(
    private readonly context: ServiceContext,
    private readonly tracker: RefundTracker,
  ) {}

  async getRefundQuote(saleId: string): Promise<RefundQuote> {
    requireManager(this.context.store.getState());
    const sale = await this.context.database.getSale(saleId);
    const limits = await readCardRefundLimits(this.context, sale);
    return { ...limits, refundableMinor: getRefundableMinor(sale, limits.externalRefunds) };
  }

  async refundSale(request: SaleRefundRequest): Promise<RefundGroup> {
    const selection = parseInput(refundSelectionSchema, request.selection);
    const reason = parseInput(reasonSchema, request.reason);
    return this.issueRefunds({ ...request, reason }, (sale, externalRefunds, currency) => {
      if (getRefundableMinor(sale, externalRefunds) !== request.expectedRefundableMinor) {
        throw new AppError('conflict', 'The amount left to refund has changed. Check it again.');
      }
      const { firstMethod = 'card' } = request;
      return planRefund(sale, selection, { currency, firstMethod, externalRefunds });
    });
  }

  /** Returns an overpayment, or card money on a voided sale, to its card. */
  repayPayment(saleId: string, paymentId: string): Promise<RefundGroup> {
    return this.issueRefunds({ saleId, reason: REPAYMENT_REASON }, (sale, externalRefunds) => {
      const payment = getOwedPayment(sale, paymentId);
      const amountMinor = getOwedMinor(sale, payment) - (externalRefunds[paymentId] ?? 0);
      if (amountMinor <= 0) {
        throw new AppError(
          'conflict',
          'This was already refunded outside Tillway. Mark it as settled instead.',
        );
      }
      return [{ payment, purpose: 'repayment', amountMinor, amountsByTaxRate: [], items: [] }];
    });
  }

  /** Records that the customer got their money back another way. It changes no total. */
  settleExternally(saleId: string, paymentId: string, reason: string): Promise<void> {
    return this.updateSale(saleId, (sale, staffId) =>
      replacePayment(sale, {
        ...getOwedPayment(sale, paymentId),
        externalSettlement: this.createNote(staffId, reason),
      }),
    );
  }

  acknowledgeFailure(saleId: string, refundId: string): Promise<void> {
    return this.updateSale(saleId, (sale) => {
      const refund = sale.refunds.find(({ id }) => id === refundId);
      if (!refund?.failure) throw new AppError('conflict', 'This refund hasn’t failed.');
      return replaceRefund(sale, {
        ...refund,
        failure: { ...refund.failure, isAcknowledged: true },
      });
    });
  }

  /** Stops a pending refund from blocking anything. It keeps its amount and is never resent. */
  abandonRefund(saleId: string, refundId: string, reason: string): Promise<void> {
    return this.updateSale(saleId, (sale, staffId) => {
      const refund = sale.refunds.find(({ id }) => id === refundId);
      if (!refund || !isRefundBlocking(refund))
        throw new AppError('conflict', 'This refund is no longer in progress.');
      if (!isOldEnoughToAbandon(refund.createdAt, this.context.clock.getEpochMs()))
        throw new AppError('conflict', 'A refund can be abandoned 15 minutes after it was sent.');
      return replaceRefund(sale, { ...refund, abandonment: this.createNote(staffId, reason) });
    });
  }

  /** Records that the customer has the money of an abandoned refund. It changes no total. */
  settleAbandonedRefund(saleId: string, refundId: string, reason: string): Promise<void> {
    return this.updateSale(saleId, (sale, staffId) => {
      const refund = sale.refunds.find(({ id }) => id === refundId);
      if (refund?.status !== 'pending' || !refund.abandonment)
        throw new AppError('conflict', 'This refund no longer needs settling.');
      return replaceRefund(sale, {
        ...refund,
        externalSettlement: this.createNote(staffId, reason),
      });
    });
  }

  /** Commits the refunds with their idempotency keys, and only then sends those to cards. */
  private async issueRefunds(
    request: Pick<SaleRefundRequest, 'saleId' | 'reason' | 'shiftId'>,
    createPlan: (
      sale: Sale,
      externalRefunds: RefundQuote['externalRefunds'],
      currency: string,
    ) => PlannedRefund[],
  ): Promise<RefundGroup> {
    const { externalRefunds, errors } = await this.getRefundQuote(request.saleId);
    const group = await this.context.database.transact(async (transaction) => {
      const sale = await transaction.getSale(request.saleId);
      const plan = createPlan(sale, externalRefunds, transaction.business.currency);
      for (const { payment } of plan) {
        const error = errors[payment.id];
        if (error) throw error;
      }
      const newGroup = this.createGroup(transaction, plan, request);
      const refundedSale = replaceRefunds(sale, [...sale.refunds, ...newGroup.refunds]);
      assertRefundCapacity(refundedSale, externalRefunds);
      transaction.saveSale(refundedSale);
      return newGroup;
    });
    for (const { id, method } of group.refunds) {
      if (method === 'card') void this.tracker.sendRefund(id);
    }
    return group;
  }

  private createGroup(
    transaction: Transaction,
    plan: readonly PlannedRefund[],
    request: Pick<SaleRefundRequest, 'reason' | 'shiftId'>,
  ): RefundGroup {
    const { crypto, clock } = this.context;
    const { state } = transaction;
    const staffId = requireManager(state).id;
    const shiftId = request.shiftId ?? state.session?.shiftId ?? null;
    const { at: createdAt, ledgerId } = transaction.createPosting(
      getCurrentTimestamp(clock),
      shiftId,
    );
    if (ledgerId !== shiftId && plan.some(({ payment }) => payment.method === 'cash'))
      throw new AppError('no_open_shift', 'A cash refund needs the drawer of an open shift.');

    const groupId = crypto.createUuid();
    const refunds = plan.map(({ payment, ...amounts }) =>
      createRefund(payment, {
        ...amounts,
        id: crypto.createUuid(),
        idempotencyKey: crypto.createUuid(),
        groupId,
        reason: request.reason,
        staffId,
        ledgerId,
        createdAt,
      }),
    );
    return { groupId, refunds };
  }

  private updateSale(saleId: string, update: (sale: Sale, staffId: string) => Sale): Promise<void> {
    return this.context.database.transact(async (transaction) => {
      const staffId = requireManager(transaction.state).id;
      transaction.saveSale(update(await transaction.getSale(saleId), staffId));
    });
  }

  private createNote(staffId: string, reason: string): StaffNote {
    const at = getCurrentTimestamp(this.context.clock);
    return { at, staffId, reason: parseInput(reasonSchema, reason) };
  }
}

function getOwedPayment(sale: Sale, paymentId: string): Payment {
  const payment = sale.payments.find(({ id }) => id === paymentId);
  if (!payment || getOwedMinor(sale, payment) === 0)
    throw new AppError('conflict', 'Nothing is owed on this payment any more.');
  return payment;
}
