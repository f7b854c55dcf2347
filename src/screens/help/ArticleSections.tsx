import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createStyles } from '../../theme/createStyles';

export interface ArticleSection {
  title: string;
  /** Shown as a numbered list, before `paragraphs`. */
  steps?: readonly string[];
  paragraphs?: readonly string[];
}

export function ArticleSections({
  sections,
}: {
  sections: readonly ArticleSection[];
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      {sections.map(({ title, steps, paragraphs }) => (
        <Card key={title} title={title}>
          {steps?.map((step, index) => (
            <View key={step} accessible style={styles.step}>
              <View style={styles.stepNumber}>
                <AppText variant="label" tone="accent">
                  {index + 1}
                </AppText>
              </View>
              <AppText style={styles.stepText}>{step}</AppText>
            </View>
          ))}
          {paragraphs?.map((paragraph) => (
            <AppText key={paragraph} tone="secondary">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </>
  );
}

const useStyles = createStyles(({ radii, spacing, tones }) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.grid },
  stepNumber: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.accent.tint,
  },
  stepText: { flex: 1, paddingTop: 2 },
}));
