import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { useIsShortWindow } from '../theme/useIsShortWindow';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface KeypadProps {
  onDigits: (digits: string) => void;
  onBackspace: () => void;
  /** The bottom left key. */
  extraKey?: 'doubleZero' | { label: string; onPress: () => void; isDisabled: boolean };
  isDisabled?: boolean;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function Keypad({
  onDigits,
  onBackspace,
  extraKey,
  isDisabled = false,
}: KeypadProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const gap = isShortWindow ? styles.smallGap : styles.gap;
  const keyStyle = [styles.key, isShortWindow && styles.shortKey];

  function renderDigitKey(digits: string): ReactElement {
    return (
      <Touchable
        key={digits}
        aria-label={digits}
        disabled={isDisabled}
        onPress={() => onDigits(digits)}
        style={[keyStyle, styles.digitKey]}
      >
        <AppText variant="key" maxFontSizeMultiplier={1.3}>
          {digits}
        </AppText>
      </Touchable>
    );
  }

  function renderExtraKey(): ReactElement {
    if (!extraKey) return <View style={keyStyle} />;
    if (extraKey === 'doubleZero') return renderDigitKey('00');
    const isEnabled = !isDisabled && !extraKey.isDisabled;
    return (
      <Touchable
        aria-label={extraKey.label}
        disabled={!isEnabled}
        onPress={extraKey.onPress}
        style={[keyStyle, isEnabled && styles.submitKey]}
      >
        <Check size={26} color={isEnabled ? colors.onButton : colors.textSecondary} />
      </Touchable>
    );
  }

  return (
    <View style={[gap, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map((row) => (
        <View key={row[0]} style={[styles.row, gap]}>
          {row.map(renderDigitKey)}
        </View>
      ))}
      <View style={[styles.row, gap]}>
        {renderExtraKey()}
        {renderDigitKey('0')}
        <Touchable
          aria-label="Delete last digit"
          disabled={isDisabled}
          onPress={onBackspace}
          style={keyStyle}
        >
          <Delete size={26} color={colors.textSecondary} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  gap: { gap: spacing.grid },
  smallGap: { gap: 6 },
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  shortKey: { height: sizes.touchTarget },
  digitKey: { borderColor: colors.border, backgroundColor: colors.surface },
  submitKey: { backgroundColor: colors.buttonPrimary },
  disabled: { opacity: 0.45 },
}));
