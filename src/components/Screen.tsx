import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. Holds the main action. */
  footer?: ReactNode;
  hasFooterBorder?: boolean;
  /** Pass false when the body holds its own virtualised list. */
  isScrollable?: boolean;
  /** Pass false to remove the body's gutter and gap. */
  isPadded?: boolean;
  isFullWidth?: boolean;
}

export function Screen({
  title,
  leading,
  actions,
  children,
  footer,
  hasFooterBorder = false,
  isScrollable = true,
  isPadded = true,
  isFullWidth = false,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasHeader = Boolean(title || leading || actions);
  const column = !isFullWidth && styles.column;
  const body = [column, isPadded && styles.padded];
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms use padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View role="main" style={[styles.fill, safeArea]}>
        {hasHeader && (
          <View style={column}>
            <ScreenHeader title={title} leading={leading} actions={actions} />
          </View>
        )}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, body]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, body]}>{children}</View>
        )}
        {footer ? (
          <View style={hasFooterBorder && styles.footerBorder}>
            <View style={[styles.footer, column]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  padded: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, gap: spacing.gap },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.sm },
  footer: {
    gap: spacing.grid,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gap,
  },
  footerBorder: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: spacing.sm },
}));
