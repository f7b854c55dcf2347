import { calculateSaleTotals } from './pricing';
import type { Sale } from './sale';

/** Units sold and their amount after discounts. */
export interface ProductTally {
  name: string;
  /** The history index of the sale that supplied `name`, so that the latest name is kept. */
  sequenceNo: number;
  qty: number;
  amountMinor: number;
}

/** Keyed by product id. Custom amounts share one key. */
export type ProductTotals = Record<string, ProductTally>;

export const CUSTOM_AMOUNT_NAME = 'Custom amount';
const CUSTOM_AMOUNT_KEY = 'custom';

export function listProductTallies(sale: Sale): [productKey: string, tally: ProductTally][] {
  const { lineTotals } = calculateSaleTotals(sale.lines, sale.discountMinor);
  return sale.lines.map(({ productId, name, qty }, index) => [
    productId ?? CUSTOM_AMOUNT_KEY,
    {
      name: productId === null ? CUSTOM_AMOUNT_NAME : name,
      sequenceNo: sale.closure?.sequenceNo ?? 0,
      qty,
      amountMinor: lineTotals[index]?.amountMinor ?? 0,
    },
  ]);
}

/** Adds `addend` to `target` in place. */
export function addProductTally(
  target: ProductTotals,
  productKey: string,
  addend: ProductTally,
): void {
  const tally = (target[productKey] ??= { ...addend, qty: 0, amountMinor: 0 });
  tally.qty += addend.qty;
  tally.amountMinor += addend.amountMinor;
  if (addend.sequenceNo > tally.sequenceNo) {
    tally.name = addend.name;
    tally.sequenceNo = addend.sequenceNo;
  }
}
