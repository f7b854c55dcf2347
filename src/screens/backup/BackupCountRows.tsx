import type { ReactElement } from 'react';

import { SummaryRow } from '../../components/SummaryRow';
import type { BackupCounts } from '../../documents/backup/backupFormat';
import { formatInteger } from '../../domain/text';

const COUNT_LABELS = [
  ['sale', 'Sales'],
  ['shift', 'Shifts'],
  ['product', 'Products'],
  ['staff', 'Staff'],
] as const;

export function BackupCountRows({ counts }: { counts: BackupCounts }): ReactElement[] {
  return COUNT_LABELS.map(([type, label]) => (
    <SummaryRow key={type} label={label} value={formatInteger(counts[type])} emphasis="strong" />
  ));
}
