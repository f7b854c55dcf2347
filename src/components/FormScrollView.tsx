import { useCallback, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../theme/tokens';
import { FocusedFieldContext } from './FocusedFieldContext';

/**
 * Keeps the focused field, with its hint or error, in view when the keyboard shortens the viewport.
 * iOS would leave the field under the footer, and Android would show only its text.
 */
export function FormScrollView({
  children,
  contentContainerStyle,
  onLayout,
  ...scrollProps
}: Omit<ScrollViewProps, 'onScroll'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const setFocusedField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
  }, []);

  function revealFocusedField(viewportHeight: number): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      // A field that is taller than the viewport shows its top.
      const y = Math.min(top, top + height + spacing.sm - viewportHeight);
      if (y > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  function handleLayout(event: LayoutChangeEvent): void {
    revealFocusedField(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <FocusedFieldContext value={setFocusedField}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
        ref={scrollViewRef}
        contentContainerStyle={styles.container}
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={handleLayout}
      >
        <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
          {children}
        </View>
      </ScrollView>
    </FocusedFieldContext>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
