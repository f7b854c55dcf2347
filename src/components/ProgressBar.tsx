import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';

interface ProgressBarProps {
  /** From 0 to 1. Values outside that range are clamped. */
  fraction: number;
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const fill = <View style={[styles.fill, { width: `${percent}%` }]} />;

  if (!label) return <View style={styles.track}>{fill}</View>;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {fill}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.buttonPrimary },
}));
