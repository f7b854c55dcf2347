import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { useIsNarrowWindow } from '../theme/useIsNarrowWindow';
import { AppText, type TextTone } from './AppText';
import { Badge, type BadgeProps } from './Badge';
import type { IconComponent } from './IconComponent';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleTone?: TextTone;
  /** A string, or strings with nested AppText. */
  subtitle?: ReactNode;
  icon?: IconComponent;
  iconTone?: Tone;
  leading?: ReactNode;
  value?: string;
  valueTone?: TextTone;
  badge?: BadgeProps;
  /** May be a control: it is rendered outside the row's own button. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  icon,
  iconTone,
  leading,
  value,
  valueTone,
  badge,
  trailing,
  hasChevron = false,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isIconHidden = useIsNarrowWindow() && Boolean(value || badge);
  const content = (
    <>
      {icon && !isIconHidden ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={titleTone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="meta" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value || badge ? (
        <View style={styles.values}>
          {value ? (
            <AppText variant="bodyStrong" tone={valueTone} align="right" isTabular>
              {value}
            </AppText>
          ) : null}
          {badge && <Badge {...badge} />}
        </View>
      ) : null}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1, gap: 1 },
  values: { maxWidth: '50%', alignItems: 'flex-end' },
}));
