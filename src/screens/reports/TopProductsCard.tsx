import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { RankedBar } from '../../components/RankedBar';
import { getErrorMessage } from '../../domain/AppError';
import type { DayRange } from '../../domain/dayRange';
import { formatInteger } from '../../domain/text';
import { HISTORY_QUERY_PREFIX, useServices } from '../../state/ServicesProvider';
import { useFormatMoney } from '../../state/useShop';

export function TopProductsCard({ range }: { range: DayRange }): ReactElement {
  const { reports } = useServices();
  const formatMoney = useFormatMoney();
  const {
    data: products,
    error,
    isPlaceholderData,
    refetch,
  } = useQuery({
    queryKey: [HISTORY_QUERY_PREFIX, 'topProducts', range],
    queryFn: () => reports.listTopProducts(range),
    placeholderData: keepPreviousData,
  });

  if (error) {
    return (
      <Notice
        tone="danger"
        title="Couldn’t load top products"
        text={getErrorMessage(error)}
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  const maxMinor = products?.[0]?.amountMinor || 1;
  return (
    <Card title="Top products" trailingText={isPlaceholderData ? 'Updating…' : undefined}>
      {!products && <LoadingState />}
      {products?.map(({ name, qty, amountMinor }, rank) => (
        <RankedBar
          key={rank}
          label={name}
          fraction={amountMinor / maxMinor}
          detail={`${formatInteger(qty)} sold`}
          value={formatMoney(amountMinor)}
        />
      ))}
      <AppText variant="caption" tone="secondary">
        After discounts, before refunds.
      </AppText>
    </Card>
  );
}
