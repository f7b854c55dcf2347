import { isSaleOpen, type Sale } from '../../domain/sale';
import type { ShopState } from '../../storage/ShopState';

/** The unfinished sales other than the one at the till, oldest first. */
export function listOpenSales({ activeSales, cart }: ShopState): Sale[] {
  return activeSales.filter((sale) => isSaleOpen(sale) && sale.id !== cart?.id);
}
