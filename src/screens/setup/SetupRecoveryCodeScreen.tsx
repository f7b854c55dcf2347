import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { getErrorMessage } from '../../domain/AppError';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useBusiness } from '../../state/useShop';
import { RecoveryCodeCard } from '../shared/RecoveryCodeCard';
import { SetupFrame } from './SetupFrame';

export function SetupRecoveryCodeScreen({
  navigation,
  route,
}: ScreenProps<'SetupRecoveryCode'>): ReactElement {
  const { setup } = useServices();
  const { recoveryCredential } = useBusiness();
  // Read on mount, before the query stores this screen's own code.
  const [isReplacement] = useState(recoveryCredential !== null);
  const {
    data: code,
    error,
    refetch,
  } = useQuery({
    queryKey: ['recoveryCode', route.key],
    queryFn: () => setup.issueRecoveryCode(),
    // A refetch would replace the code that the user is writing down.
    staleTime: Infinity,
  });
  const acknowledge = useAction(async () => {
    await setup.acknowledgeRecoveryCode();
    navigation.replace('LinkAccount');
  });

  return (
    <SetupFrame
      step="Manager"
      title="Recovery code"
      headline="In case you forget your PIN"
      errorMessage={acknowledge.errorMessage}
      footer={
        code && (
          <Button
            label="I’ve written it down"
            isLoading={acknowledge.isRunning}
            onPress={() => acknowledge.run()}
          />
        )
      }
    >
      {code && isReplacement ? (
        <Notice
          tone="warning"
          title="This is a new code"
          text="It replaces any code shown earlier, which no longer works."
        />
      ) : null}
      {code ? <RecoveryCodeCard code={code} /> : null}
      {error && (
        <ErrorState
          title="No code yet"
          text={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      )}
      {!code && !error && <LoadingState />}
    </SetupFrame>
  );
}
