import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { Credential, Staff } from '../../domain/staff';
import { isLastManager } from '../../domain/staffRules';
import { getFirstName } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useBusiness, useShop } from '../../state/useShop';
import { NewPinEntry } from '../shared/NewPinEntry';
import { useBackButton } from '../shared/useBackButton';
import { NewRecoveryCodeView } from '../staff/NewRecoveryCodeView';
import { CredentialPad } from './CredentialPad';

const STAFF_SETTINGS_ADVICE =
  'They can sign in and give you a new PIN in Settings, under Staff. Your sales and shift stay as they are.';

const ADVICE = {
  cashier: { title: 'Ask a manager', text: STAFF_SETTINGS_ADVICE },
  manager: { title: 'Ask another manager', text: STAFF_SETTINGS_ADVICE },
  // A restored shop has no recovery code until its manager signs in.
  lastManager: {
    title: 'Restore your backup again',
    text: 'Nobody else can reset your PIN yet. Check that your backup file is saved outside Tillway, then reinstall the app, restore the file and choose a new PIN.',
  },
};

export function ForgotPinScreen({ navigation, route }: ScreenProps<'ForgotPin'>): ReactElement {
  const backButton = useBackButton();
  const { recoveryCredential } = useBusiness();
  const member = useShop(({ staff }) => staff.find(({ id }) => id === route.params.staffId));

  const isOnlyManager = useShop(({ staff }) => isLastManager(staff, route.params.staffId));

  if (member?.role === 'manager' && recoveryCredential)
    return <ManagerRecovery manager={member} recoveryCredential={recoveryCredential} />;

  return (
    <Screen
      title="Forgot PIN"
      leading={backButton}
      footer={<Button label="Back to sign-in" onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon={KeyRound}
        {...ADVICE[isOnlyManager ? 'lastManager' : (member?.role ?? 'cashier')]}
      />
    </Screen>
  );
}

interface ManagerRecoveryProps {
  manager: Staff;
  recoveryCredential: Credential;
}

function ManagerRecovery({ manager, recoveryCredential }: ManagerRecoveryProps): ReactElement {
  const { session } = useServices();
  const backButton = useBackButton();
  const isOnlyManager = useShop(({ staff }) => isLastManager(staff, manager.id));
  const [verifiedCode, setVerifiedCode] = useState<string | null>(null);
  const [nextCode, setNextCode] = useState<string | null>(null);
  const recoverPin = useAction(async (code: string, pin: string) =>
    setNextCode(await session.recoverPin({ staffId: manager.id, code, pin })),
  );

  async function verifyCode(code: string): Promise<void> {
    await session.verifyRecoveryCode(code);
    setVerifiedCode(code);
  }

  if (nextCode !== null) {
    return (
      <NewRecoveryCodeView code={nextCode}>
        <Notice tone="success" title="Your PIN has been changed" text="Sign in with it next." />
      </NewRecoveryCodeView>
    );
  }

  return (
    <Screen title={`Reset ${getFirstName(manager.name)}’s PIN`} leading={backButton}>
      {verifiedCode === null ? (
        <CredentialPad
          title="Enter the recovery code"
          hint={
            isOnlyManager
              ? 'Use the 12 digits that you wrote down.'
              : 'Use the 12 digits that you wrote down, or ask another manager to reset your PIN.'
          }
          credential={recoveryCredential}
          onSubmit={verifyCode}
        />
      ) : (
        <NewPinEntry
          onComplete={(pin) => recoverPin.run(verifiedCode, pin)}
          error={recoverPin.errorMessage}
        />
      )}
    </Screen>
  );
}
