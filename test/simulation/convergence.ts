import { isRefundBlocking } from '../../src/domain/refund';
import { findBlockingPayment, isSaleOpen } from '../../src/domain/sale';
import { MINUTE_MS } from '../square/mock/MockState';
import type { ObservedReport } from './oracle/evidence';
import type { SimulatedDevice } from './SimulatedDevice';
import { StaffActions } from './StaffActions';
import type { World } from './World';

/** Longer than a late request, a queued checkout and a late approval in sequence. */
const QUIET_PERIOD_MS = 40 * MINUTE_MS;
const STEP_TIMEOUT_MS = MINUTE_MS;

/** Advances the clock until `work` settles. Rejects after `STEP_TIMEOUT_MS`. */
export async function runToCompletion<Result>(world: World, work: Promise<Result>) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  work.then(markSettled, markSettled);
  for (let elapsedMs = 0; !isSettled; elapsedMs += 500) {
    if (elapsedMs > STEP_TIMEOUT_MS) throw new Error(`A step exceeded ${STEP_TIMEOUT_MS} ms.`);
    await world.clock.advanceBy(500);
  }
  return work;
}

/** Leaves the app to resolve its work by itself. Staff only start it and relink if it asks. */
export async function waitForConvergence(world: World, device: SimulatedDevice) {
  // A kill that was already drawn can still take effect on a request in flight.
  await world.clock.advanceBy(STEP_TIMEOUT_MS);
  await runToCompletion(world, device.launchApp());
  const staff = new StaffActions(world, device, device.services!);
  // A late refresh request can spend the refresh token at any time in the first period.
  for (const durationMs of [QUIET_PERIOD_MS, 6 * MINUTE_MS]) {
    await runToCompletion(world, staff.signInManager());
    await runToCompletion(world, staff.services.account.listLocations()).catch(() => undefined);
    if (!staff.state.business?.linkedAt) await runToCompletion(world, staff.relinkAccount());
    await world.clock.advanceBy(durationMs);
  }
  return staff;
}

/** Proves that nothing stays blocked: finishes every sale, uses every terminal, closes every shift. */
export async function finishDay(world: World, staff: StaffActions) {
  const { cart, tender, shifts } = staff.services;
  const runStep = (work: Promise<unknown>) => runToCompletion(world, work);
  world.mock.terminal.scriptCheckout = () => [
    { afterMs: 0, type: 'show' },
    { afterMs: 0, type: 'approve' },
  ];
  await runStep(staff.signInManager());
  await runStep(staff.enterShift());
  await runStep(shifts.reconcileCardPayments(staff.state.session!.shiftId!));
  await abandonUnresolvedWork(world, staff);

  for (const { id } of staff.state.activeSales.filter(isSaleOpen)) {
    await runStep(cart.resumeSale(id));
    await runStep(staff.takeCash());
  }
  for (const { id: terminalId } of staff.state.terminals) {
    await runStep(staff.addItem());
    await runStep(tender.chargeCard({ terminalId }));
    await world.clock.advanceBy(5_000);
    const { status } = staff.state.cart!;
    if (status !== 'paid') throw new Error(`A new sale on ${terminalId} is ${status}.`);
  }
  for (let count = staff.state.openShifts.length; count > 0; count -= 1) {
    await runStep(staff.closeShift());
  }
}

/** The only such work is what the provider never answers: an unconfirmed cancel or a refused resend. */
async function abandonUnresolvedWork(world: World, staff: StaffActions) {
  const hasBlockingPayment = () => staff.state.activeSales.some(findBlockingPayment);
  const hasBlockingRefund = () =>
    staff.state.activeSales.some(({ refunds }) => refunds.some(isRefundBlocking));
  for (let attemptCount = 0; hasBlockingPayment() || hasBlockingRefund(); attemptCount += 1) {
    if (attemptCount === 30) throw new Error('A payment or refund cannot be abandoned.');
    const work = hasBlockingPayment() ? staff.abandonPayment() : staff.abandonRefund();
    // After a clock change a record can look too recent for up to 30 minutes.
    await runToCompletion(world, work).catch(() => world.clock.advanceBy(15 * MINUTE_MS));
  }
  await runToCompletion(world, staff.services.lookups.lookUpAll('recent'));
}

/** One report for each day in the stored records, and one for all of them. */
export async function readReports(staff: StaffActions, storedValues: Iterable<string>) {
  const days = [...new Set([...storedValues].join().match(/\d{4}-\d\d-\d\d(?=T)/g))].sort();
  const ranges = days.map((day) => ({ firstDay: day, lastDay: day }));
  const reports: ObservedReport[] = [];
  for (const range of [...ranges, { firstDay: days[0]!, lastDay: days.at(-1)! }]) {
    reports.push({ ...range, totals: (await staff.services.reports.getReport(range)).totals });
  }
  return reports;
}
