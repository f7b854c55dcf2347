import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorText } from '../../components/ErrorText';
import type { AttentionItem } from '../../domain/attention';
import { isOldEnoughToAbandon } from '../../domain/payment';
import { SECOND_MS } from '../../domain/timestamp';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useFormatMoney, useShop } from '../../state/useShop';
import { useTicker } from '../../state/useTicker';
import { RESTORED_PAYMENT_WARNING } from './attentionContent';
import { ReasonDialog } from './ReasonDialog';
import { formatDestination } from './refundLabels';
import { SettleAction } from './SettleAction';

interface ActionsProps {
  item: AttentionItem;
}

const AGE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** What a manager can do about `item`. */
export function AttentionActions({ item }: ActionsProps): ReactElement | null {
  switch (item.kind) {
    case 'money_owed':
      return <MoneyOwedActions item={item} />;
    case 'refund_failed':
      return <FailedRefundActions item={item} />;
    case 'payment_unresolved':
    case 'refund_pending':
      return <UnresolvedActions item={item} />;
    case 'refund_abandoned':
      return <AbandonedRefundActions item={item} />;
    case 'payment_abandoned':
      return null;
  }
}

function MoneyOwedActions({ item }: ActionsProps): ReactElement {
  const navigation = useNavigation();
  const { refunds } = useServices();
  const amount = useFormatMoney()(item.amountMinor);
  const [isConfirming, setIsConfirming] = useState(false);
  const saleId = item.sale.id;
  const { method, isRestored } = item.payment;
  const warning = isRestored ? `${RESTORED_PAYMENT_WARNING}\n\n` : '';
  const repay = useAction(async () => {
    const { groupId } = await refunds.repayPayment(saleId, item.recordId);
    setIsConfirming(false);
    navigation.navigate('RefundResult', { saleId, groupId });
  });

  function closeDialog(): void {
    setIsConfirming(false);
    repay.clearError();
  }

  return (
    <>
      <Button
        isCompact
        variant={isRestored ? 'secondary' : 'primary'}
        label={method === 'card' ? 'Refund to card' : 'Refund in cash'}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Refund ${amount}?`}
        message={`${warning}It goes back to ${formatDestination(item.payment)}, less anything already refunded outside Tillway. This can’t be undone.`}
        confirmLabel="Confirm refund"
        isLoading={repay.isRunning}
        error={repay.errorMessage}
        onConfirm={repay.run}
        onCancel={closeDialog}
      />
      <SettleAction
        title={`Mark ${amount} as settled?`}
        message={
          isRestored
            ? 'Do this if the customer had their goods, or was paid back on the old device.'
            : 'Only do this if the customer has been paid back another way. If the money came from the drawer, record it as cash out too.'
        }
        onSubmit={(reason) => refunds.settleExternally(saleId, item.recordId, reason)}
      />
    </>
  );
}

function FailedRefundActions({ item }: ActionsProps): ReactElement {
  const { refunds } = useServices();
  const acknowledge = useAction(() => refunds.acknowledgeFailure(item.sale.id, item.recordId));
  return (
    <>
      {acknowledge.errorMessage && <ErrorText>{acknowledge.errorMessage}</ErrorText>}
      <Button
        isCompact
        variant="secondary"
        label="Mark as seen"
        isLoading={acknowledge.isRunning}
        onPress={acknowledge.run}
      />
    </>
  );
}

function AbandonedRefundActions({ item }: ActionsProps): ReactElement {
  const { refunds } = useServices();
  return (
    <SettleAction
      title="Mark this refund as settled?"
      message="Only do this once you’ve checked that the customer has the money."
      onSubmit={(reason) => refunds.settleAbandonedRefund(item.sale.id, item.recordId, reason)}
    />
  );
}

function UnresolvedActions({ item }: ActionsProps): ReactElement {
  const { lookups, refunds, unresolvedPayments } = useServices();
  const isOnline = useShop((state) => state.isOnline);
  const canAbandon = isOldEnoughToAbandon(item.createdAt, useTicker(AGE_CHECK_INTERVAL_MS).epochMs);
  const [isAbandoning, setIsAbandoning] = useState(false);
  const lookUp = useAction(() => lookups.lookUpAll('recent'));
  const dialogProps =
    item.kind === 'refund_pending'
      ? {
          title: 'Abandon this refund?',
          message:
            'It won’t be sent again, and it may not have reached the customer. Check it with your payment provider, and refund it there if it’s missing.',
          confirmLabel: 'Abandon refund',
          onSubmit: (reason: string) => refunds.abandonRefund(item.sale.id, item.recordId, reason),
        }
      : {
          title: 'Abandon this payment?',
          message:
            'Its sale is voided. If the card turns out to have been charged, Tillway will show the money as owed to the customer.',
          confirmLabel: 'Abandon payment',
          onSubmit: (reason: string) => unresolvedPayments.abandonPayment(item.sale.id, reason),
        };

  return (
    <>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label="Abandon"
          isDisabled={!canAbandon}
          onPress={() => setIsAbandoning(true)}
        />
        <Button
          isCompact
          variant="secondary"
          label={isOnline ? 'Check now' : 'Offline'}
          isDisabled={!isOnline}
          isLoading={lookUp.isRunning}
          onPress={lookUp.run}
        />
      </ButtonRow>
      {!canAbandon && (
        <AppText variant="meta" tone="secondary">
          You can abandon it 15 minutes after it was sent.
        </AppText>
      )}
      <ReasonDialog
        {...dialogProps}
        isVisible={isAbandoning}
        fieldLabel="Reason"
        onClose={() => setIsAbandoning(false)}
      />
    </>
  );
}
