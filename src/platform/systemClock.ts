import type { Clock } from './interfaces';

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  // Subtraction, unlike negation, gives UTC an offset of 0 and not -0.
  getUtcOffsetMinutes: (epochMs) => 0 - new Date(epochMs).getTimezoneOffset(),
  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
