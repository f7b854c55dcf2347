import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Logo } from '../../components/Logo';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';

const TITLE = 'Updating your sales history';

/** Covers `children` while derived data is rebuilt. They stay mounted, so the user keeps their route. */
export function RebuildOverlay({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const progress = useShop(({ rebuildProgress }) => rebuildProgress);
  const isRebuilding = progress !== null;
  useAnnouncement(isRebuilding ? TITLE : null);

  return (
    <View style={styles.fill}>
      <View aria-hidden={isRebuilding} style={styles.fill}>
        {children}
      </View>
      {isRebuilding && (
        <View style={styles.overlay}>
          <Screen>
            <View style={styles.message}>
              <Logo size={64} />
              <AppText role="heading" variant="header" align="center">
                {TITLE}
              </AppText>
              <ProgressBar fraction={progress} label={TITLE} />
              <AppText tone="secondary" align="center">
                Keep Tillway open. Your sales are safe, and you can carry on as soon as this is
                done.
              </AppText>
            </View>
          </Screen>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  fill: { flex: 1, backgroundColor: colors.background },
  overlay: { position: 'absolute', inset: 0 },
  message: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
  },
}));
