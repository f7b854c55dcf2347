import type { ImportedFields } from '../../domain/catalogueImport';
import { skuSchema } from '../../domain/catalogueForms';
import { nameSchema } from '../../domain/fields';
import { normaliseSearchText } from '../../domain/text';
import { cleanCell, parseCell, parseFlag, parseTaxRate, quoteCell, RowRejection } from './cells';
import {
  findHeadingCurrency,
  findTaxColumns,
  type ColumnField,
  type Columns,
  type TaxColumn,
} from './columns';
import {
  isOpenPriceText,
  isPriceWithComma,
  parsePrice,
  requireShopCurrency,
  type PriceFormat,
} from './price';
import type { Table } from './table';

/** What Square and Shopify call the only variation of a product. */
const DEFAULT_VARIATION_PATTERN = /^(regular|default title)$/i;
/** Shopify and Loyverse give these on the first row of a handle only. */
const INHERITED_FIELDS: ColumnField[] = ['name', 'category', 'active', 'taxable', 'soldByWeight'];
const IDENTIFYING_FIELDS: ColumnField[] = ['name', 'variation', 'price', 'sku'];

/** Turns a table's rows into product fields. Give it the rows in order: variants inherit cells. */
export class RowReader {
  private readonly headings: string[];
  private readonly taxColumns: TaxColumn[];
  private readonly priceFormat: PriceFormat;
  private readonly firstCellsByHandle = new Map<string, string[]>();

  constructor(
    private readonly table: Table,
    private readonly columns: Columns,
    currency: string,
  ) {
    this.headings = table.header.cells;
    this.taxColumns = findTaxColumns(this.headings);
    this.priceFormat = { currency, isSemicolonDelimited: table.delimiter === ';' };
  }

  /** Returns null for a row without a product, such as Shopify's rows for extra images. */
  prepareCells(rawCells: string[]): string[] | null {
    const cells = rawCells.map(cleanCell);
    const isBlank = IDENTIFYING_FIELDS.every((field) => this.listTexts(cells, field).length === 0);
    return isBlank ? null : this.inheritCells(cells);
  }

  readName(cells: string[]): string {
    const [name = ''] = this.listTexts(cells, 'name');
    const variation = this.listTexts(cells, 'variation').join(' / ');
    const hasVariation = variation !== '' && !DEFAULT_VARIATION_PATTERN.test(variation);
    return name !== '' && hasVariation ? `${name} (${variation})` : name;
  }

  /** Throws a `RowRejection` for a row that cannot be read with certainty. */
  readFields(cells: string[]): ImportedFields {
    this.requireAlignedCells(cells);
    const name = this.readName(cells);
    if (name === '') throw new RowRejection('No name. Enter one.');
    if (this.readFlag(cells, 'soldByWeight') || this.readText(cells, 'measurementUnit') !== '')
      throw new RowRejection('Sold by weight or measure. Add it as an open-price product instead.');

    const [categoryName] = this.listTexts(cells, 'category');
    return {
      name: parseCell(nameSchema, name, 'Name'),
      ...this.readPrice(cells),
      sku: parseCell(skuSchema, this.readText(cells, 'sku'), 'SKU') ?? undefined,
      categoryName: categoryName && parseCell(nameSchema, categoryName, 'Category'),
      taxRatePct: this.readTaxRate(cells),
      active: this.readFlag(cells, 'archived') ? false : this.readActive(cells),
    };
  }

  private inheritCells(cells: string[]): string[] {
    const handle = normaliseSearchText(this.listTexts(cells, 'handle').join());
    if (handle === '') return cells;
    const firstCells = this.firstCellsByHandle.get(handle);
    if (!firstCells) {
      this.firstCellsByHandle.set(handle, cells);
      return cells;
    }

    const indexes = INHERITED_FIELDS.flatMap((field) => this.columns[field]);
    const taxIndexes = this.taxColumns.map(({ index }) => index);
    if (taxIndexes.every((index) => !cells[index])) indexes.push(...taxIndexes);
    const inheritedCells = [...cells];
    for (const index of indexes) inheritedCells[index] ||= firstCells[index] ?? '';
    return inheritedCells;
  }

