import type { BadgeProps } from '../../components/Badge';
import type { Terminal } from '../../domain/terminal';

export const TERMINAL_BADGES: Record<Terminal['status'], BadgeProps> = {
  paired: { label: 'Online', tone: 'success' },
  offline: { label: 'Offline', tone: 'warning' },
  unpaired: { label: 'Unpaired', tone: 'neutral' },
};
