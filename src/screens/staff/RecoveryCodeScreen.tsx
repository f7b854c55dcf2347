import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useBackButton } from '../shared/useBackButton';
import { NewRecoveryCodeView } from './NewRecoveryCodeView';

export function RecoveryCodeScreen(): ReactElement {
  const services = useServices();
  const backButton = useBackButton();
  const [code, setCode] = useState<string | null>(null);
  const issueCode = useAction(async () => setCode(await services.staff.issueRecoveryCode()));

  if (code !== null) return <NewRecoveryCodeView code={code} />;
  return (
    <Screen
      title="Recovery code"
      leading={backButton}
      footer={
        <>
          {issueCode.errorMessage ? <Notice tone="danger" text={issueCode.errorMessage} /> : null}
          <Button
            label="Issue a new code"
            isLoading={issueCode.isRunning}
            onPress={() => issueCode.run()}
          />
        </>
      }
    >
      <EmptyState
        icon={KeyRound}
        title="Lost it, or has someone seen it?"
        text="The recovery code resets a forgotten manager PIN. A new code replaces the old one straight away, so have a pen ready."
      />
    </Screen>
  );
}
