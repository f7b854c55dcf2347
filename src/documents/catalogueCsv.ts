import type { ProductFields } from '../domain/catalogueForms';
import {
  getDefaultFields,
  mergeFields,
  type ImportedRow,
  type RowError,
} from '../domain/catalogueImport';
import { formatDecimalAmount } from '../domain/money';
import { normaliseSku } from '../domain/product';
import { escapeLeadingApostrophe, quoteCell, RowRejection } from './catalogueImport/cells';
import {
  findColumns,
  findTaxColumns,
  type ColumnAssignment,
  type Columns,
} from './catalogueImport/columns';
import { RowReader } from './catalogueImport/RowReader';
import { readTable, type Table } from './catalogueImport/table';
import { BYTE_ORDER_MARK, formatCsvRows } from './csv';

const EXPORT_HEADINGS = ['Name', 'Price', 'Currency', 'SKU', 'Category', 'Tax rate', 'Active'];
const ROWS_PER_STEP = 250;
const TOTAL_LABEL_PATTERN = /^(grand |sub-?)?totals?:?$/i;

export interface CatalogueCsvOptions {
  currency: string;
  defaultTaxRatePct: number;
  columnAssignment?: ColumnAssignment;
}

export interface ParsedCatalogue {
  /** `rows` with defaults for the fields that the file does not state. */
  products: ProductFields[];
  rows: ImportedRow[];
  rowErrors: RowError[];
  headings: string[];
  /** The first row below the headings, to help in choosing columns. */
  sampleCells: string[];
  columns: Columns;
  /** True when the file has a yes-or-no column for each tax. */
  hasTaxColumns: boolean;
}

export function formatCatalogueCsv(products: readonly ProductFields[], currency: string): string {
  const rows = products.map((product) =>
    [
      product.name,
      product.isOpenPrice ? 'variable' : formatDecimalAmount(product.priceMinor, currency),
      currency,
      product.sku ?? '',
      product.categoryName ?? '',
      `${product.taxRatePct}%`,
      product.active ? 'Yes' : 'No',
    ].map(escapeLeadingApostrophe),
  );
  return BYTE_ORDER_MARK + formatCsvRows([EXPORT_HEADINGS, ...rows]);
}

/**
 * Reads an export from Tillway, Square, Loyverse or Shopify, or a hand-made spreadsheet. Whatever
 * cannot be read with certainty goes in `rowErrors`; no content makes it throw.
 */
export function parseCatalogueCsv(csvText: string, options: CatalogueCsvOptions): ParsedCatalogue {
  const steps = parseCatalogueCsvInSteps(csvText, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Yields its progress from 0 to 1, so that a caller can keep the screen responsive. */
export function* parseCatalogueCsvInSteps(
  csvText: string,
  { currency, defaultTaxRatePct, columnAssignment }: CatalogueCsvOptions,
): Generator<number, ParsedCatalogue> {
  const table = readTable(csvText);
  const headings = table.header.cells;
  const columns = findColumns(headings, columnAssignment);
  const headerError = findHeaderError(table, columns);
  const { rows, rowErrors } = headerError
    ? { rows: [], rowErrors: [headerError] }
    : yield* readRows(table, new RowReader(table, columns, currency));

  if (table.brokenQuoteRowNo !== null) {
    rowErrors.push({
      rowNo: table.brokenQuoteRowNo,
      name: '',
      reason: 'A quotation mark isn’t closed, so this row and all rows after it can’t be read.',
    });
  }
  const defaultFields = getDefaultFields(defaultTaxRatePct);
  return {
    products: rows.map(({ fields }) => mergeFields(fields, defaultFields)),
    rows,
    rowErrors,
    headings,
    sampleCells: table.rows.find(({ cells }) => cells.some(Boolean))?.cells ?? [],
    columns,
    hasTaxColumns: findTaxColumns(headings).length > 0,
  };
}

function findHeaderError({ header }: Table, columns: Columns): RowError | null {
  const missingFields = (['name', 'price'] as const).filter((field) => columns[field].length === 0);
  // Choosing a column by a number means that the first product is being used as the header.
  const isDataRow = columns.price.some((index) =>
    /^\P{L}*\d\P{L}*$/u.test(header.cells[index] ?? ''),
  );
  if (missingFields.length === 0 && !isDataRow) return null;
  const reason = isDataRow
    ? 'The file has no headings. Add a first row that names the columns, such as Name and Price.'
    : `No ${missingFields.join(' or ')} column was recognised. Choose the columns, or head them Name and Price.`;
  return { rowNo: header.rowNo, name: '', reason };
}

function* readRows(
  table: Table,
  reader: RowReader,
): Generator<number, Pick<ParsedCatalogue, 'rows' | 'rowErrors'>> {
  const rows: ImportedRow[] = [];
  const rowErrors: RowError[] = [];
  const rowNosBySku = new Map<string, number>();

  for (const [index, { rowNo, cells: rawCells }] of table.rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield index / table.rows.length;
    const cells = reader.prepareCells(rawCells);
    if (!cells) continue;
    try {
      const row = { rowNo, fields: reader.readFields(cells) };
      rejectTotalRow(row);
      registerSku(row, rowNosBySku);
      rows.push(row);
    } catch (thrown) {
      if (!(thrown instanceof RowRejection)) throw thrown;
      rowErrors.push({ rowNo, name: reader.readName(cells), reason: thrown.message });
    }
  }
  return { rows, rowErrors };
}

function rejectTotalRow({ fields }: ImportedRow): void {
  const hasProductDetails = fields.sku !== undefined || fields.active !== undefined;
  if (TOTAL_LABEL_PATTERN.test(fields.name) && !hasProductDetails)
    throw new RowRejection('This looks like a total, not a product.');
}

function registerSku(
  { rowNo, fields: { sku } }: ImportedRow,
  rowNosBySku: Map<string, number>,
): void {
  if (sku === undefined) return;
  const firstRowNo = rowNosBySku.get(normaliseSku(sku));
  if (firstRowNo !== undefined)
    throw new RowRejection(
      `SKU ${quoteCell(sku)} is already on row ${firstRowNo}. Give each product its own.`,
    );
  rowNosBySku.set(normaliseSku(sku), rowNo);
}
