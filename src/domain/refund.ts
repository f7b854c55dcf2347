import { z } from 'zod';

import {
  amountMinorSchema,
  percentSchema,
  postingSchema,
  staffNoteSchema,
  timestampSchema,
} from './fields';
import { paymentMethodSchema, type Payment } from './payment';

const taxedAmountSchema = z.object({
  taxRatePct: percentSchema,
  amountMinor: amountMinorSchema,
  taxMinor: amountMinorSchema,
});

export const refundSchema = z.object({
  id: z.string(),
  paymentId: z.string(),
  /** Shared by the refunds that one decision spread over several payments. */
  groupId: z.string(),
  method: paymentMethodSchema,
  /** A `repayment` returns an overpayment or money on a voided sale, which was never revenue. */
  purpose: z.enum(['sale', 'repayment']),
  amountMinor: amountMinorSchema,
  /** For purpose `sale`, these sum to `amountMinor`. Empty for a repayment. */
  amountsByTaxRate: z.array(taxedAmountSchema),
  /** The returned items of a refund by item. */
  items: z.array(taxedAmountSchema.extend({ lineId: z.string(), qty: z.int().positive() })),
  reason: z.string(),
  status: z.enum(['pending', 'completed', 'failed']),
  idempotencyKey: z.string(),
  providerRefundRef: z.string().nullable(),
  staffId: z.string(),
  ledgerId: z.string(),
  failure: postingSchema.extend({ message: z.string(), isAcknowledged: z.boolean() }).nullable(),
  abandonment: staffNoteSchema.nullable(),
  /** Set when a manager confirms that the customer has the money of an abandoned refund. */
  externalSettlement: staffNoteSchema.optional(),
  createdAt: timestampSchema,
});
export type Refund = z.infer<typeof refundSchema>;

export type RefundFields = Pick<
  Refund,
  | 'id'
  | 'groupId'
  | 'idempotencyKey'
  | 'purpose'
  | 'amountMinor'
  | 'reason'
  | 'staffId'
  | 'ledgerId'
  | 'createdAt'
> &
  Partial<Pick<Refund, 'amountsByTaxRate' | 'items'>>;

/** A cash refund is complete at once. A card refund is pending until the provider reports. */
export function createRefund(payment: Payment, fields: RefundFields): Refund {
  return {
    paymentId: payment.id,
    method: payment.method,
    amountsByTaxRate: [],
    items: [],
    status: payment.method === 'cash' ? 'completed' : 'pending',
    providerRefundRef: null,
    failure: null,
    abandonment: null,
    ...fields,
  };
}

/** An abandoned refund is still looked up, but it blocks nothing. */
export function isRefundBlocking(refund: Refund): boolean {
  return refund.status === 'pending' && refund.abandonment === null;
}

/** A refund that the provider acknowledged is followed to its end, even if it was settled. */
export function isRefundActive(refund: Refund): boolean {
  if (refund.status !== 'pending') return refund.failure?.isAcknowledged === false;
  return refund.providerRefundRef !== null || !refund.externalSettlement;
}
