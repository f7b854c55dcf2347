import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { Keypad } from './Keypad';

interface PinPadProps {
  title: string;
  value: string;
  onChange: (pin: string) => void;
  minLength: number;
  maxLength: number;
  /** Adds a submit key, named "Continue", that is enabled from `minLength` digits. */
  onSubmit?: () => void;
  hint?: string;
  /** Replaces the hint. The dots shake whenever it changes to a new message. */
  error?: string | null;
  isDisabled?: boolean;
}

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
/** More dots than this are drawn closer together and in groups, to fit a narrow phone. */
const MAX_UNGROUPED_DOT_COUNT = 8;
const DOT_GROUP_SIZE = 4;

export function PinPad({
  title,
  value,
  onChange,
  minLength,
  maxLength,
  onSubmit,
  hint,
  error,
  isDisabled,
}: PinPadProps): ReactElement {
  const styles = useStyles();
  const isGrouped = maxLength > MAX_UNGROUPED_DOT_COUNT;
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (error)
      offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 60 }))));
  }, [error, offset]);

  function handleDigit(digit: string): void {
    if (value.length < maxLength) onChange(value + digit);
  }

  return (
    <View style={styles.container}>
      <View style={styles.prompt}>
        <AppText role="heading" aria-level={1} variant="figure" align="center">
          {title}
        </AppText>
        <Animated.View
          accessible
          role="img"
          aria-label={`Digits entered: ${value.length}`}
          style={[styles.dots, isGrouped && styles.groupedDots, shakeStyle]}
        >
          {Array.from({ length: Math.max(minLength, value.length) }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                isGrouped && index > 0 && index % DOT_GROUP_SIZE === 0 && styles.groupStart,
                Boolean(error) && styles.invalidDot,
                index < value.length && styles.filledDot,
              ]}
            />
          ))}
        </Animated.View>
        <View style={styles.message}>
          {error ? <ErrorText>{error}</ErrorText> : null}
          {hint && !error ? (
            <AppText variant="meta" tone="secondary" align="center">
              {hint}
            </AppText>
          ) : null}
        </View>
      </View>
      <Keypad
        isDisabled={isDisabled}
        onDigits={handleDigit}
        onBackspace={() => onChange(value.slice(0, -1))}
        extraKey={
          onSubmit && { label: 'Continue', onPress: onSubmit, isDisabled: value.length < minLength }
        }
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.sm },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.gap },
  dots: { flexDirection: 'row', gap: spacing.gutter },
  groupedDots: { gap: 6 },
  groupStart: { marginLeft: spacing.gap },
  dot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  invalidDot: { borderColor: colors.danger },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  // Reserves one line, so that an error does not move the dots.
  message: { minHeight: 18, maxWidth: '100%' },
}));
