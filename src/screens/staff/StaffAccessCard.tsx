import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import type { Staff } from '../../domain/staff';
import { getFirstName } from '../../domain/text';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useShop } from '../../state/useShop';

interface StaffAccessCardProps {
  member: Staff;
  isSelf: boolean;
  isLastManager: boolean;
}

/** The PIN and the enabled state. Each takes effect at once, without the form's Save. */
export function StaffAccessCard({
  member,
  isSelf,
  isLastManager,
}: StaffAccessCardProps): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const hasOpenShift = useShop(({ openShifts }) =>
    openShifts.some(({ staffId }) => staffId === member.id),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const enable = useAction(() => services.staff.setActive(member.id, true));
  const disable = useAction(async () => {
    await services.staff.setActive(member.id, false);
    setIsConfirming(false);
  });
  const firstName = getFirstName(member.name);
  const hasPin = member.pinHash !== null;
  const consequence = isSelf
    ? 'You’ll be signed out, and only another manager can let you back in.'
    : 'They won’t be able to sign in. Their past sales stay in history and reports.';

  function closeDialog(): void {
    setIsConfirming(false);
    disable.clearError();
  }

  return (
    <>
      <Card isDivided>
        <ListRow
          icon={KeyRound}
          iconTone={hasPin ? 'accent' : 'warning'}
          title={hasPin ? 'Reset PIN' : 'Set a PIN'}
          subtitle={hasPin ? 'Replaces the current PIN' : 'Needed before they can sign in'}
          hasChevron
          onPress={() => navigation.navigate('ResetPin', { staffId: member.id })}
        />
        {member.active && !isLastManager && (
          <ListRow
            icon={UserX}
            iconTone="danger"
            title={`Disable ${firstName}`}
            titleTone="danger"
            subtitle="Stops them signing in"
            onPress={() => setIsConfirming(true)}
          />
        )}
        {!member.active && (
          <ListRow
            icon={UserCheck}
            iconTone="success"
            title={`Enable ${firstName}`}
            subtitle="Lets them sign in again"
            onPress={() => enable.run()}
          />
        )}
      </Card>
      {enable.errorMessage ? <Notice tone="danger" text={enable.errorMessage} /> : null}
      <ConfirmDialog
        isVisible={isConfirming}
        title={isSelf ? 'Disable yourself?' : `Disable ${firstName}?`}
        message={
          hasOpenShift
            ? `${consequence} The shift stays open until a manager closes it.`
            : consequence
        }
        confirmLabel="Disable"
        isDestructive
        isLoading={disable.isRunning}
        error={disable.errorMessage}
        onConfirm={() => disable.run()}
        onCancel={closeDialog}
      />
    </>
  );
}
