import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { listPairedTerminals } from '../../domain/terminal';
import { useShop } from '../../state/useShop';
import { TERMINAL_BADGES } from './terminalBadge';

interface TerminalSheetProps {
  isVisible: boolean;
  onClose: () => void;
  selectedTerminalId: string | null | undefined;
  /** Called after `onClose`. */
  onSelect: (terminalId: string) => void;
  /** Why the user is asked to choose. */
  message?: string | null;
}

export function TerminalSheet({
  selectedTerminalId,
  message,
  ...sheetProps
}: TerminalSheetProps): ReactElement {
  const terminals = listPairedTerminals(useShop((state) => state.terminals));
  const notice =
    terminals.length === 0 ? 'No terminal is paired. A manager can pair one in Settings.' : message;

  return (
    <OptionSheet
      {...sheetProps}
      title="Choose a terminal"
      selectedValue={selectedTerminalId ?? undefined}
      options={terminals.map(({ id, name, status }) => ({
        value: id,
        label: name,
        icon: SmartphoneNfc,
        badge: TERMINAL_BADGES[status],
      }))}
      footer={notice ? <Notice tone="warning" text={notice} /> : undefined}
    />
  );
}
