import { z } from 'zod';

import { amountMinorSchema, percentSchema, timestampSchema } from './fields';

export const categorySchema = z.object({ id: z.string(), name: z.string(), sortIndex: z.int() });
export type Category = z.infer<typeof categorySchema>;

export const productSchema = z.object({
  id: z.string(),
  name: z.string(),
  priceMinor: amountMinorSchema,
  /** The cashier types the price at each sale, and `priceMinor` is unused. */
  isOpenPrice: z.boolean(),
  sku: z.string().nullable(),
  categoryId: z.string().nullable(),
  taxRatePct: percentSchema,
  active: z.boolean(),
  updatedAt: timestampSchema,
});
export type Product = z.infer<typeof productSchema>;

/** SKUs are compared without case or surrounding spaces. Leading zeros are significant. */
export function normaliseSku(sku: string): string {
  return sku.trim().toLowerCase();
}
