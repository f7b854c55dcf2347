import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Stat } from '../../components/Stat';
import { StatRow } from '../../components/StatRow';
import { SummaryRow } from '../../components/SummaryRow';
import { getDueMinor, getPaidMinor, type Sale } from '../../domain/sale';
import { useFormatMoney } from '../../state/useShop';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';

export function SplitSummary({ sale }: { sale: Sale }): ReactElement {
  const formatMoney = useFormatMoney();
  // Three figures would wrap to a second row, and displace the keypad.
  const isNarrowWindow = useIsNarrowWindow();
  const remaining = formatMoney(getDueMinor(sale));
  const paidMinor = getPaidMinor(sale);
  const changeMinor = sale.payments.at(-1)?.changeMinor ?? 0;

  return (
    <>
      <Card>
        {isNarrowWindow ? (
          <SummaryRow label="Remaining" value={remaining} emphasis="strong" tone="accent" />
        ) : (
          <StatRow>
            <Stat label="Total" value={formatMoney(sale.totalMinor)} />
            <Stat
              label="Paid so far"
              value={formatMoney(paidMinor)}
              tone={paidMinor > 0 ? 'success' : 'primary'}
            />
            <Stat label="Remaining" value={remaining} tone="accent" />
          </StatRow>
        )}
      </Card>
      {changeMinor > 0 && (
        <Notice tone="success" title={`Give ${formatMoney(changeMinor)} change`} />
      )}
    </>
  );
}
