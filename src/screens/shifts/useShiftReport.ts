import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ShiftReport } from '../../domain/shiftReport';
import { HISTORY_QUERY_PREFIX, useServices } from '../../state/ServicesProvider';
import { useShop } from '../../state/useShop';

export function useShiftReport(shiftId: string): UseQueryResult<ShiftReport> {
  const { shifts } = useServices();
  const query = useQuery({
    queryKey: [HISTORY_QUERY_PREFIX, 'shiftReport', shiftId],
    queryFn: () => shifts.getReport(shiftId),
  });

  // A payment or refund can resolve without changing any total, and the report lists those.
  const activeSales = useShop((state) => state.activeSales);
  const { refetch } = query;
  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [activeSales, refetch]);

  return query;
}
