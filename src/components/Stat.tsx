import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountText } from './AmountText';
import { AppText, type TextTone } from './AppText';

interface StatProps {
  label: string;
  value: string;
  tone?: TextTone;
  /** Shows the value as a large figure that shrinks to fit. Omit inside a StatRow. */
  variant?: 'figure' | 'headline' | 'display';
}

export function Stat({ label, value, tone, variant }: StatProps): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <AppText variant="meta" tone="secondary">
        {label}
      </AppText>
      {variant ? (
        <AmountText variant={variant} tone={tone}>
          {value}
        </AmountText>
      ) : (
        <AppText variant="bodyStrong" tone={tone} isTabular>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexShrink: 1, gap: 1 } });
