import Papa from 'papaparse';

/** Makes spreadsheets read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would run as a formula. A plain negative number is not one. */
export const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** RFC 4180 rows, each ending in CRLF. A cell that resembles a formula gains a leading apostrophe. */
export function formatCsvRows(rows: string[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
