import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { PinPad } from '../../components/PinPad';
import { Screen } from '../../components/Screen';
import type { Staff } from '../../domain/staff';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useBusiness, useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { StaffPicker } from './StaffPicker';

export function PinLoginScreen(): ReactElement {
  const styles = useStyles();
  const business = useBusiness();
  const activeStaff = useShop(({ staff }) => staff).filter(({ active }) => active);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedStaff = activeStaff.find(({ id }) => id === selectedId) ?? activeStaff[0];

  return (
    <Screen>
      <View style={styles.header}>
        <Logo size={40} />
        <View style={styles.headerText}>
          <AppText variant="title" numberOfLines={1}>
            {business.name}
          </AppText>
          <AppText variant="meta" tone="secondary">
            Who’s at the till?
          </AppText>
        </View>
      </View>
      <StaffPicker staff={activeStaff} selectedId={selectedStaff?.id} onSelect={setSelectedId} />
      {selectedStaff && <SignInPad key={selectedStaff.id} staff={selectedStaff} />}
    </Screen>
  );
}

function SignInPad({ staff }: { staff: Staff }): ReactElement {
  const { session } = useServices();
  const [pin, setPin] = useState('');
  const signIn = useAction((digits: string) =>
    session.signIn(staff.id, digits).finally(() => setPin('')),
  );

  function updatePin(digits: string): void {
    setPin(digits);
    signIn.clearError();
    if (digits.length === staff.pinLength) signIn.run(digits);
  }

  return (
    <PinPad
      title="Enter your PIN"
      value={pin}
      onChange={updatePin}
      minLength={staff.pinLength}
      maxLength={staff.pinLength}
      error={signIn.errorMessage}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  headerText: { flex: 1 },
}));
