import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface RankedBarProps {
  label: string;
  /** The row's share, from 0 to 1. */
  fraction: number;
  value: string;
  /** Replaces the percentage, for example "42 sold". */
  detail?: string;
}

export function RankedBar({ label, fraction, value, detail }: RankedBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.container}>
      <View style={styles.row}>
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="meta" tone="secondary" isTabular>
          {detail ?? `${Math.round(fraction * 100)}%`}
        </AppText>
        <AppText variant="bodyStrong" isTabular>
          {value}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: 5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  label: { flex: 1 },
}));
