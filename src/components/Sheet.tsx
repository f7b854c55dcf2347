import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { useIsTablet } from '../theme/useIsTablet';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScreenHeader } from './ScreenHeader';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false when the body holds its own virtualised list. The sheet then has a fixed height. */
  isScrollable?: boolean;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      placement={isTablet ? 'center' : 'bottom'}
      hasFixedHeight={!isScrollable}
      onClose={onClose}
    >
      <View style={styles.header}>
        <ScreenHeader
          title={title}
          actions={
            <IconButton
              icon={X}
              label="Close"
              tone="neutral"
              onPress={onClose}
              style={styles.closeButton}
            />
          }
        />
      </View>
      {isScrollable ? (
        <FormScrollView
          contentContainerStyle={[styles.body, Boolean(footer) && styles.bodyAboveFooter]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.body, styles.fill]}>{children}</View>
      )}
      {footer ? <View style={[styles.body, styles.footer]}>{footer}</View> : null}
    </Overlay>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingTop: spacing.xs },
  closeButton: { marginRight: -12 },
  body: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  // Half of the gap belongs to the footer, so that it remains when the body scrolls.
  bodyAboveFooter: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
  fill: { flex: 1 },
}));
