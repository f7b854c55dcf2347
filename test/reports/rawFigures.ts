import type { Sale } from '../../src/domain/sale';
import type { TestShop } from '../support/TestShop';

// The oracle of the agreement test. It reads stored JSON and calls none of the app's arithmetic.

export function readStoredRecords<Value>(shop: TestShop, keyPrefix: string): Value[] {
  return [...shop.platform.keyValueStore.values]
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, text]) => JSON.parse(text) as Value);
}

export function sum<Item>(items: Item[], getValue: (item: Item) => number) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

const sumAmounts = (items: { amountMinor: number }[]) => sum(items, (item) => item.amountMinor);

/** Sums what was recorded from `firstDay` to `lastDay`. */
export function calculateRawFigures(sales: Sale[], range: { firstDay: string; lastDay: string }) {
  const isInRange = (time: string | null | undefined) =>
    !!time && time.slice(0, 10) >= range.firstDay && time.slice(0, 10) <= range.lastDay;
  const paidSales = sales.filter((sale) => isInRange(sale.paidAt));
  const voidedSales = sales.filter(
    (sale) => sale.status === 'voided' && isInRange(sale.closure?.at),
  );
  const listApproved = (sale: Sale) => sale.payments.filter(({ status }) => status === 'approved');
  const payments = sales.flatMap(listApproved).filter((payment) => isInRange(payment.posting?.at));
  const refunds = sales
    .flatMap((sale) => sale.refunds)
    .map((refund) => {
      const sign = Number(isInRange(refund.createdAt)) - Number(isInRange(refund.failure?.at));
      const taxMinor = sum(refund.amountsByTaxRate, (amount) => amount.taxMinor);
      return { ...refund, amountMinor: sign * refund.amountMinor, taxMinor: sign * taxMinor };
    });
  const grossMinor = sum(paidSales, (sale) => sale.totalMinor);
  const lines = paidSales.flatMap((sale) => sale.lines);

  return {
    saleCount: paidSales.length,
    grossMinor,
    discountMinor: sum(lines, (line) => line.unitPriceMinor * line.qty) - grossMinor,
    refundMinor: sumAmounts(refunds.filter(({ purpose }) => purpose === 'sale')),
    repaymentMinor: sumAmounts(refunds.filter(({ purpose }) => purpose === 'repayment')),
    netTaxMinor:
      sum(paidSales, (sale) => sale.taxMinor) - sum(refunds, (refund) => refund.taxMinor),
    paymentCount: payments.length,
    cardMinor: sumAmounts(payments.filter(({ method }) => method === 'card')),
    cashMinor: sumAmounts(payments.filter(({ method }) => method === 'cash')),
    cashReturnedMinor: sumAmounts(refunds.filter(({ method }) => method === 'cash')),
    overpaidMinor: sum(payments, (payment) => payment.overpaidMinor),
    voidedMinor: sum(
      voidedSales.flatMap(listApproved),
      (payment) => payment.amountMinor - payment.overpaidMinor,
    ),
  };
}
