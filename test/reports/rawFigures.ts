import type { DayRange } from '../../src/domain/dayRange';
import type { Refund } from '../../src/domain/refund';
import type { Sale } from '../../src/domain/sale';
import type { TaxTotals } from '../../src/domain/totals';
import { parseRecords, sumNumbers } from '../simulation/oracle/evidence';
import type { TestShop } from '../support/TestShop';

// The oracle of the agreement test. It reads stored JSON and calls none of the app's arithmetic.

export function readStoredRecords<Value>(shop: TestShop, keyPrefix: string): Value[] {
  return parseRecords<Value>(shop.platform.keyValueStore.values, keyPrefix);
}

export function sumValues<Item>(items: Item[], getValue: (item: Item) => number) {
  return sumNumbers(items.map(getValue));
}

const sumAmounts = (items: { amountMinor: number }[]) =>
  sumValues(items, (item) => item.amountMinor);

/** Each line's amount after its share of the sale discount, and the tax in that amount. */
function listLineAmounts({ lines, discountMinor }: Sale) {
  const amounts = lines.map((line) => line.unitPriceMinor * line.qty - line.lineDiscountMinor);
  const subtotalMinor = sumValues(amounts, (amount) => amount);
  const shares = amounts.map((amount) => Math.floor((amount * discountMinor) / subtotalMinor));
  const getRemainder = (index: number) => (amounts[index]! * discountMinor) % subtotalMinor;
  const roundedUpIndexes = [...lines.keys()]
    .sort((a, b) => getRemainder(b) - getRemainder(a) || a - b)
    .slice(0, discountMinor - sumValues(shares, (share) => share));

  return lines.map(({ taxRatePct }, index) => {
    const amountMinor = amounts[index]! - shares[index]! - Number(roundedUpIndexes.includes(index));
    const thousandths = Math.round(taxRatePct * 1000);
    const taxMinor = Math.round((amountMinor * thousandths) / (100_000 + thousandths));
    return { taxRatePct, amountMinor, taxMinor };
  });
}

function createRangeMatcher({ firstDay, lastDay }: DayRange) {
  return (time: string | null | undefined) =>
    !!time && time.slice(0, 10) >= firstDay && time.slice(0, 10) <= lastDay;
}

/** Sales, refunds and the tax in each, keyed by tax rate. */
export function calculateRawTaxByRate(sales: Sale[], range: DayRange) {
  const isInRange = createRangeMatcher(range);
  const taxByRate: Record<string, TaxTotals> = {};
  const getTotals = (rate: number) =>
    (taxByRate[rate] ??= { salesMinor: 0, taxMinor: 0, refundedMinor: 0, refundedTaxMinor: 0 });
  const addRefund = (refund: Refund, sign: number) => {
    for (const { taxRatePct, amountMinor, taxMinor } of refund.amountsByTaxRate) {
      getTotals(taxRatePct).refundedMinor += sign * amountMinor;
      getTotals(taxRatePct).refundedTaxMinor += sign * taxMinor;
    }
  };

  for (const line of sales.filter(({ paidAt }) => isInRange(paidAt)).flatMap(listLineAmounts)) {
    getTotals(line.taxRatePct).salesMinor += line.amountMinor;
    getTotals(line.taxRatePct).taxMinor += line.taxMinor;
  }
  for (const refund of sales.flatMap(({ refunds }) => refunds)) {
    if (isInRange(refund.createdAt)) addRefund(refund, 1);
    if (isInRange(refund.failure?.at)) addRefund(refund, -1);
  }
  return taxByRate;
}

/** Sums what was recorded in `range`. */
export function calculateRawFigures(sales: Sale[], range: DayRange) {
  const isInRange = createRangeMatcher(range);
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
      const taxMinor = sumValues(refund.amountsByTaxRate, (amount) => amount.taxMinor);
      return { ...refund, amountMinor: sign * refund.amountMinor, taxMinor: sign * taxMinor };
    });
  const grossMinor = sumValues(paidSales, (sale) => sale.totalMinor);
  const lines = paidSales.flatMap((sale) => sale.lines);

  return {
    saleCount: paidSales.length,
    grossMinor,
    discountMinor: sumValues(lines, (line) => line.unitPriceMinor * line.qty) - grossMinor,
    refundMinor: sumAmounts(refunds.filter(({ purpose }) => purpose === 'sale')),
    repaymentMinor: sumAmounts(refunds.filter(({ purpose }) => purpose === 'repayment')),
    netTaxMinor:
      sumValues(paidSales, (sale) => sale.taxMinor) -
      sumValues(refunds, (refund) => refund.taxMinor),
    paymentCount: payments.length,
    cardMinor: sumAmounts(payments.filter(({ method }) => method === 'card')),
    cashMinor: sumAmounts(payments.filter(({ method }) => method === 'cash')),
    cashReturnedMinor: sumAmounts(refunds.filter(({ method }) => method === 'cash')),
    overpaidMinor: sumValues(payments, (payment) => payment.overpaidMinor),
    voidedMinor: sumValues(
      voidedSales.flatMap(listApproved),
      (payment) => payment.amountMinor - payment.overpaidMinor,
    ),
  };
}
