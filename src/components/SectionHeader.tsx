import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  trailingText?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, trailingText, style }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {trailingText ? (
        <AppText variant="meta" tone="secondary" style={styles.text}>
          {trailingText}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
  text: { flexShrink: 1 },
}));
