import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import type { IconComponent } from './IconComponent';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactElement {
  const { color, tint } = useTheme().tones[tone];
  const styles = useStyles();
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {Icon && <Icon size={12} strokeWidth={2.5} color={color} />}
      <AppText variant="badge" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
