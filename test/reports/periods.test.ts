import { formatDayRange, listDays, splitIntoMonthsAndDays } from '../../src/domain/dayRange';
import { getBaseline, getPeriodRange } from '../../src/domain/reportPeriod';
import { createDateSeries, createHourSeries } from '../../src/domain/reportSeries';

const createDayRange = (firstDay: string, lastDay: string) => ({ firstDay, lastDay });
const ONE_SALE = { count: 1, amountMinor: 500 };

describe('a day range', () => {
  test('lists a leap day', () => {
    expect(listDays(createDayRange('2028-02-28', '2028-03-01'))).toEqual([
      '2028-02-28',
      '2028-02-29',
      '2028-03-01',
    ]);
  });

  test('splits into whole months and the remaining days', () => {
    expect(splitIntoMonthsAndDays(createDayRange('2026-11-30', '2027-02-02'))).toEqual({
      months: ['2026-12', '2027-01'],
      days: ['2026-11-30', '2027-02-01', '2027-02-02'],
    });
  });

  test('does not treat 28 days of a leap February as a whole month', () => {
    expect(splitIntoMonthsAndDays(createDayRange('2028-02-01', '2028-02-28')).months).toEqual([]);
  });

  test.each([
    ['2027-01-15', '2027-01-15', '15 Jan 2027'],
    ['2027-01-04', '2027-01-15', '4 – 15 Jan 2027'],
    ['2027-01-04', '2027-02-02', '4 Jan – 2 Feb 2027'],
    ['2026-01-28', '2027-01-03', '28 Jan 2026 – 3 Jan 2027'],
  ])('from %s to %s is labelled "%s"', (firstDay, lastDay, expected) => {
    expect(formatDayRange({ firstDay, lastDay })).toBe(expected);
  });
});

test.each([
  ['yesterday', '2027-01-01', '2026-12-31', '2026-12-31'],
  ['week', '2027-01-11', '2027-01-11', '2027-01-11'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2027-03-15', '2027-03-01', '2027-03-15'],
  ['year', '2027-03-15', '2027-01-01', '2027-03-15'],
] as const)('the period "%s" on %s runs from %s to %s', (period, today, firstDay, lastDay) => {
  expect(getPeriodRange(period, today)).toEqual({ firstDay, lastDay });
});

test.each([
  ['today', '2027-01-15', '2027-01-08', '2027-01-08', '14:30'],
  ['yesterday', '2027-01-15', '2027-01-07', '2027-01-07', null],
  ['week', '2027-01-13', '2027-01-04', '2027-01-06', '14:30'],
  ['month', '2027-01-15', '2026-12-01', '2026-12-15', '14:30'],
  ['month', '2027-03-28', '2027-02-01', '2027-02-28', '14:30'],
  ['month', '2027-03-29', '2027-02-01', '2027-02-28', null],
  ['month', '2028-03-29', '2028-02-01', '2028-02-29', '14:30'],
  ['year', '2028-02-29', '2027-01-01', '2027-02-28', null],
  ['year', '2028-03-01', '2027-01-01', '2027-03-01', '14:30'],
  [createDayRange('2027-01-05', '2027-01-05'), '2027-01-15', '2026-12-29', '2026-12-29', null],
  [createDayRange('2027-01-05', '2027-01-07'), '2027-01-15', '2027-01-02', '2027-01-04', null],
  [createDayRange('2027-01-13', '2027-01-15'), '2027-01-15', '2027-01-10', '2027-01-12', '14:30'],
] as const)(
  'the baseline of %j at 14:30 on %s runs from %s to %s, until minute %s',
  (period, today, firstDay, lastDay, lastMinute) => {
    expect(getBaseline(period, `${today}T14:30:00.000+01:00`)).toEqual({
      firstDay,
      lastDay,
      lastMinute,
    });
  },
);

describe('a chart series', () => {
  test('includes the hours without sales between the first and the last', () => {
    expect(createHourSeries({ 0: ONE_SALE, 23: ONE_SALE })).toHaveLength(24);
  });

  test('is widened without passing midnight', () => {
    const labels = createHourSeries({ 22: ONE_SALE }).map(({ axisLabel }) => axisLabel);
    expect(labels).toEqual(['16', '17', '18', '19', '20', '21', '22', '23']);
  });

  test('has a point for each day of a month', () => {
    const series = createDateSeries({}, createDayRange('2027-01-01', '2027-01-31'));
    expect([series.unit, series.points.length]).toEqual(['day', 31]);
  });

  test('sums the days of a long range by month', () => {
    const salesByDay = { '2027-01-01': ONE_SALE, '2027-01-31': ONE_SALE, '2027-03-02': ONE_SALE };
    const { points } = createDateSeries(salesByDay, createDayRange('2027-01-01', '2027-03-02'));
    expect(points.map(({ label, amountMinor }) => [label, amountMinor])).toEqual([
      ['Jan 2027', 1000],
      ['Feb 2027', 0],
      ['Mar 2027', 500],
    ]);
  });
});
