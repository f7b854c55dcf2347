import type { ReactElement } from 'react';

import { TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useIsNarrowWindow } from '../../theme/useIsNarrowWindow';

interface ItemNameFieldProps {
  name: string;
  onChange: (name: string) => void;
}

export function ItemNameField({ name, onChange }: ItemNameFieldProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <TextField
      label="Name (optional)"
      isLabelHidden
      placeholder={isNarrowWindow ? 'Name' : 'Name (optional)'}
      value={name}
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
    />
  );
}
