import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { StatusHalo } from '../../components/StatusHalo';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createRefundReceipt } from '../../documents/refundReceipt';
import type { Refund } from '../../domain/refund';
import { sumAmounts } from '../../domain/refundAmounts';
import type { Sale } from '../../domain/sale';
import { getStaffName } from '../../domain/staff';
import type { RouteParameters, ScreenProps } from '../../navigation/routes';
import { useBusiness, useFormatMoney, useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { SaleLoader } from '../shared/SaleLoader';
import { ShareButtons } from '../shared/ShareButtons';
import { useBackButton } from '../shared/useBackButton';
import { formatRefundTitle } from './refundLabels';
import { RefundRow } from './RefundRow';

interface Outcome {
  title: string;
  text: string;
  halo: ComponentProps<typeof StatusHalo>;
}

export function RefundResultScreen({ route }: ScreenProps<'RefundResult'>): ReactElement {
  return (
    <SaleLoader saleId={route.params.saleId} title="Refund">
      {(sale) => <RefundResult sale={sale} {...route.params} />}
    </SaleLoader>
  );
}

function RefundResult({
  sale,
  groupId,
  isCopy = false,
}: { sale: Sale } & RouteParameters['RefundResult']): ReactElement {
  const navigation = useNavigation();
  const backButton = useBackButton();
  const formatMoney = useFormatMoney();
  const business = useBusiness();
  const staff = useShop((state) => state.staff);
  const refunds = sale.refunds.filter((refund) => refund.groupId === groupId);
  const [firstRefund] = refunds;
  const title = formatRefundTitle(sale);

  // A cached sale lacks a new refund until its query has run again.
  if (!firstRefund) {
    return (
      <Screen title={title} leading={backButton}>
        <LoadingState />
      </Screen>
    );
  }

  const staffName = getStaffName(staff, firstRefund.staffId);
  const cashMinor = sumAmounts(refunds.filter(({ method }) => method === 'cash'));
  return (
    <Screen
      title={title}
      leading={backButton}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <OutcomeHeader refunds={refunds} />
      {cashMinor > 0 && !isCopy && (
        <Notice text={`Give the customer ${formatMoney(cashMinor)} from the drawer.`} />
      )}
      {refunds.map(
        ({ id, failure }) => failure && <Notice key={id} tone="danger" text={failure.message} />,
      )}
      <Card isDivided>
        {refunds.map((refund) => (
          <RefundRow key={refund.id} sale={sale} refund={refund} />
        ))}
      </Card>
      {refunds.some(({ status }) => status !== 'failed') && (
        <>
          <SectionHeader title={isCopy ? 'Copy of the refund receipt' : 'Refund receipt'} />
          <ShareButtons
            createPrintout={() =>
              createRefundReceipt({ sale, groupId, business, staffName, isCopy })
            }
          />
        </>
      )}
    </Screen>
  );
}

function OutcomeHeader({ refunds }: { refunds: Refund[] }): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const { title, text, halo } = describeOutcome(refunds);
  useAnnouncement(title);
  return (
    <View style={styles.outcome}>
      <StatusHalo {...halo} size={120} />
      <AppText role="heading" variant="figure" align="center" aria-live="polite">
        {title}
      </AppText>
      <AmountText align="center" style={styles.amount}>
        {formatMoney(sumAmounts(refunds))}
      </AmountText>
      <AppText tone="secondary" align="center">
        {text}
      </AppText>
    </View>
  );
}

function describeOutcome(refunds: readonly Refund[]): Outcome {
  const failedCount = refunds.filter(({ status }) => status === 'failed').length;
  if (failedCount > 0) {
    const halo = { icon: X, tone: 'danger', motion: 'pop' } as const;
    return failedCount === refunds.length
      ? { halo, title: 'Refund failed', text: 'No money went back to the customer.' }
      : {
          halo,
          title: 'Part of the refund failed',
          text: 'The customer hasn’t had all of it back.',
        };
  }
  const pendingRefund = refunds.find(({ status }) => status === 'pending');
  if (pendingRefund?.externalSettlement) {
    return {
      halo: { icon: Check, tone: 'neutral' },
      title: 'Refund settled',
      text: 'A manager confirmed that the customer has the money.',
    };
  }
  if (pendingRefund?.abandonment) {
    return {
      halo: { icon: Clock, tone: 'neutral' },
      title: 'Refund abandoned',
      text: 'Check with your payment provider that the customer was refunded.',
    };
  }
  if (pendingRefund) {
    return {
      halo: { icon: Clock, tone: 'warning', motion: 'pulse' },
      title: 'Refund pending',
      text: 'You don’t need to wait. Tillway keeps checking and tells you if it fails.',
    };
  }
  return {
    halo: { icon: Check, tone: 'success', motion: 'pop' },
    title: 'Refund complete',
    text: refunds.some(({ method }) => method === 'card')
      ? 'It can take several working days to reach the card.'
      : 'Recorded as cash paid from the drawer.',
  };
}

const useStyles = createStyles(({ spacing }) => ({
  outcome: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  amount: { alignSelf: 'stretch' },
}));
