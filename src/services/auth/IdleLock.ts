import { IDLE_TIMEOUT_MS } from '../../domain/pinPolicy';
import type { AppLifecycle, Clock, Unsubscribe } from '../../platform/interfaces';
import type { ShopStore } from '../../storage/ShopState';

interface Activity {
  epochMs: number;
  monotonicMs: number;
}

/** Ends the session after `IDLE_TIMEOUT_MS` without a call to `recordActivity`. */
export class IdleLock {
  /** Null while stopped, and while nobody is signed in. */
  private lastActivity: Activity | null = null;
  private cancelTimer: (() => void) | null = null;
  private isDeferred = false;

  constructor(
    private readonly store: ShopStore,
    private readonly clock: Clock,
    private readonly lifecycle: AppLifecycle,
  ) {}

  start(): Unsubscribe {
    const stopFunctions = [
      this.store.subscribe(({ session }, previousState) => {
        if (session !== previousState.session) this.setWatching(session !== null);
      }),
      // Timers do not run in the background.
      this.lifecycle.subscribe(() => this.enforceTimeout()),
      () => this.setWatching(false),
    ];
    this.setWatching(this.store.getState().session !== null);
    return () => stopFunctions.forEach((stop) => stop());
  }

  /**
   * Postpones the lock until `shareSheet` settles or the app receives input. iOS cannot dismiss a
   * modal from under a share sheet, and the empty modal would then block every touch.
   */
  async deferUntil(shareSheet: Promise<void>): Promise<void> {
    this.isDeferred = true;
    try {
      await shareSheet;
    } finally {
      this.isDeferred = false;
      this.enforceTimeout();
    }
  }

  recordActivity(): void {
    this.isDeferred = false;
    // Input that arrives after the timeout, but before its timer has fired, must not extend it.
    this.enforceTimeout();
    if (this.lastActivity) this.lastActivity = this.readClocks();
  }

  private setWatching(isWatching: boolean): void {
    this.lastActivity = isWatching ? this.readClocks() : null;
    this.enforceTimeout();
  }

  /** Locks if the timeout has passed, and otherwise schedules the next check. */
  private enforceTimeout(): void {
    this.cancelTimer?.();
    if (!this.lastActivity || this.isDeferred) return;
    const now = this.readClocks();
    // The monotonic clock pauses while the device sleeps, and the wall clock can be set back.
    const idleMs = Math.max(
      now.monotonicMs - this.lastActivity.monotonicMs,
      now.epochMs - this.lastActivity.epochMs,
    );
    if (idleMs >= IDLE_TIMEOUT_MS) this.store.setState({ session: null });
    else
      this.cancelTimer = this.clock.startTimer(IDLE_TIMEOUT_MS - idleMs, () =>
        this.enforceTimeout(),
      );
  }

  private readClocks(): Activity {
    return { epochMs: this.clock.getEpochMs(), monotonicMs: this.clock.getMonotonicMs() };
  }
}
