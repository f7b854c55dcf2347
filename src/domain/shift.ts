import { z } from 'zod';

import { amountMinorSchema, staffNoteSchema, timestampSchema } from './fields';

const cashMovementSchema = staffNoteSchema.extend({
  direction: z.enum(['in', 'out']),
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
});
export type Shift = z.infer<typeof shiftSchema>;

export function isShiftMember(shift: Shift, staffId: string): boolean {
  return shift.staffId === staffId || shift.joinedStaffIds.includes(staffId);
}

export const cashAmountSchema = z.int('Enter an amount.').nonnegative('Enter an amount.');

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
  };
}
