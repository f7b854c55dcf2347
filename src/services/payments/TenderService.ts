import { AppError } from '../../domain/AppError';
import {
  findChargeRefusal,
  NO_CONNECTION_MESSAGE,
  type ChargeRefusal,
} from '../../domain/chargeAvailability';
import {
  createCardPayment,
  createCashPayment,
  isPaymentBlocking,
  isWithinCheckoutDeadline,
  type Payment,
  type PaymentOrigin,
} from '../../domain/payment';
import { findBlockingPayment, getDueMinor, type Sale } from '../../domain/sale';
import { addPayment, completeIfSettled } from '../../domain/settlement';
import { findDefaultTerminal, findPairedTerminal, type Terminal } from '../../domain/terminal';
import { SECOND_MS } from '../../domain/timestamp';
import { requireBusiness, type ShopState } from '../../storage/ShopState';
import type { Transaction } from '../../storage/Transaction';
import { isManagerSignedIn, requireShift, requireStaff } from '../access';
import { getOpenCart } from '../sales/saleChanges';
import { getCurrentTimestamp, type ServiceContext } from '../ServiceContext';
import { runTillOperation } from '../tillOperation';
import { waitWithTimeout } from '../timing';
import type { PaymentTracker } from './PaymentTracker';
import type { PollOutcome } from './Poller';

/** Cash must work without a connection, so it waits only this long for a lookup. */
const CASH_LOOKUP_TIMEOUT_MS = 3 * SECOND_MS;

export interface CardCharge {
  /** Defaults to the amount due. */
  amountMinor?: number;
  /** Defaults to this device's default terminal. */
  terminalId?: string;
}

export interface CashTender {
  /** The amount due that the cashier saw. A different current value refuses the tender. */
  expectedDueMinor: number;
  tenderedMinor: number;
  /** The part of the sale to pay. Defaults to as much as `tenderedMinor` covers. */
  amountMinor?: number;
}

export function findCartChargeRefusal(
  state: ShopState,
  amountMinor?: number,
): ChargeRefusal | null {
  const { cart: sale, terminals, isOnline } = state;
  const business = requireBusiness(state);
  return findChargeRefusal({
    sale,
    amountMinor,
    business,
    terminals,
    isOnline,
    isManager: isManagerSignedIn(state),
  });
}

/** Begins payments on the sale at the till. */
export class TenderService {
  constructor(
    private readonly context: ServiceContext,
    private readonly tracker: PaymentTracker,
  ) {}

  /** Resolves once the payment is stored. Its progress then appears in `ShopState.cart`. */
  chargeCard(charge: CardCharge = {}): Promise<Payment> {
    return runTillOperation(this.context, async () => {
      const { store } = this.context;
      assertCanCharge(store.getState(), charge.amountMinor);
      const approvalCount = countApprovals(store.getState().cart);
      const outcomes = await this.lookUpEarlierAttempts();
      if (outcomes.some(({ next }) => next === 'back_off')) {
        // The lookup can have found that the account is unlinked.
        assertCanCharge(store.getState(), charge.amountMinor);
        throw new AppError('offline', NO_CONNECTION_MESSAGE);
      }

      // The key is stored before it is sent, so that a restart can always find the checkout.
      const payment = await this.context.database.transact((transaction) =>
        this.stageCardPayment(transaction, charge, approvalCount),
      );
      void this.tracker.sendPayment(payment, 'first');
      return payment;
    });
  }

  /** Also completes a sale whose total is 0, without a payment. */
  takeCash(tender: CashTender): Promise<Sale> {
    return runTillOperation(this.context, async () => {
      const { store, clock, database } = this.context;
      if (store.getState().isOnline)
        await waitWithTimeout(clock, CASH_LOOKUP_TIMEOUT_MS, this.lookUpEarlierAttempts());
      return database.transact((transaction) => this.stageCashPayment(transaction, tender));
    });
  }

  /** A cancellation that the provider does not guarantee may have become an approval. */
  private lookUpEarlierAttempts(): Promise<PollOutcome[]> {
    const payments = this.context.store.getState().cart?.payments ?? [];
    const provisionalPayments = payments.filter(({ resolution }) => resolution === 'provisional');
    return Promise.all(provisionalPayments.map((payment) => this.tracker.lookUp(payment)));
  }

