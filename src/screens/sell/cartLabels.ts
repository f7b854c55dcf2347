import type { Sale } from '../../domain/sale';

const PREVIEW_LINE_COUNT = 3;

/** Example: "Flat white, Scone, Latte and 2 more". */
export function formatLineNames({ lines }: Sale): string {
  const names = lines.slice(0, PREVIEW_LINE_COUNT).map(({ name }) => name);
  const omittedCount = lines.length - names.length;
  return names.join(', ') + (omittedCount > 0 ? ` and ${omittedCount} more` : '');
}
