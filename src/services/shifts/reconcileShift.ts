import type { CheckoutSummary } from '../../domain/checkout';
import { createRange, splitIntoChunks } from '../../domain/collections';
import type { Payment } from '../../domain/payment';
import {
  createReconciliation,
  listUnmatchedPayments,
  listUnrecordedCheckouts,
  omitReportedCharges,
  type CardDifference,
  type Reconciliation,
  type UncheckedReason,
} from '../../domain/reconciliation';
import type { Sale } from '../../domain/sale';
import type { Shift } from '../../domain/shift';
import { listPairedTerminals } from '../../domain/terminal';
import { createTimestamp, DAY_MS, getAgeMs, getDay, MINUTE_MS } from '../../domain/timestamp';
import { readSales, readShifts } from '../../storage/loadShop';
import { readSaleIds } from '../../storage/shiftQueries';
import { requireBusiness } from '../../storage/ShopState';
import type { TerminalError } from '../../terminal/TerminalService';
import { callProvider } from '../callProvider';
import { CHECKOUT_RETENTION_MS } from '../payments/PaymentTracker';
import { createLocalTimestamp, type ServiceContext } from '../ServiceContext';

/** How far this device's clock can be ahead of the provider's without hiding a checkout. */
const CLOCK_SKEW_MS = 15 * MINUTE_MS;
const SALES_PER_READ = 200;
/** How many of the newest shifts are searched for a charge that was already reported. */
const RECENT_SHIFT_COUNT = 30;

type CardPayment = Payment & Pick<Sale, 'receiptNo'>;
type TerminalCheckout = CheckoutSummary & { deviceId: string };

/**
 * Compares the card payments of `shift` with the provider's checkouts. Returns null when there is
 * no terminal and no card payment. It reads only the days that the shift spans.
 */
export async function reconcileShift(
  context: ServiceContext,
  shift: Shift,
): Promise<Reconciliation | null> {
  const nowMs = context.clock.getEpochMs();
  const openedAtMs = Math.min(Date.parse(shift.openedAt), nowMs);
  const startMs = Math.max(openedAtMs - CLOCK_SKEW_MS, nowMs - CHECKOUT_RETENTION_MS);
  const payments = await readCardPayments(context, startMs, nowMs);

  const state = context.store.getState();
  const { carryOverLedgerId, accountRef, linkedAt } = requireBusiness(state);
  const shiftPayments = payments.filter(
    ({ posting }) => posting?.ledgerId === shift.id || posting?.ledgerId === carryOverLedgerId,
  );
  const deviceIds = new Set(
    [...listPairedTerminals(state.terminals), ...shiftPayments].flatMap(
      ({ deviceId }) => deviceId ?? [],
    ),
  );
  if (deviceIds.size === 0) return null;
  if (!linkedAt) return createReconciliation([], 'account_unlinked');
  if (!state.isOnline) return createReconciliation([], 'offline');

  const search = await searchCheckouts(context, [...deviceIds], startMs);
  const retainedPayments = shiftPayments.filter(
    ({ createdAt }) => getAgeMs(createdAt, nowMs) < CHECKOUT_RETENTION_MS,
  );
  const checkablePayments = retainedPayments.filter((payment) => payment.accountRef === accountRef);
  const unrecorded = await listUnreportedCharges(
    context,
    listUnrecordedCheckouts(search.checkouts, payments, shift.id),
  );
  if (search.uncheckedReason) return createReconciliation(unrecorded, search.uncheckedReason);

  const lookup = await lookUpPayments(
    context,
    listUnmatchedPayments(checkablePayments, search.checkouts),
  );
  let { uncheckedReason } = lookup;
  if (startMs > openedAtMs) uncheckedReason ??= 'too_old';
  if (checkablePayments.length < retainedPayments.length) uncheckedReason ??= 'other_account';
  return createReconciliation([...unrecorded, ...lookup.differences], uncheckedReason);
}

