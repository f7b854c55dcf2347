import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  leading?: { kind: keyof typeof LEADING_BUTTONS; onPress: () => void };
  /** Trailing controls, usually HeaderAction. */
  actions?: ReactNode;
}

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
  collapse: { icon: ChevronDown, label: 'Close' },
  menu: { icon: Menu, label: 'Menu' },
};

export function ScreenHeader({ title, leading, actions }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {leading && (
        <IconButton
          {...LEADING_BUTTONS[leading.kind]}
          onPress={leading.onPress}
          style={styles.leading}
        />
      )}
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" aria-level={1} variant="header" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.grid,
    paddingHorizontal: spacing.gutter,
  },
  // Aligns the icon, not its larger touch target, with the gutter.
  leading: { marginHorizontal: -12 },
  title: { flex: 1 },
}));
