import type { Business } from '../domain/business';
import { addCartItem, createDraftSale } from '../domain/cart';
import type { Timestamp } from '../domain/timestamp';
import type { Printout } from './printout';
import { createReceipt } from './receipt';

/** The receipt of a one-item sale that is never stored. */
export function createReceiptPreview(
  business: Business,
  staffName: string,
  createdAt: Timestamp,
): Printout {
  const draft = addCartItem(createDraftSale({ id: '0', staffId: '', createdAt }), {
    productId: null,
    name: 'Example item',
    unitPriceMinor: 500,
    taxRatePct: business.defaultTaxRatePct,
  });
  const sale = { ...draft, receiptNo: business.nextReceiptNo };
  return createReceipt({ sale, business, staffName, isCopy: false });
}
