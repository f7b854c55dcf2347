import type { Sale } from '../../src/domain/sale';
import { checkCharges } from './oracle/checkCharges';
import {
  checkApprovalHistory,
  checkReceiptNumbers,
  checkRecords,
  checkRefundLimits,
  checkResolution,
} from './oracle/checkRecords';
import { checkTotals } from './oracle/checkTotals';
import { listCharges, parseSales, type Evidence, type Snapshot } from './oracle/evidence';
import { simulateRun } from './simulateRun';

// Each test corrupts the evidence of a valid run, to show that the oracle can fail.

let snapshot: Snapshot;
let observations: Evidence['observations'];
let reports: Evidence['reports'];
/** The last sale of a run, which one card pays without faults. */
let sale: Sale;

const getPayment = () => sale.payments[0]!;
const getCharge = () => listCharges(snapshot, getPayment())[0]!;
const joinMessages = (messages: Iterable<string>) => [...messages].join('\n');

/** Stores `sale` with the changes that the test made to it. */
function storeSale() {
  const entries = { [`sale/${sale.id}`]: JSON.stringify(sale) };
  snapshot.storedValues = new Map([...snapshot.storedValues, ...Object.entries(entries)]);
  observations.writes.push({ atMs: observations.writes.at(-1)!.atMs, entries });
}

beforeEach(async () => {
  ({ snapshot, observations, reports } = (await simulateRun(2)).evidence);
  sale = parseSales(snapshot).at(-1)!;
});

describe('the oracle reports', () => {
  test('a second charge for one payment', () => {
    snapshot.provider.payments.push({ ...getCharge(), id: 'DUPLICATE' });

    expect(joinMessages(checkCharges(snapshot, observations))).toContain('was charged 2 times');
  });

  test('an excess that is not flagged as an overpayment', () => {
    getCharge().total_money.amount += 50;

    expect(joinMessages(checkCharges(snapshot, observations))).toContain(
      'has overpaidMinor 0, expected 50',
    );
  });

  test('a charge that is not recorded', () => {
    getPayment().status = 'cancelled';
    storeSale();

    expect(joinMessages(checkRecords(snapshot))).toContain('is recorded 0 times');
  });

  test('an approval without a charge', () => {
    getCharge().status = 'FAILED';

    expect(joinMessages(checkRecords(snapshot))).toContain('the provider has no charge');
  });

  test('an approval that was stored before its capture', () => {
    getCharge().updated_at = '2030-01-01T00:00:00Z';

    expect(joinMessages(checkApprovalHistory(snapshot, observations))).toContain(
      'before the provider captured it',
    );
  });

  test('an approval that one write reverted and the next restored', () => {
    for (const status of ['waiting', 'approved'] as const) {
      getPayment().status = status;
      storeSale();
    }

    expect(joinMessages(checkApprovalHistory(snapshot, observations))).toContain(
      'a later write changed that',
    );
  });

  test('a refund that is not recorded', () => {
    snapshot.provider.refunds.push({ ...snapshot.provider.refunds[0]!, id: 'UNRECORDED' });

    expect(joinMessages(checkRecords(snapshot))).toContain('UNRECORDED is recorded 0 times');
  });

  test('a refund above its payment', () => {
    const [refund] = parseSales(snapshot).flatMap(({ refunds }) => refunds);
    const { id: paymentId, amountMinor } = getPayment();
    sale.refunds = [{ ...refund!, paymentId, status: 'pending', amountMinor: amountMinor + 1 }];
    storeSale();

    expect(joinMessages(checkRefundLimits(snapshot))).toContain(`refunds of ${amountMinor + 1}`);
  });

  test.each([
    ['a repeated receipt number', -1],
    ['a gap in the receipt numbers', 1],
  ])('%s', (_name, offset) => {
    sale.receiptNo! += offset;
    storeSale();

    expect(joinMessages(checkReceiptNumbers(snapshot))).toContain('The receipt numbers are');
  });

  test('a report whose gross differs by one minor unit', () => {
    reports.at(-1)!.totals.sales.amountMinor += 1;

    expect(joinMessages(checkTotals(snapshot, observations, reports))).toMatch(
      /The report .* has grossMinor/,
    );
  });

  test('a Z-report whose card total differs from the provider’s', () => {
    getCharge().total_money.amount += 1;

    expect(joinMessages(checkTotals(snapshot, observations, reports))).toMatch(
      /The Z-report .* has cardMinor/,
    );
  });

  test('an approval without a posting', () => {
    getPayment().posting = null;
    storeSale();

    expect(joinMessages(checkTotals(snapshot, observations, reports))).toContain(
      'is approved with posting null',
    );
  });

  test('an unresolved payment whose checkout is final', () => {
    getPayment().resolution = 'unresolved';
    storeSale();

    expect(joinMessages(checkResolution(snapshot))).toContain('its checkout is COMPLETED');
  });
});
