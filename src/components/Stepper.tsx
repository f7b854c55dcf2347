import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import type { IconComponent } from './IconComponent';
import { Touchable } from './Touchable';

interface StepperProps {
  /** Names the buttons: "Add one X", "Remove one X" and, for the last unit, "Remove X". */
  itemName: string;
  value: number;
  /** Receives 0 when the last unit is removed. */
  onChange: (value: number) => void;
  max?: number;
  /** Pass false where 0 is an ordinary value and removes nothing. */
  isRemovable?: boolean;
  isDisabled?: boolean;
}

export function Stepper({
  itemName,
  value,
  onChange,
  max = Infinity,
  isRemovable = true,
  isDisabled = false,
}: StepperProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isRemoveButton = isRemovable && value === 1;

  function renderButton(Icon: IconComponent, label: string, nextValue: number): ReactElement {
    const isEnabled = !isDisabled && nextValue >= 0 && nextValue <= max;
    return (
      <Touchable
        aria-label={label}
        disabled={!isEnabled}
        onPress={() => onChange(nextValue)}
        style={[styles.button, !isEnabled && styles.disabled]}
      >
        <Icon size={16} color={colors.textPrimary} />
      </Touchable>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton(
        isRemoveButton ? Trash2 : Minus,
        isRemoveButton ? `Remove ${itemName}` : `Remove one ${itemName}`,
        value - 1,
      )}
      <AppText
        variant="bodyStrong"
        align="center"
        isTabular
        aria-live="polite"
        style={styles.value}
      >
        {value}
      </AppText>
      {renderButton(Plus, `Add one ${itemName}`, value + 1)}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  // The negative margins keep the outline compact around full-size touch targets.
  button: {
    zIndex: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: -5,
    marginVertical: -2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { minWidth: 18 },
  disabled: { opacity: 0.35 },
}));
