import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import { DiscardSetupDialog } from './DiscardSetupDialog';
import { useResumeSetup } from './useResumeSetup';

const FEATURES = [
  { icon: Nfc, title: 'Chip, contactless and phones', subtitle: 'No amounts to retype' },
  {
    icon: ChartColumn,
    title: 'Shifts, refunds and reports',
    subtitle: 'Close the day in a minute',
  },
  { icon: Lock, title: 'Your sales stay on this device', subtitle: 'No tracking, no subscription' },
];

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const business = useShop((state) => state.business);
  const resumeSetup = useResumeSetup();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function openRestore(): void {
    setIsConfirmingDiscard(false);
    navigation.navigate('Restore');
  }

  return (
    <Screen
      footer={
        <>
          {business ? (
            <Button label="Continue setting up" onPress={resumeSetup} />
          ) : (
            <Button label="Set up your shop" onPress={() => navigation.navigate('SetupShop')} />
          )}
          <Button
            variant="text"
            label="Restore from a backup"
            onPress={business ? () => setIsConfirmingDiscard(true) : openRestore}
          />
        </>
      }
    >
      <View style={[styles.content, isShortWindow && styles.compact]}>
        <Logo size={isShortWindow ? 48 : 72} />
        <View style={styles.introduction}>
          <AppText role="heading" variant={isShortWindow ? 'headline' : 'display'}>
            Take card payments with Tillway
          </AppText>
          <AppText variant="lead" tone="secondary">
            Ring up a sale here and the amount appears on your card terminal.
          </AppText>
        </View>
        <Card isDivided>
          {FEATURES.map(({ icon, title, subtitle }) => (
            <ListRow key={title} icon={icon} title={title} subtitle={!isShortWindow && subtitle} />
          ))}
        </Card>
      </View>
      {business && isConfirmingDiscard && (
        <DiscardSetupDialog
          business={business}
          onDiscarded={openRestore}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  compact: { gap: spacing.gap },
  introduction: { gap: spacing.gap },
}));
