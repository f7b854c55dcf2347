import { z } from 'zod';

// Square adds enum values without notice, so every status and code is read as a plain string.

const idSchema = z.string().min(1);
const optionalTextSchema = z.string().nullish();
const moneySchema = z.object({ amount: z.int() });
const timestampSchema = z.iso.datetime({ offset: true });

const errorSchema = z.object({
  category: optionalTextSchema,
  code: z.string(),
  detail: optionalTextSchema,
});
export type SquareError = z.infer<typeof errorSchema>;

/** Yields the first error. The token endpoint can still answer in the v1 format. */
export const errorResponseSchema: z.ZodType<SquareError> = z.union([
  z.object({ errors: z.tuple([errorSchema], z.unknown()) }).transform(({ errors }) => errors[0]),
  z.object({ type: z.string(), message: z.string() }).transform(({ type }) => ({ code: type })),
]);

export const tokenResponseSchema = z.object({
  access_token: idSchema,
  refresh_token: idSchema,
  merchant_id: idSchema,
});

export const merchantResponseSchema = z.object({
  merchant: z.object({ business_name: optionalTextSchema }),
});

export const locationsResponseSchema = z.object({
  locations: z
    .array(
      z.object({
        id: idSchema,
        name: optionalTextSchema,
        status: optionalTextSchema,
        currency: optionalTextSchema,
        capabilities: z.array(z.string()).nullish(),
      }),
    )
    .default([]),
});

export const newDeviceCodeResponseSchema = z.object({
  device_code: z.object({
    id: idSchema,
    code: idSchema,
    created_at: timestampSchema,
    pair_by: timestampSchema,
  }),
});

export const deviceCodeResponseSchema = z.object({
  device_code: z.object({ status: z.string(), device_id: optionalTextSchema }),
});

const checkoutSchema = z.object({
  id: idSchema,
  status: z.string(),
  amount_money: moneySchema,
  created_at: timestampSchema,
  location_id: optionalTextSchema,
  reference_id: optionalTextSchema,
  cancel_reason: optionalTextSchema,
  payment_ids: z.array(z.string()).nullish(),
});
export type SquareCheckout = z.infer<typeof checkoutSchema>;

export const checkoutResponseSchema = z.object({ checkout: checkoutSchema });
export const newCheckoutResponseSchema = z.object({ checkout: z.object({ id: idSchema }) });

const paymentSchema = z.object({
  id: idSchema,
  status: optionalTextSchema,
  source_type: optionalTextSchema,
  created_at: timestampSchema.nullish(),
  reference_id: optionalTextSchema,
  terminal_checkout_id: optionalTextSchema,
  amount_money: moneySchema.nullish(),
  total_money: moneySchema.nullish(),
  refunded_money: moneySchema.nullish(),
  refund_ids: z.array(idSchema).nullish(),
  card_details: z
    .object({
      entry_method: optionalTextSchema,
      wallet_type: optionalTextSchema,
      auth_result_code: optionalTextSchema,
      application_name: optionalTextSchema,
      application_identifier: optionalTextSchema,
      errors: z.array(errorSchema).nullish(),
      card: z
        .object({
          card_brand: optionalTextSchema,
          card_type: optionalTextSchema,
          last_4: optionalTextSchema,
        })
        .nullish(),
    })
    .nullish(),
});
export type SquarePayment = z.infer<typeof paymentSchema>;

export const paymentResponseSchema = z.object({ payment: paymentSchema });

const refundSchema = z.object({
  id: idSchema,
  status: optionalTextSchema,
  amount_money: moneySchema,
});
export type SquareRefund = z.infer<typeof refundSchema>;

export const refundResponseSchema = z.object({ refund: refundSchema });

export interface Page<Item> {
  items: Item[];
  cursor?: string | null;
}

export const checkoutPageSchema = z
  .object({ checkouts: z.array(checkoutSchema).default([]), cursor: optionalTextSchema })
  .transform(({ checkouts, cursor }) => ({ items: checkouts, cursor }));

export const paymentPageSchema = z
  .object({ payments: z.array(paymentSchema).default([]), cursor: optionalTextSchema })
  .transform(({ payments, cursor }) => ({ items: payments, cursor }));

const deviceSchema = z.object({
  attributes: z.object({ manufacturers_id: optionalTextSchema }),
  status: z.object({ category: optionalTextSchema }).nullish(),
});

export const devicePageSchema = z
  .object({ devices: z.array(deviceSchema).default([]), cursor: optionalTextSchema })
  .transform(({ devices, cursor }) => ({ items: devices, cursor }));
