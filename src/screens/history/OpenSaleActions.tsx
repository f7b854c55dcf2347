import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { findBlockingPayment, getPaidMinor, type Sale } from '../../domain/sale';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useIsManager } from '../../state/useShop';

export function OpenSaleActions({ sale }: { sale: Sale }): ReactElement {
  const navigation = useNavigation<ScreenProps<'SaleDetail'>['navigation']>();
  const { cart } = useServices();
  const canVoid = useIsManager() && !findBlockingPayment(sale);
  const [isConfirming, setIsConfirming] = useState(false);

  const resumeSale = useAction(async () => {
    await cart.resumeSale(sale.id);
    navigation.popTo('Sell');
  });
  const voidSale = useAction(async () => {
    await cart.voidOpenSale(sale.id);
    setIsConfirming(false);
    if (sale.status === 'draft') navigation.goBack();
  });

  return (
    <>
      {resumeSale.errorMessage && <Notice tone="danger" text={resumeSale.errorMessage} />}
      <ButtonRow layout="wideLast">
        {canVoid && (
          <Button variant="secondary" label="Void" onPress={() => setIsConfirming(true)} />
        )}
        <Button label="Resume sale" isLoading={resumeSale.isRunning} onPress={resumeSale.run} />
      </ButtonRow>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Void this sale?"
        message={describeVoid(sale)}
        confirmLabel="Void sale"
        cancelLabel="Keep sale"
        isDestructive
        isLoading={voidSale.isRunning}
        error={voidSale.errorMessage}
        onConfirm={voidSale.run}
        onCancel={() => {
          setIsConfirming(false);
          voidSale.clearError();
        }}
      />
    </>
  );
}

function describeVoid(sale: Sale): string {
  if (sale.status === 'draft') return 'Nothing has been paid, so the sale will be deleted.';
  return getPaidMinor(sale) === 0
    ? 'Nothing has been paid. The sale stays in your history as voided.'
    : 'Hand back any cash from your drawer now. You can refund a card payment straight afterwards.';
}
