import { z } from 'zod';

import { QUANTITY_MESSAGE } from './cart';
import { percentTextSchema } from './fields';
import { MAX_QUANTITY } from './limits';
import type { Discount } from './pricing';

/** A discount as typed. Only the field that `kind` selects is used, and an empty one means none. */
export interface DiscountInput {
  kind: Discount['kind'];
  percentText: string;
  amountMinor: number | null;
}

const discountInputSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('percent'),
    percentText: z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(percentTextSchema),
  }),
  z.object({ kind: z.literal('amount'), amountMinor: z.int().nullable() }),
]);

function toDiscount(input: z.infer<typeof discountInputSchema>): Discount | null {
  if (input.kind === 'percent')
    return input.percentText ? { kind: 'percent', percent: input.percentText } : null;
  return input.amountMinor ? { kind: 'amount', amountMinor: input.amountMinor } : null;
}

export const discountFormSchema = z.object({ discount: discountInputSchema.transform(toDiscount) });

export const lineFormSchema = discountFormSchema.extend({
  quantity: z
    .string()
    .trim()
    .regex(/^\d+$/, QUANTITY_MESSAGE)
    .transform(Number)
    .pipe(z.number().min(1, QUANTITY_MESSAGE).max(MAX_QUANTITY, QUANTITY_MESSAGE)),
  taxRatePct: z.number(),
});

export function createDiscountInput(discount: Discount | null): DiscountInput {
  return {
    kind: discount?.kind ?? 'percent',
    percentText: discount?.kind === 'percent' ? String(discount.percent) : '',
    amountMinor: discount?.kind === 'amount' ? discount.amountMinor : null,
  };
}
