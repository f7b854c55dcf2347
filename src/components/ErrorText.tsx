import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

/** A short, announced error that sits beside the control that caused it. */
export function ErrorText({ children }: { children: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(children);
  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <CircleAlert size={14} color={colors.danger} />
      </View>
      <AppText variant="meta" tone="danger" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
