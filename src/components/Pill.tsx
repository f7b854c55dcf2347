import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import type { IconComponent } from './IconComponent';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  /** When set on a pill without a dropdown, the pill has the radio role. */
  isSelected?: boolean;
  icon?: IconComponent;
  /** Keeps `label` as the accessible name only. */
  isIconOnly?: boolean;
  hasDropdown?: boolean;
  dotTone?: Tone;
  isLarge?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  label,
  onPress,
  isSelected,
  icon: Icon,
  isIconOnly = false,
  hasDropdown = false,
  dotTone,
  isLarge = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: PillProps): ReactElement {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const isRadio = isSelected !== undefined && !hasDropdown;
  const color = isSelected ? colors.textPrimary : colors.textSecondary;

  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          isLarge && styles.large,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        {dotTone && <View style={[styles.dot, { backgroundColor: tones[dotTone].color }]} />}
        {Icon && <Icon size={16} color={color} />}
        {!isIconOnly && (
          <AppText
            variant={isLarge ? 'bodyStrong' : 'label'}
            numberOfLines={1}
            style={[styles.label, { color }]}
          >
            {label}
          </AppText>
        )}
        {hasDropdown && <ChevronDown size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  large: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
  disabled: { backgroundColor: 'transparent', borderStyle: 'dashed' },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
}));
