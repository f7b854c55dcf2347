import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Touchable } from './Touchable';
import { useInputFrameStyles } from './useInputFrameStyles';

interface SelectFieldProps extends FieldProps {
  /** The chosen option's text. */
  value: string | null;
  placeholder?: string;
  /** Opens the picker, usually an OptionSheet. */
  onPress: () => void;
  isDisabled?: boolean;
}

export function SelectField({
  value,
  placeholder = 'Choose',
  onPress,
  isDisabled = false,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { colors } = useTheme();
  const frameStyles = useInputFrameStyles();
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          frameStyles.frame,
          Boolean(fieldProps.error) && frameStyles.invalid,
          isDisabled && frameStyles.disabled,
        ]}
      >
        <AppText tone={value === null || isDisabled ? 'secondary' : 'primary'} style={styles.value}>
          {text}
        </AppText>
        {!isDisabled && <ChevronDown size={18} color={colors.textSecondary} />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 13 } });
