import { useUnscaledWidth } from './useUnscaledWidth';

const NARROW_WINDOW_MAX_WIDTH = 290;

/** True with large text on a small phone, where labels need the width of decorative icons. */
export function useIsNarrowWindow(): boolean {
  return useUnscaledWidth() < NARROW_WINDOW_MAX_WIDTH;
}
