import { AppError } from './AppError';
import { allocateProportionally, scaleHalfUp, sumBy } from './arithmetic';
import { calculateSaleTotals, groupByTaxRate, type TaxedAmount } from './pricing';
import type { Refund } from './refund';
import { listEffectiveRefunds, listTaxByRate, type Sale, type SaleLine } from './sale';

/** Units of one sale line, with their value. */
export type RefundItem = Refund['items'][number];

/** The number of units to return, keyed by line id. */
export type ReturnedQuantities = Record<string, number>;

export function sumAmounts(amounts: readonly { amountMinor: number }[]): number {
  return sumBy(amounts, ({ amountMinor }) => amountMinor);
}

/** What has not been refunded at each of the sale's tax rates. */
export function listRemainingByTaxRate(sale: Sale): TaxedAmount[] {
  const refunded = listEffectiveRefunds(sale, 'sale').flatMap((refund) => refund.amountsByTaxRate);
  return subtractAmounts(listTaxByRate(sale), refunded);
}

export function subtractAmounts(
  minuends: readonly TaxedAmount[],
  subtrahends: readonly TaxedAmount[],
): TaxedAmount[] {
  const negated = subtrahends.map(({ taxRatePct, amountMinor, taxMinor }) => ({
    taxRatePct,
    amountMinor: -amountMinor,
    taxMinor: -taxMinor,
  }));
  return groupByTaxRate([...minuends, ...negated]);
}

/** Splits `amountMinor`, which must not exceed the sum of `available`, over its tax rates. */
export function allocateToTaxRates(
  amountMinor: number,
  available: readonly TaxedAmount[],
): TaxedAmount[] {
  const shares = allocateProportionally(
    amountMinor,
    available.map((rate) => rate.amountMinor),
  );
  return available.flatMap((rate, index) => {
    const shareMinor = shares[index] ?? 0;
    if (shareMinor === 0) return [];
    const taxMinor = scaleHalfUp(rate.taxMinor, shareMinor, rate.amountMinor);
    return { taxRatePct: rate.taxRatePct, amountMinor: shareMinor, taxMinor };
  });
}

/**
 * The units of each line that have not been returned, in line order. A refund by amount stores
 * nothing per line, so it lowers the value of all lines at a tax rate in the same proportion.
 */
export function listReturnableItems(sale: Sale): RefundItem[] {
  const items = listUnreturnedItems(sale);
  for (const remaining of listRemainingByTaxRate(sale)) {
    const itemsAtRate = items.filter(({ taxRatePct }) => taxRatePct === remaining.taxRatePct);
    for (const field of ['amountMinor', 'taxMinor'] as const) {
      const values = itemsAtRate.map((item) => item[field]);
      const totalMinor = sumBy(values, (value) => value);
      const shares = allocateProportionally(Math.min(remaining[field], totalMinor), values);
      itemsAtRate.forEach((item, index) => (item[field] = shares[index] ?? 0));
    }
  }
  return items;
}

export function selectReturnedItems(sale: Sale, quantities: ReturnedQuantities): RefundItem[] {
  const returnableItems = new Map(listReturnableItems(sale).map((item) => [item.lineId, item]));
  return Object.entries(quantities).flatMap(([lineId, qty]) => {
    if (qty === 0) return [];
    const item = returnableItems.get(lineId);
    if (!item || qty > item.qty)
      throw new AppError('invalid_input', 'That is more than is left to return of this item.');
    return scaleItem(item, qty);
  });
}

/**
 * Sums `items` by tax rate. The tax is clamped so that neither the refund nor the remainder holds
 * more tax than money, which makes the last refund at a rate take all of its remaining tax.
 */
export function sumItemsByTaxRate(sale: Sale, items: readonly RefundItem[]): TaxedAmount[] {
  const sums = groupByTaxRate(items);
  return listRemainingByTaxRate(sale).flatMap((remaining) => {
    const sum = sums.find(({ taxRatePct }) => taxRatePct === remaining.taxRatePct);
    if (!sum) return [];
    const minimumTaxMinor = remaining.taxMinor - (remaining.amountMinor - sum.amountMinor);
    return { ...sum, taxMinor: Math.min(Math.max(sum.taxMinor, minimumTaxMinor), sum.amountMinor) };
  });
}

/** The unreturned units of each line, valued as if there had been no refund by amount. */
function listUnreturnedItems(sale: Sale): RefundItem[] {
  const { lineTotals } = calculateSaleTotals(sale.lines, sale.discountMinor);
  const itemsByLineId = new Map<string, RefundItem>();
  sale.lines.forEach(({ id: lineId, qty, taxRatePct }, index) => {
    const { amountMinor = 0, taxMinor = 0 } = lineTotals[index] ?? {};
    itemsByLineId.set(lineId, { lineId, qty, taxRatePct, amountMinor, taxMinor });
  });
  for (const { lineId, qty } of listReturnedItems(sale.refunds)) {
    const item = itemsByLineId.get(lineId);
    if (!item) continue;
    const returned = scaleItem(item, qty);
    item.qty -= qty;
    item.amountMinor -= returned.amountMinor;
    item.taxMinor -= returned.taxMinor;
  }
  return [...itemsByLineId.values()];
}

/** A failure in a group releases its items. The rest of that group counts as a refund by amount. */
export function listReturnedItems(refunds: readonly Refund[]): RefundItem[] {
  const failedGroupIds = new Set(
    refunds.filter(({ status }) => status === 'failed').map(({ groupId }) => groupId),
  );
  return refunds
    .filter(({ groupId }) => !failedGroupIds.has(groupId))
    .flatMap(({ items }) => items);
}

/** The sale line of each of `items`, with the returned quantity in place of the quantity sold. */
export function listReturnedLines(
  sale: Sale,
  items: readonly RefundItem[],
): { line: SaleLine; amountMinor: number }[] {
  return items.flatMap(({ lineId, qty, amountMinor }) => {
    const line = sale.lines.find(({ id }) => id === lineId);
    return line ? { line: { ...line, qty }, amountMinor } : [];
  });
}

function scaleItem(item: RefundItem, qty: number): RefundItem {
  return {
    ...item,
    qty,
    amountMinor: scaleHalfUp(item.amountMinor, qty, item.qty),
    taxMinor: scaleHalfUp(item.taxMinor, qty, item.qty),
  };
}