  private async stageCardPayment(
    transaction: Transaction,
    charge: CardCharge,
    expectedApprovalCount: number,
  ): Promise<Payment> {
    const sale = await getPayableCart(transaction);
    if (countApprovals(sale) !== expectedApprovalCount) {
      throw new AppError(
        'conflict',
        'An earlier card payment on this sale has just gone through. Check it before you charge again.',
      );
    }
    const { state } = transaction;
    const amountMinor = charge.amountMinor ?? getDueMinor(sale);
    assertCanCharge(state, amountMinor);
    assertWithinDue(sale, amountMinor);

    const terminal = this.getAvailableTerminal(state, charge.terminalId);
    const payment = createCardPayment(this.createOrigin(state, sale), amountMinor, {
      terminalId: terminal.id,
      deviceId: terminal.deviceId,
      accountRef: transaction.business.accountRef,
    });
    transaction.saveSale(addPayment(sale, payment));
    transaction.updateBusiness({ isCurrencyLocked: true });
    return payment;
  }

  private async stageCashPayment(transaction: Transaction, tender: CashTender): Promise<Sale> {
    const sale = await getPayableCart(transaction);
    const dueMinor = getDueMinor(sale);
    if (dueMinor !== tender.expectedDueMinor) {
      throw new AppError('conflict', 'The amount due has changed. Check it and try again.');
    }
    const origin = this.createOrigin(transaction.state, sale);
    const { staffId, shiftId, createdAt } = origin;
    const tenderedSale =
      dueMinor === 0
        ? { ...sale, staffId, shiftId }
        : addPayment(sale, createTenderedPayment(sale, origin, tender));

    const settledSale = completeIfSettled(
      tenderedSale,
      transaction.createPosting(createdAt, shiftId),
      transaction,
    );
    transaction.saveSale(settledSale);
    transaction.updateBusiness({ isCurrencyLocked: true });
    return settledSale;
  }

  private getAvailableTerminal(state: ShopState, terminalId: string | undefined): Terminal {
    const terminal =
      terminalId === undefined
        ? findDefaultTerminal(state.terminals, requireBusiness(state).defaultTerminalId)
        : findPairedTerminal(state.terminals, terminalId);
    if (!terminal)
      throw new AppError('no_terminal', 'That terminal is no longer paired. Choose another.');

    const nowMs = this.context.clock.getEpochMs();
    const isInUse = state.activeSales.some(({ payments }) =>
      payments.some(
        (payment) =>
          payment.deviceId === terminal.deviceId &&
          isPaymentBlocking(payment) &&
          isWithinCheckoutDeadline(payment, nowMs),
      ),
    );
    if (isInUse) {
      throw new AppError(
        'terminal_in_use',
        `${terminal.name} may still be showing an earlier payment. Cancel it on the terminal, or use another terminal.`,
      );
    }
    return terminal;
  }

  private createOrigin(state: ShopState, sale: Sale): PaymentOrigin {
    const { crypto, clock } = this.context;
    return {
      id: crypto.createUuid(),
      idempotencyKey: crypto.createUuid(),
      saleId: sale.id,
      saleRevision: sale.revision,
      staffId: requireStaff(state).id,
      shiftId: requireShift(state).id,
      createdAt: getCurrentTimestamp(clock),
    };
  }
}

async function getPayableCart(transaction: Transaction): Promise<Sale> {
  const sale = await getOpenCart(transaction);
  if (sale.lines.length === 0) throw new AppError('invalid_input', 'Add an item to start a sale.');
  if (findBlockingPayment(sale)) {
    throw new AppError('conflict', 'A card payment on this sale is still being checked.');
  }
  return sale;
}

function countApprovals(sale: Sale | null): number {
  return sale?.payments.filter(({ status }) => status === 'approved').length ?? 0;
}

function createTenderedPayment(sale: Sale, origin: PaymentOrigin, tender: CashTender): Payment {
  const { tenderedMinor } = tender;
  const amountMinor = tender.amountMinor ?? Math.min(tenderedMinor, getDueMinor(sale));
  assertWithinDue(sale, amountMinor);
  if (!Number.isSafeInteger(tenderedMinor) || tenderedMinor < amountMinor) {
    throw new AppError('invalid_input', 'The cash received is less than the amount to pay.');
  }
  return createCashPayment(origin, amountMinor, tenderedMinor);
}

function assertCanCharge(state: ShopState, amountMinor: number | undefined): void {
  const refusal = findCartChargeRefusal(state, amountMinor);
  if (refusal) throw new AppError(refusal.code, refusal.message);
}

function assertWithinDue(sale: Sale, amountMinor: number): void {
  if (!Number.isInteger(amountMinor) || amountMinor < 1 || amountMinor > getDueMinor(sale)) {
    throw new AppError('invalid_input', 'Enter an amount up to what is still due.');
  }
}
