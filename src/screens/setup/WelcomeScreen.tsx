import { CommonActions } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import Nfc from 'lucide-react-native/icons/nfc';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import type { Business } from '../../domain/business';
import type { RouteName, ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useIsShortWindow } from '../../theme/useIsShortWindow';

/** A restored shop already has what these ask for. */
const NEW_SHOP_ROUTES: RouteName[] = ['SetupShop', 'SetupManager'];

/** The further routes for each step, so that Back works after a restart too. */
const RESUMED_ROUTES: Record<Business['setupStep'], RouteName[]> = {
  manager: [],
  recovery_code: ['SetupRecoveryCode'],
  account: ['LinkAccount'],
  terminal: ['LinkAccount', 'PairTerminal'],
  done: [],
};

export function WelcomeScreen({ navigation, route }: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const { setup, context } = useServices();
  const isShortWindow = useIsShortWindow();
  const hasBegunSetup = useShop(({ business }) => business !== null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const resumeSetup = useCallback(() => {
    const { business } = context.store.getState();
    if (!business) return;
    const resumedRoutes = [
      ...(business.restoredAt ? [] : NEW_SHOP_ROUTES),
      ...RESUMED_ROUTES[business.setupStep],
    ].map((name) => ({ name }));
    const routes = [{ name: route.name, key: route.key }, ...resumedRoutes];
    navigation.dispatch(CommonActions.reset({ index: resumedRoutes.length, routes }));
  }, [context, navigation, route.key, route.name]);
  useEffect(resumeSetup, [resumeSetup]);

  const discard = useAction(async () => {
    await setup.discardSetup();
    setIsConfirmingDiscard(false);
    navigation.navigate('Restore');
  });

  return (
    <Screen
      footer={
        <>
          {hasBegunSetup ? (
            <Button label="Continue setting up" onPress={resumeSetup} />
          ) : (
            <Button label="Set up your shop" onPress={() => navigation.navigate('SetupShop')} />
          )}
          <Button
            variant="text"
            label="Restore from a backup"
            onPress={() =>
              hasBegunSetup ? setIsConfirmingDiscard(true) : navigation.navigate('Restore')
            }
          />
        </>
      }
    >
      <View style={styles.content}>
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
          <ListRow
            icon={Nfc}
            title="Chip, contactless and phones"
            subtitle="No amounts to retype"
          />
          <ListRow
            icon={ChartColumn}
            title="Shifts, refunds and reports"
            subtitle="Close the day in a minute"
          />
          <ListRow
            icon={Lock}
            title="Your sales stay on this device"
            subtitle="No tracking, no subscription"
          />
        </Card>
      </View>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        title="Discard this setup?"
        message="The backup replaces the shop that you began to set up."
        confirmLabel="Discard and restore"
        isDestructive
        isLoading={discard.isRunning}
        error={discard.errorMessage}
        onConfirm={() => discard.run()}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  introduction: { gap: spacing.gap },
}));
