import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Business } from '../../domain/business';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';

interface DiscardSetupDialogProps {
  business: Business;
  onDiscarded: () => void;
  onCancel: () => void;
}

export function DiscardSetupDialog({
  business,
  onDiscarded,
  onCancel,
}: DiscardSetupDialogProps): ReactElement {
  const { setup } = useServices();
  const discard = useAction(async () => {
    await setup.discardSetup();
    onDiscarded();
  });
  const warning = business.restoredAt
    ? {
        title: 'Erase the restored shop?',
        message: `${business.name} and all its sales are erased from this device now, before you choose a file. Make sure that you still have a backup.`,
        confirmLabel: 'Erase and restore',
      }
    : {
        title: 'Discard this setup?',
        message: `What you’ve entered for ${business.name} is erased now. You then choose a backup to restore.`,
        confirmLabel: 'Discard and restore',
      };

  return (
    <ConfirmDialog
      isVisible
      {...warning}
      isDestructive
      isLoading={discard.isRunning}
      error={discard.errorMessage}
      onConfirm={() => discard.run()}
      onCancel={onCancel}
    />
  );
}
