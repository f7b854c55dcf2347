import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import type { ParsedCatalogue } from '../../documents/catalogueCsv';
import type { ColumnField } from '../../documents/catalogueImport/columns';

const ASSIGNABLE_FIELDS: { field: ColumnField; label: string; isRequired?: boolean }[] = [
  { field: 'name', label: 'Name', isRequired: true },
  { field: 'price', label: 'Price', isRequired: true },
  { field: 'sku', label: 'SKU' },
  { field: 'category', label: 'Category' },
  { field: 'taxRate', label: 'Tax rate' },
  { field: 'active', label: 'Active' },
  { field: 'variation', label: 'Variation' },
];
const MAX_SAMPLE_LENGTH = 60;

interface ImportColumnsProps {
  parsed: ParsedCatalogue;
  onAssign: (field: ColumnField, columnIndex: number | null) => void;
}

export function ImportColumns({ parsed, onAssign }: ImportColumnsProps): ReactElement {
  const [editedField, setEditedField] = useState<(typeof ASSIGNABLE_FIELDS)[number] | null>(null);
  const columnOptions = parsed.headings.map((_, index) => ({
    value: index,
    label: getColumnLabel(parsed, index),
    subtitle: parsed.sampleCells[index]?.slice(0, MAX_SAMPLE_LENGTH),
  }));

  return (
    <>
      <Card isDivided>
        {ASSIGNABLE_FIELDS.map((assignable) => {
          const { field, label, isRequired } = assignable;
          const source = describeSource(parsed, field);
          return (
            <ListRow
              key={field}
              title={label}
              subtitle={source ?? (isRequired ? 'Choose a column' : 'Not imported')}
              badge={isRequired && !source ? { label: 'Needed', tone: 'warning' } : undefined}
              hasChevron
              onPress={() => setEditedField(assignable)}
            />
          );
        })}
      </Card>
      {editedField && (
        <OptionSheet
          isVisible
          title={`Column for ${editedField.label}`}
          options={[{ value: null, label: 'No column' }, ...columnOptions]}
          selectedValue={parsed.columns[editedField.field][0] ?? null}
          onSelect={(columnIndex) => onAssign(editedField.field, columnIndex)}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}

function getColumnLabel({ headings }: ParsedCatalogue, index: number): string {
  return headings[index] || `Column ${index + 1}`;
}

/** Returns null when the file gives nothing for `field`. */
function describeSource(parsed: ParsedCatalogue, field: ColumnField): string | null {
  const { columns, hasTaxColumns } = parsed;
  let indexes = columns[field];
  if (field === 'active') indexes = [...indexes, ...columns.archived];
  if (field === 'taxRate' && indexes.length === 0 && hasTaxColumns) return 'From the tax columns';
  if (indexes.length === 0) return null;
  return `From ${indexes.map((index) => `“${getColumnLabel(parsed, index)}”`).join(', ')}`;
}
