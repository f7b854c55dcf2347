import { keepPreviousData, useQuery } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { HeaderAction } from '../../components/HeaderAction';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getErrorMessage } from '../../domain/AppError';
import { formatDayRange } from '../../domain/dayRange';
import { hasActivity, type Report } from '../../domain/report';
import { getPeriodRange, type ReportPeriod } from '../../domain/reportPeriod';
import { HISTORY_QUERY_PREFIX, useServices } from '../../state/ServicesProvider';
import { useToday } from '../../state/useShop';
import { useTheme } from '../../theme/ThemeProvider';
import { useBackButton } from '../shared/useBackButton';
import { ExportSheet } from './ExportSheet';
import { PeriodPicker } from './PeriodPicker';
import { ReportDetails } from './ReportDetails';

export function ReportsScreen(): ReactElement {
  const { reports } = useServices();
  const { colors } = useTheme();
  const backButton = useBackButton();
  const [period, setPeriod] = useState<ReportPeriod>('today');
  const [isExportVisible, setIsExportVisible] = useState(false);
  const range = getPeriodRange(period, useToday());
  const {
    data: report,
    error,
    isPlaceholderData,
    refetch,
  } = useQuery({
    queryKey: [HISTORY_QUERY_PREFIX, 'report', period, range],
    queryFn: () => reports.getReport(period),
    placeholderData: keepPreviousData,
  });

  return (
    <Screen
      title="Reports"
      leading={backButton}
      actions={
        <>
          {isPlaceholderData && <ActivityIndicator aria-label="Updating" color={colors.accent} />}
          <HeaderAction
            label="Export CSV"
            icon={Share}
            isDisabled={!report || !hasActivity(report.totals)}
            onPress={() => setIsExportVisible(true)}
          />
        </>
      }
    >
      <PeriodPicker period={period} onChange={setPeriod} />
      {error ? (
        <ErrorState
          title="Couldn’t load this report"
          text={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      ) : (
        <ReportBody report={report} />
      )}
      <ExportSheet
        isVisible={isExportVisible}
        range={range}
        onClose={() => setIsExportVisible(false)}
      />
    </Screen>
  );
}

function ReportBody({ report }: { report: Report | undefined }): ReactElement {
  if (!report) return <LoadingState label="Adding up your sales…" />;
  return (
    <>
      {report.hasUnreadableSales && (
        <Notice
          tone="warning"
          title="A sale’s record is damaged"
          text="These figures and your exports may leave it out. Check them against your Z-reports."
        />
      )}
      {hasActivity(report.totals) ? (
        <ReportDetails report={report} />
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={report.period === 'today' ? 'No sales yet today' : 'No sales in this period'}
          text={`${formatDayRange(report.range)}\nFigures appear as soon as a sale is paid. Choose another period to see other sales.`}
        />
      )}
    </>
  );
}