/** The card payments of every shift around the interval. A day's margin covers any time zone. */
async function readCardPayments(
  { database, store }: ServiceContext,
  startMs: number,
  endMs: number,
): Promise<CardPayment[]> {
  const range = {
    firstDay: getDay(createTimestamp(startMs - DAY_MS, 0)),
    lastDay: getDay(createTimestamp(endMs + DAY_MS, 0)),
  };
  const activeSaleIds = store.getState().manifest.activeSaleIds;
  const postedSaleIds = await database.read((jsonStore) => readSaleIds(jsonStore, range));
  const saleIds = [...new Set([...postedSaleIds, ...activeSaleIds])];

  const payments: CardPayment[] = [];
  for (const batch of splitIntoChunks(saleIds, SALES_PER_READ)) {
    for (const sale of await database.read((jsonStore) => readSales(jsonStore, batch))) {
      for (const payment of sale.payments)
        if (payment.method === 'card') payments.push({ ...payment, receiptNo: sale.receiptNo });
    }
  }
  return payments;
}

async function searchCheckouts(
  context: ServiceContext,
  deviceIds: readonly string[],
  createdAfter: number,
): Promise<{ checkouts: TerminalCheckout[]; uncheckedReason: UncheckedReason | null }> {
  const checkouts: TerminalCheckout[] = [];
  for (const deviceId of deviceIds) {
    const result = await callProvider(context, (provider) =>
      provider.listCheckouts({ terminalId: deviceId, createdAfter }),
    );
    if (!result.ok) return { checkouts, uncheckedReason: getUncheckedReason(result.error) };
    for (const checkout of result.value) checkouts.push({ ...checkout, deviceId });
  }
  return { checkouts, uncheckedReason: null };
}

/** A search can omit a new checkout and has no collected amount, so only a lookup proves a difference. */
async function lookUpPayments(
  context: ServiceContext,
  payments: readonly CardPayment[],
): Promise<{ differences: CardDifference[]; uncheckedReason: UncheckedReason | null }> {
  const differences: CardDifference[] = [];
  for (const { checkoutRef, amountMinor, createdAt, deviceId, receiptNo } of payments) {
    if (checkoutRef === null) continue;
    const result = await callProvider(context, (provider) => provider.getCheckout(checkoutRef));
    if (!result.ok && result.error.code !== 'not_found')
      return { differences, uncheckedReason: getUncheckedReason(result.error) };

    const providerMinor =
      result.ok && result.value.status === 'approved' ? result.value.approval.amountMinor : null;
    if (providerMinor === amountMinor) continue;
    differences.push({
      at: createdAt,
      terminalName: getTerminalName(context, deviceId),
      receiptNo,
      recordedMinor: amountMinor,
      providerMinor,
    });
  }
  return { differences, uncheckedReason: null };
}

/** The search windows of consecutive and concurrent shifts overlap, but a charge is reported once. */
async function listUnreportedCharges(
  context: ServiceContext,
  checkouts: readonly TerminalCheckout[],
): Promise<CardDifference[]> {
  if (checkouts.length === 0) return [];
  const { nextShiftId } = context.store.getState().manifest;
  const shiftIds = createRange(Math.max(1, nextShiftId - RECENT_SHIFT_COUNT), nextShiftId);
  const shifts = await context.database.read((jsonStore) =>
    readShifts(jsonStore, shiftIds.map(String)),
  );
  return omitReportedCharges(
    checkouts.map((checkout) => describeUnrecordedCheckout(context, checkout)),
    shifts.flatMap(({ zReport }) => zReport?.closing?.reconciliation?.differences ?? []),
  );
}

function describeUnrecordedCheckout(
  context: ServiceContext,
  { createdAtMs, deviceId, requestedMinor }: TerminalCheckout,
): CardDifference {
  return {
    at: createLocalTimestamp(context.clock, createdAtMs),
    terminalName: getTerminalName(context, deviceId),
    receiptNo: null,
    recordedMinor: null,
    providerMinor: requestedMinor,
  };
}

function getTerminalName({ store }: ServiceContext, deviceId: string | null): string {
  const { terminals } = store.getState();
  return terminals.findLast((terminal) => terminal.deviceId === deviceId)?.name ?? 'Terminal';
}

function getUncheckedReason({ code }: TerminalError): UncheckedReason {
  if (code === 'unreachable') return 'offline';
  return code === 'unauthorised' ? 'account_unlinked' : 'no_answer';
}
