import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

export function LoadingState({ label = 'Loading…' }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText tone="secondary" align="center">
        {label}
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
    padding: spacing.xl,
  },
}));
