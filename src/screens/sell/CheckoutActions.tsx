import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { getDueMinor, hasLatestPaymentLapsed } from '../../domain/sale';
import { findCartChargeRefusal } from '../../services/payments/TenderService';
import { useFormatMoney, useShop } from '../../state/useShop';
import { DoubleTapGuard } from '../shared/DoubleTapGuard';
import { OriginalChargeNotice } from '../shared/OriginalChargeNotice';
import { TerminalSheet } from '../shared/TerminalSheet';
import { useDefaultTerminal } from '../shared/useDefaultTerminal';
import { ChargeRefusalRow } from './ChargeRefusalRow';
import { useCheckout } from './useCheckout';
import { useOpenCart } from './useOpenCart';
import { useShiftGuard } from './useShiftGuard';

interface CheckoutActionsProps {
  /** Disables payment, which would omit the amount on the keypad. */
  hasKeypadAmount?: boolean;
}

/** Cash and Charge. With an empty cart both are disabled, and the parent shows the reason. */
export function CheckoutActions({ hasKeypadAmount = false }: CheckoutActionsProps): ReactElement {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const cart = useOpenCart();
  const refusal = useShop(useShallow((state) => findCartChargeRefusal(state)));
  const checkout = useCheckout(cart?.id);
  const defaultTerminal = useDefaultTerminal();
  const runInShift = useShiftGuard();
  const isFree = cart?.totalMinor === 0;

  return (
    <>
      {cart && <OriginalChargeNotice sale={cart} />}
      {checkout.errorMessage ? <Notice tone="danger" text={checkout.errorMessage} /> : null}
      {cart && hasLatestPaymentLapsed(cart) && !checkout.errorMessage && (
        <Notice tone="warning" text="The last card payment didn’t go through." />
      )}
      {cart && refusal && !isFree && <ChargeRefusalRow refusal={refusal} />}
      {isFree ? (
        <Button
          label="Complete sale"
          icon={Check}
          isDisabled={hasKeypadAmount}
          isLoading={checkout.isRunning}
          onPress={checkout.completeFreeSale}
        />
      ) : (
        <ButtonRow layout="wideLast">
          <Button
            label="Cash"
            icon={Banknote}
            variant="secondary"
            isDisabled={!cart || hasKeypadAmount || checkout.isRunning}
            onPress={() => runInShift(() => navigation.navigate('Cash'))}
          />
          <Button
            label={cart ? `Charge ${formatMoney(getDueMinor(cart))}` : 'Charge'}
            icon={CreditCard}
            isDisabled={refusal !== null || hasKeypadAmount}
            isLoading={checkout.isRunning}
            onPress={checkout.chargeCard}
          />
        </ButtonRow>
      )}
      {checkout.terminalInUseMessage !== null && (
        <TerminalSheet
          isVisible
          message={checkout.terminalInUseMessage}
          selectedTerminalId={defaultTerminal?.id}
          onSelect={checkout.chargeOnTerminal}
          onClose={checkout.closeTerminalChoice}
        />
      )}
      <DoubleTapGuard />
    </>
  );
}
