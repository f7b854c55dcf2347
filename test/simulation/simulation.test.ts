import { simulateRun } from './simulateRun';
import { simulateRuns } from './simulateRuns';

const RUN_COUNT = 30;

describe(`${RUN_COUNT} simulated trading days`, () => {
  const violationMessages: string[] = [];
  let summary: Awaited<ReturnType<typeof simulateRuns>>;

  beforeAll(async () => {
    summary = await simulateRuns(1, RUN_COUNT, (seed, { violations }) => {
      violationMessages.push(...violations.map(({ message }) => `Seed ${seed}: ${message}`));
    });
  });

  test('violate no property', () => {
    expect(violationMessages).toEqual([]);
  });

  test('inject at least 10 faults a day', () => {
    expect(summary.faultCount).toBeGreaterThanOrEqual(10 * RUN_COUNT);
  });

  test.each(['cardApprovals', 'lateApprovals', 'overpayments', 'splitSales', 'cardRefunds'])(
    'include %s',
    (outcome) => {
      expect(summary.outcomeCounts[outcome]).toBeGreaterThan(0);
    },
  );
});

test('a seed reproduces its event log', async () => {
  const firstRun = await simulateRun(7);
  const secondRun = await simulateRun(7);

  expect(secondRun.eventLog).toEqual(firstRun.eventLog);
});
