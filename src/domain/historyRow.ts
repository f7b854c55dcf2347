import type { CardDetails } from './card';
import type { Sale, SaleStatus } from './sale';
import type { Timestamp } from './timestamp';

/** What the history list shows and filters on, without the rest of the sale. */
export interface HistoryRow {
  saleId: string;
  receiptNo: number | null;
  at: Timestamp;
  status: SaleStatus;
  staffId: string;
  totalMinor: number;
  hasCash: boolean;
  /** The approved cards. */
  cards: Pick<CardDetails, 'cardBrand' | 'last4' | 'entryMode'>[];
}

export function createHistoryRow(sale: Sale): HistoryRow {
  const approvedPayments = sale.payments.filter(({ status }) => status === 'approved');
  return {
    saleId: sale.id,
    receiptNo: sale.receiptNo,
    at: sale.closure?.at ?? sale.createdAt,
    status: sale.status,
    staffId: sale.staffId,
    totalMinor: sale.totalMinor,
    hasCash: approvedPayments.some(({ method }) => method === 'cash'),
    cards: approvedPayments
      .filter(({ method }) => method === 'card')
      .map(({ cardBrand, last4, entryMode }) => ({ cardBrand, last4, entryMode })),
  };
}
