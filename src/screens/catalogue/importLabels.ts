import type { ProductFields } from '../../domain/catalogueForms';
import {
  listChangedFields,
  type ImportPlan,
  type PlannedProduct,
} from '../../domain/catalogueImport';
import { formatPrice, formatTaxRate, NO_CATEGORY_LABEL } from './catalogueLabels';

export type ImportOutcome = keyof ImportPlan;

export const IMPORT_OUTCOMES: ImportOutcome[] = ['added', 'updated', 'unchanged', 'skipped'];

const MAX_LISTED_RATE_COUNT = 3;

export function describeUnlistedRates(ratesPct: readonly number[]): string {
  const listedRates = ratesPct.slice(0, MAX_LISTED_RATE_COUNT).map((ratePct) => `${ratePct}%`);
  const otherRates = ratesPct.length > MAX_LISTED_RATE_COUNT ? ' and more' : '';
  return `Not among your shop’s rates: ${listedRates.join(', ')}${otherRates}. Make sure that the file gives rates, not amounts of tax.`;
}

/** What a new product will be, or what changes in a stored one. */
export function describeProduct(
  { rowNo, fields, match }: PlannedProduct,
  currency: string,
): string {
  const changes = match ? describeChanges(match.fields, fields, currency) : [];
  if (changes.length > 0) return [`Row ${rowNo}`, ...changes].join('\n');
  const details = [
    fields.categoryName,
    fields.sku,
    formatTaxRate(fields.taxRatePct),
    !fields.active && 'Inactive',
  ];
  return [`Row ${rowNo}`, ...details].filter(Boolean).join(' · ');
}

function describeChanges(previous: ProductFields, next: ProductFields, currency: string): string[] {
  const changes = listChangedFields(previous, next).map(
    (field) => `${formatField(previous, field, currency)} → ${formatField(next, field, currency)}`,
  );
  // Two fields describe the price.
  return [...new Set(changes)];
}

function formatField(fields: ProductFields, field: keyof ProductFields, currency: string): string {
  switch (field) {
    case 'name':
      return fields.name;
    case 'priceMinor':
    case 'isOpenPrice':
      return formatPrice(fields, currency);
    case 'sku':
      return fields.sku ?? 'No SKU';
    case 'categoryName':
      return fields.categoryName ?? NO_CATEGORY_LABEL;
    case 'taxRatePct':
      return formatTaxRate(fields.taxRatePct);
    case 'active':
      return fields.active ? 'Active' : 'Inactive';
  }
}
