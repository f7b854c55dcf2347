import type { Posting } from './fields';
import type { Payment } from './payment';
import { getDueMinor, replacePayment, type Sale } from './sale';

/** Issues the numbers of a closing sale, within the write that stores it. */
export interface SaleNumbering {
  takeReceiptNo(): number;
  takeSequenceNo(): number;
}

export function addPayment(sale: Sale, payment: Payment): Sale {
  const { staffId, shiftId } = payment;
  return { ...sale, status: 'pending', staffId, shiftId, payments: [...sale.payments, payment] };
}

/** Marks the sale as paid if nothing is due. */
export function completeIfSettled(sale: Sale, posting: Posting, numbering: SaleNumbering): Sale {
  if (getDueMinor(sale) > 0) return sale;
  return {
    ...sale,
    status: 'paid',
    receiptNo: numbering.takeReceiptNo(),
    paidAt: posting.at,
    closure: { ...posting, sequenceNo: numbering.takeSequenceNo() },
  };
}

/**
 * Records the money of a newly approved card payment. It goes towards the sale only if the sale is
 * still as the customer saw it. Otherwise, and above the amount requested, it is an overpayment.
 */
export function recordApproval(
  sale: Sale,
  payment: Payment,
  posting: Posting,
  numbering: SaleNumbering,
): Sale {
  const isApplicable =
    sale.status === 'pending' &&
    sale.revision === payment.saleRevision &&
    sale.payments.at(-1)?.id === payment.id;
  const appliedMinor = isApplicable ? Math.min(payment.amountMinor, payment.requestedMinor) : 0;
  const updatedSale = replacePayment(sale, {
    ...payment,
    posting,
    overpaidMinor: payment.amountMinor - appliedMinor,
  });
  return isApplicable ? completeIfSettled(updatedSale, posting, numbering) : updatedSale;
}

export function voidSale(
  sale: Sale,
  posting: Posting,
  numbering: Pick<SaleNumbering, 'takeSequenceNo'>,
): Sale {
  return {
    ...sale,
    status: 'voided',
    closure: { ...posting, sequenceNo: numbering.takeSequenceNo() },
  };
}
