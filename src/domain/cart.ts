import { AppError } from './AppError';
import { sumBy } from './arithmetic';
import { MAX_LINE_COUNT, MAX_QUANTITY, MAX_SALE_TOTAL_MINOR } from './limits';
import { calculateDiscount, calculateLineAmount, calculateSaleTotals } from './pricing';
import { findBlockingPayment, isSaleEditable, type Sale, type SaleLine } from './sale';
import { formatInteger } from './text';

export const QUANTITY_MESSAGE = `Enter a quantity from 1 to ${formatInteger(MAX_QUANTITY)}.`;

export type CartContent = Pick<Sale, 'lines' | 'discount'>;
export type CartItem = Pick<SaleLine, 'productId' | 'name' | 'unitPriceMinor' | 'taxRatePct'>;

export function createDraftSale(fields: Pick<Sale, 'id' | 'staffId' | 'createdAt'>): Sale {
  return {
    ...fields,
    receiptNo: null,
    shiftId: null,
    status: 'draft',
    revision: 0,
    originalSaleId: null,
    lines: [],
    discount: null,
    subtotalMinor: 0,
    discountMinor: 0,
    taxMinor: 0,
    totalMinor: 0,
    payments: [],
    refunds: [],
    paidAt: null,
    closure: null,
  };
}

/** Applies an edit and recomputes the discounts and totals. */
export function editCart(sale: Sale, changes: Partial<CartContent>): Sale {
  assertEditable(sale);
  const { lines: editedLines, discount } = { ...sale, ...changes };
  assertWithinLimits(editedLines);

  const lines = editedLines.map((line) => ({
    ...line,
    saleId: sale.id,
    lineDiscountMinor: calculateDiscount(line.discount, line.unitPriceMinor * line.qty),
  }));
  const { subtotalMinor, discountMinor, taxMinor, totalMinor } = calculateSaleTotals(
    lines,
    calculateDiscount(discount, sumBy(lines, calculateLineAmount)),
  );
  return {
    ...sale,
    revision: sale.revision + 1,
    lines,
    // Otherwise an emptied cart would pass its discount to the next customer.
    discount: lines.length === 0 ? null : discount,
    subtotalMinor,
    discountMinor,
    taxMinor,
    totalMinor,
  };
}

/** Adds one unit, to an existing line if it holds the same product at the same price. */
export function addCartItem(sale: Sale, item: CartItem): Sale {
  const existingLine = sale.lines.find(
    (line) =>
      line.productId !== null &&
      line.productId === item.productId &&
      line.unitPriceMinor === item.unitPriceMinor &&
      line.taxRatePct === item.taxRatePct,
  );
  if (existingLine) return updateCartLine(sale, existingLine.id, { qty: existingLine.qty + 1 });

  // Each edit has its own revision, so the id is unique within the sale.
  const id = String(sale.revision + 1);
  const line = { ...item, id, saleId: sale.id, qty: 1, discount: null, lineDiscountMinor: 0 };
  return editCart(sale, { lines: [...sale.lines, line] });
}

/** A quantity of 0 removes the line. */
export function updateCartLine(
  sale: Sale,
  lineId: string,
  changes: Partial<Pick<SaleLine, 'qty' | 'discount' | 'taxRatePct'>>,
): Sale {
  const lines = sale.lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line));
  return editCart(sale, { lines: lines.filter((line) => line.qty !== 0) });
}

/** Returns `storedSale` with the edits of `cart` that are not stored yet, if it can still take them. */
export function mergeUnsavedEdits(storedSale: Sale, cart: Sale | null): Sale {
  const hasUnsavedEdits = cart?.id === storedSale.id && cart.revision > storedSale.revision;
  if (!hasUnsavedEdits || !isSaleEditable(storedSale)) return storedSale;
  return { ...cart, status: storedSale.status, payments: storedSale.payments };
}

function assertEditable(sale: Sale): void {
  if (isSaleEditable(sale)) return;
  throw new AppError(
    'conflict',
    findBlockingPayment(sale)
      ? 'This sale can’t change while its card payment is being checked.'
      : 'This sale is part paid. Take the rest, or cancel the sale.',
  );
}

function assertWithinLimits(lines: readonly SaleLine[]): void {
  if (lines.length > MAX_LINE_COUNT) {
    throw new AppError(
      'invalid_input',
      `A sale can have up to ${MAX_LINE_COUNT} lines. Start another sale for the rest.`,
    );
  }
  if (lines.some(({ qty }) => !Number.isInteger(qty) || qty < 1 || qty > MAX_QUANTITY)) {
    throw new AppError('invalid_input', QUANTITY_MESSAGE);
  }
  if (sumBy(lines, (line) => line.unitPriceMinor * line.qty) > MAX_SALE_TOTAL_MINOR) {
    throw new AppError(
      'invalid_input',
      'That would make the sale too large. Start another sale for the rest.',
    );
  }
}
