import { findShopCurrency } from '../../domain/shopCurrencies';
import { normaliseSearchText } from '../../domain/text';

/**
 * The headings of each field, after `normaliseHeading`. The first group with a match decides, so
 * that Shopify's "Type" wins over its "Product Category". A row's value comes from the matching
 * columns in the order of that group.
 */
const HEADING_GROUPS = {
  name: [
    [/^(item |product )?(name|title)$/],
    [/^(product|item|article|nom|nombre|nome|naam|produit|producto|artikel)$/],
  ],
  variation: [
    [/^(variation|variant)( name)?$/],
    [/^option ?1 value$/, /^option ?2 value$/, /^option ?3 value$/],
  ],
  price: [
    [/^(variant )?price$/],
    [/^(unit|selling|retail) price$/, /^(prix|precio|preis|prezzo|preco|prijs)$/],
    [/^default price$/],
  ],
  sku: [[/^(variant )?sku$/], [/^(item |product )?code$/, /^(ref|plu)$/], [/^barcode$/]],
  category: [
    [/^reporting category$/, /^categories$/, /^category( name)?$/],
    [/^(product )?type$/],
    [/^(product category|group|department|categoria|categorie|kategorie)$/],
  ],
  taxRate: [[/^(sales tax|tax|vat|gst|iva|tva|mwst|btw)( rate)?( pct| percent)?$/]],
  active: [[/^(is )?active$/, /^available( for sale)?$/], [/^(status|enabled)$/]],
  archived: [[/^archived$/]],
  taxable: [[/^(variant )?taxable$/, /^charge tax$/]],
  openPrice: [[/^open price$/]],
  currency: [[/^currency$/]],
  handle: [[/^(url )?handle$/]],
  soldByWeight: [[/^(sold by weight|vendido por peso|vendu au poids|venduto a peso)$/]],
  measurementUnit: [[/^unit and precision$/]],
} satisfies Record<string, RegExp[][]>;

export type ColumnField = keyof typeof HEADING_GROUPS;
/** The indexes of the columns that hold each field. */
export type Columns = Record<ColumnField, number[]>;
/** The manager's choice of one column for a field. Null ignores the field. */
export type ColumnAssignment = Partial<Record<ColumnField, number | null>>;

/** A yes-or-no column for one tax, as Square and Loyverse export it. */
export interface TaxColumn {
  index: number;
  rateText: string;
}

const COLUMN_FIELDS = Object.keys(HEADING_GROUPS) as ColumnField[];
/** "Tax - VAT (20%)", in any language. The rate is the last group in parentheses. */
const TAX_HEADING_PATTERN = /(?:^tax|[-–] ).*\((\d[\d.,]*\s*%)\)$/i;
/** What may be a currency after the heading, as in "Price (EUR)" and "Price €". */
const CURRENCY_SUFFIX_PATTERN = /[\s_(]+([a-z]{3}|[a-z]{0,2}\p{Sc})\)?$/iu;
const STORE_SUFFIX_PATTERN = /\s*\[.*\]$/;
const TAX_INCLUDED_SUFFIX_PATTERN = / (inc|incl|including) (vat|tax|gst)$/;

export function findColumns(headings: string[], assignment: ColumnAssignment = {}): Columns {
  const assignedIndexes = Object.values(assignment);
  // A column that the manager gave to one field must not also be detected as another.
  const keys = headings.map((heading, index) =>
    assignedIndexes.includes(index) ? '' : normaliseHeading(heading),
  );
  const entries = COLUMN_FIELDS.map((field) => {
    const assignedIndex = assignment[field];
    if (assignedIndex === undefined) return [field, detectIndexes(keys, HEADING_GROUPS[field])];
    return [field, assignedIndex === null ? [] : [assignedIndex]];
  });
  return Object.fromEntries(entries) as Columns;
}

export function countRecognisedFields(cells: string[]): number {
  return Object.values(findColumns(cells)).filter((indexes) => indexes.length > 0).length;
}

export function findTaxColumns(headings: string[]): TaxColumn[] {
  return headings.flatMap((heading, index) => {
    const rateText = TAX_HEADING_PATTERN.exec(heading.normalize('NFKC'))?.[1];
    return rateText === undefined ? [] : [{ index, rateText }];
  });
}

export function findHeadingCurrency(heading: string): string | undefined {
  const symbol = CURRENCY_SUFFIX_PATTERN.exec(heading)?.[1];
  if (symbol === undefined) return undefined;
  return /\p{Sc}/u.test(symbol) || findShopCurrency(symbol.toUpperCase()) ? symbol : undefined;
}

function normaliseHeading(heading: string): string {
  const text = normaliseSearchText(heading).replace(STORE_SUFFIX_PATTERN, '');
  return (findHeadingCurrency(text) ? text.replace(CURRENCY_SUFFIX_PATTERN, '') : text)
    .replace(/[\s_\-.:*%()]+/g, ' ')
    .trim()
    .replace(TAX_INCLUDED_SUFFIX_PATTERN, '');
}

function detectIndexes(keys: string[], groups: RegExp[][]): number[] {
  for (const patterns of groups) {
    const indexes = patterns.flatMap((pattern) =>
      keys.flatMap((key, index) => (pattern.test(key) ? [index] : [])),
    );
    if (indexes.length > 0) return indexes;
  }
  return [];
}
