import type { ServiceContext } from './ServiceContext';

export interface LongTaskOptions {
  /** Receives a fraction from 0 to 1 after each batch. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the task at its next batch. */
  signal?: AbortSignal;
}

/** Keeps the screen on during `work`, which calls `reportProgress` after each batch. */
export async function runLongTask<Result>(
  { wakeLock }: ServiceContext,
  { onProgress, signal }: LongTaskOptions,
  work: (reportProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  const releaseWakeLock = wakeLock.acquire();
  try {
    return await work((fraction) => {
      assertNotAborted(signal);
      onProgress?.(fraction);
    });
  } finally {
    releaseWakeLock();
  }
}

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The task was aborted through its signal.');
}
