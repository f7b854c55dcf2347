import type { Posting, StaffNote } from '../../domain/fields';
import { isPaymentBlocking, type Payment } from '../../domain/payment';
import { isRefundBlocking, type Refund } from '../../domain/refund';
import { findBlockingPayment, isSaleActive, isSaleOpen, type Sale } from '../../domain/sale';
import { voidSale, type SaleNumbering } from '../../domain/settlement';
import { requestCancellation } from '../sales/saleChanges';

export interface SaleRestoration extends Pick<SaleNumbering, 'takeSequenceNo'> {
  abandonment: StaffNote;
  createPosting(shiftId: string | null): Posting;
}

/**
 * The old device may have finished an active sale after the backup, so nothing on it is sent again
 * and its payments are marked as restored. Voiding records no cash refund, because none was made.
 */
export function restoreSale(sale: Sale, restoration: SaleRestoration): Sale {
  if (!isSaleActive(sale)) return sale;
  const { abandonment } = restoration;
  const restoredSale = {
    ...sale,
    payments: sale.payments.map((payment) => restorePayment(payment, abandonment)),
    refunds: sale.refunds.map((refund) => restoreRefund(refund, abandonment)),
  };
  if (!isSaleOpen(sale) || !findBlockingPayment(sale)) return restoredSale;
  const posting = restoration.createPosting(sale.shiftId);
  return voidSale(requestCancellation(restoredSale, posting.at), posting, restoration);
}

function restorePayment(payment: Payment, abandonment: StaffNote): Payment {
  return { ...payment, isRestored: true, ...(isPaymentBlocking(payment) && { abandonment }) };
}

/** A refund that the provider acknowledged is only looked up. Any other would be sent again. */
function restoreRefund(refund: Refund, abandonment: StaffNote): Refund {
  const wouldBeResent = isRefundBlocking(refund) && refund.providerRefundRef === null;
  return wouldBeResent ? { ...refund, abandonment } : refund;
}
