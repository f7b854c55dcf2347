import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '../../components/Pill';
import { createStyles } from '../../theme/createStyles';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';

export interface AmountShortcut {
  label: string;
  amountMinor: number;
}

interface AmountShortcutsProps {
  shortcuts: AmountShortcut[];
  valueMinor: number;
  onSelect: (amountMinor: number) => void;
}

export function AmountShortcuts({
  shortcuts,
  valueMinor,
  onSelect,
}: AmountShortcutsProps): ReactElement {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const selectedShortcut = shortcuts.find(({ amountMinor }) => amountMinor === valueMinor);
  return (
    <View
      role="radiogroup"
      aria-label="Quick amounts"
      style={[styles.row, isNarrowWindow && styles.narrowRow]}
    >
      {shortcuts.map((shortcut) => (
        <Pill
          key={shortcut.label}
          isLarge
          label={shortcut.label}
          isSelected={shortcut === selectedShortcut}
          onPress={() => onSelect(shortcut.amountMinor)}
          style={styles.pill}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  narrowRow: { gap: spacing.xs },
  pill: { flexGrow: 1, minWidth: '18%' },
}));
