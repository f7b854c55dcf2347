import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_MAX_HEIGHT = 700;

/** True on small phones, where keypads and illustrations shrink to keep the main action visible. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= SHORT_WINDOW_MAX_HEIGHT;
}
