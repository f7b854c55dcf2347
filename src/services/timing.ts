import type { Clock } from '../platform/interfaces';

/** Settles as `work` does, or resolves with undefined after `timeoutMs`. `work` is not cancelled. */
export function waitWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => resolve(undefined));
    void work.finally(cancelTimer).then(resolve, reject);
  });
}
