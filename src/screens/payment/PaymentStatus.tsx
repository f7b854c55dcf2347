import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { StatusHalo } from '../../components/StatusHalo';
import { StepProgress } from '../../components/StepProgress';
import type { Payment } from '../../domain/payment';
import type { Sale } from '../../domain/sale';
import { useFormatMoney } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import type { PaymentView } from './paymentView';
import { STAGE_APPEARANCES } from './stageAppearance';

interface PaymentStatusProps {
  sale: Sale;
  payment: Payment;
  view: PaymentView;
}

const STEPS_BEFORE_RESULT = ['Sending', 'Waiting for card', 'Processing'];

export function PaymentStatus({ sale, payment, view }: PaymentStatusProps): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const isShortWindow = useIsShortWindow();
  const { icon, tone, motion, stepIndex } = STAGE_APPEARANCES[view.stage];
  const isPartPayment = payment.requestedMinor < sale.totalMinor;

  return (
    <View style={!isShortWindow && styles.container}>
      <View accessible>
        <AppText variant="meta" tone="secondary" align="center">
          {isPartPayment ? `Part of ${formatMoney(sale.totalMinor)}` : 'Total'}
        </AppText>
        <AmountText variant={isShortWindow ? 'display' : 'amount'} align="center">
          {formatMoney(payment.requestedMinor)}
        </AmountText>
      </View>
      <StatusHalo icon={icon} tone={tone} motion={motion} size={isShortWindow ? 150 : undefined} />
      <View style={styles.message}>
        <AppText role="heading" aria-level={2} variant="figure" align="center">
          {view.title}
        </AppText>
        <AppText tone="secondary" align="center">
          {view.text}
        </AppText>
      </View>
      {stepIndex !== undefined && (
        <StepProgress
          steps={[...STEPS_BEFORE_RESULT, view.stage === 'declined' ? 'Declined' : 'Approved']}
          currentIndex={stepIndex}
          tone={tone}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.gap, paddingTop: spacing.sm },
  // The minimum fits two lines of text, so the progress bar does not move between steps.
  message: {
    minHeight: 82,
    maxWidth: 340,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
