import { z } from 'zod';

import { AppError } from './AppError';
import { amountMinorSchema, reasonSchema, staffNoteSchema, timestampSchema } from './fields';
import { MAX_SALE_TOTAL_MINOR } from './limits';
import { cashDirectionSchema, shiftReportSchema, type Drawer } from './shiftReport';

/** Keeps a shift's record far below the size limit of one stored value. */
export const MAX_CASH_MOVEMENT_COUNT = 100;

const cashMovementSchema = staffNoteSchema.extend({
  direction: cashDirectionSchema,
  amountMinor: amountMinorSchema,
});
export type CashMovement = z.infer<typeof cashMovementSchema>;

/** One cash drawer, from opening to closing. */
export const shiftSchema = z.object({
  /** A decimal number that increases with each shift. */
  id: z.string().regex(/^\d+$/),
  staffId: z.string(),
  joinedStaffIds: z.array(z.string()),
  status: z.enum(['open', 'closed']),
  openedAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
  openingCashMinor: amountMinorSchema,
  countedCashMinor: amountMinorSchema.nullable(),
  cashMovements: z.array(cashMovementSchema),
  /** Written when the shift closes, and never again. */
  zReport: shiftReportSchema.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

const AMOUNT_MESSAGE = 'Enter an amount.';

/** An opening float or a count of the drawer. */
export const cashAmountSchema = z
  .int(AMOUNT_MESSAGE)
  .nonnegative(AMOUNT_MESSAGE)
  .max(MAX_SALE_TOTAL_MINOR, 'That amount is too large.');

export const cashMovementInputSchema = z.object({
  direction: cashDirectionSchema,
  amountMinor: cashAmountSchema.positive(AMOUNT_MESSAGE),
  reason: reasonSchema,
});
export type CashMovementInput = z.infer<typeof cashMovementInputSchema>;

export function createShift(
  fields: Pick<Shift, 'id' | 'staffId' | 'openedAt' | 'openingCashMinor'>,
): Shift {
  return {
    ...fields,
    joinedStaffIds: [],
    status: 'open',
    closedAt: null,
    countedCashMinor: null,
    cashMovements: [],
    zReport: null,
  };
}

export function isShiftMember(shift: Shift, staffId: string): boolean {
  return shift.staffId === staffId || shift.joinedStaffIds.includes(staffId);
}

export function exceedsExpectedCash(movement: CashMovementInput, drawer: Drawer): boolean {
  return movement.direction === 'out' && movement.amountMinor > drawer.expectedMinor;
}

/** Orders closed shifts by Z-report number, highest first. */
export function compareByZReportNo(a: Shift, b: Shift): number {
  const getZReportNo = ({ zReport }: Shift): number => zReport?.closing?.zReportNo ?? 0;
  return getZReportNo(b) - getZReportNo(a);
}

export function addCashMovement(shift: Shift, movement: CashMovement): Shift {
  if (shift.cashMovements.length >= MAX_CASH_MOVEMENT_COUNT) {
    throw new AppError(
      'conflict',
      `Cash can be paid in or out ${MAX_CASH_MOVEMENT_COUNT} times in a shift. Close this shift and open a new one.`,
    );
  }
  return { ...shift, cashMovements: [...shift.cashMovements, movement] };
}
