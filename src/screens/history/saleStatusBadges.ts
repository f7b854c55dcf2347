import type { BadgeProps } from '../../components/Badge';
import type { Sale, SaleStatus } from '../../domain/sale';
import { getOpenSaleStatus } from '../shared/openSaleStatus';

type ClosedSaleStatus = Exclude<SaleStatus, 'draft' | 'pending'>;

export const CLOSED_SALE_BADGES: Record<ClosedSaleStatus, BadgeProps> = {
  paid: { label: 'Paid', tone: 'success' },
  partially_refunded: { label: 'Part refunded', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'danger' },
  voided: { label: 'Voided', tone: 'neutral' },
};

/** A list marks only the exceptions, so a paid sale has no badge. */
export function getRowBadge(status: SaleStatus): BadgeProps | undefined {
  const isException = status !== 'paid' && status !== 'draft' && status !== 'pending';
  return isException ? CLOSED_SALE_BADGES[status] : undefined;
}

/** An open sale has the same badge as in Open sales. */
export function getSaleBadge(sale: Sale): BadgeProps {
  if (sale.status !== 'draft' && sale.status !== 'pending') return CLOSED_SALE_BADGES[sale.status];
  const { label, tone } = getOpenSaleStatus(sale);
  return { label, tone };
}
