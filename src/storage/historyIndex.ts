/**
 * The history index maps a term to the pages that hold a sale with that term, so that a search
 * reads only those pages. A closed sale only ever gains terms, so the index needs no removal.
 */
import { getSearchTerm, type HistoryFilter, type HistoryStatus } from '../domain/historyFilter';
import type { PaymentMethod } from '../domain/payment';
import type { Sale } from '../domain/sale';

/** Page indexes in ascending order. */
export type HistoryIndexEntry = number[];

const RECEIPTS_PER_TERM = 200;

/** A refund can fail and revert the status, so these terms mean "was ever paid" and so on. */
const STATUS_TERMS: Record<HistoryStatus, string> = {
  open: 'status/open',
  paid: 'status/paid',
  partially_refunded: 'status/refunded',
  refunded: 'status/refunded',
  voided: 'status/voided',
};

const getReceiptTerm = (receiptNo: number): string =>
  `receipts/${Math.floor(receiptNo / RECEIPTS_PER_TERM)}`;
const getCardTerm = (last4: string): string => `last4/${last4}`;
const getStaffTerm = (staffId: string): string => `staff/${staffId}`;
const getMethodTerm = (method: PaymentMethod): string => `method/${method}`;

/** `sale` is paid or voided. */
export function listSaleTerms(sale: Sale): string[] {
  const terms = [
    getStaffTerm(sale.staffId),
    sale.status === 'voided' ? STATUS_TERMS.voided : STATUS_TERMS.paid,
  ];
  if (sale.refunds.length > 0) terms.push(STATUS_TERMS.refunded);
  if (sale.receiptNo !== null) terms.push(getReceiptTerm(sale.receiptNo));
  for (const { status, method, last4 } of sale.payments) {
    if (status !== 'approved') continue;
    terms.push(getMethodTerm(method));
    if (last4 !== null) terms.push(getCardTerm(last4));
  }
  return terms;
}

/** A page can hold a match only if it has one term from each of the returned lists. */
export function listFilterTerms(filter: HistoryFilter): string[][] {
  const { status, staffId, method } = filter;
  const searchTerm = getSearchTerm(filter);
  const termLists: string[][] = [];
  if (searchTerm !== '')
    termLists.push([getReceiptTerm(Number(searchTerm)), getCardTerm(searchTerm)]);
  if (status) termLists.push([STATUS_TERMS[status]]);
  if (staffId) termLists.push([getStaffTerm(staffId)]);
  if (method) termLists.push([getMethodTerm(method)]);
  return termLists;
}
