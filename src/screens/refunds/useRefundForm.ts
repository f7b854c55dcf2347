import { useState } from 'react';

import { AppError } from '../../domain/AppError';
import { parseInput, reasonSchema } from '../../domain/fields';
import type { PaymentMethod } from '../../domain/payment';
import type { ReturnedQuantities } from '../../domain/refundAmounts';
import {
  planRefund,
  refundSelectionSchema,
  type PlannedRefund,
  type RefundOptions,
  type RefundSelection,
} from '../../domain/refundPlan';
import type { Sale } from '../../domain/sale';
import type { RefundQuote, SaleRefundRequest } from '../../services/refunds/RefundService';
import { useCurrency, useShop } from '../../state/useShop';

interface RefundFormValues {
  mode: RefundSelection['mode'];
  amountMinor: number | null;
  quantities: ReturnedQuantities;
  reason: string;
  firstMethod: PaymentMethod;
  shiftId: string | null;
}

/** What the manager is asked to confirm. It does not change while the confirmation dialog is open. */
export interface RefundProposal {
  request: SaleRefundRequest;
  plan: PlannedRefund[];
}

export interface RefundForm {
  values: RefundFormValues;
  setValues: (changes: Partial<RefundFormValues>) => void;
  hasInput: boolean;
  /** Empty while the selection is incomplete or invalid. */
  plan: PlannedRefund[];
  /** Why the selection cannot be refunded, once the manager has entered one. */
  selectionError: string | null;
  /** The first validation failure, or null if `proposal` is set. */
  disabledReason: string | null;
  proposal: RefundProposal | null;
}

export function useRefundForm(sale: Sale, quote: RefundQuote): RefundForm {
  const currency = useCurrency();
  const defaultShiftId = useShop(
    ({ session, openShifts }) =>
      session?.shiftId ?? (openShifts.length === 1 ? (openShifts[0]?.id ?? null) : null),
  );
  const hasOpenShift = useShop(({ openShifts }) => openShifts.length > 0);
  const [changes, setChanges] = useState<Partial<RefundFormValues>>({});
  const values: RefundFormValues = {
    mode: 'full',
    amountMinor: null,
    quantities: {},
    reason: '',
    firstMethod: 'card',
    shiftId: defaultShiftId,
    ...changes,
  };

  const { firstMethod, reason, shiftId } = values;
  const { externalRefunds, refundableMinor: expectedRefundableMinor } = quote;
  const selection = refundSelectionSchema.safeParse(values).data;
  const { plan, errorMessage } = previewPlan(sale, values, {
    currency,
    firstMethod,
    externalRefunds,
  });
  const disabledReason = errorMessage ?? findDisabledReason(plan, quote, values, hasOpenShift);
  const request = selection && {
    saleId: sale.id,
    selection,
    reason,
    firstMethod,
    shiftId: shiftId ?? undefined,
    expectedRefundableMinor,
  };

  return {
    values,
    setValues: (newChanges) => setChanges((current) => ({ ...current, ...newChanges })),
    hasInput: reason !== '' || (selection !== undefined && selection.mode !== 'full'),
    plan,
    selectionError: selection ? errorMessage : null,
    disabledReason,
    proposal: request && disabledReason === null ? { request, plan } : null,
  };
}

function previewPlan(
  sale: Sale,
  values: RefundFormValues,
  options: RefundOptions,
): { plan: PlannedRefund[]; errorMessage: string | null } {
  try {
    const selection = parseInput(refundSelectionSchema, values);
    return { plan: planRefund(sale, selection, options), errorMessage: null };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { plan: [], errorMessage: error.message };
  }
}

function findDisabledReason(
  plan: readonly PlannedRefund[],
  quote: RefundQuote,
  { shiftId, reason }: RefundFormValues,
  hasOpenShift: boolean,
): string | null {
  if (plan.some(({ payment }) => payment.id in quote.errors))
    return 'The card can’t be refunded at the moment.';
  if (shiftId === null && plan.some(({ payment }) => payment.method === 'cash'))
    return hasOpenShift ? 'Choose the drawer that pays the cash.' : 'Open a shift first.';
  return reasonSchema.safeParse(reason).error?.issues[0]?.message ?? null;
}
