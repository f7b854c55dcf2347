import Check from 'lucide-react-native/icons/check';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StatusHalo } from '../../components/StatusHalo';
import { SummaryRow } from '../../components/SummaryRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createReceipt } from '../../documents/receipt';
import { getErrorMessage } from '../../domain/AppError';
import { sumBy } from '../../domain/arithmetic';
import { formatRelativeDateTime } from '../../domain/dateLabels';
import { getOwedMinor, type Sale } from '../../domain/sale';
import { getFirstName } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useSale } from '../../state/useSale';
import { useBusiness, useFormatMoney, useShop, useToday } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { DoubleTapGuard } from '../shared/DoubleTapGuard';
import { OriginalChargeNotice } from '../shared/OriginalChargeNotice';
import { PaymentRow } from '../shared/PaymentRow';
import { SaleLinesCard } from '../shared/SaleLinesCard';
import { ShareButtons } from '../shared/ShareButtons';
import { LateApprovalNotice } from './LateApprovalNotice';
import { useTillNavigation } from './useTillNavigation';

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactElement {
  const { cart } = useServices();
  const till = useTillNavigation();
  const business = useBusiness();
  const { sale, error, reload } = useSale(route.params.saleId);
  const staffName = useShop(
    ({ staff }) => staff.find(({ id }) => id === sale?.staffId)?.name ?? '',
  );

  // Sell reopens the receipt while the till holds a paid sale, so every exit must clear it first.
  useEffect(
    () => navigation.addListener('beforeRemove', () => cart.startNextSale()),
    [navigation, cart],
  );

  const newSaleButton = (
    <>
      <Button label="New sale" onPress={till.showSell} />
      <DoubleTapGuard />
    </>
  );
  if (!sale) {
    return (
      <Screen footer={newSaleButton}>
        {error ? <ErrorState text={getErrorMessage(error)} onRetry={reload} /> : <LoadingState />}
      </Screen>
    );
  }

  const payments = sale.payments.filter(({ status }) => status === 'approved');
  return (
    <Screen
      footer={
        <>
          <OriginalChargeNotice sale={sale} />
          <ShareButtons
            createPrintout={() => createReceipt({ sale, business, staffName, isCopy: false })}
          />
          {newSaleButton}
        </>
      }
    >
      <ReceiptSummary sale={sale} staffName={staffName} />
      {route.params.isLateApproval && <LateApprovalNotice />}
      {payments.length > 0 && (
        <Card isDivided>
          {payments.map((payment) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              isAmountShown={payment.amountMinor !== sale.totalMinor || payments.length > 1}
            />
          ))}
        </Card>
      )}
      <SaleLinesCard sale={sale} title={business.name} />
    </Screen>
  );
}

function ReceiptSummary({ sale, staffName }: { sale: Sale; staffName: string }): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const paidAt = formatRelativeDateTime(sale.paidAt ?? sale.createdAt, useToday());
  const headline = `${formatMoney(sale.totalMinor)} paid`;
  const changeMinor = sale.payments.at(-1)?.changeMinor ?? 0;
  const owedMinor = sumBy(sale.payments, (payment) => getOwedMinor(sale, payment));
  useAnnouncement(
    changeMinor > 0 ? `${headline}. Change due ${formatMoney(changeMinor)}` : headline,
  );

  return (
    <>
      <View style={styles.heading}>
        <StatusHalo icon={Check} tone="success" motion="pop" size={136} />
        <AmountText variant="headline" align="center">
          {headline}
        </AmountText>
        <AppText variant="meta" tone="secondary" align="center">
          {`Receipt ${sale.receiptNo} · ${paidAt} · ${getFirstName(staffName)}`}
        </AppText>
      </View>
      {changeMinor > 0 && (
        <Card tone="success">
          <SummaryRow
            emphasis="figure"
            label="Change due"
            tone="success"
            value={formatMoney(changeMinor)}
          />
        </Card>
      )}
      {owedMinor > 0 && (
        <Notice
          tone="warning"
          title={`The customer overpaid by ${formatMoney(owedMinor)}`}
          text="It’s recorded for a manager to refund to the card."
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: spacing.xs, paddingBottom: spacing.sm },
}));
