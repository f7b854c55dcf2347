import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SHORT_WINDOW_MAX_HEIGHT = 700;
/** About this much of a full screen is text, and grows with the user's text size. */
const TEXT_HEIGHT = 300;

/** True where keypads and illustrations must shrink to keep the main action visible. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const addedTextHeight = TEXT_HEIGHT * Math.max(0, fontScale - 1);
  return height - insets.top - insets.bottom - addedTextHeight <= SHORT_WINDOW_MAX_HEIGHT;
}
