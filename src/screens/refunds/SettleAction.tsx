import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ReasonDialog } from './ReasonDialog';

interface SettleActionProps {
  title: string;
  message: string;
  onSubmit: (reason: string) => Promise<void>;
}

/** The "Mark as settled" button and its dialog. */
export function SettleAction(dialogProps: SettleActionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label="Mark as settled"
        onPress={() => setIsOpen(true)}
      />
      <ReasonDialog
        {...dialogProps}
        isVisible={isOpen}
        fieldLabel="How was it settled?"
        confirmLabel="Confirm settled"
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
