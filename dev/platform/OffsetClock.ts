import type { Clock } from '../../src/platform/interfaces';
import { systemClock } from '../../src/platform/systemClock';

interface Timer {
  dueAtMs: number;
  callback: () => void;
  cancelSystemTimer?: () => void;
}

/** The system clock, running at normal speed, with the ability to skip ahead. */
export class OffsetClock implements Clock {
  private skippedMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(public epochOffsetMs: number) {}

  getEpochMs(): number {
    return systemClock.getEpochMs() + this.epochOffsetMs;
  }

  getMonotonicMs(): number {
    return systemClock.getMonotonicMs() + this.skippedMs;
  }

  getUtcOffsetMinutes(epochMs: number): number {
    return systemClock.getUtcOffsetMinutes(epochMs);
  }

  startTimer(delayMs: number, callback: () => void): () => void {
    const timer: Timer = { dueAtMs: this.getMonotonicMs() + delayMs, callback };
    this.timers.add(timer);
    this.scheduleTimer(timer);
    return () => this.cancelTimer(timer);
  }

  /** Timers that fall due fire once, as after the device wakes from sleep. */
  advanceBy(durationMs: number): void {
    this.epochOffsetMs += durationMs;
    this.skippedMs += durationMs;
    const timersByDueTime = [...this.timers].sort((left, right) => left.dueAtMs - right.dueAtMs);
    for (const timer of timersByDueTime) this.scheduleTimer(timer);
  }

  private scheduleTimer(timer: Timer): void {
    timer.cancelSystemTimer?.();
    const remainingMs = Math.max(0, Math.ceil(timer.dueAtMs - this.getMonotonicMs()));
    timer.cancelSystemTimer = systemClock.startTimer(remainingMs, () => {
      this.timers.delete(timer);
      timer.callback();
    });
  }

  private cancelTimer(timer: Timer): void {
    timer.cancelSystemTimer?.();
    this.timers.delete(timer);
  }
}
