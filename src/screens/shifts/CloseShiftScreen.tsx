import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { createShiftReportPrintout } from '../../documents/shiftReport';
import { getShiftReportTitle } from '../../documents/shiftReportLabels';
import { isBackupOverdue } from '../../domain/business';
import type { ShiftReport } from '../../domain/shiftReport';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useBusiness, useIsManager } from '../../state/useShop';
import { ShareButtons } from '../shared/ShareButtons';
import { useBackButton } from '../shared/useBackButton';
import { CloseShiftForm } from './CloseShiftForm';
import { ShiftReportBody } from './ShiftReportBody';
import { ShiftReportLoader } from './ShiftReportLoader';

export function CloseShiftScreen({ route }: ScreenProps<'CloseShift'>): ReactElement {
  const { shiftId } = route.params;
  return (
    <ShiftReportLoader shiftId={shiftId} title="Close shift">
      {(report, staleNotice) =>
        report.closing ? (
          <ClosedShift report={report} />
        ) : (
          <CloseShiftForm shiftId={shiftId} report={report} staleNotice={staleNotice} />
        )
      }
    </ShiftReportLoader>
  );
}

function ClosedShift({ report }: { report: ShiftReport }): ReactElement {
  const navigation = useNavigation();
  const backButton = useBackButton();
  const { clock } = useServices().context;
  const business = useBusiness();
  const isManager = useIsManager();
  const backupAdvice = isManager
    ? {
        text: 'Your sales are kept only on this device.',
        action: { label: 'Back up now', onPress: () => navigation.navigate('Backup') },
      }
    : { text: 'Sales are kept only on this device. Ask a manager to back up.' };

  return (
    <Screen
      title={getShiftReportTitle(report)}
      leading={backButton}
      footer={
        <>
          <ShareButtons createPrintout={() => createShiftReportPrintout(report)} />
          <Button label="Done" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Notice tone="success" title="Shift closed" text="This report is kept under Shifts." />
      {isBackupOverdue(business, clock.getEpochMs()) && (
        <Notice tone="warning" title="No backup for over a week" {...backupAdvice} />
      )}
      <ShiftReportBody report={report} />
    </Screen>
  );
}
