import { setImmediate } from 'node:timers/promises';

import type { Clock } from '../../src/platform/interfaces';

const MAX_TIMERS_PER_ADVANCE = 1_000_000;

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** A clock that moves only when told to. It needs no Jest fake timers. */
export class ManualClock implements Clock {
  private monotonicMs = 0;
  private epochAtOriginMs: number;
  private readonly timers = new Set<Timer>();
  private readonly offsetFormat: Intl.DateTimeFormat | null;

  /** `timeZone` is an IANA name. The default is UTC. */
  constructor(options: { epochMs?: number; timeZone?: string } = {}) {
    const { epochMs = Date.parse('2027-01-15T10:00:00Z'), timeZone } = options;
    this.epochAtOriginMs = epochMs;
    this.offsetFormat = timeZone
      ? new Intl.DateTimeFormat('en-GB', { timeZone, timeZoneName: 'longOffset' })
      : null;
  }

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  getEpochMs(): number {
    return this.epochAtOriginMs + this.monotonicMs;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getUtcOffsetMinutes(epochMs: number): number {
    const match = this.offsetFormat?.format(epochMs).match(/GMT([+-])(\d\d):(\d\d)/);
    if (!match) return 0;
    const minutes = Number(match[2]) * 60 + Number(match[3]);
    return match[1] === '-' ? -minutes : minutes;
  }

  startTimer(delayMs: number, callback: () => void): () => void {
    const timer = { dueAtMs: this.monotonicMs + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  /** Changes the wall clock as a user would: monotonic time and timers are unaffected. */
  setEpochMs(epochMs: number): void {
    this.epochAtOriginMs = epochMs - this.monotonicMs;
  }

  /** Fires the timers that fall due, in order. Promise chains settle before and after each. */
  async advanceBy(durationMs: number): Promise<void> {
    const endMs = this.monotonicMs + durationMs;
    for (let firedCount = 0; firedCount < MAX_TIMERS_PER_ADVANCE; firedCount += 1) {
      await setImmediate();
      const timer = this.findNextTimer(endMs);
      if (!timer) {
        this.monotonicMs = Math.max(this.monotonicMs, endMs);
        return;
      }
      this.timers.delete(timer);
      this.monotonicMs = timer.dueAtMs;
      timer.callback();
    }
    throw new Error(`advanceBy(${durationMs}) fired more than ${MAX_TIMERS_PER_ADVANCE} timers.`);
  }

  private findNextTimer(endMs: number): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.dueAtMs <= endMs && timer.dueAtMs < (nextTimer?.dueAtMs ?? Infinity)) {
        nextTimer = timer;
      }
    }
    return nextTimer;
  }
}
