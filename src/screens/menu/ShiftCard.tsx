import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Stat } from '../../components/Stat';
import { StatRow } from '../../components/StatRow';
import { getErrorMessage } from '../../domain/AppError';
import type { Shift } from '../../domain/shift';
import { getStaffName } from '../../domain/staff';
import { formatInteger, getFirstName } from '../../domain/text';
import { findSessionShift } from '../../services/access';
import { useFormatMoney, useShop, useToday } from '../../state/useShop';
import { formatShiftTime } from '../shifts/shiftLabels';
import { useShiftReport } from '../shifts/useShiftReport';

const PENDING_FIGURE = '–';

export function ShiftCard(): ReactElement {
  const navigation = useNavigation();
  const shift = useShop(findSessionShift);
  if (shift) return <OpenShiftCard shift={shift} />;

  return (
    <Card title="You have no shift open">
      <AppText tone="secondary">Open or join a shift to take payments.</AppText>
      <Button isCompact label="Open shift" onPress={() => navigation.navigate('OpenShift')} />
    </Card>
  );
}

function OpenShiftCard({ shift }: { shift: Shift }): ReactElement {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const name = useShop(({ staff }) => getFirstName(getStaffName(staff, shift.staffId)));
  const { data: report, error } = useShiftReport(shift.id);
  const totals = report?.totals;
  const formatFigure = (amountMinor = 0): string =>
    totals ? formatMoney(amountMinor) : PENDING_FIGURE;
  const grossSales = formatFigure(totals?.sales.amountMinor);
  const parameters = { shiftId: shift.id };

  return (
    <Card
      title="Your shift"
      trailingText={`${name} · since ${formatShiftTime(shift.openedAt, today)}`}
    >
      <View
        accessible
        role="group"
        aria-label={`Gross sales, ${totals ? grossSales : 'not available yet'}`}
      >
        <AmountText variant="headline" align="left">
          {grossSales}
        </AmountText>
      </View>
      <StatRow>
        <Stat label="Sales" value={totals ? formatInteger(totals.sales.count) : PENDING_FIGURE} />
        <Stat label="Card" value={formatFigure(totals?.paymentsByMethod.card?.amountMinor)} />
        <Stat label="Cash" value={formatFigure(totals?.paymentsByMethod.cash?.amountMinor)} />
      </StatRow>
      {error && <ErrorText>{getErrorMessage(error)}</ErrorText>}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label="Cash in / out"
          onPress={() => navigation.navigate('CashMovement', parameters)}
        />
        <Button
          isCompact
          variant="secondary"
          label="Close shift"
          onPress={() => navigation.navigate('CloseShift', parameters)}
        />
      </ButtonRow>
    </Card>
  );
}
