import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { sizes } from '../theme/tokens';
import { FocusedFieldContext } from './FocusedFieldContext';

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

const ENTRY_DURATION_MS = 180;
const ENTRY_DISTANCE = 24;

function isSoftKeyboardOpen(): boolean {
  return Keyboard.isVisible() && (Keyboard.metrics()?.height ?? 0) >= sizes.softKeyboardMinHeight;
}

/** The modal window, backdrop and panel under Sheet and ConfirmDialog. */
export function Overlay({ isVisible, label, ...contentProps }: OverlayProps): ReactElement {
  // A keyboard that is already open would cover the panel: KeyboardAvoidingView sees only changes.
  useEffect(() => {
    if (isVisible && isSoftKeyboardOpen()) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS refuses to present or dismiss a modal during another's animation, and React Native
      // does not retry. The content animates instead.
      animationType="none"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={contentProps.onClose}
    >
      {/* The modal fills the display, so its insets can differ from those of the app's view. */}
      <SafeAreaProvider>
        {/* A field in the panel must not scroll the screen beneath it. */}
        <FocusedFieldContext value={null}>
          <OverlayContent {...contentProps} />
        </FocusedFieldContext>
      </SafeAreaProvider>
    </Modal>
  );
}

function OverlayContent({
  placement,
  onClose,
  hasFixedHeight = false,
  children,
}: Omit<OverlayProps, 'isVisible' | 'label'>): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBottom = placement === 'bottom';
  const bottomInsets = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  const entryProgress = useSharedValue(0);
  useEffect(
    () => entryProgress.set(withTiming(1, { duration: ENTRY_DURATION_MS })),
    [entryProgress],
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_DISTANCE }],
  }));

  return (
    <>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop}>
        <Animated.View style={[styles.scrim, fadeStyle]} />
      </Pressable>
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
          <Animated.View
            // The escape gesture bubbles through the native views, so this one must not be flattened.
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isBottom ? [styles.bottomPanel, bottomInsets] : styles.centerPanel,
              hasFixedHeight && styles.fixedHeight,
              slideStyle,
            ]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  scrim: { flex: 1, backgroundColor: colors.backdrop },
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
