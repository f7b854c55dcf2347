import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SHORT_WINDOW_MAX_HEIGHT = 700;
const VERY_SHORT_WINDOW_MAX_HEIGHT = 600;
/** About this much of a full screen is text, and grows with the user's text size. */
const TEXT_HEIGHT = 300;

/** The window's height less the system bars and the height that large text adds. */
function useUsableHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const addedTextHeight = TEXT_HEIGHT * Math.max(0, fontScale - 1);
  return height - insets.top - insets.bottom - addedTextHeight;
}

/** True where keypads and illustrations must shrink to keep the main action visible. */
export function useIsShortWindow(): boolean {
  return useUsableHeight() <= SHORT_WINDOW_MAX_HEIGHT;
}

/** True where the content above a keypad must also shrink to keep every key visible. */
export function useIsVeryShortWindow(): boolean {
  return useUsableHeight() <= VERY_SHORT_WINDOW_MAX_HEIGHT;
}
