import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { nameFormSchema } from '../../domain/businessForms';
import type { Terminal } from '../../domain/terminal';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useForm } from '../../state/useForm';
import { PairingFrame } from './PairingFrame';
import { StatusMessage } from './StatusMessage';
import { useLeaveOptionalStep } from './useLeaveOptionalStep';

export function PairedTerminalView({ terminal }: { terminal: Terminal }): ReactElement {
  const { terminals } = useServices();
  const leaveStep = useLeaveOptionalStep();
  const form = useForm(nameFormSchema, { name: terminal.name });
  const finish = useAction(async () => {
    if (!form.validate()) return;
    if (form.isDirty) await terminals.renameTerminal(terminal.id, form.values.name);
    await leaveStep();
  });

  return (
    <PairingFrame
      isSkippable={false}
      errorMessage={finish.errorMessage}
      footer={<Button label="Done" isLoading={finish.isRunning} onPress={() => finish.run()} />}
    >
      <StatusMessage
        icon={Check}
        tone="success"
        title="Terminal paired"
        text="It’s ready to take cards."
      />
      <TextField
        label="Terminal name"
        hint="Name it after where it stands, such as Front counter."
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(text) => form.setValue('name', text)}
        onSubmitEditing={() => finish.run()}
        selectTextOnFocus
      />
    </PairingFrame>
  );
}
