import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { formatMoney } from '../../domain/money';
import { useBusiness, useShop } from '../../state/useShop';

const EXAMPLE_PRICE_MINOR = 250;

export function CurrencyChangeEffects({ newCurrency }: { newCurrency: string }): ReactElement {
  const { currency, linkedAt } = useBusiness();
  const hasOpenShift = useShop(({ openShifts }) => openShifts.length > 0);
  const example = `${formatMoney(EXAMPLE_PRICE_MINOR, currency)} becomes ${formatMoney(EXAMPLE_PRICE_MINOR, newCurrency)}`;
  const shiftEffect = hasOpenShift ? ' The same goes for the float of an open shift.' : '';
  return (
    <>
      <Notice
        tone="warning"
        title="Prices keep their digits"
        text={`Nothing is converted: ${example}.${shiftEffect}`}
      />
      {linkedAt !== null && (
        <Notice
          tone="warning"
          title="Card payments will stop"
          text={`Your terminal account takes ${currency}, so it will be unlinked. Link one that takes ${newCurrency}.`}
        />
      )}
    </>
  );
}
