import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from '../../components/Pill';
import type { Terminal } from '../../domain/terminal';
import { useShop } from '../../state/useShop';
import type { Tone } from '../../theme/theme';
import { TERMINAL_BADGES } from '../shared/terminalBadge';

interface TerminalPillProps {
  terminal: Terminal | undefined;
  onPress: () => void;
}

interface TerminalDescription {
  label: string;
  accessibilityLabel: string;
  dotTone?: Tone;
}

/** Names the terminal that Charge uses, or the reason that it is unavailable. */
export function TerminalPill({ terminal, onPress }: TerminalPillProps): ReactElement {
  const isOnline = useShop((state) => state.isOnline);
  const isLinked = useShop(({ business }) => Boolean(business?.linkedAt));
  return (
    <Pill
      {...describeTerminal(terminal, { isLinked, isOnline })}
      onPress={onPress}
      style={styles.pill}
    />
  );
}

function describeTerminal(
  terminal: Terminal | undefined,
  { isLinked, isOnline }: { isLinked: boolean; isOnline: boolean },
): TerminalDescription {
  if (!terminal)
    return { label: 'No terminal', accessibilityLabel: 'No terminal', dotTone: 'neutral' };
  const prefix = `Terminal: ${terminal.name}`;
  if (!isLinked)
    return { label: 'Not linked', accessibilityLabel: `${prefix}, not linked`, dotTone: 'warning' };
  if (!isOnline)
    return { label: 'Offline', accessibilityLabel: `${prefix}, no connection`, dotTone: 'warning' };

  const { label: status, tone } = TERMINAL_BADGES[terminal.status];
  return {
    label: terminal.status === 'paired' ? terminal.name : `${status} · ${terminal.name}`,
    accessibilityLabel: `${prefix}, ${status.toLowerCase()}`,
    dotTone: tone,
  };
}

const styles = StyleSheet.create({ pill: { flexShrink: 1 } });
