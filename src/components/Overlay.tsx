import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';

interface OverlayProps {
  isVisible: boolean;
  /** The dialog's accessible name. */
  label: string;
  placement: 'bottom' | 'center';
  /** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  hasFixedHeight?: boolean;
  children: ReactNode;
}

/** The modal window, backdrop and panel under Sheet and ConfirmDialog. */
export function Overlay({
  isVisible,
  label,
  placement,
  onClose,
  hasFixedHeight = false,
  children,
}: OverlayProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBottom = placement === 'bottom';

  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View
          style={[
            styles.fill,
            isBottom ? styles.bottom : styles.center,
            { paddingTop: insets.top + spacing.gutter },
            !isBottom && { paddingBottom: insets.bottom + spacing.gutter },
          ]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isBottom
                ? [styles.bottomPanel, { paddingBottom: insets.bottom }]
                : styles.centerPanel,
              hasFixedHeight && styles.fixedHeight,
            ]}
          >
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  fill: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.gutter },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bottomPanel: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  centerPanel: { maxWidth: sizes.dialogMaxWidth },
  fixedHeight: { height: 680 },
}));
