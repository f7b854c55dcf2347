import type { ReactElement } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getErrorMessage } from '../../domain/AppError';
import type { ShiftReport } from '../../domain/shiftReport';
import { useBackButton } from '../shared/useBackButton';
import { useShiftReport } from './useShiftReport';

interface ShiftReportLoaderProps {
  shiftId: string;
  /** The screen's title while the report is loading or has failed to load. */
  title: string;
  /** Stays mounted when a later read fails, so a form keeps its input. `staleNotice` is then set. */
  children: (report: ShiftReport, staleNotice: ReactElement | null) => ReactElement;
}

export function ShiftReportLoader({
  shiftId,
  title,
  children,
}: ShiftReportLoaderProps): ReactElement {
  const backButton = useBackButton();
  const { data: report, error, refetch } = useShiftReport(shiftId);
  const retry = (): void => void refetch();

  if (report) {
    // A Z-report never changes, so it cannot be stale.
    const staleNotice =
      error && !report.closing ? (
        <Notice
          tone="warning"
          title="These figures may be out of date"
          text={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: retry }}
        />
      ) : null;
    return children(report, staleNotice);
  }

  return (
    <Screen title={title} leading={backButton}>
      {error ? <ErrorState text={getErrorMessage(error)} onRetry={retry} /> : <LoadingState />}
    </Screen>
  );
}
