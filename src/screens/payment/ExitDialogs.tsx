import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { getPaidMinorByMethod, type Sale } from '../../domain/sale';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useFormatMoney } from '../../state/useShop';

interface ExitDialogProps {
  sale: Sale;
  isVisible: boolean;
  onClose: () => void;
}

export function ServeNextCustomerDialog({
  isVisible,
  onClose,
}: Omit<ExitDialogProps, 'sale'>): ReactElement {
  const { unresolvedPayments } = useServices();
  const release = useAction(() => unresolvedPayments.serveNextCustomer());

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Clear the terminal’s screen"
      message="Cancel on the terminal so the next customer can’t pay this amount. The sale moves to Open sales and we keep checking it."
      confirmLabel="It’s clear"
      cancelLabel="Keep waiting"
      isLoading={release.isRunning}
      error={release.errorMessage}
      onConfirm={() => release.run()}
      onCancel={onClose}
    />
  );
}

export function TakeCashDialog({ sale, isVisible, onClose }: ExitDialogProps): ReactElement {
  const { unresolvedPayments } = useServices();
  const formatMoney = useFormatMoney();
  const replacement = useAction(() => unresolvedPayments.takeCashInstead());
  const cashMinor = getPaidMinorByMethod(sale, 'cash');
  const cardMinor = getPaidMinorByMethod(sale, 'card');
  const partPaymentSteps = [
    cashMinor > 0 && `Hand back the ${formatMoney(cashMinor)} already paid in cash.`,
    cardMinor > 0 && `A manager must refund the ${formatMoney(cardMinor)} already paid by card.`,
  ].filter(Boolean);

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Check the terminal first"
      message="Take cash only if the terminal shows no approval. If the card goes through later, a manager is asked to refund it."
      confirmLabel="No approval shown"
      cancelLabel="Keep waiting"
      isLoading={replacement.isRunning}
      error={replacement.errorMessage}
      onConfirm={() => replacement.run()}
      onCancel={onClose}
    >
      {partPaymentSteps.length > 0 && (
        <Notice
          tone="warning"
          title={`The full ${formatMoney(sale.totalMinor)} will be due`}
          text={partPaymentSteps.join(' ')}
        />
      )}
    </ConfirmDialog>
  );
}
