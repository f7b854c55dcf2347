import { isPaymentBlocking, type Payment } from './payment';
import { isRefundBlocking } from './refund';
import type { Sale } from './sale';

export function listBlockingPayments(sales: readonly Sale[]): Payment[] {
  return sales.flatMap((sale) => sale.payments.filter(isPaymentBlocking));
}

/** The payments and refunds whose outcome only the linked account can report. */
export function countUnresolvedWork(sales: readonly Sale[]): number {
  const refunds = sales.flatMap((sale) => sale.refunds.filter(isRefundBlocking));
  return listBlockingPayments(sales).length + refunds.length;
}
