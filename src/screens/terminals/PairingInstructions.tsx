import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createStyles } from '../../theme/createStyles';

const INSTRUCTIONS = [
  'Turn the terminal on and connect it',
  'Choose Sign in, then device code',
  'Enter the code above',
];

export function PairingInstructions(): ReactElement {
  const styles = useStyles();
  return (
    <Card isDivided>
      {INSTRUCTIONS.map((instruction, index) => (
        <View key={instruction} style={styles.row}>
          <View style={styles.number}>
            <AppText variant="action" tone="accent" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{instruction}</AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing, tones }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.sm,
  },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.accent.tint,
  },
  text: { flex: 1 },
}));
