import type { BadgeProps } from '../../components/Badge';
import { findBlockingPayment, getPaidMinor, type Sale, type SaleStatus } from '../../domain/sale';

export const SALE_STATUS_BADGES: Record<SaleStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'accent' },
  pending: { label: 'Unpaid', tone: 'accent' },
  paid: { label: 'Paid', tone: 'success' },
  partially_refunded: { label: 'Part refunded', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'danger' },
  voided: { label: 'Voided', tone: 'neutral' },
};

export function getSaleBadge(sale: Sale): BadgeProps {
  if (sale.status !== 'pending') return SALE_STATUS_BADGES[sale.status];
  if (findBlockingPayment(sale)) return { label: 'Checking', tone: 'warning' };
  return getPaidMinor(sale) > 0
    ? { label: 'Part paid', tone: 'warning' }
    : SALE_STATUS_BADGES.pending;
}
