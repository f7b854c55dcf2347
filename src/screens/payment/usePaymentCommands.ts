import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Payment } from '../../domain/payment';
import { getDueMinor, type Sale } from '../../domain/sale';
import { useServices } from '../../state/ServicesProvider';
import { useAction, type Action } from '../../state/useAction';
import { isActionOffered, type PaymentView } from './paymentView';
import { useTillNavigation } from './useTillNavigation';

/** A step that is safe only once the checkout has closed. */
type FollowUp = { kind: 'sale' | 'cash' } | { kind: 'card'; terminalId: string | undefined };

export interface PaymentCommands {
  retry: () => void;
  checkNow: () => void;
  /** Cancels the checkout if it is open, and performs `followUp` when the terminal confirms. */
  closeCheckout: (followUp: FollowUp) => void;
  isChecking: boolean;
  isBusy: boolean;
  error: unknown;
}

export function usePaymentCommands(
  sale: Sale,
  payment: Payment,
  view: PaymentView,
): PaymentCommands {
  const { tender, unresolvedPayments, lookups } = useServices();
  const till = useTillNavigation();
  const pendingFollowUp = useRef<FollowUp | null>(null);
  const isOpen = payment.resolution === 'unresolved';
  const isFollowUpAllowed = useIsFocused() && !isOpen && payment.status !== 'approved';
  const amountMinor = payment.requestedMinor;

  async function performFollowUp(followUp: FollowUp): Promise<void> {
    if (followUp.kind === 'card')
      await tender.chargeCard({ amountMinor, terminalId: followUp.terminalId });
    else if (followUp.kind === 'sale') till.showSale(sale);
    else till.showScreen('Cash', amountMinor < getDueMinor(sale) ? { amountMinor } : undefined);
  }

  async function requestCancel(followUp: FollowUp): Promise<void> {
    pendingFollowUp.current = followUp;
    try {
      await unresolvedPayments.cancelPayment(payment);
    } catch (error) {
      pendingFollowUp.current = null;
      throw error;
    }
  }

  const lookup = useAction(() => lookups.paymentTracker.lookUp(payment));
  const resend = useAction(() => unresolvedPayments.retryPayment(payment));
  const cancellation = useAction(requestCancel);
  const continuation = useAction(performFollowUp);
  const actions: Pick<Action<[]>, 'isRunning' | 'error'>[] = isOpen
    ? [resend, cancellation]
    : [continuation];
  const commandError = actions.find(({ error }) => error !== null)?.error ?? null;

  const runPendingFollowUp = useEffectEvent(() => {
    const followUp = pendingFollowUp.current;
    pendingFollowUp.current = null;
    if (followUp) continuation.run(followUp);
  });
  useEffect(() => {
    if (isFollowUpAllowed) runPendingFollowUp();
  }, [isFollowUpAllowed]);

  // Once the outcome is uncertain the customer may leave or pay cash, so no card may be charged
  // without another press.
  const isOutcomeUncertain = isActionOffered(view, 'takeCashInstead');
  useEffect(() => {
    if (isOutcomeUncertain && pendingFollowUp.current?.kind === 'card')
      pendingFollowUp.current = null;
  }, [isOutcomeUncertain]);

  return {
    // The provider binds a key to one checkout, so a closed checkout needs a new payment.
    retry: isOpen
      ? resend.run
      : () => continuation.run({ kind: 'card', terminalId: payment.terminalId ?? undefined }),
    checkNow: lookup.run,
    closeCheckout: isOpen ? cancellation.run : continuation.run,
    isChecking: lookup.isRunning,
    isBusy: actions.some(({ isRunning }) => isRunning),
    // A command that arrives after an approval is refused, which must not read as a failed payment.
    error: payment.status === 'approved' ? null : commandError,
  };
}
