import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { AppError, getErrorMessage } from '../../domain/AppError';
import { useServices } from '../../state/ServicesProvider';

/** Starts `edit` and returns at once. The result is false if the edit was refused. */
export type ApplyEdit = (edit: () => Promise<unknown>) => boolean;

export interface CartEditor {
  applyEdit: ApplyEdit;
  errorMessage: string | null;
}

/** Unlike `useAction`, this accepts an edit while earlier ones are still being stored. */
export function useCartEditor(): CartEditor {
  const { store, haptics } = useServices().context;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => setErrorMessage(null), []));

  const applyEdit = useCallback<ApplyEdit>(
    (edit) => {
      const previousCart = store.getState().cart;
      setErrorMessage(null);
      edit().catch((error: unknown) => {
        if (!(error instanceof AppError)) console.error('A cart edit failed unexpectedly.', error);
        haptics.playFeedback('error');
        setErrorMessage(getErrorMessage(error));
      });
      const isApplied = store.getState().cart !== previousCart;
      if (isApplied) haptics.playFeedback('selection');
      return isApplied;
    },
    [store, haptics],
  );

  return { applyEdit, errorMessage };
}
