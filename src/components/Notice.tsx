import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { applyOpacity } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import type { IconComponent } from './IconComponent';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone?: Tone;
  icon?: IconComponent;
  title?: string;
  text?: string;
  action?: { label: string; onPress: () => void };
}

const DEFAULT_ICONS: Record<Tone, IconComponent> = {
  accent: Info,
  success: CircleCheck,
  danger: CircleAlert,
  warning: TriangleAlert,
  neutral: Info,
};

export function Notice({ tone = 'accent', icon, title, text, action }: NoticeProps): ReactElement {
  const { sizes, tones } = useTheme();
  const styles = useStyles();
  const { color } = tones[tone];
  const Icon = icon ?? DEFAULT_ICONS[tone];
  useAnnouncement([title, text].filter(Boolean).join('. '));

  return (
    <View style={[styles.notice, { borderColor: applyOpacity(color, 0.4) }]}>
      <View style={[styles.tint, { backgroundColor: applyOpacity(color, 0.08) }]} />
      <Icon size={sizes.icon} color={color} />
      <View style={styles.body}>
        <View accessible role={tone === 'danger' ? 'alert' : 'status'} style={styles.message}>
          {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
          {text ? <AppText style={styles.text}>{text}</AppText> : null}
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="action" tone={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.grid,
    padding: spacing.gap,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tint: { position: 'absolute', inset: 0 },
  body: { flex: 1 },
  message: { gap: 2 },
  text: { fontSize: 14, lineHeight: 20 },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.gap,
  },
}));
