import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { getErrorMessage } from '../../domain/AppError';
import type { ShiftReport } from '../../domain/shiftReport';
import { LoadingScreen } from '../shared/LoadingScreen';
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
  const { data: report, error, refetch } = useShiftReport(shiftId);
  const reloadReport = (): void => void refetch();

  if (!report) {
    return (
      <LoadingScreen
        title={title}
        error={error}
        errorTitle="Couldn’t load this shift"
        onRetry={reloadReport}
      />
    );
  }
  // A Z-report never changes, so it cannot be stale.
  if (!error || report.closing) return children(report, null);
  return children(
    report,
    <Notice
      tone="warning"
      title="These figures may be out of date"
      text={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: reloadReport }}
    />,
  );
}
