import { z } from 'zod';

import { AppError } from './AppError';
import { MAX_NAME_LENGTH, MAX_REASON_LENGTH } from './limits';

export const amountMinorSchema = z.int().nonnegative();
export const timestampSchema = z.iso.datetime({ offset: true });

const PERCENT_MESSAGE = 'Enter a percentage from 0 to 100, with up to 3 decimals.';

export const percentSchema = z
  .number(PERCENT_MESSAGE)
  .min(0, PERCENT_MESSAGE)
  .max(100, PERCENT_MESSAGE)
  .refine((percent) => Number(percent.toFixed(3)) === percent, PERCENT_MESSAGE);

/** A typed percentage. Accepts a decimal comma, which some keyboards offer instead of a point. */
export const percentTextSchema = z
  .string()
  .trim()
  .regex(/^(\d+[.,]?\d*|[.,]\d+)$/, PERCENT_MESSAGE)
  .transform((text) => Number(text.replace(',', '.')))
  .pipe(percentSchema);

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const reasonSchema = z
  .string()
  .trim()
  .min(1, 'Enter a reason.')
  .max(MAX_REASON_LENGTH, `Use ${MAX_REASON_LENGTH} characters or fewer.`);

/** Who made a decision, when and why. */
export const staffNoteSchema = z.object({
  at: timestampSchema,
  staffId: z.string(),
  reason: z.string(),
});
export type StaffNote = z.infer<typeof staffNoteSchema>;

/**
 * When an entry was recorded, and in which ledger: the id of an open shift, or
 * `Business.carryOverLedgerId` if the entry had none.
 */
export const postingSchema = z.object({ at: timestampSchema, ledgerId: z.string() });
export type Posting = z.infer<typeof postingSchema>;

/** Returns the parsed input, or throws an `invalid_input` error with the first issue's message. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new AppError('invalid_input', result.error.issues[0]?.message ?? 'Check what you entered.');
}
