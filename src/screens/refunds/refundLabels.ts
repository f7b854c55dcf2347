import { formatCardLabel } from '../../domain/card';
import type { Payment } from '../../domain/payment';
import type { Sale } from '../../domain/sale';

/** Where a refund of `payment` goes. Examples: "Visa •••• 4242", "Cash". */
export function formatDestination(payment: Payment | undefined): string {
  return payment?.method === 'card'
    ? formatCardLabel({ cardBrand: payment.cardBrand, last4: payment.last4 })
    : 'Cash';
}

export function formatRefundTitle({ receiptNo }: Sale): string {
  return receiptNo === null ? 'Refund' : `Refund for receipt ${receiptNo}`;
}
