import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control, so the switch is drawn: a native one would be a nested control. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn, isDisabled && styles.disabled]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow title={label} subtitle={hint} trailing={track} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.buttonPrimary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onButton },
  disabled: { opacity: 0.4 },
}));
