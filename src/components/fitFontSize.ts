import { sumBy } from '../domain/arithmetic';

/** An upper bound for the glyph's advance width in Inter ExtraBold, in ems. */
function getGlyphWidthEm(character: string): number {
  if (/[.,\s]/.test(character)) return 0.34;
  if (/[\d€£$¥−+a-z]/.test(character)) return 0.7;
  return 1;
}

/** Returns the largest font size up to `maxFontSize` at which `text` fits `width` on one line. */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  const textWidthEm = sumBy([...text], getGlyphWidthEm);
  return Math.min(maxFontSize, Math.floor(width / textWidthEm));
}
