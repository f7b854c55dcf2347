import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface StepProgressProps {
  steps: readonly string[];
  currentIndex: number;
  tone?: Tone;
}

export function StepProgress({
  steps,
  currentIndex,
  tone = 'accent',
}: StepProgressProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentIndex + 1} of ${steps.length}: ${steps[currentIndex]}`}
      style={styles.row}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View
            style={[styles.bar, index <= currentIndex && { backgroundColor: tones[tone].color }]}
          />
          <AppText
            variant={index === currentIndex ? 'badge' : 'caption'}
            tone={index === currentIndex ? 'primary' : 'secondary'}
            maxFontSizeMultiplier={1.15}
            style={styles.label}
          >
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: 6 },
  step: { flexGrow: 1, flexShrink: 1, minWidth: '22%', gap: spacing.sm },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  label: { letterSpacing: -0.1 },
}));
