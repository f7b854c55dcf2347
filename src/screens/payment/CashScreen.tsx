import type { ReactElement } from 'react';

import { AmountEntry } from '../../components/AmountEntry';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SummaryRow } from '../../components/SummaryRow';
import { MAX_SALE_TOTAL_MINOR } from '../../domain/limits';
import { formatMoney } from '../../domain/money';
import { getDueMinor, isSaleOpen } from '../../domain/sale';
import { listQuickCashAmounts } from '../../domain/tenderAmounts';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useCurrency } from '../../state/useShop';
import { DoubleTapGuard } from '../shared/DoubleTapGuard';
import { OriginalChargeNotice } from '../shared/OriginalChargeNotice';
import { useBackButton } from '../shared/useBackButton';
import { AmountShortcuts, type AmountShortcut } from './AmountShortcuts';
import { LateApprovalNotice } from './LateApprovalNotice';
import { TenderError } from './TenderError';
import { useAmountInput } from './useAmountInput';
import { usePayableSale } from './usePayableSale';
import { useTillNavigation } from './useTillNavigation';

export function CashScreen({ route }: ScreenProps<'Cash'>): ReactElement | null {
  const { tender } = useServices();
  const till = useTillNavigation();
  const backButton = useBackButton();
  const currency = useCurrency();
  const { sale, hasLateApproval } = usePayableSale();
  const dueMinor = sale ? getDueMinor(sale) : 0;
  const requestedMinor = Math.min(route.params?.amountMinor ?? dueMinor, dueMinor);
  const input = useAmountInput(requestedMinor);
  const tenderedMinor = input.valueMinor;
  const isPartPayment = tenderedMinor < requestedMinor;

  const payment = useAction(async () => {
    const updatedSale = await tender.takeCash({
      expectedDueMinor: dueMinor,
      tenderedMinor,
      amountMinor: Math.min(tenderedMinor, requestedMinor),
    });
    // `usePayableSale` opens the receipt of a paid sale.
    if (isSaleOpen(updatedSale)) till.showSale(updatedSale);
  });
  if (!sale) return null;

  return (
    <Screen
      title="Cash"
      leading={backButton}
      footer={
        <>
          {hasLateApproval && <LateApprovalNotice />}
          <OriginalChargeNotice sale={sale} />
          <TenderError error={payment.error} />
          <Button
            label={getButtonLabel(tenderedMinor, requestedMinor, currency)}
            isDisabled={tenderedMinor === 0 && isPartPayment}
            isLoading={payment.isRunning}
            onPress={() => payment.run()}
          />
          <DoubleTapGuard />
        </>
      }
    >
      <AmountEntry
        caption={`Cash received for ${formatMoney(requestedMinor, currency)}`}
        currency={currency}
        valueMinor={tenderedMinor}
        isPreset={input.isPreset}
        maxMinor={MAX_SALE_TOTAL_MINOR}
        isDisabled={dueMinor === 0}
        onChange={input.setTypedAmount}
      >
        <Card>
          <SummaryRow
            emphasis="figure"
            label={isPartPayment ? 'Still to pay' : 'Change due'}
            tone={isPartPayment ? 'warning' : 'success'}
            value={formatMoney(
              isPartPayment ? dueMinor - tenderedMinor : tenderedMinor - requestedMinor,
              currency,
            )}
          />
        </Card>
        <AmountShortcuts
          shortcuts={listShortcuts(requestedMinor, currency)}
          valueMinor={tenderedMinor}
          onSelect={input.setPresetAmount}
        />
      </AmountEntry>
    </Screen>
  );
}

function getButtonLabel(tenderedMinor: number, requestedMinor: number, currency: string): string {
  if (requestedMinor === 0) return 'Complete sale';
  if (tenderedMinor === 0) return 'Enter the cash received';
  const label = `Take ${formatMoney(tenderedMinor, currency)}`;
  return tenderedMinor < requestedMinor ? `${label} as part payment` : label;
}

function listShortcuts(requestedMinor: number, currency: string): AmountShortcut[] {
  return [
    { label: 'Exact', amountMinor: requestedMinor },
    ...listQuickCashAmounts(requestedMinor, currency).map((amountMinor) => ({
      label: formatMoney(amountMinor, currency).replace(/\.0+$/, ''),
      amountMinor,
    })),
  ];
}
