import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ROLE_LABELS, type Staff } from '../../domain/staff';
import { formatCount } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routes';
import { useShop } from '../../state/useShop';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';
import { useBackButton } from '../shared/useBackButton';

export function StaffScreen({ navigation }: ScreenProps<'Staff'>): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const backButton = useBackButton();
  const staff = useShop((state) => state.staff);
  const signedInId = useShop(({ session }) => session?.staffId);
  const activeStaff = staff.filter(({ active }) => active);
  const disabledStaff = staff.filter(({ active }) => !active);

  function renderRow({ id, name, role, active, pinHash }: Staff): ReactElement {
    return (
      <ListRow
        key={id}
        title={name}
        titleTone={active ? 'primary' : 'secondary'}
        subtitle={id === signedInId ? `${ROLE_LABELS[role]} · You` : ROLE_LABELS[role]}
        leading={!isNarrowWindow && <Avatar name={name} size={40} />}
        badge={active && pinHash === null ? { label: 'PIN needed', tone: 'warning' } : undefined}
        hasChevron
        onPress={() => navigation.navigate('StaffEditor', { staffId: id })}
      />
    );
  }

  return (
    <Screen
      title="Staff"
      leading={backButton}
      footer={
        <Button
          label="Add a person"
          icon={Plus}
          onPress={() => navigation.navigate('StaffEditor')}
        />
      }
    >
      <Card
        isDivided
        title="Active"
        trailingText={formatCount(activeStaff.length, 'person', 'people')}
      >
        {activeStaff.map(renderRow)}
      </Card>
      {disabledStaff.length > 0 && (
        <Card isDivided title="Disabled" trailingText="Can’t sign in">
          {disabledStaff.map(renderRow)}
        </Card>
      )}
      <Card isDivided>
        <ListRow
          icon={KeyRound}
          title="Recovery code"
          subtitle="Resets a forgotten manager PIN"
          hasChevron
          onPress={() => navigation.navigate('RecoveryCode')}
        />
      </Card>
    </Screen>
  );
}
