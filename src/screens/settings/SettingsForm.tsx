import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../state/useAction';
import type { Form } from '../../state/useForm';
import { useBackButton } from '../shared/useBackButton';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';

interface SettingsFormProps<Values, Output> {
  title: string;
  form: Form<Values, Output>;
  onSave: (fields: Output) => Promise<void>;
  children: ReactNode;
}

/** A screen that saves one form and then goes back. */
export function SettingsForm<Values, Output>({
  title,
  form,
  onSave,
  children,
}: SettingsFormProps<Values, Output>): ReactElement {
  const guard = useUnsavedChangesGuard(form.isDirty);
  const save = useAction(async () => {
    const fields = form.validate();
    if (!fields) return;
    await onSave(fields);
    guard.leaveScreen();
  });

  return (
    <Screen
      title={title}
      leading={useBackButton()}
      footer={
        <>
          {save.errorMessage ? <Notice tone="danger" text={save.errorMessage} /> : null}
          <Button label="Save" isLoading={save.isRunning} onPress={() => save.run()} />
        </>
      }
    >
      {children}
      {guard.dialog}
    </Screen>
  );
}
