import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';

/** Lays out Stats side by side and wraps them when their values are long. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gap, rowGap: spacing.sm },
}));
