import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { eraseUnreadableShop } from '../../services/auth/eraseUnreadableShop';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { DeleteConfirmationField } from '../shared/DeleteConfirmationField';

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
      <DeleteConfirmationField value={confirmationText} onChangeText={setConfirmationText} />
    </ConfirmDialog>
  );
}
