import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { getPaidMinor } from '../../domain/sale';
import { useFormatMoney } from '../../state/useShop';
import { useOpenCart } from '../sell/useOpenCart';

export function UnpaidCartNotice(): ReactElement | null {
  const cart = useOpenCart();
  const formatMoney = useFormatMoney();
  if (!cart || cart.lines.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`The cart has ${formatMoney(cart.totalMinor - getPaidMinor(cart))} unpaid`}
      text="Finish or clear that sale first, or it stays at the till for the next person."
    />
  );
}
