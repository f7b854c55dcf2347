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

  test.each([
    'lost_request',
    'lost_response',
    'late_request',
    'delayed_request',
    'delayed_response',
    'outage',
    'expired_token',
    'revoked_token',
    'failed_write',
    'clock_forward',
    'clock_backward',
    'kill_before_write',
    'kill_after_write',
    'kill_before_request',
    'kill_during_request',
    'kill_after_request',
  ])('inject the fault %s', (fault) => {
    expect(summary.faultCounts[fault]).toBeGreaterThan(0);
  });

  test.each([
    'chargeCard',
    'takeCash',
    'cancelPayment',
    'retryPayment',
    'refundSale',
    'switchUser',
    'closeShift',
  ])('complete the action %s', (action) => {
    expect(summary.actionCounts[action]).toBeGreaterThan(0);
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
