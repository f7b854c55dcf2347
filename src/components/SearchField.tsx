import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** The accessible name. Defaults to `placeholder`. */
  label?: string;
  /** Focus stays in the field afterwards, so that a barcode scanner can send the next code. */
  onSubmit?: (text: string) => void;
  onFocus?: () => void;
  inputMode?: 'search' | 'numeric';
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, onSubmit, ...inputProps }: SearchFieldProps): ReactElement {
  const { value, onChangeText, placeholder } = inputProps;
  const clearButton = (
    <IconButton
      icon={X}
      iconSize={18}
      label="Clear search"
      tone="neutral"
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );
  return (
    <TextField
      {...inputProps}
      role="searchbox"
      label={label ?? placeholder}
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      blurOnSubmit={!onSubmit}
      onSubmitEditing={(event) => onSubmit?.(event.nativeEvent.text)}
      trailing={value !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginHorizontal: -12 } });
