import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconComponent } from '../../components/IconComponent';
import { StatusHalo } from '../../components/StatusHalo';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/theme';

interface StatusMessageProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  text: string;
}

/** The result of linking or pairing. */
export function StatusMessage({ icon, tone, title, text }: StatusMessageProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <StatusHalo icon={icon} tone={tone} size={120} motion={tone === 'success' ? 'pop' : 'none'} />
      <AppText role="heading" variant="figure" align="center">
        {title}
      </AppText>
      <AppText tone="secondary" align="center" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.sm,
  },
  text: { maxWidth: 340 },
}));
