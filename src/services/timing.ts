import type { Clock } from '../platform/interfaces';

/** Resolves when `work` settles or after `timeoutMs`, whichever is first. `work` is not cancelled. */
export function waitAtMost(clock: Clock, timeoutMs: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = clock.startTimer(timeoutMs, resolve);
    const finish = (): void => {
      cancelTimer();
      resolve();
    };
    work.then(finish, finish);
  });
}
