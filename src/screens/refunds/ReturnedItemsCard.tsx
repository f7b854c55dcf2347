import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { listReturnableItems, type ReturnedQuantities } from '../../domain/refundAmounts';
import type { Sale } from '../../domain/sale';
import { formatInteger } from '../../domain/text';
import { useFormatMoney } from '../../state/useShop';

interface ReturnedItemsCardProps {
  sale: Sale;
  quantities: ReturnedQuantities;
  onChange: (quantities: ReturnedQuantities) => void;
}

export function ReturnedItemsCard({
  sale,
  quantities,
  onChange,
}: ReturnedItemsCardProps): ReactElement {
  const formatMoney = useFormatMoney();
  return (
    <Card isDivided>
      {listReturnableItems(sale).map(({ lineId, qty, amountMinor }, index) => {
        const name = sale.lines[index]?.name ?? '';
        if (qty === 0)
          return (
            <ListRow key={lineId} title={name} titleTone="secondary" subtitle="All returned" />
          );
        return (
          <ListRow
            key={lineId}
            title={name}
            subtitle={`${formatInteger(qty)} for ${formatMoney(amountMinor)}`}
            trailing={
              <Stepper
                itemName={name}
                value={quantities[lineId] ?? 0}
                max={qty}
                isRemovable={false}
                onChange={(returnedQty) => onChange({ ...quantities, [lineId]: returnedQty })}
              />
            }
          />
        );
      })}
    </Card>
  );
}
