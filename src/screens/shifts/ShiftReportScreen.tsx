import type { ReactElement } from 'react';

import { HeaderAction } from '../../components/HeaderAction';
import { Screen } from '../../components/Screen';
import { createShiftReportPrintout } from '../../documents/shiftReport';
import { getShiftReportTitle } from '../../documents/shiftReportLabels';
import type { ScreenProps } from '../../navigation/routes';
import { ShareButtons } from '../shared/ShareButtons';
import { useBackButton } from '../shared/useBackButton';
import { ShiftReportBody } from './ShiftReportBody';
import { ShiftReportLoader } from './ShiftReportLoader';

export function ShiftReportScreen({ navigation, route }: ScreenProps<'ShiftReport'>): ReactElement {
  const { shiftId } = route.params;
  const backButton = useBackButton();
  return (
    <ShiftReportLoader shiftId={shiftId} title="Shift report">
      {(report, staleNotice) => (
        <Screen
          title={getShiftReportTitle(report)}
          leading={backButton}
          actions={
            !report.closing && (
              <HeaderAction
                label="Close shift"
                onPress={() => navigation.replace('CloseShift', { shiftId })}
              />
            )
          }
          footer={<ShareButtons createPrintout={() => createShiftReportPrintout(report)} />}
        >
          {staleNotice}
          <ShiftReportBody report={report} />
        </Screen>
      )}
    </ShiftReportLoader>
  );
}
