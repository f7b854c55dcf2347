import type { ReactElement } from 'react';
import { formatMoney } from '../domain/money';
import { DEFAULT_MAX_INPUT_MINOR, parseEditedAmount } from './amountInput';
import { TextField, type TextFieldProps } from './TextField';

interface MoneyFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  currency: string;
  /** Null while the field is empty. */
  valueMinor: number | null;
  onChange: (valueMinor: number | null) => void;
  maxMinor?: number;
}

/** Digits fill from the right: typing 2, 5, 0 gives 2.50. */
export function MoneyField({
  currency,
  valueMinor,
  onChange,
  maxMinor = DEFAULT_MAX_INPUT_MINOR,
  ...fieldProps
}: MoneyFieldProps): ReactElement {
  const text = valueMinor === null ? '' : formatMoney(valueMinor, currency);

  function handleChangeText(editedText: string): void {
    const nextMinor = parseEditedAmount(editedText, text);
    if (nextMinor === null || nextMinor <= maxMinor) onChange(nextMinor);
  }

  return (
    <TextField
      placeholder={formatMoney(0, currency)}
      inputMode="numeric"
      {...fieldProps}
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
