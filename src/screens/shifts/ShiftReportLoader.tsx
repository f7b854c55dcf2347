import type { ReactElement } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { getErrorMessage } from '../../domain/AppError';
import type { ShiftReport } from '../../domain/shiftReport';
import { useBackButton } from '../shared/useBackButton';
import { useShiftReport } from './useShiftReport';

interface ShiftReportLoaderProps {
  shiftId: string;
  /** The screen's title while the report is loading or has failed to load. */
  title: string;
  children: (report: ShiftReport) => ReactElement;
}

export function ShiftReportLoader({
  shiftId,
  title,
  children,
}: ShiftReportLoaderProps): ReactElement {
  const backButton = useBackButton();
  const { data: report, error, refetch } = useShiftReport(shiftId);
  if (report && !error) return children(report);

  return (
    <Screen title={title} leading={backButton}>
      {error ? (
        <ErrorState text={getErrorMessage(error)} onRetry={() => void refetch()} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
