import type { ReactElement } from 'react';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import type { IconComponent } from './IconComponent';
import { Touchable } from './Touchable';

interface HeaderActionProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  tone?: Tone;
  isDisabled?: boolean;
}

export function HeaderAction({
  label,
  onPress,
  icon: Icon,
  tone = 'accent',
  isDisabled = false,
}: HeaderActionProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const currentTone = isDisabled ? 'neutral' : tone;
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.action}>
      {Icon && <Icon size={16} color={tones[currentTone].color} />}
      <AppText variant="action" tone={currentTone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
}));
