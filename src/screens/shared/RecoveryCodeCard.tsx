import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { splitIntoChunks } from '../../domain/collections';
import { createStyles } from '../../theme/createStyles';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';

const GROUP_LENGTH = 4;

export function RecoveryCodeCard({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  // The code must stay on one line.
  const codeVariant = useIsNarrowWindow() ? 'figure' : 'headline';
  const groups = splitIntoChunks([...code], GROUP_LENGTH).map((digits) => digits.join(''));
  return (
    <Card style={styles.card}>
      <View style={styles.codeBox}>
        <AppText variant="label" tone="secondary" align="center">
          Recovery code
        </AppText>
        <AppText
          variant={codeVariant}
          align="center"
          isTabular
          selectable
          maxFontSizeMultiplier={1.3}
        >
          {groups.join(' ')}
        </AppText>
      </View>
      <AppText tone="secondary">
        Write it down and keep it somewhere safe, away from the till. It resets a forgotten manager
        PIN, works once and won’t be shown again.
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.gap },
  codeBox: {
    gap: spacing.xs,
    paddingVertical: spacing.gutter,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
