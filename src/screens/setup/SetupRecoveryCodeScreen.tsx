import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { getErrorMessage } from '../../domain/AppError';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { RecoveryCodeCard } from '../shared/RecoveryCodeCard';
import { SetupFrame } from './SetupFrame';

export function SetupRecoveryCodeScreen({
  navigation,
  route,
}: ScreenProps<'SetupRecoveryCode'>): ReactElement {
  const { setup } = useServices();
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
