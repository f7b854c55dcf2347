import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAnnouncement } from '../../components/useAnnouncement';
import type { Payment } from '../../domain/payment';
import { useServices } from '../../state/ServicesProvider';
import type { PaymentView } from './paymentView';

const APPROVAL_DISPLAY_MS = 1_500;

/** Polling priority, wake lock, announcements, haptics and the advance after an approval. */
export function usePaymentEffects(
  payment: Payment,
  view: PaymentView,
  onContinue: () => void,
): void {
  const { context, lookups } = useServices();
  const { clock, haptics, wakeLock } = context;
  const { id, status } = payment;

  useEffect(() => lookups.paymentTracker.attend(id), [lookups, id]);
  useEffect(() => wakeLock.acquire(), [wakeLock]);
  useAnnouncement(`${view.title}. ${view.text}`);

  useEffect(() => {
    if (status === 'approved') haptics.playFeedback('success');
    if (status === 'declined') haptics.playFeedback('error');
  }, [haptics, status]);

  // The other approved stages wait for a press, because the cashier must read them.
  const shouldAdvance = useIsFocused() && view.stage === 'approved';
  const advance = useEffectEvent(onContinue);
  useEffect(
    () => (shouldAdvance ? clock.startTimer(APPROVAL_DISPLAY_MS, () => advance()) : undefined),
    [clock, shouldAdvance],
  );
}
