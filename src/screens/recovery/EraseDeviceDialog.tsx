import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextField } from '../../components/TextField';
import { DELETE_CONFIRMATION_WORD } from '../../domain/businessForms';
import { eraseUnreadableShop } from '../../services/auth/eraseUnreadableShop';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';

interface EraseDeviceDialogProps {
  onErased: () => void;
  onCancel: () => void;
}

export function EraseDeviceDialog({ onErased, onCancel }: EraseDeviceDialogProps): ReactElement {
  const { context } = useServices();
  const [confirmationText, setConfirmationText] = useState('');
  const erase = useAction(async () => {
    await eraseUnreadableShop(context, confirmationText);
    onErased();
  });

  return (
    <ConfirmDialog
      isVisible
      title="Erase Tillway’s data?"
      message="Every sale, product and setting on this device is deleted for good. You can then restore a backup, but anything since that backup is lost."
      confirmLabel="Erase everything"
      isDestructive
      isLoading={erase.isRunning}
      error={erase.errorMessage}
      onConfirm={() => erase.run()}
      onCancel={onCancel}
    >
      <TextField
        label={`Type ${DELETE_CONFIRMATION_WORD} to confirm`}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
