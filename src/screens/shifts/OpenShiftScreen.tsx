import { useState, type ReactElement } from 'react';

import { AmountEntry } from '../../components/AmountEntry';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { HeaderAction } from '../../components/HeaderAction';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { isShiftMember, type Shift } from '../../domain/shift';
import { getStaffName } from '../../domain/staff';
import { getFirstName } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useCurrency, useIsManager, useShop, useToday } from '../../state/useShop';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';
import { useIsVeryShortWindow } from '../../theme/useIsShortWindow';
import { useBackButton } from '../shared/useBackButton';
import { formatShiftTime } from './shiftLabels';

export function OpenShiftScreen({ navigation }: ScreenProps<'OpenShift'>): ReactElement {
  const { session, shifts } = useServices();
  const currency = useCurrency();
  const isManager = useIsManager();
  const isNarrowWindow = useIsNarrowWindow();
  const backButton = useBackButton();
  const staffId = useShop((state) => state.session?.staffId ?? '');
  const openShifts = useShop((state) => state.openShifts);
  const joinableShifts = openShifts.filter((shift) => !isShiftMember(shift, staffId));
  const [floatMinor, setFloatMinor] = useState(0);
  const isVeryShortWindow = useIsVeryShortWindow();
  // The optional text would displace the keypad's last row.
  const isCompact = isVeryShortWindow && joinableShifts.length > 0;
  const isFirstRoute = !navigation.canGoBack();

  function leaveScreen(): void {
    if (isFirstRoute) navigation.replace('Sell');
    else navigation.goBack();
  }
  const startShift = useAction((openOrJoinShift: () => Promise<Shift>) =>
    openOrJoinShift().then(leaveScreen),
  );

  return (
    <Screen
      title="Start your shift"
      leading={isFirstRoute ? undefined : backButton}
      actions={<HeaderAction label="Switch user" onPress={() => session.lock()} />}
      footer={
        <>
          {startShift.errorMessage && <Notice tone="danger" text={startShift.errorMessage} />}
          <ButtonRow layout="wideLast">
            {isManager && isFirstRoute && (
              <Button
                variant="secondary"
                label={isNarrowWindow ? 'Skip' : 'Skip for now'}
                onPress={leaveScreen}
              />
            )}
            <Button
              label="Open shift"
              isLoading={startShift.isRunning}
              onPress={() => startShift.run(() => shifts.openShift(floatMinor))}
            />
          </ButtonRow>
        </>
      }
    >
      {joinableShifts.length > 0 && (
        <Card isDivided title={isCompact ? undefined : 'Sharing a cash drawer?'}>
          {joinableShifts.map((shift) => (
            <JoinShiftRow
              key={shift.id}
              shift={shift}
              onJoin={() => startShift.run(() => shifts.joinShift(shift.id))}
            />
          ))}
        </Card>
      )}
      <AmountEntry
        caption={joinableShifts.length > 0 ? 'Or open your own, with a float of' : 'Opening float'}
        currency={currency}
        valueMinor={floatMinor}
        onChange={setFloatMinor}
      >
        {!isCompact && (
          <AppText variant="meta" tone="secondary" align={isVeryShortWindow ? 'left' : 'center'}>
            The cash in the drawer now, if any.
          </AppText>
        )}
      </AmountEntry>
    </Screen>
  );
}

function JoinShiftRow({ shift, onJoin }: { shift: Shift; onJoin: () => void }): ReactElement {
  const name = useShop(({ staff }) => getStaffName(staff, shift.staffId));
  const today = useToday();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = `Join ${getFirstName(name)}’s shift`;

  function confirmJoin(): void {
    setIsConfirming(false);
    onJoin();
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={name} />}
        title={title}
        titleTone="accent"
        subtitle={`Open since ${formatShiftTime(shift.openedAt, today)}`}
        hasChevron
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`${title}?`}
        message="Your sales and cash go into this shift’s drawer. You can’t leave it until it is closed."
        confirmLabel="Join shift"
        onConfirm={confirmJoin}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
