import { useWindowDimensions } from 'react-native';

/** The window's width divided by the user's text scale, for breakpoints that depend on text. */
export function useUnscaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
