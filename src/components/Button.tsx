import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Colors } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { useIsNarrowWindow } from '../theme/useIsNarrowWindow';
import { AppText } from './AppText';
import type { IconComponent } from './IconComponent';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is shown above it. */
  disabledReason?: string | null;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS = {
  primary: 'onButton',
  secondary: 'textPrimary',
  danger: 'onButton',
  text: 'accent',
} satisfies Record<ButtonVariant, keyof Colors>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  style,
}: ButtonProps): ReactElement {
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const isSmall = isCompact || variant === 'text';
  const color = isUnavailable ? colors.textSecondary : colors[LABEL_COLORS[variant]];
  const fullSizeVariant = variant === 'secondary' ? 'button' : 'total';

  return (
    <View style={[styles.container, style]}>
      {disabledReason ? (
        <AppText variant="meta" tone="secondary" align="center">
          {disabledReason}
        </AppText>
      ) : null}
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isUnavailable || isLoading}
        onPress={onPress}
        style={[
          styles.button,
          styles[variant],
          isSmall && styles.small,
          isUnavailable && variant !== 'text' && styles.unavailable,
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={color} />}
        {Icon && !isNarrowWindow && !isLoading && (
          <Icon size={isSmall ? 18 : sizes.icon} color={color} style={styles.icon} />
        )}
        <AppText
          variant={isSmall ? 'bodyStrong' : fullSizeVariant}
          align="center"
          style={[styles.label, { color }]}
        >
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, tones }) => ({
  container: { gap: 6 },
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.grid,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.control },
  primary: { backgroundColor: colors.buttonPrimary },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.buttonDanger },
  text: {},
  unavailable: { backgroundColor: tones.neutral.tint, borderColor: 'transparent' },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
}));
