import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney } from '../domain/money';
import { createStyles } from '../theme/createStyles';
import { useIsShortWindow, useIsVeryShortWindow } from '../theme/useIsShortWindow';
import { appendDigits, DEFAULT_MAX_INPUT_MINOR, removeLastDigit } from './amountInput';
import { AmountText } from './AmountText';
import { AppText } from './AppText';
import { Keypad } from './Keypad';

interface AmountEntryProps {
  caption: string;
  currency: string;
  valueMinor: number;
  onChange: (valueMinor: number) => void;
  /** A key press that would exceed this is ignored. */
  maxMinor?: number;
  /** The next digit replaces `valueMinor` instead of extending it. */
  isPreset?: boolean;
  isDisabled?: boolean;
  /** Rendered between the amount and the keypad. */
  children?: ReactNode;
}

export function AmountEntry({
  caption,
  currency,
  valueMinor,
  onChange,
  maxMinor = DEFAULT_MAX_INPUT_MINOR,
  isPreset = false,
  isDisabled,
  children,
}: AmountEntryProps): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, isShortWindow && styles.shortContainer]}>
      <CaptionedAmount caption={caption} currency={currency} valueMinor={valueMinor} />
      {children}
      <View style={styles.keypad}>
        <Keypad
          extraKey="doubleZero"
          isDisabled={isDisabled}
          onDigits={(digits) => onChange(appendDigits(isPreset ? 0 : valueMinor, digits, maxMinor))}
          onBackspace={() => onChange(removeLastDigit(valueMinor))}
        />
      </View>
    </View>
  );
}

function CaptionedAmount({
  caption,
  currency,
  valueMinor,
}: Pick<AmountEntryProps, 'caption' | 'currency' | 'valueMinor'>): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const isVeryShortWindow = useIsVeryShortWindow();
  const amount = formatMoney(valueMinor, currency);
  const tone = valueMinor === 0 ? 'secondary' : 'primary';

  if (isVeryShortWindow) {
    return (
      <View accessible aria-live="polite" style={styles.inlineRow}>
        <AppText variant="meta" tone="secondary" style={styles.inlineCaption}>
          {caption}
        </AppText>
        <AmountText variant="headline" tone={tone} align="right" style={styles.inlineAmount}>
          {amount}
        </AmountText>
      </View>
    );
  }
  return (
    <View accessible aria-live="polite" style={!isShortWindow && styles.amount}>
      <AppText variant="meta" tone="secondary" align="center">
        {caption}
      </AppText>
      <AmountText variant={isShortWindow ? 'display' : 'amount'} tone={tone} align="center">
        {amount}
      </AmountText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1, gap: spacing.gap },
  shortContainer: { gap: 6 },
  amount: { gap: spacing.xs, paddingVertical: spacing.grid },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineCaption: { maxWidth: '50%' },
  inlineAmount: { flex: 1 },
  keypad: { marginTop: 'auto' },
}));
