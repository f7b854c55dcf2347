import type { ReactElement } from 'react';
import { z } from 'zod';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextField } from '../../components/TextField';
import { reasonSchema } from '../../domain/fields';
import { useAction } from '../../state/useAction';
import { useForm } from '../../state/useForm';

interface ReasonDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  fieldLabel: string;
  confirmLabel: string;
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
}

const formSchema = z.object({ reason: reasonSchema });

/** Confirms a manager's decision and asks why it was made. */
export function ReasonDialog({
  fieldLabel,
  onSubmit,
  onClose,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const form = useForm(formSchema, { reason: '' });
  const submit = useAction(async () => {
    const values = form.validate();
    if (!values) return;
    await onSubmit(values.reason);
    onClose();
  });

  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={submit.isRunning}
      error={submit.errorMessage}
      onConfirm={submit.run}
      onCancel={() => {
        submit.clearError();
        onClose();
      }}
    >
      <TextField
        label={fieldLabel}
        value={form.values.reason}
        onChangeText={(reason) => form.setValue('reason', reason)}
        error={form.errors.reason}
        returnKeyType="done"
      />
    </ConfirmDialog>
  );
}
