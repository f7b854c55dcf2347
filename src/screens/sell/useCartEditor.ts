import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { AppError, getErrorMessage } from '../../domain/AppError';
import { useServices } from '../../state/ServicesProvider';

/** Starts `edit` and returns at once. The result is true if the cart has changed. */
export type ApplyEdit = (edit: () => Promise<unknown>) => boolean;

export interface CartEditor {
  applyEdit: ApplyEdit;
  /** Sets `errorMessage` until the next edit. */
  reportError: (message: string) => void;
  errorMessage: string | null;
}

/** The usual advice to try again would add the item twice. */
const UNSAVED_EDIT_MESSAGE = 'The sale has changed, but the change isn’t saved on this device yet.';

/** Unlike `useAction`, this accepts an edit while earlier ones are still being stored. */
export function useCartEditor(): CartEditor {
  const { store, haptics } = useServices().context;
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => setErrorMessage(null), []));

  const reportError = useCallback(
    (message: string) => {
      haptics.playFeedback('error');
      setErrorMessage(message);
    },
    [haptics],
  );

  const applyEdit = useCallback<ApplyEdit>(
    (edit) => {
      const previousCart = store.getState().cart;
      const pendingWrite = edit();
      const isApplied = store.getState().cart !== previousCart;
      setErrorMessage(null);
      if (isApplied) haptics.playFeedback('selection');
      pendingWrite.catch((error: unknown) => {
        if (!(error instanceof AppError)) console.error('A cart edit failed unexpectedly.', error);
        reportError(isApplied ? UNSAVED_EDIT_MESSAGE : getErrorMessage(error));
      });
      return isApplied;
    },
    [store, haptics, reportError],
  );

  return { applyEdit, reportError, errorMessage };
}
