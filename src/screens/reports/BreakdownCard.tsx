import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { RankedBar } from '../../components/RankedBar';
import { rankBreakdown } from '../../domain/report';
import type { Breakdown } from '../../domain/totals';
import { useFormatMoney } from '../../state/useShop';

interface BreakdownCardProps {
  title: string;
  breakdown: Breakdown;
  /** Maps each key of `breakdown` to its label. */
  labels: Record<string, string>;
}

/** Renders nothing for an empty breakdown. */
export function BreakdownCard({
  title,
  breakdown,
  labels,
}: BreakdownCardProps): ReactElement | null {
  const formatMoney = useFormatMoney();
  const tallies = rankBreakdown(breakdown);
  if (tallies.length === 0) return null;
  return (
    <Card title={title}>
      {tallies.map(({ key, fraction, amountMinor }) => (
        <RankedBar
          key={key}
          label={labels[key] ?? 'Other'}
          fraction={fraction}
          value={formatMoney(amountMinor)}
        />
      ))}
    </Card>
  );
}
