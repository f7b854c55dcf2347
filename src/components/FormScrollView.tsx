import { useCallback, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, type LayoutChangeEvent, type ScrollViewProps, type View } from 'react-native';
import { spacing } from '../theme/tokens';
import { FocusedFieldContext } from './FocusedFieldContext';

/**
 * Keeps the focused field, with its hint or error, in view when the keyboard shortens the list.
 * iOS would leave the field under the footer, and Android would show only its text.
 */
export function FormScrollView({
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
        innerViewRef={contentRef as RefObject<View>}
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={handleLayout}
      />
    </FocusedFieldContext>
  );
}
