import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStyles } from '../theme/createStyles';

/** Scrolls Pills horizontally to the screen's edges. The parent must have the standard gutter. */
export function PillRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    // A pill's touch target is taller than its outline, and would otherwise widen the gaps.
    marginVertical: (sizes.pill - sizes.touchTarget) / 2,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
