import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { nameFormSchema } from '../../domain/businessForms';
import { findDefaultTerminal, type Terminal } from '../../domain/terminal';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useForm } from '../../state/useForm';
import { useShop } from '../../state/useShop';

interface TerminalEditorProps {
  terminal: Terminal;
  isDefault: boolean;
  onClose: () => void;
}

export function TerminalEditor({
  terminal,
  isDefault,
  onClose,
}: TerminalEditorProps): ReactElement {
  const { terminals } = useServices();
  const nextDefaultTerminal = useShop((state) =>
    findDefaultTerminal(
      state.terminals.filter(({ id }) => id !== terminal.id),
      null,
    ),
  );
  const form = useForm(nameFormSchema, { name: terminal.name });
  const [shouldBecomeDefault, setShouldBecomeDefault] = useState(false);
  const [isConfirmingUnpair, setIsConfirmingUnpair] = useState(false);

  const save = useAction(async () => {
    if (!form.validate()) return;
    await terminals.renameTerminal(terminal.id, form.values.name);
    if (shouldBecomeDefault) await terminals.setDefaultTerminal(terminal.id);
    onClose();
  });
  const unpair = useAction(async () => {
    await terminals.unpairTerminal(terminal.id);
    onClose();
  });

  if (isConfirmingUnpair) {
    return (
      <Sheet isVisible title="Unpair this terminal?" onClose={onClose}>
        <AppText tone="secondary">
          This till will stop sending payments to {terminal.name}. Its past sales stay. To
          disconnect it from Square too, sign out on the terminal itself.
        </AppText>
        {isDefault && (
          <Notice
            text={
              nextDefaultTerminal
                ? `${nextDefaultTerminal.name} becomes the default on this till.`
                : 'This till can’t take cards until you pair another terminal.'
            }
          />
        )}
        {unpair.errorMessage ? <Notice tone="danger" text={unpair.errorMessage} /> : null}
        <Button
          variant="danger"
          label="Unpair"
          isLoading={unpair.isRunning}
          onPress={() => unpair.run()}
        />
        <Button variant="secondary" label="Keep it" onPress={() => setIsConfirmingUnpair(false)} />
      </Sheet>
    );
  }

  return (
    <Sheet isVisible title="Edit terminal" onClose={onClose}>
      <TextField
        label="Terminal name"
        hint={isDefault ? 'This till sends payments here by default.' : undefined}
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(text) => form.setValue('name', text)}
        onSubmitEditing={() => save.run()}
      />
      {!isDefault && (
        <SwitchRow
          label="Use by default on this till"
          value={shouldBecomeDefault}
          onChange={setShouldBecomeDefault}
        />
      )}
      {save.errorMessage ? <Notice tone="danger" text={save.errorMessage} /> : null}
      <Button label="Save" isLoading={save.isRunning} onPress={() => save.run()} />
      <Button
        variant="secondary"
        label="Unpair terminal"
        onPress={() => setIsConfirmingUnpair(true)}
      />
    </Sheet>
  );
}
