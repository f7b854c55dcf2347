import { addCartItem, createDraftSale, editCart, updateCartLine } from '../../src/domain/cart';
import { createCashPayment, type PaymentMethod } from '../../src/domain/payment';
import { createRefund } from '../../src/domain/refund';
import { planRefund, type RefundOptions, type RefundSelection } from '../../src/domain/refundPlan';
import { replaceRefunds, type Sale } from '../../src/domain/sale';

const AT = '2027-01-15T10:00:00.000+00:00';

interface LineInput {
  priceMinor: number;
  taxRatePct: number;
  qty?: number;
  discountMinor?: number;
}

/** A paid sale. `cardMinor` is paid by card, and the rest in cash. */
export function createPaidSale(
  lines: LineInput[],
  { discountMinor = 0, cardMinor = 0 } = {},
): Sale {
  let sale = createDraftSale({ id: '1', staffId: 'maya', createdAt: AT });
  lines.forEach(({ priceMinor, taxRatePct, qty = 1, discountMinor: amountMinor = 0 }, index) => {
    const item = { productId: `product-${index}`, name: `Item ${index}`, taxRatePct };
    sale = addCartItem(sale, { ...item, unitPriceMinor: priceMinor });
    sale = updateCartLine(sale, sale.lines[index]!.id, {
      qty,
      discount: { kind: 'amount', amountMinor },
    });
  });
  sale = editCart(sale, { discount: { kind: 'amount', amountMinor: discountMinor } });

  const createPayment = (method: PaymentMethod, amountMinor: number) => {
    const origin = {
      id: method,
      idempotencyKey: method,
      saleId: '1',
      saleRevision: sale.revision,
      staffId: 'maya',
      shiftId: '1',
      createdAt: AT,
    };
    return { ...createCashPayment(origin, amountMinor, amountMinor), method };
  };
  const cashMinor = Math.max(0, sale.totalMinor - cardMinor);
  const payments = [
    createPayment('cash', cashMinor),
    createPayment('card', sale.totalMinor - cashMinor),
  ];
  return { ...sale, status: 'paid', paidAt: AT, receiptNo: 1042, payments };
}

/** Appends the planned refunds as one group, whose id is the number of earlier refunds. */
export function applyRefund(
  sale: Sale,
  selection: RefundSelection,
  options: Partial<RefundOptions> = {},
): Sale {
  const groupId = String(sale.refunds.length);
  const plan = planRefund(sale, selection, {
    currency: 'EUR',
    firstMethod: 'card',
    externalRefunds: {},
    ...options,
  });
  const refunds = plan.map(({ payment, ...amounts }) => {
    const id = `${groupId}/${payment.id}`;
    return createRefund(payment, {
      ...amounts,
      id,
      idempotencyKey: id,
      groupId,
      reason: 'Item returned',
      staffId: 'maya',
      ledgerId: '1',
      createdAt: AT,
    });
  });
  return replaceRefunds(sale, [...sale.refunds, ...refunds]);
}

export function returnItem(sale: Sale, lineIndex: number, qty = 1): Sale {
  return applyRefund(sale, { mode: 'items', quantities: { [sale.lines[lineIndex]!.id]: qty } });
}

export function refundAmount(
  sale: Sale,
  amountMinor: number,
  options?: Partial<RefundOptions>,
): Sale {
  return applyRefund(sale, { mode: 'amount', amountMinor }, options);
}

export function failRefund(sale: Sale, refundIndex: number): Sale {
  return replaceRefunds(
    sale,
    sale.refunds.map((refund, index) =>
      index === refundIndex ? { ...refund, status: 'failed' } : refund,
    ),
  );
}
