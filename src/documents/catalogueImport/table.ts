import Papa from 'papaparse';

import { countRecognisedFields } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 100_000;
/** One heading alone can be a word in a title or a product's name. */
const MIN_RECOGNISED_FIELD_COUNT = 2;
/** Excel's first line for naming the delimiter. Excel does not count it as a row. */
const DELIMITER_HINT_PATTERN = /^"?sep=.?"?[,;\t]*\n/i;

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting title and empty rows. */
  rowNo: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  header: TableRow;
  /** The rows below the header, up to `brokenQuoteRowNo`. */
  rows: TableRow[];
  /** From an unmatched quotation mark onwards, the boundaries of cells and rows are unknown. */
  brokenQuoteRowNo: number | null;
}

export function readTable(csvText: string): Table {
  const text = csvText
    .replace(/^\uFEFF/, '')
    .replace(/\r\n?/g, '\n')
    .replace(DELIMITER_HINT_PATTERN, '');
  const { delimiter, rowIndex: headerIndex } = findHeader(text.slice(0, HEADER_SEARCH_LENGTH));
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const brokenQuoteIndex = errors.find(({ type }) => type === 'Quotes')?.row;
  const rows = data.slice(0, brokenQuoteIndex).map((cells, index) => ({ rowNo: index + 1, cells }));
  const headings = rows[headerIndex]?.cells.map((cell) => cell.trim()) ?? [];
  return {
    delimiter,
    header: { rowNo: headerIndex + 1, cells: headings },
    rows: rows.slice(headerIndex + 1),
    brokenQuoteRowNo: brokenQuoteIndex === undefined ? null : brokenQuoteIndex + 1,
  };
}

/**
 * Returns the first row, under any delimiter, with the most recognised headings, or failing that
 * the most cells. Papa Parse's own delimiter guess is misled by title rows and decimal commas.
 */
function findHeader(text: string): { delimiter: string; rowIndex: number } {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, rowIndex) => {
      const fieldCount = countRecognisedFields(cells);
      return {
        delimiter,
        rowIndex,
        fieldCount: fieldCount < MIN_RECOGNISED_FIELD_COUNT ? 0 : fieldCount,
        // A heading has a letter, unlike the halves of a price split at its decimal comma.
        wordCellCount: cells.filter((cell) => /\p{L}/u.test(cell)).length,
      };
    }),
  );
  candidates.sort(
    (a, b) =>
      b.fieldCount - a.fieldCount || b.wordCellCount - a.wordCellCount || a.rowIndex - b.rowIndex,
  );
  return candidates[0] ?? { delimiter: ',', rowIndex: 0 };
}
