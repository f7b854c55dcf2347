import { useQuery } from '@tanstack/react-query';

import type { Sale } from '../domain/sale';
import { HISTORY_QUERY_PREFIX, useServices } from './ServicesProvider';
import { useShop } from './useShop';

export interface SaleQuery {
  /** Undefined while loading, and after an error. */
  sale: Sale | undefined;
  error: Error | null;
  reload: () => void;
}

/** Follows one sale: from memory while it is active, otherwise from storage. */
export function useSale(saleId: string): SaleQuery {
  const { database } = useServices().context;
  const saleInMemory = useShop(({ cart, activeSales }) =>
    cart?.id === saleId ? cart : activeSales.find(({ id }) => id === saleId),
  );
  const query = useQuery({
    queryKey: [HISTORY_QUERY_PREFIX, 'sale', saleId],
    queryFn: () => database.getSale(saleId),
  });
  return {
    sale: saleInMemory ?? query.data,
    error: saleInMemory ? null : query.error,
    reload: () => void query.refetch(),
  };
}