  /** An unquoted delimiter, usually a decimal comma, shifts every later cell. */
  private requireAlignedCells(cells: string[]): void {
    const splitPrice = this.findSplitPrice(cells);
    if (splitPrice !== undefined) {
      throw new RowRejection(
        `Price ${quoteCell(splitPrice)} is ambiguous: its comma also separates cells. Put quotation marks around it, or save the file from a spreadsheet.`,
      );
    }
    if (cells.slice(this.headings.length).some((cell) => cell !== '')) {
      throw new RowRejection(
        'More cells than headings. Put quotation marks around a value that contains the separator.',
      );
    }
  }

  /**
   * A whole price followed by a number can be correct. It counts as one split price if the row's
   * length differs from the header's, or if that number would become a category.
   */
  private findSplitPrice(cells: string[]): string | undefined {
    if (this.table.delimiter !== ',') return undefined;
    const isRagged = cells.length !== this.headings.length;
    return this.columns.price
      .filter((index) => isRagged || this.columns.category.includes(index + 1))
      .map((index) => cells.slice(index, index + 2).join())
      .find((text) => isPriceWithComma(text, this.priceFormat.currency));
  }

  private readPrice(cells: string[]): Pick<ImportedFields, 'priceMinor' | 'isOpenPrice'> {
    const text = this.readText(cells, 'price');
    if (isOpenPriceText(text) || this.readFlag(cells, 'openPrice'))
      return { priceMinor: 0, isOpenPrice: true };

    const { currency } = this.priceFormat;
    const rowCurrency = this.readText(cells, 'currency');
    requireShopCurrency(rowCurrency, currency, `Currency ${quoteCell(rowCurrency)}`);
    const heading = this.getHeading('price');
    requireShopCurrency(findHeadingCurrency(heading), currency, `Column ${quoteCell(heading)}`);
    return { priceMinor: parsePrice(text.normalize('NFKC'), this.priceFormat), isOpenPrice: false };
  }

  private readTaxRate(cells: string[]): number | undefined {
    const rateText = this.readText(cells, 'taxRate');
    if (rateText !== '') return parseTaxRate(rateText.normalize('NFKC'));
    if (this.readFlag(cells, 'taxable') === false) return 0;
    if (this.taxColumns.every(({ index }) => !cells[index])) return undefined;

    const taxes = this.taxColumns.filter(({ index }) => parseFlag(cells[index] ?? '', 'Tax'));
    if (taxes.length > 1) {
      const rates = taxes.map((tax) => tax.rateText).join(' and ');
      throw new RowRejection(`More than one tax applies (${rates}). A product can have one rate.`);
    }
    return taxes[0] ? parseTaxRate(taxes[0].rateText) : 0;
  }

  private readActive(cells: string[]): boolean | undefined {
    const isArchivedStated = this.readText(cells, 'archived') !== '';
    return this.readFlag(cells, 'active') ?? (isArchivedStated || undefined);
  }

  private readFlag(cells: string[], field: ColumnField): boolean | undefined {
    return parseFlag(this.readText(cells, field), this.getHeading(field));
  }

  /** Several columns can hold one field, such as a price for each store. They must agree. */
  private readText(cells: string[], field: ColumnField): string {
    const [text = '', ...otherTexts] = this.listTexts(cells, field);
    if (otherTexts.every((otherText) => otherText === text)) return text;
    const headings = this.columns[field].map((index) => quoteCell(this.headings[index] ?? ''));
    throw new RowRejection(`${headings.join(' and ')} differ. Choose one under Columns.`);
  }

  private listTexts(cells: string[], field: ColumnField): string[] {
    return this.columns[field].map((index) => cells[index] ?? '').filter((text) => text !== '');
  }

  private getHeading(field: ColumnField): string {
    const [index] = this.columns[field];
    return index === undefined ? '' : (this.headings[index] ?? '');
  }
}
