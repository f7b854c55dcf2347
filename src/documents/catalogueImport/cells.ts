import type { z } from 'zod';

import { percentTextSchema } from '../../domain/fields';
import { normaliseSearchText } from '../../domain/text';
import { FORMULA_PATTERN } from '../csv';

const MAX_QUOTED_LENGTH = 30;
/** Papa Parse keeps the quotation marks of a cell when a space follows the delimiter. */
const QUOTED_AFTER_SPACE_PATTERN = /^ +"([^"]*)" *$/;

const YES_WORDS = new Set([
  ...['y', 'yes', 'true', '1', 'x', 'on', 'active', 'enabled', 'unlisted'],
  ...['si', 'oui', 'ja', 'sim', 'verdadero', 'vrai', 'wahr'],
]);
const NO_WORDS = new Set([
  ...['n', 'no', 'false', '0', 'off', 'inactive', 'disabled', 'draft', 'archived'],
  ...['non', 'nein', 'nee', 'nao', 'falso', 'faux', 'falsch'],
]);

/** Its `message` tells the user why a row is skipped. */
export class RowRejection extends Error {}

export function quoteCell(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/**
 * `formatCsvRows` puts an apostrophe before a formula, and Shopify before a numeric SKU. Text that
 * already has either form gains one too, so that `cleanCell` can always remove exactly one.
 */
export function escapeLeadingApostrophe(text: string): string {
  return isEscapedText(text) ? `'${text}` : text;
}

/** Returns one trimmed line, without the wrappers that stop a spreadsheet interpreting it. */
export function cleanCell(cell: string): string {
  const text = cell
    .replace(QUOTED_AFTER_SPACE_PATTERN, '$1')
    .trim()
    .replace(/\s*\n\s*/g, ' ')
    .replace(/^="([^"]*)"$/, '$1');
  return isEscapedText(text) ? text.slice(1) : text;
}

function isEscapedText(text: string): boolean {
  const unescapedText = text.replace(/^'+/, '');
  return (
    text !== unescapedText && (FORMULA_PATTERN.test(unescapedText) || /^\d+$/.test(unescapedText))
  );
}

export function parseCell<Output>(schema: z.ZodType<Output>, text: string, label: string): Output {
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  throw new RowRejection(`${label} ${quoteCell(text)}: ${result.error.issues[0]?.message}`);
}

/** Returns undefined for a blank cell. */
export function parseFlag(text: string, label: string): boolean | undefined {
  if (text === '') return undefined;
  const word = normaliseSearchText(text);
  if (YES_WORDS.has(word)) return true;
  if (NO_WORDS.has(word)) return false;
  throw new RowRejection(`${label} ${quoteCell(text)}: Write Yes or No.`);
}

export function parseTaxRate(text: string): number {
  if (/^(exempt|none|no tax|zero)$/i.test(text)) return 0;
  const ratePct = parseCell(percentTextSchema, text.replace(/^%|%$/, ''), 'Tax rate');
  // A spreadsheet stores 21% as 0.21, but rates below 1% exist too.
  if (ratePct > 0 && ratePct < 1 && !text.includes('%')) {
    const scaledPct = Number((ratePct * 100).toFixed(1));
    throw new RowRejection(
      `Tax rate ${quoteCell(text)} could mean ${scaledPct}% or ${ratePct}%. Write it with a % sign.`,
    );
  }
  return ratePct;
}
