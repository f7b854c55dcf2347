/**
 * ISO 8601 local time with its UTC offset, such as "2027-01-15T23:30:00.000-06:00". The date and
 * time are read from the text, so they stay the same when the device's time zone changes.
 */
export type Timestamp = string;

/** A local calendar day, such as "2027-01-15". Days sort as strings. */
export type Day = string;

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function createTimestamp(epochMs: number, utcOffsetMinutes: number): Timestamp {
  const localTime = new Date(epochMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(utcOffsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return `${localTime}${utcOffsetMinutes < 0 ? '-' : '+'}${offset}`;
}

export function getDay(timestamp: Timestamp): Day {
  return timestamp.slice(0, 10);
}

/** Example: "2027-01". */
export function getMonth(timestampOrDay: string): string {
  return timestampOrDay.slice(0, 7);
}

export function getHour(timestamp: Timestamp): number {
  return Number(timestamp.slice(11, 13));
}

/** Example: "23:30". */
export function getTimeOfDay(timestamp: Timestamp): string {
  return timestamp.slice(11, 16);
}

/** Negative if the clock was set back after `timestamp` was recorded. */
export function getAgeMs(timestamp: Timestamp, nowMs: number): number {
  return nowMs - Date.parse(timestamp);
}
