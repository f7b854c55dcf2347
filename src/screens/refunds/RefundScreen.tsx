import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SummaryRow } from '../../components/SummaryRow';
import { sumAmounts } from '../../domain/refundAmounts';
import { getRefundableMinor } from '../../domain/refundPlan';
import { getRefundedMinor, type Sale } from '../../domain/sale';
import type { ScreenProps } from '../../navigation/routes';
import type { RefundQuote } from '../../services/refunds/RefundService';
import { HISTORY_QUERY_PREFIX, useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useFormatMoney, useShop } from '../../state/useShop';
import { LoadingScreen } from '../shared/LoadingScreen';
import { SaleLoader } from '../shared/SaleLoader';
import { useBackButton } from '../shared/useBackButton';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { PlanRows } from './PlanRows';
import { RefundFields } from './RefundFields';
import { formatRefundTitle } from './refundLabels';
import { useRefundForm, type RefundProposal } from './useRefundForm';

interface RefundEditorProps {
  sale: Sale;
  quote: RefundQuote;
  reloadQuote: () => void;
}

export function RefundScreen({ route }: ScreenProps<'Refund'>): ReactElement {
  const { saleId } = route.params;
  const { refunds } = useServices();
  const isOnline = useShop((state) => state.isOnline);
  const {
    data: quote,
    error,
    refetch,
  } = useQuery({
    queryKey: [HISTORY_QUERY_PREFIX, 'refundQuote', saleId, isOnline],
    queryFn: () => refunds.getRefundQuote(saleId),
    placeholderData: keepPreviousData,
  });
  const reloadQuote = (): void => void refetch();

  if (!quote) {
    return (
      <LoadingScreen
        title="Refund"
        label="Checking what can be refunded…"
        error={error}
        errorTitle="Couldn’t check this sale"
        onRetry={reloadQuote}
      />
    );
  }
  return (
    <SaleLoader saleId={saleId} title="Refund">
      {(sale) => <RefundEditor sale={sale} quote={quote} reloadQuote={reloadQuote} />}
    </SaleLoader>
  );
}

function RefundEditor({ sale, quote, reloadQuote }: RefundEditorProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'Refund'>['navigation']>();
  const { refunds } = useServices();
  const formatMoney = useFormatMoney();
  const form = useRefundForm(sale, quote);
  const [proposal, setProposal] = useState<RefundProposal | null>(null);
  const [groupId, setGroupId] = useState<string | null>(null);
  const guard = useUnsavedChangesGuard(form.hasInput && groupId === null);

  const submit = useAction(async ({ request }: RefundProposal) => {
    setGroupId((await refunds.refundSale(request)).groupId);
  });
  // Navigation follows the render that disables the guard, which would otherwise block it.
  useEffect(() => {
    if (groupId !== null) navigation.replace('RefundResult', { saleId: sale.id, groupId });
  }, [groupId, navigation, sale.id]);

  function cancelConfirmation(): void {
    if (submit.error) reloadQuote();
    submit.clearError();
    setProposal(null);
  }

  const isRefundable = quote.refundableMinor > 0;
  const [cardError] = Object.values(quote.errors);
  const footer = (
    <Button
      label={form.plan.length > 0 ? `Refund ${formatMoney(sumAmounts(form.plan))}` : 'Refund'}
      disabledReason={form.disabledReason}
      onPress={() => setProposal(form.proposal)}
    />
  );

  return (
    <Screen
      title={formatRefundTitle(sale)}
      leading={useBackButton()}
      footer={isRefundable && footer}
    >
      <RefundableCard sale={sale} refundableMinor={quote.refundableMinor} />
      {isRefundable && cardError && (
        <Notice
          tone="warning"
          text={cardError.message}
          action={{ label: 'Try again', onPress: reloadQuote }}
        />
      )}
      {isRefundable ? (
        <RefundFields sale={sale} form={form} />
      ) : (
        <EmptyState
          icon={CircleCheck}
          title="Nothing left to refund"
          text="The customer has had all of this sale refunded."
        />
      )}
      {proposal && (
        <ConfirmDialog
          isVisible={groupId === null}
          title={`Refund ${formatMoney(sumAmounts(proposal.plan))}?`}
          message="This can’t be undone."
          confirmLabel="Confirm refund"
          isLoading={submit.isRunning}
          error={submit.errorMessage}
          onConfirm={() => submit.run(proposal)}
          onCancel={cancelConfirmation}
        >
          <PlanRows plan={proposal.plan} />
          <AppText tone="secondary">Reason: {proposal.request.reason}</AppText>
        </ConfirmDialog>
      )}
      {guard.dialog}
    </Screen>
  );
}

function RefundableCard({
  sale,
  refundableMinor,
}: {
  sale: Sale;
  refundableMinor: number;
}): ReactElement {
  const formatMoney = useFormatMoney();
  const refundedMinor = getRefundedMinor(sale);
  const externalMinor = getRefundableMinor(sale) - refundableMinor;
  return (
    <Card>
      {refundableMinor < sale.totalMinor && (
        <SummaryRow label="Paid" value={formatMoney(sale.totalMinor)} />
      )}
      {refundedMinor > 0 && (
        <SummaryRow label="Already refunded" value={formatMoney(-refundedMinor)} />
      )}
      {externalMinor > 0 && (
        <SummaryRow label="Refunded outside Tillway" value={formatMoney(-externalMinor)} />
      )}
      <SummaryRow label="Left to refund" value={formatMoney(refundableMinor)} emphasis="figure" />
    </Card>
  );
}
