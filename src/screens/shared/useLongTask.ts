import { useEffect, useRef, useState } from 'react';

import type { LongTaskOptions } from '../../services/longTask';
import { useAction, type Action } from '../../state/useAction';

export interface LongTask<Arguments extends unknown[]> extends Action<Arguments> {
  /** From 0 to 1. Null before the first batch, and while the task is not running. */
  progress: number | null;
  cancel: () => void;
}

/** An action with progress. Cancelling or unmounting stops it without an error. */
export function useLongTask<Arguments extends unknown[]>(
  perform: (options: LongTaskOptions, ...args: Arguments) => Promise<void>,
): LongTask<Arguments> {
  const abortController = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const action = useAction(async (...args: Arguments) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    try {
      await perform({ signal, onProgress: setProgress }, ...args);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgress(null);
    }
  });
  useEffect(() => () => abortController.current?.abort(), []);
  return { ...action, progress, cancel: () => abortController.current?.abort() };
}
