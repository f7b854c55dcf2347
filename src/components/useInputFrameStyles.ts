import type { ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';

type InputFrameStyles = Record<'frame' | 'focused' | 'invalid' | 'disabled', ViewStyle>;

/** The box that TextField and SelectField share. */
export const useInputFrameStyles: () => InputFrameStyles = createStyles(
  ({ colors, radii, sizes, spacing }) => ({
    frame: {
      minHeight: sizes.input,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.grid,
      paddingHorizontal: spacing.gap,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    disabled: { backgroundColor: 'transparent' },
  }),
);
