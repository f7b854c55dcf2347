import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Stat } from '../../components/Stat';
import { StatRow } from '../../components/StatRow';
import { getDueMinor, getPaidMinor, type Sale } from '../../domain/sale';
import { useFormatMoney } from '../../state/useShop';

export function SplitSummary({ sale }: { sale: Sale }): ReactElement {
  const formatMoney = useFormatMoney();
  const paidMinor = getPaidMinor(sale);
  const changeMinor = sale.payments.at(-1)?.changeMinor ?? 0;

  return (
    <>
      <Card>
        <StatRow>
          <Stat label="Total" value={formatMoney(sale.totalMinor)} />
          <Stat
            label="Paid so far"
            value={formatMoney(paidMinor)}
            tone={paidMinor > 0 ? 'success' : 'primary'}
          />
          <Stat label="Remaining" value={formatMoney(getDueMinor(sale))} tone="accent" />
        </StatRow>
      </Card>
      {changeMinor > 0 && (
        <Notice tone="success" title={`Give ${formatMoney(changeMinor)} change`} />
      )}
    </>
  );
}
