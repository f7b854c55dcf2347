import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { findBlockingPayment, isSaleOpen, type Sale } from '../../domain/sale';
import { useShop } from '../../state/useShop';
import { useTillNavigation } from './useTillNavigation';

export interface PayableSale {
  /** Null while the screen is being replaced. */
  sale: Sale | null;
  /** True if a card was approved after the screen opened. */
  hasLateApproval: boolean;
}

function countCardApprovals(sale: Sale | null): number {
  const payments = sale?.payments ?? [];
  return payments.filter(({ method, status }) => method === 'card' && status === 'approved').length;
}

/** Returns the sale at the till, and leaves the screen once that sale accepts no new payment. */
export function usePayableSale(): PayableSale {
  const till = useTillNavigation();
  const cart = useShop((state) => state.cart);
  const [initialApprovalCount] = useState(() => countCardApprovals(cart));
  const hasLateApproval = countCardApprovals(cart) > initialApprovalCount;

  useFocusEffect(
    useCallback(() => {
      if (cart?.paidAt) {
        const isLateApproval = hasLateApproval && cart.payments.at(-1)?.method === 'card';
        till.showScreen('Receipt', { saleId: cart.id, isLateApproval });
      } else if (!cart || !isSaleOpen(cart)) till.showSell();
      else if (findBlockingPayment(cart)) till.showScreen('Payment');
    }, [cart, hasLateApproval, till]),
  );

  return { sale: cart && isSaleOpen(cart) ? cart : null, hasLateApproval };
}
