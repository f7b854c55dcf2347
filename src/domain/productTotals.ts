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

export const CUSTOM_AMOUNT_NAME = 'Custom amount';
const CUSTOM_AMOUNT_KEY = 'custom';

/** The key is the product's id. Custom amounts share one key. */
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

export function combineProductTallies(a: ProductTally, b: ProductTally): ProductTally {
  const { name, sequenceNo } = b.sequenceNo > a.sequenceNo ? b : a;
  return { name, sequenceNo, qty: a.qty + b.qty, amountMinor: a.amountMinor + b.amountMinor };
}
