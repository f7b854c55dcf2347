import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import type { IconComponent } from './IconComponent';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  tone = 'accent',
  iconSize = 24,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon size={iconSize} color={tones[tone].color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
}));
