import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createRowMatcher, type HistoryFilter } from '../../domain/historyFilter';
import { createHistoryRow } from '../../domain/historyRow';
import { isSaleOpen } from '../../domain/sale';
import type { HistoryCursor } from '../../services/history/HistoryService';
import { HISTORY_QUERY_PREFIX, useServices } from '../../state/ServicesProvider';
import { useShop } from '../../state/useShop';
import { listDayItems, listOpenSaleItems, type HistoryListItem } from './historyListItems';

interface HistoryList {
  items: HistoryListItem[];
  isLoading: boolean;
  error: Error | null;
  loadMore: () => void;
  retry: () => void;
}

/** The open sales that match `filter`, then the matching history as far as it has been read. */
export function useHistoryList(filter: HistoryFilter): HistoryList {
  const { history } = useServices();
  const activeSales = useShop((state) => state.activeSales);
  const query = useInfiniteQuery({
    queryKey: [HISTORY_QUERY_PREFIX, 'sales', filter],
    queryFn: ({ pageParam, signal }) => history.listSales(filter, { cursor: pageParam, signal }),
    initialPageParam: null as HistoryCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // Comparing every loaded row after each read would cost more than the read.
    structuralSharing: false,
  });

  const results = query.data?.pages;
  const items = useMemo(() => {
    const matchesRow = createRowMatcher(filter);
    const openSales = activeSales
      .filter((sale) => isSaleOpen(sale) && matchesRow(createHistoryRow(sale)))
      .reverse();
    return [...listOpenSaleItems(openSales), ...listDayItems(results ?? [])];
  }, [activeSales, filter, results]);

  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return {
    items,
    isLoading: query.isLoading || query.isFetchingNextPage,
    error: query.error,
    loadMore,
    retry: query.isFetchNextPageError ? loadMore : () => void query.refetch(),
  };
}
