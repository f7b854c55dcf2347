import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/theme';
import type { TextVariant } from '../theme/typography';

export type TextTone = Tone | 'primary' | 'secondary' | 'onButton';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for amounts and countdowns. */
  isTabular?: boolean;
}

export const MAX_FONT_SCALE = 2;

export function AppText({
  variant = 'body',
  tone = 'primary',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles[variant],
        styles[tone],
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors, tones, typography }) => ({
  ...typography,
  primary: { color: colors.textPrimary },
  secondary: { color: colors.textSecondary },
  onButton: { color: colors.onButton },
  accent: { color: tones.accent.color },
  success: { color: tones.success.color },
  danger: { color: tones.danger.color },
  warning: { color: tones.warning.color },
  neutral: { color: tones.neutral.color },
  tabular: { fontVariant: ['tabular-nums'] },
}));
