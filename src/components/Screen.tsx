import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. Holds the main action. */
  footer?: ReactNode;
  /** Without this, the border appears only when the body scrolls under the footer. */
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
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = isScrollable && contentHeight > viewportHeight + 1;
  const hasHeader = Boolean(title || leading || actions);
  const column = !isFullWidth && styles.column;
  const body = [column, isPadded && styles.padded, isPadded && !hasHeader && styles.headerless];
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
          <FormScrollView
            tabIndex={0}
            onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            style={styles.fill}
            contentContainerStyle={[styles.scrollContent, body]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, body]}>{children}</View>
        )}
        {footer ? (
          <View
            style={[
              styles.footerEdge,
              hasFooterBorder && styles.footerInset,
              (hasFooterBorder || isOverflowing) && styles.footerBorder,
            ]}
          >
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
  headerless: { paddingTop: spacing.gutter },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xs },
  footer: {
    gap: spacing.grid,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.gap,
  },
  footerEdge: { borderTopWidth: 1, borderTopColor: 'transparent' },
  footerInset: { paddingTop: spacing.xs },
  footerBorder: { borderTopColor: colors.border },
}));
