import { Platform } from 'react-native';

const COVERED_ROUTE_RULE = `div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * On a phone, a route that is covered by another keeps its layout. In a browser it gets
 * `display: none`, so a FlashList on it measures every row as zero and mounts them all.
 */
export function preserveCoveredLayout(): void {
  if (Platform.OS !== 'web') return;
  const styleElement = document.createElement('style');
  styleElement.textContent = COVERED_ROUTE_RULE;
  document.head.append(styleElement);
}
