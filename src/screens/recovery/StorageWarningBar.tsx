import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useStorageWarning } from '../../state/useStorageWarning';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

/** Sits below the navigator. Above it, the bar would offset every screen's keyboard avoidance. */
export function StorageWarningBar(): ReactElement | null {
  const { sizes, tones } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const warning = useStorageWarning();
  useAnnouncement(warning && `${warning.title}. ${warning.text}`);
  if (!warning) return null;

  // The negative margin takes over the empty inset that each screen leaves for the home bar.
  const safeArea = {
    marginTop: -insets.bottom,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.bar, safeArea]}>
      <View style={styles.row}>
        <TriangleAlert size={sizes.icon} color={tones.warning.color} />
        <View accessible role="alert" style={styles.message}>
          <AppText variant="bodyStrong">{warning.title}</AppText>
          <AppText variant="meta" tone="secondary">
            {warning.text}
          </AppText>
        </View>
        <IconButton
          icon={X}
          iconSize={sizes.icon}
          label="Dismiss warning"
          tone="neutral"
          onPress={warning.dismiss}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, tones }) => ({
  bar: { borderTopWidth: 1, borderTopColor: tones.warning.color, backgroundColor: colors.surface },
  row: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.grid,
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
}));
