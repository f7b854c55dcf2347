import { formatRelativeDateTime } from '../../domain/dateLabels';
import { useBusiness, useToday } from '../../state/useShop';

export function useBackupSummary(): string {
  const { lastBackupAt } = useBusiness();
  const today = useToday();
  return lastBackupAt
    ? `Last backup: ${formatRelativeDateTime(lastBackupAt, today)}`
    : 'No backup yet';
}
