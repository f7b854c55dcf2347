import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { AppText, type TextTone } from './AppText';
import { Badge, type BadgeProps } from './Badge';

interface SummaryRowProps {
  label: string;
  value: string;
  emphasis?: keyof typeof TEXT_STYLES;
  /** Colours the value. */
  tone?: TextTone;
  badge?: BadgeProps;
}

const TEXT_STYLES = {
  small: { label: 'meta', labelTone: 'secondary', value: 'meta', valueTone: 'secondary' },
  normal: { label: 'body', labelTone: 'secondary', value: 'body', valueTone: 'primary' },
  strong: { label: 'body', labelTone: 'secondary', value: 'title', valueTone: 'primary' },
  total: { label: 'total', labelTone: 'primary', value: 'total', valueTone: 'primary' },
  figure: { label: 'title', labelTone: 'primary', value: 'figure', valueTone: 'primary' },
} as const;

export function SummaryRow({
  label,
  value,
  emphasis = 'normal',
  tone,
  badge,
}: SummaryRowProps): ReactElement {
  const styles = useStyles();
  const textStyle = TEXT_STYLES[emphasis];
  return (
    <View accessible style={styles.row}>
      <AppText variant={textStyle.label} tone={textStyle.labelTone} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.values}>
        {badge && <Badge {...badge} />}
        <AppText
          variant={textStyle.value}
          tone={tone ?? textStyle.valueTone}
          align="right"
          isTabular
          style={styles.value}
        >
          {value}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  label: { flex: 1 },
  values: {
    maxWidth: '70%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.grid,
  },
  value: { flexShrink: 1 },
}));
