import { z } from 'zod';

import { businessSchema } from './business';
import { amountMinorSchema, timestampSchema } from './fields';
import { outstandingItemSchema } from './outstandingItems';
import { reconciliationSchema } from './reconciliation';
import { totalsSchema } from './totals';

export const cashDirectionSchema = z.enum(['in', 'out']);

const drawerSchema = z.object({
  openingMinor: amountMinorSchema,
  takenMinor: z.int(),
  refundedMinor: z.int(),
  paidInMinor: amountMinorSchema,
  paidOutMinor: amountMinorSchema,
  expectedMinor: z.int(),
});
export type Drawer = z.infer<typeof drawerSchema>;

/** An X-report or a Z-report. It copies every name, so that a later edit cannot change it. */
export const shiftReportSchema = z.object({
  business: businessSchema.pick({ name: true, address: true, taxId: true, currency: true }),
  openedByName: z.string(),
  joinedByNames: z.array(z.string()),
  openedAt: timestampSchema,
  /** For a Z-report, when the shift closed. */
  createdAt: timestampSchema,
  /** Includes the entries that had no open shift. */
  totals: totalsSchema,
  /** The part of `totals` that had no open shift. */
  carriedOver: z.object({ receivedMinor: z.int(), refundedMinor: z.int() }),
  /** Largest amount first. */
  salesByCashier: z.array(z.object({ name: z.string(), count: z.int(), amountMinor: z.int() })),
  drawer: drawerSchema,
  cashMovements: z.array(
    z.object({
      at: timestampSchema,
      staffName: z.string(),
      direction: cashDirectionSchema,
      amountMinor: amountMinorSchema,
      reason: z.string(),
    }),
  ),
  /** The newest items of `outstandingCount`. */
  outstandingItems: z.array(outstandingItemSchema),
  outstandingCount: z.int(),
  /** Null in an X-report. */
  closing: z
    .object({
      zReportNo: z.int().positive(),
      closedByName: z.string(),
      countedMinor: amountMinorSchema,
      differenceMinor: z.int(),
      /** Null when there was no terminal and no card payment to check. */
      reconciliation: reconciliationSchema.nullable(),
    })
    .nullable(),
});
export type ShiftReport = z.infer<typeof shiftReportSchema>;

/** What the user reviews before closing a shift. */
export interface ClosingFigures {
  cardMinor: number;
  refundMinor: number;
  expectedCashMinor: number;
}

export function getClosingFigures({ totals, drawer }: ShiftReport): ClosingFigures {
  return {
    cardMinor: totals.paymentsByMethod.card?.amountMinor ?? 0,
    refundMinor: totals.refunds.amountMinor,
    expectedCashMinor: drawer.expectedMinor,
  };
}

/** Negative when the drawer is short. */
export function getCashDifferenceMinor(drawer: Drawer, countedMinor: number): number {
  return countedMinor - drawer.expectedMinor;
}
