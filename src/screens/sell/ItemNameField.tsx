import type { ReactElement } from 'react';

import { TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../domain/limits';

interface ItemNameFieldProps {
  name: string;
  onChange: (name: string) => void;
}

export function ItemNameField({ name, onChange }: ItemNameFieldProps): ReactElement {
  return (
    <TextField
      label="Name (optional)"
      isLabelHidden
      placeholder="Name (optional)"
      value={name}
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
    />
  );
}
