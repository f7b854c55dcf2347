import { Dimensions, Platform } from 'react-native';

/**
 * A browser always reports a `fontScale` of 1. After this call, each resize reports the root
 * element's `data-font-scale` instead, which the large-text screenshots set.
 */
export function emulateFontScale(): void {
  if (Platform.OS !== 'web') return;
  // Listeners share one metrics object and run in order, so this must subscribe before the app does.
  Dimensions.addEventListener('change', ({ window: metrics }) => {
    metrics.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
