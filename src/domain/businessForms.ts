import { z } from 'zod';

import { nameSchema, percentTextSchema } from './fields';
import { currencySchema } from './shopCurrencies';

export const DELETE_CONFIRMATION_WORD = 'DELETE';

function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export const shopFormSchema = z.object({
  name: nameSchema,
  currency: currencySchema,
  defaultTaxRatePct: percentTextSchema,
});
export type ShopForm = z.input<typeof shopFormSchema>;

/** For a manager or a terminal. */
export const nameFormSchema = z.object({ name: nameSchema });

export const businessDetailsFormSchema = z.object({
  name: nameSchema,
  address: createOptionalTextSchema(200),
  taxId: createOptionalTextSchema(40),
});
export type BusinessDetailsForm = z.input<typeof businessDetailsFormSchema>;

export const receiptFooterFormSchema = z.object({ receiptFooter: createOptionalTextSchema(200) });

export const taxRateFormSchema = z.object({ taxRatePct: percentTextSchema });

export const deleteConfirmationSchema = z
  .string()
  .trim()
  .toUpperCase()
  .pipe(z.literal(DELETE_CONFIRMATION_WORD, `Type ${DELETE_CONFIRMATION_WORD} to confirm.`));
