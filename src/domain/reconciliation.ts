import { z } from 'zod';

import type { CheckoutSummary } from './checkout';
import { amountMinorSchema, timestampSchema } from './fields';
import type { Payment } from './payment';

/** Keeps a shift's record far below the size limit of one stored value. */
const MAX_LISTED_DIFFERENCE_COUNT = 100;

/** A card payment on which this device and the provider disagree. */
const cardDifferenceSchema = z.object({
  at: timestampSchema,
  terminalName: z.string(),
  receiptNo: z.int().nullable(),
  /** Null when this device has no approved payment. */
  recordedMinor: amountMinorSchema.nullable(),
  /** Null when the provider has no approved payment. */
  providerMinor: amountMinorSchema.nullable(),
});
export type CardDifference = z.infer<typeof cardDifferenceSchema>;

const uncheckedReasonSchema = z.enum([
  'offline',
  'account_unlinked',
  'no_answer',
  'other_account',
  'too_old',
]);
export type UncheckedReason = z.infer<typeof uncheckedReasonSchema>;

export const reconciliationSchema = z.object({
  /** The first differences of `differenceCount`. */
  differences: z.array(cardDifferenceSchema),
  differenceCount: z.int(),
  /** Why some or all payments were not compared. Null when all were. */
  uncheckedReason: uncheckedReasonSchema.nullable(),
});
export type Reconciliation = z.infer<typeof reconciliationSchema>;

export function createReconciliation(
  differences: readonly CardDifference[],
  uncheckedReason: UncheckedReason | null,
): Reconciliation {
  return {
    differences: differences.slice(0, MAX_LISTED_DIFFERENCE_COUNT),
    differenceCount: differences.length,
    uncheckedReason,
  };
}

/**
 * The completed checkouts that this device has not recorded as approved.
 * `payments` covers every shift, so that another shift's checkout is not a difference.
 */
export function listUnrecordedCheckouts<Summary extends CheckoutSummary>(
  checkouts: readonly Summary[],
  payments: readonly Payment[],
  shiftId: string,
): Summary[] {
  const approvedRefs = new Set(
    payments.filter(({ status }) => status === 'approved').map(({ checkoutRef }) => checkoutRef),
  );
  const otherShiftPaymentIds = new Set<string | null>(
    payments.filter((payment) => payment.shiftId !== shiftId).map(({ id }) => id),
  );
  return checkouts.filter(
    ({ status, ref, paymentId }) =>
      status === 'completed' && !approvedRefs.has(ref) && !otherShiftPaymentIds.has(paymentId),
  );
}

/** Removes the unrecorded charges that `earlierDifferences`, from other Z-reports, already list. */
export function omitReportedCharges(
  charges: readonly CardDifference[],
  earlierDifferences: readonly CardDifference[],
): CardDifference[] {
  // A difference stores no reference, but its time is the provider's, to the millisecond.
  const getChargeKey = ({ at, recordedMinor, providerMinor }: CardDifference): string =>
    [Date.parse(at), recordedMinor, providerMinor].join('/');
  const reportedKeys = new Set(earlierDifferences.map(getChargeKey));
  return charges.filter((charge) => !reportedKeys.has(getChargeKey(charge)));
}

/** The payments that have no completed checkout for the same amount among `checkouts`. */
export function listUnmatchedPayments<Item extends Payment>(
  approvedPayments: readonly Item[],
  checkouts: readonly CheckoutSummary[],
): Item[] {
  const amountsByRef = new Map<string | null, number>(
    checkouts
      .filter(({ status }) => status === 'completed')
      .map(({ ref, requestedMinor }) => [ref, requestedMinor]),
  );
  return approvedPayments.filter(
    ({ checkoutRef, amountMinor }) => amountsByRef.get(checkoutRef) !== amountMinor,
  );
}
