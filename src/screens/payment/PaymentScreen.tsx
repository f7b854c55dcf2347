import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import type { Payment } from '../../domain/payment';
import { isSaleCashOnly, type Sale } from '../../domain/sale';
import { listPairedTerminals } from '../../domain/terminal';
import { useServices } from '../../state/ServicesProvider';
import { useBusiness, useIsManager, useShop } from '../../state/useShop';
import { useTicker } from '../../state/useTicker';
import { DoubleTapGuard } from '../shared/DoubleTapGuard';
import { TerminalSheet } from '../shared/TerminalSheet';
import { ServeNextCustomerDialog, TakeCashDialog } from './ExitDialogs';
import { PaymentActionBar } from './PaymentActionBar';
import { PaymentDetailCard } from './PaymentDetailCard';
import { findDisplayedPayment } from './paymentStage';
import { PaymentStatus } from './PaymentStatus';
import {
  getPaymentView,
  isActionOffered,
  type PaymentAction,
  type PaymentView,
} from './paymentView';
import { TenderError } from './TenderError';
import { usePaymentCommands } from './usePaymentCommands';
import { usePaymentEffects } from './usePaymentEffects';
import { useTillNavigation } from './useTillNavigation';

export function PaymentScreen(): ReactElement | null {
  const till = useTillNavigation();
  const sale = useShop(({ cart }) => cart);
  const payment = sale ? findDisplayedPayment(sale) : undefined;
  const hasPayment = payment !== undefined;
  const isCashOnly = sale !== null && isSaleCashOnly(sale);

  // "Serve next customer" clears the cart, and "Take cash instead" sets a cash-only copy.
  useFocusEffect(
    useCallback(() => {
      if (hasPayment) return;
      if (isCashOnly) till.showScreen('Cash');
      else till.showSell();
    }, [hasPayment, isCashOnly, till]),
  );

  return sale && payment ? <CardPayment key={payment.id} sale={sale} payment={payment} /> : null;
}

function CardPayment({ sale, payment }: { sale: Sale; payment: Payment }): ReactElement {
  const navigation = useNavigation();
  const till = useTillNavigation();
  const { session } = useServices();
  const view = usePaymentView(sale, payment);
  // Effects run in order, so this guard is released before a follow-up command navigates.
  usePreventRemove(payment.resolution === 'unresolved', () => undefined);
  const commands = usePaymentCommands(sale, payment, view);
  // The action whose sheet or dialog is open. It closes when the payment no longer allows it.
  const [overlayAction, setOverlayAction] = useState<PaymentAction | null>(null);
  const closeOverlay = (): void => setOverlayAction(null);
  if (overlayAction && !isActionOffered(view, overlayAction)) closeOverlay();

  const handlers: Record<PaymentAction, () => void> = {
    cancel: () => commands.closeCheckout({ kind: 'sale' }),
    backToSale: () => commands.closeCheckout({ kind: 'sale' }),
    cash: () => commands.closeCheckout({ kind: 'cash' }),
    retry: commands.retry,
    checkNow: commands.checkNow,
    changeTerminal: () => setOverlayAction('changeTerminal'),
    takeCashInstead: () => setOverlayAction('takeCashInstead'),
    serveNextCustomer: () => setOverlayAction('serveNextCustomer'),
    relink: () => navigation.navigate('LinkAccount'),
    switchUser: () => session.lock(),
    continue: () => till.showSale(sale),
  };
  usePaymentEffects(payment, view, handlers.continue);

  return (
    <Screen
      title="Payment"
      footer={
        <>
          <TenderError error={commands.error} />
          <PaymentActionBar
            actions={view.actions}
            handlers={handlers}
            isChecking={commands.isChecking}
            isDisabled={commands.isBusy}
          />
          <DoubleTapGuard key={view.actions.primary} />
        </>
      }
    >
      <PaymentStatus sale={sale} payment={payment} view={view} />
      <PaymentDetailCard payment={payment} stage={view.stage} />
      <TerminalSheet
        isVisible={overlayAction === 'changeTerminal'}
        selectedTerminalId={payment.terminalId}
        onSelect={(terminalId) => commands.closeCheckout({ kind: 'card', terminalId })}
        onClose={closeOverlay}
      />
      <ServeNextCustomerDialog
        isVisible={overlayAction === 'serveNextCustomer'}
        onClose={closeOverlay}
      />
      <TakeCashDialog
        sale={sale}
        isVisible={overlayAction === 'takeCashInstead'}
        onClose={closeOverlay}
      />
    </Screen>
  );
}

function usePaymentView(sale: Sale, payment: Payment): PaymentView {
  const { currency, linkedAt } = useBusiness();
  const terminals = useShop((state) => state.terminals);
  return getPaymentView({
    sale,
    payment,
    currency,
    nowMs: useTicker().epochMs,
    linkedAt,
    isManager: useIsManager(),
    hasWriteFailure: useShop((state) => state.hasWriteFailure),
    hasOtherTerminal: listPairedTerminals(terminals).some(({ id }) => id !== payment.terminalId),
  });
}
