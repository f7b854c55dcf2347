import { use, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Field, type FieldProps } from './Field';
import { FocusedFieldContext } from './FocusedFieldContext';
import type { IconComponent } from './IconComponent';
import { useInputFrameStyles } from './useInputFrameStyles';
import { UserActivityContext } from './UserActivityContext';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconComponent;
  suffix?: string;
  trailing?: ReactNode;
  isLarge?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon: Icon,
  suffix,
  trailing,
  isLarge = false,
  onFocus,
  onBlur,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme, sizes } = useTheme();
  const styles = useStyles();
  const frameStyles = useInputFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  const recordActivity = use(UserActivityContext);
  const setFocusedField = use(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const hasNumberPad = inputProps.inputMode === 'numeric' || inputProps.inputMode === 'decimal';

  return (
    <Field ref={fieldRef} label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          frameStyles.frame,
          isFocused && frameStyles.focused,
          Boolean(error) && frameStyles.invalid,
          inputProps.readOnly && frameStyles.disabled,
        ]}
      >
        {Icon && <Icon size={sizes.icon} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // An iOS number pad has no return key. With a key type, it gains a button that closes it.
          returnKeyType={hasNumberPad ? 'done' : undefined}
          {...inputProps}
          onChangeText={(text) => {
            recordActivity();
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField?.(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          style={[styles.input, isLarge && styles.large, inputProps.multiline && styles.multiline]}
        />
        {suffix ? <AppText tone="secondary">{suffix}</AppText> : null}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, typography }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { minHeight: 58, fontFamily: typography.figure.fontFamily, fontSize: 26 },
  multiline: { minHeight: 96, paddingVertical: spacing.gap, textAlignVertical: 'top' },
}));
