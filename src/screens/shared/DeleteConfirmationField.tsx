import type { ReactElement } from 'react';

import { TextField } from '../../components/TextField';
import { DELETE_CONFIRMATION_WORD } from '../../domain/businessForms';

interface DeleteConfirmationFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function DeleteConfirmationField(props: DeleteConfirmationFieldProps): ReactElement {
  return (
    <TextField
      label={`Type ${DELETE_CONFIRMATION_WORD} to confirm`}
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}
