import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useBusiness, useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { CredentialPad } from './CredentialPad';
import { StaffPicker } from './StaffPicker';

export function PinLoginScreen({ navigation }: ScreenProps<'PinLogin'>): ReactElement {
  const { session } = useServices();
  const styles = useStyles();
  const business = useBusiness();
  const activeStaff = useShop(({ staff }) => staff).filter(({ active }) => active);
  const [selectedId, setSelectedId] = useState(session.lastStaffId);
  const selectedStaff =
    activeStaff.find(({ id }) => id === selectedId) ??
    activeStaff.find(({ pinHash }) => pinHash !== null);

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
      {selectedStaff?.pinHash ? (
        <CredentialPad
          key={selectedStaff.pinSalt}
          title="Enter your PIN"
          credential={selectedStaff}
          onSubmit={(pin) => session.signIn(selectedStaff.id, pin)}
        />
      ) : (
        <EmptyState
          icon={KeyRound}
          tone="warning"
          title="You don’t have a PIN yet"
          text="Ask a manager to set one for you in Settings, under Staff."
        />
      )}
      {selectedStaff && (selectedStaff.pinHash !== null || selectedStaff.role === 'manager') && (
        <Button
          variant="text"
          label={selectedStaff.pinHash ? 'Forgot PIN?' : 'Use the recovery code'}
          onPress={() => navigation.navigate('ForgotPin', { staffId: selectedStaff.id })}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  headerText: { flex: 1 },
}));
