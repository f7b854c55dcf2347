import { useQuery } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { getErrorMessage } from '../../domain/AppError';
import { getClosingFigures, type ShiftReport } from '../../domain/shiftReport';
import { useServices } from '../../state/ServicesProvider';
import { useShop } from '../../state/useShop';
import { ReconciliationCard } from './ReconciliationCard';

interface CardCheckProps {
  shiftId: string;
  report: ShiftReport;
}

/** Reconciles an open shift, and again when its card total or the connection changes. */
export function CardCheck({ shiftId, report }: CardCheckProps): ReactElement | null {
  const { shifts } = useServices();
  const isOnline = useShop((state) => state.isOnline);
  const {
    data: reconciliation,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['reconciliation', shiftId, getClosingFigures(report).cardMinor, isOnline],
    queryFn: () => shifts.reconcileCardPayments(shiftId),
  });
  const retryAction = { label: 'Check again', onPress: () => void refetch() };

  if (isFetching) {
    return (
      <Card isDivided>
        <ListRow
          icon={RefreshCw}
          title="Comparing with the terminal…"
          subtitle="You can count the cash meanwhile"
        />
      </Card>
    );
  }
  if (error) return <Notice tone="danger" text={getErrorMessage(error)} action={retryAction} />;
  if (!reconciliation) return null;
  return (
    <>
      <ReconciliationCard report={report} reconciliation={reconciliation} />
      {reconciliation.uncheckedReason && <Button isCompact variant="secondary" {...retryAction} />}
    </>
  );
}
