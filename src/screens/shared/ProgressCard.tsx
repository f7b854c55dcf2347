import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';

interface ProgressCardProps {
  title: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressCard({ title, fraction }: ProgressCardProps): ReactElement {
  return (
    <Card title={title} trailingText={`${Math.round(fraction * 100)}%`}>
      <ProgressBar fraction={fraction} label={title} />
    </Card>
  );
}
