import { useEffect, useState } from 'react';

import { SECOND_MS } from '../domain/timestamp';
import { useServices } from './ServicesProvider';

export interface ClockReading {
  epochMs: number;
  monotonicMs: number;
}

/** Returns the current time, and renders again every `intervalMs`. */
export function useTicker(intervalMs: number = SECOND_MS): ClockReading {
  const { clock } = useServices().context;
  const [tickCount, setTickCount] = useState(0);
  useEffect(
    () => clock.startTimer(intervalMs, () => setTickCount(tickCount + 1)),
    [clock, intervalMs, tickCount],
  );
  return { epochMs: clock.getEpochMs(), monotonicMs: clock.getMonotonicMs() };
}
