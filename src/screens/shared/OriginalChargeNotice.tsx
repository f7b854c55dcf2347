import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { getOwedOnOriginalMinor, isSaleOpen, type Sale } from '../../domain/sale';
import { useFormatMoney, useShop } from '../../state/useShop';

/** Warns every role that the card was charged for the voided sale that `sale` replaces. */
export function OriginalChargeNotice({ sale }: { sale: Sale }): ReactElement | null {
  const formatMoney = useFormatMoney();
  const owedMinor = useShop(({ activeSales }) => getOwedOnOriginalMinor(sale, activeSales));
  // Screens lower in the stack stay mounted, and each would repeat the announcement.
  const isFocused = useIsFocused();
  if (owedMinor === 0 || !isFocused) return null;

  const instruction = isSaleOpen(sale)
    ? 'Tell the customer before you take cash.'
    : 'Tell the customer before they leave.';
  return (
    <Notice
      tone="danger"
      title={`The card was charged ${formatMoney(owedMinor)} after all`}
      text={`${instruction} The cash sale is the one recorded, and a manager refunds the card from Needs attention.`}
    />
  );
}
