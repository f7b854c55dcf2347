import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { HeaderAction } from '../../components/HeaderAction';
import { getItemCount, getPaidMinor, getPaidMinorByMethod, type Sale } from '../../domain/sale';
import { formatCount } from '../../domain/text';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useFormatMoney } from '../../state/useShop';
import { useModalState } from './useModalState';
import { useShiftGuard } from './useShiftGuard';

/** "Clear", or "Cancel sale" once the sale holds money. */
export function ClearCartAction({ sale }: { sale: Sale }): ReactElement {
  const { cart } = useServices();
  const formatMoney = useFormatMoney();
  const runInShift = useShiftGuard();
  const [openDialog, setOpenDialog] = useModalState<'confirmation'>();
  const cancelSale = useAction(() => cart.cancelSale());
  const isPartPaid = getPaidMinor(sale) > 0;
  const isSingleItemDraft =
    sale.status === 'draft' &&
    getItemCount(sale) === 1 &&
    !sale.discount &&
    !sale.lines[0]?.discount;

  function requestCancellation(): void {
    if (isSingleItemDraft) cancelSale.run();
    // The cash goes back from the user's drawer.
    else if (getPaidMinorByMethod(sale, 'cash') > 0)
      runInShift(() => setOpenDialog('confirmation'));
    else setOpenDialog('confirmation');
  }

  function closeDialog(): void {
    setOpenDialog(null);
    cancelSale.clearError();
  }

  return (
    <>
      <HeaderAction label={isPartPaid ? 'Cancel sale' : 'Clear'} onPress={requestCancellation} />
      <ConfirmDialog
        isVisible={openDialog !== null || cancelSale.errorMessage !== null}
        title={isPartPaid ? 'Cancel this sale?' : 'Clear this sale?'}
        message={describeCancellation(sale, formatMoney)}
        confirmLabel={isPartPaid ? 'Yes, cancel sale' : 'Clear sale'}
        cancelLabel="Keep sale"
        isDestructive
        isLoading={cancelSale.isRunning}
        error={cancelSale.errorMessage}
        onConfirm={() => cancelSale.run()}
        onCancel={closeDialog}
      />
    </>
  );
}

function describeCancellation(sale: Sale, formatMoney: (amountMinor: number) => string): string {
  const cashMinor = getPaidMinorByMethod(sale, 'cash');
  const cardMinor = getPaidMinorByMethod(sale, 'card');
  return [
    cashMinor + cardMinor === 0 &&
      `This removes ${formatCount(getItemCount(sale), 'item')} from the till. It can’t be undone.`,
    cashMinor > 0 &&
      `Give the customer ${formatMoney(cashMinor)} back from the drawer. It is recorded as a cash refund.`,
    cardMinor > 0 &&
      `The ${formatMoney(cardMinor)} paid by card stays owed to the customer until a manager refunds it.`,
    sale.status !== 'draft' &&
      'A payment was started, so the sale stays in Sales history as voided.',
  ]
    .filter(Boolean)
    .join('\n\n');
}
