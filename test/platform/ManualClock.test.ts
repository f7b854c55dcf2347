import { ManualClock } from '../support/ManualClock';

test('fires timers in order of due time', async () => {
  const clock = new ManualClock();
  const firedAtMs: number[] = [];
  for (const delayMs of [300, 100, 900]) {
    clock.startTimer(delayMs, () => firedAtMs.push(clock.getMonotonicMs()));
  }

  await clock.advanceBy(500);

  expect(firedAtMs).toEqual([100, 300]);
});

test('fires a timer that a promise chain starts during the same advance', async () => {
  const clock = new ManualClock();
  const callback = jest.fn();
  void new Promise<void>((resolve) => clock.startTimer(100, resolve)).then(() =>
    clock.startTimer(100, callback),
  );

  await clock.advanceBy(200);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('follows daylight saving time in its time zone', () => {
  const clock = new ManualClock({ timeZone: 'America/New_York' });

  expect(clock.getUtcOffsetMinutes(Date.parse('2027-01-15T10:00Z'))).toBe(-300);
  expect(clock.getUtcOffsetMinutes(Date.parse('2027-07-15T10:00Z'))).toBe(-240);
});
