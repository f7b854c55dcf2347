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
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import type { PaymentView } from './paymentView';
import { STAGE_APPEARANCES } from './stageAppearance';

interface PaymentStatusProps {
  sale: Sale;
  payment: Payment;
  view: PaymentView;
}

export function PaymentStatus({ sale, payment, view }: PaymentStatusProps): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const isShortWindow = useIsShortWindow();
  const shortWindowHaloSize = useIsNarrowWindow() ? 104 : 150;
  const { icon, tone, motion, stepIndex } = STAGE_APPEARANCES[view.stage];
  const isPartPayment = payment.requestedMinor < sale.totalMinor;
  const isDeclined = view.stage === 'declined';
  // A small phone is too short for both the progress bar and the actions after a decline.
  const isProgressVisible = !(isShortWindow && isDeclined);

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
      <StatusHalo
        icon={icon}
        tone={tone}
        motion={motion}
        size={isShortWindow ? shortWindowHaloSize : undefined}
      />
      <View style={[styles.message, isProgressVisible && styles.minHeightMessage]}>
        <AppText role="heading" aria-level={2} variant="figure" align="center">
          {view.title}
        </AppText>
        <AppText tone="secondary" align="center">
          {view.text}
        </AppText>
      </View>
      {stepIndex !== undefined && isProgressVisible && (
        <StepProgress
          steps={[
            'Sending',
            isShortWindow ? 'Waiting' : 'Waiting for card',
            'Processing',
            isDeclined ? 'Declined' : 'Approved',
          ]}
          currentIndex={stepIndex}
          tone={tone}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.gap, paddingTop: spacing.sm },
  message: {
    maxWidth: 320,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  // Fits two lines of text, so that the progress bar does not move between steps.
  minHeightMessage: { minHeight: 82 },
}));
