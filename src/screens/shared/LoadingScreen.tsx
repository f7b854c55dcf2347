import type { ReactElement } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { getErrorMessage } from '../../domain/AppError';
import { useBackButton } from './useBackButton';

interface LoadingScreenProps {
  title: string;
  label?: string;
  error: Error | null;
  errorTitle: string;
  onRetry: () => void;
}

/** Replaces a screen whose query has no data: a spinner, or `error` with a retry button. */
export function LoadingScreen({
  title,
  label,
  error,
  errorTitle,
  onRetry,
}: LoadingScreenProps): ReactElement {
  return (
    <Screen title={title} leading={useBackButton()}>
      {error ? (
        <ErrorState title={errorTitle} text={getErrorMessage(error)} onRetry={onRetry} />
      ) : (
        <LoadingState label={label} />
      )}
    </Screen>
  );
}
