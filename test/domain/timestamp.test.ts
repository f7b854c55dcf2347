import { createTimestamp } from '../../src/domain/timestamp';

const INSTANT_MS = Date.parse('2027-01-16T05:30:00Z');

test.each([
  [0, '2027-01-16T05:30:00.000+00:00'],
  [-360, '2027-01-15T23:30:00.000-06:00'],
  [345, '2027-01-16T11:15:00.000+05:45'],
])('a timestamp at offset %d minutes is %s', (offsetMinutes, expectedTimestamp) => {
  expect(createTimestamp(INSTANT_MS, offsetMinutes)).toBe(expectedTimestamp);
});

test('a timestamp parses to its original instant', () => {
  expect(Date.parse(createTimestamp(INSTANT_MS, -210))).toBe(INSTANT_MS);
});
