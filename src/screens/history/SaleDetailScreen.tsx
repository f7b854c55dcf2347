import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SummaryRow } from '../../components/SummaryRow';
import { createReceipt } from '../../documents/receipt';
import { listAttentionItems } from '../../domain/attention';
import { formatDateTime } from '../../domain/dateLabels';
import { getRefundableMinor } from '../../domain/refundPlan';
import {
  getDueMinor,
  getPaidMinor,
  getRefundedMinor,
  isSaleOpen,
  type Sale,
} from '../../domain/sale';
import { getStaffName } from '../../domain/staff';
import type { ScreenProps } from '../../navigation/routes';
import { useBusiness, useFormatMoney, useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { AttentionCard } from '../refunds/AttentionCard';
import { RefundRow } from '../refunds/RefundRow';
import { PaymentRow } from '../shared/PaymentRow';
import { SaleLinesCard } from '../shared/SaleLinesCard';
import { SaleLoader } from '../shared/SaleLoader';
import { ShareButtons } from '../shared/ShareButtons';
import { useBackButton } from '../shared/useBackButton';
import { OpenSaleActions } from './OpenSaleActions';
import { getSaleBadge } from './saleStatusBadges';

export function SaleDetailScreen({ route }: ScreenProps<'SaleDetail'>): ReactElement {
  return (
    <SaleLoader saleId={route.params.saleId} title="Sale">
      {(sale) => <SaleDetail sale={sale} />}
    </SaleLoader>
  );
}

function SaleDetail({ sale }: { sale: Sale }): ReactElement {
  const navigation = useNavigation();
  const business = useBusiness();
  const staff = useShop((state) => state.staff);
  const staffName = getStaffName(staff, sale.staffId);
  const saleId = sale.id;

  let footer: ReactElement | null = null;
  if (isSaleOpen(sale)) footer = <OpenSaleActions sale={sale} />;
  else if (getRefundableMinor(sale) > 0) {
    footer = (
      <Button
        icon={Undo2}
        label="Refund"
        onPress={() => navigation.navigate('Refund', { saleId })}
      />
    );
  }

  return (
    <Screen title={getTitle(sale)} leading={useBackButton()} footer={footer}>
      <SaleSummaryCard sale={sale} staffName={staffName} />
      {listAttentionItems([sale]).map((item) => (
        <AttentionCard key={`${item.kind}/${item.recordId}`} item={item} />
      ))}
      <SaleLinesCard sale={sale} title="Items" />
      {sale.payments.length > 0 && (
        <Card title="Payments" isDivided>
          {sale.payments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment} />
          ))}
        </Card>
      )}
      {sale.payments.map(
        ({ id, externalSettlement: note }) =>
          note && (
            <Notice
              key={id}
              tone="neutral"
              title="Money owed was settled another way"
              text={`${formatDateTime(note.at)} · ${getStaffName(staff, note.staffId)}\n${note.reason}`}
            />
          ),
      )}
      {sale.refunds.length > 0 && (
        <Card title="Refunds" isDivided>
          {sale.refunds.map((refund) => (
            <RefundRow
              key={refund.id}
              sale={sale}
              refund={refund}
              onPress={() =>
                navigation.navigate('RefundResult', {
                  saleId,
                  groupId: refund.groupId,
                  isCopy: true,
                })
              }
            />
          ))}
        </Card>
      )}
      {sale.paidAt !== null && (
        <>
          <SectionHeader title="Copy of the receipt" />
          <ShareButtons
            createPrintout={() => createReceipt({ sale, business, staffName, isCopy: true })}
          />
        </>
      )}
    </Screen>
  );
}

function SaleSummaryCard({ sale, staffName }: { sale: Sale; staffName: string }): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const refundedMinor = getRefundedMinor(sale);
  return (
    <Card>
      <View style={styles.amountRow}>
        <AmountText variant="display" style={styles.amount}>
          {formatMoney(sale.totalMinor)}
        </AmountText>
        <Badge {...getSaleBadge(sale)} />
      </View>
      <AppText variant="meta" tone="secondary">
        {formatDateTime(sale.closure?.at ?? sale.createdAt)} · {staffName}
      </AppText>
      {refundedMinor > 0 && (
        <>
          <Divider />
          <SummaryRow label="Refunded" value={formatMoney(-refundedMinor)} />
          <SummaryRow label="After refunds" value={formatMoney(sale.totalMinor - refundedMinor)} />
        </>
      )}
      {isSaleOpen(sale) && getPaidMinor(sale) > 0 && (
        <>
          <Divider />
          <SummaryRow label="Still to pay" value={formatMoney(getDueMinor(sale))} />
        </>
      )}
    </Card>
  );
}

function getTitle(sale: Sale): string {
  if (sale.receiptNo !== null) return `Receipt ${sale.receiptNo}`;
  return isSaleOpen(sale) ? 'Open sale' : 'Voided sale';
}

const useStyles = createStyles(({ spacing }) => ({
  amountRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  amount: { flex: 1 },
}));
