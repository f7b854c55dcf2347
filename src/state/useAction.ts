import { useRef, useState } from 'react';

import { AppError, getErrorMessage, hasErrorCode } from '../domain/AppError';

export interface Action<Arguments extends unknown[]> {
  /** Does nothing while an earlier run is in progress. A failure sets `errorMessage`. */
  run: (...args: Arguments) => void;
  isRunning: boolean;
  error: unknown;
  errorMessage: string | null;
  clearError: () => void;
}

/** Runs a user's action once per press, and keeps its progress and error for the screen. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  // State alone would let through a second press that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runOnce(args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await perform(...args);
    } catch (thrown) {
      if (!(thrown instanceof AppError)) console.error('An action failed unexpectedly.', thrown);
      if (!hasErrorCode(thrown, 'busy')) setError(thrown);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {
    run: (...args) => void runOnce(args),
    isRunning,
    error,
    errorMessage: error === null ? null : getErrorMessage(error),
    clearError: () => setError(null),
  };
}
