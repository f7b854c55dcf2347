import { finishDay, readReports, runToCompletion, waitForConvergence } from './convergence';
import { stopFaults } from './environmentFaults';
import { checkCharges } from './oracle/checkCharges';
import {
  checkApprovalHistory,
  checkReceiptNumbers,
  checkRecords,
  checkRefundLimits,
  checkResolution,
} from './oracle/checkRecords';
import { checkTotals } from './oracle/checkTotals';
import {
  parseSales,
  type Evidence,
  type ObservedReport,
  type Snapshot,
  type Violation,
} from './oracle/evidence';
import { installProviderScripts } from './providerScripts';
import { SimulatedDevice } from './SimulatedDevice';
import { playTradingDay } from './tradingDay';
import { World, type Counts } from './World';

export interface RunResult {
  violations: Violation[];
  evidence: Evidence;
  eventLog: string[];
  faultCounts: Counts;
  actionCounts: Counts;
  /** Counted before the fault-free sales that end the day. */
  outcomeCounts: Counts;
}

/** Plays one day, lets the app converge and applies the oracle. The result depends only on `seed`. */
export async function simulateRun(seed: number): Promise<RunResult> {
  const world = new World(seed);
  const device = new SimulatedDevice(world);
  const { observations, violations, eventLog, faultCounts } = world;
  const takeSnapshot = (): Snapshot => ({
    storedValues: device.storage.keyValueStore.values,
    provider: world.mock.getRecords(),
  });
  installProviderScripts(world);
  await runToCompletion(world, device.installShop());

  const actionCounts = await playTradingDay(world, device);
  stopFaults(world, device);
  let outcomeCounts: Counts = {};
  let reports: ObservedReport[] = [];
  try {
    const staff = await waitForConvergence(world, device);
    const convergedSnapshot = takeSnapshot();
    world.addViolations(6, checkResolution(convergedSnapshot));
    outcomeCounts = countOutcomes(world, convergedSnapshot);
    await finishDay(world, staff);
    reports = await readReports(staff, device.storage.keyValueStore.values.values());
    world.addViolations(5, checkTotals(takeSnapshot(), observations, reports));
  } catch (error) {
    world.addViolations(6, [`The day cannot be finished: ${String(error)}`]);
  }

  const snapshot = takeSnapshot();
  world.addViolations(1, checkCharges(snapshot, observations));
  world.addViolations(2, checkRecords(snapshot));
  world.addViolations(2, checkApprovalHistory(snapshot, observations));
  world.addViolations(3, checkRefundLimits(snapshot));
  world.addViolations(4, checkReceiptNumbers(snapshot));
  violations.sort((a, b) => a.propertyNo - b.propertyNo);
  const evidence = { snapshot, observations, reports };
  return { violations, evidence, eventLog, faultCounts, actionCounts, outcomeCounts };
}

function countOutcomes({ observations, mock }: World, snapshot: Snapshot): Counts {
  const sales = parseSales(snapshot);
  const payments = sales.flatMap((sale) => sale.payments);
  const refunds = sales.flatMap((sale) => sale.refunds);
  const approvals = payments.filter(({ status }) => status === 'approved');
  const countMatches = <Item>(items: Item[], isMatch: (item: Item) => unknown) =>
    items.filter(isMatch).length;
  return {
    requests: mock.requests.length,
    paidSales: countMatches(sales, ({ paidAt }) => paidAt),
    splitSales: countMatches(
      sales,
      ({ id }) => countMatches(approvals, ({ saleId }) => saleId === id) > 1,
    ),
    voidedSales: countMatches(sales, ({ status }) => status === 'voided'),
    cardAttempts: countMatches(payments, ({ method }) => method === 'card'),
    cardApprovals: countMatches(approvals, ({ method }) => method === 'card'),
    approvalsAfterCancel: countMatches(approvals, ({ isCancelRequested }) => isCancelRequested),
    lateApprovals: countMatches(approvals, ({ checkoutRef }) =>
      observations.closureReportTimesMs.has(checkoutRef ?? ''),
    ),
    overpayments: countMatches(approvals, ({ overpaidMinor }) => overpaidMinor),
    checkoutsNotCreated: countMatches(payments, ({ closeReason }) => closeReason === 'not_created'),
    cardRefunds: countMatches(refunds, ({ method }) => method === 'card'),
    cashRefunds: countMatches(refunds, ({ method }) => method === 'cash'),
    failedRefunds: countMatches(refunds, ({ failure }) => failure),
  };
}
