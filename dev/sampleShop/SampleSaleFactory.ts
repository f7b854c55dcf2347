import type { CardDetails } from '../../src/domain/card';
import { addCartItem, createDraftSale, editCart } from '../../src/domain/cart';
import { createCardPayment, createCashPayment, type PaymentOrigin } from '../../src/domain/payment';
import { transitionPayment } from '../../src/domain/paymentTransition';
import type { Product } from '../../src/domain/product';
import { createRefund } from '../../src/domain/refund';
import { getDueMinor, listTaxByRate, replaceRefunds, type Sale } from '../../src/domain/sale';
import {
  addPayment,
  completeIfSettled,
  recordApproval,
  type SaleNumbering,
} from '../../src/domain/settlement';
import type { Terminal } from '../../src/domain/terminal';
import type { Timestamp } from '../../src/domain/timestamp';
import { FAKE_ACCOUNT_REF } from '../terminal/fakeState';
import { getSampleCard } from '../terminal/sampleCards';
import type { SeededRandom } from './SeededRandom';

interface SaleContext {
  at: Timestamp;
  staffId: string;
  shiftId: string;
}

/** Repeats set the frequencies. */
const ITEM_COUNTS = [1, 1, 1, 2, 2, 2, 3, 3, 4, 5];
const SAMPLE_CARD_INDEXES = [0, 0, 0, 0, 0, 0, 2, 2, 2, 2, 2, 4, 4, 4, 4, 1, 1, 3, 5];
const REFUND_REASONS = ['Wrong order', 'Item returned', 'Customer not satisfied'];
const BANKNOTE_MINOR = 500;

/** Creates paid sales with the same domain functions as the till. */
export class SampleSaleFactory implements SaleNumbering {
  nextReceiptNo = 1;
  private nextSequenceNo = 0;

  constructor(
    private readonly random: SeededRandom,
    private readonly products: readonly Product[],
    private readonly terminals: readonly Terminal[],
  ) {}

  takeReceiptNo(): number {
    return this.nextReceiptNo++;
  }

  takeSequenceNo(): number {
    return this.nextSequenceNo++;
  }

  createSale(context: SaleContext): Sale {
    const { random } = this;
    const cart = this.createCart(context);
    if (random.hasOccurred(0.03)) {
      const partPaidSale = this.payByCard(cart, context, Math.ceil(cart.totalMinor / 2));
      return this.payByCash(partPaidSale, context);
    }
    const sale = random.hasOccurred(0.2)
      ? this.payByCash(cart, context)
      : this.payByCard(cart, context, cart.totalMinor);
    return random.hasOccurred(0.015) ? this.refundInFull(sale, context) : sale;
  }

  private createCart({ at, staffId }: SaleContext): Sale {
    const { random, products } = this;
    let sale = createDraftSale({ id: String(this.nextSequenceNo + 1), staffId, createdAt: at });
    for (let count = random.pickItem(ITEM_COUNTS); count > 0; count -= 1) {
      // The lower of two indexes makes the first products the best sellers.
      const candidates = [0, 1].map(() => random.getInteger(0, products.length - 1));
      const product = products[Math.min(...candidates)];
      if (!product) throw new RangeError('Sample sales require at least one product.');
      const { id: productId, name, priceMinor: unitPriceMinor, taxRatePct } = product;
      sale = addCartItem(sale, { productId, name, unitPriceMinor, taxRatePct });
    }
    return random.hasOccurred(0.06)
      ? editCart(sale, { discount: { kind: 'percent', percent: 10 } })
      : sale;
  }

  private payByCash(sale: Sale, context: SaleContext): Sale {
    const dueMinor = getDueMinor(sale);
    const tenderedMinor = Math.ceil(dueMinor / BANKNOTE_MINOR) * BANKNOTE_MINOR;
    const payment = createCashPayment(this.createOrigin(sale, context), dueMinor, tenderedMinor);
    return completeIfSettled(
      addPayment(sale, payment),
      { at: context.at, ledgerId: context.shiftId },
      this,
    );
  }

  private payByCard(sale: Sale, context: SaleContext, amountMinor: number): Sale {
    const { id: terminalId, deviceId } = this.random.pickItem(this.terminals);
    const sentPayment = createCardPayment(this.createOrigin(sale, context), amountMinor, {
      terminalId,
      deviceId,
      accountRef: FAKE_ACCOUNT_REF,
    });
    const approval = {
      providerPaymentRef: `sample-payment-${sale.id}`,
      amountMinor,
      card: this.createCard(),
    };
    const payment = transitionPayment(
      sentPayment,
      {
        type: 'checkout_reported',
        checkout: { ref: `sample-checkout-${sale.id}`, status: 'approved', approval },
      },
      context.at,
    );
    return recordApproval(
      addPayment(sale, sentPayment),
      payment,
      { at: context.at, ledgerId: context.shiftId },
      this,
    );
  }

  private refundInFull(sale: Sale, { at, staffId, shiftId }: SaleContext): Sale {
    const { random } = this;
    const refunds = sale.payments.map((payment) => ({
      ...createRefund(payment, {
        id: random.createUuid(),
        groupId: random.createUuid(),
        idempotencyKey: random.createUuid(),
        purpose: 'sale',
        amountMinor: sale.totalMinor,
        amountsByTaxRate: listTaxByRate(sale),
        reason: random.pickItem(REFUND_REASONS),
        staffId,
        ledgerId: shiftId,
        createdAt: at,
      }),
      status: 'completed' as const,
      providerRefundRef: payment.method === 'card' ? `sample-refund-${sale.id}` : null,
    }));
    return replaceRefunds(sale, refunds);
  }

  private createCard(): CardDetails {
    const createDigits = (length: number): string =>
      String(this.random.getInteger(0, 10 ** length - 1)).padStart(length, '0');
    const card = getSampleCard(this.random.pickItem(SAMPLE_CARD_INDEXES));
    return { ...card, last4: createDigits(4), authCode: createDigits(6) };
  }

  private createOrigin(sale: Sale, { at, staffId, shiftId }: SaleContext): PaymentOrigin {
    return {
      id: this.random.createUuid(),
      idempotencyKey: this.random.createUuid(),
      saleId: sale.id,
      saleRevision: sale.revision,
      staffId,
      shiftId,
      createdAt: at,
    };
  }
}
