import { Mutex } from 'async-mutex';

import { AppError } from '../../domain/AppError';
import { SECOND_MS } from '../../domain/timestamp';
import type { Clock, CryptoProvider } from '../../platform/interfaces';

export type PollOutcome =
  | { next: 'stop' }
  | { next: 'repeat'; delayMs: number }
  /** `minimumDelayMs` is the provider's Retry-After, if it sent one. */
  | { next: 'back_off'; minimumDelayMs?: number };

export const STOP_POLLING: PollOutcome = { next: 'stop' };

const INITIAL_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = 30 * SECOND_MS;
const BYTE_VALUE_COUNT = 256;

interface Task {
  mutex: Mutex;
  /** A run that has not begun. Further requests share it. */
  queuedRun: Promise<PollOutcome> | null;
  cancelTimer: (() => void) | null;
  failureCount: number;
}

/** Repeats tasks. The runs of one task never overlap, so its responses arrive in order. */
export class Poller {
  private readonly tasks = new Map<string, Task>();
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly crypto: CryptoProvider,
  ) {}

  /** Runs `poll` as soon as the task's current run ends, then as its outcome says. Never rejects. */
  pollNow(taskId: string, poll: () => Promise<PollOutcome>): Promise<PollOutcome> {
    const task = this.tasks.get(taskId) ?? {
      mutex: new Mutex(),
      queuedRun: null,
      cancelTimer: null,
      failureCount: 0,
    };
    this.tasks.set(taskId, task);
    task.queuedRun ??= task.mutex.runExclusive(async () => {
      task.queuedRun = null;
      task.cancelTimer?.();
      const outcome = this.isStopped ? STOP_POLLING : await poll().catch(backOffAfterError);
      this.scheduleNextRun(taskId, task, outcome, poll);
      return outcome;
    });
    return task.queuedRun;
  }

  start(): void {
    this.isStopped = false;
  }

  stop(): void {
    this.isStopped = true;
    for (const task of this.tasks.values()) task.cancelTimer?.();
  }

  private scheduleNextRun(
    taskId: string,
    task: Task,
    outcome: PollOutcome,
    poll: () => Promise<PollOutcome>,
  ): void {
    task.failureCount = outcome.next === 'back_off' ? task.failureCount + 1 : 0;
    if (outcome.next === 'stop' || this.isStopped) {
      if (!task.queuedRun) this.tasks.delete(taskId);
      return;
    }
    const delayMs =
      outcome.next === 'repeat'
        ? outcome.delayMs
        : Math.max(outcome.minimumDelayMs ?? 0, this.getBackoffMs(task.failureCount));
    task.cancelTimer = this.clock.startTimer(delayMs, () => void this.pollNow(taskId, poll));
  }

  /** Doubles with each failure. The jitter selects between half and all of that delay. */
  private getBackoffMs(failureCount: number): number {
    const ceilingMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
    const [randomByte = 0] = this.crypto.getRandomBytes(1);
    return Math.round((ceilingMs / 2) * (1 + randomByte / BYTE_VALUE_COUNT));
  }
}

/** A failed write must not end the polling: the next run reads the same result and stores it. */
function backOffAfterError(error: unknown): PollOutcome {
  if (!(error instanceof AppError)) console.error('Unexpected error while polling.', error);
  return { next: 'back_off' };
}
