import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { nameFormSchema } from '../../domain/businessForms';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useForm } from '../../state/useForm';
import { useShop } from '../../state/useShop';
import { getRouteAfterManager } from './getRouteAfterManager';
import { SetupFrame } from './SetupFrame';

export function SetupManagerScreen({ navigation }: ScreenProps<'SetupManager'>): ReactElement {
  const { setup } = useServices();
  const manager = useShop(({ staff }) => staff[0]);
  const nextRoute = useShop(({ business }) => getRouteAfterManager(business));
  const form = useForm(nameFormSchema, { name: manager?.name ?? '' });

  function choosePin(): void {
    const fields = form.validate();
    if (fields) navigation.navigate('SetupPin', { managerName: fields.name });
  }

  const rename = useAction(async () => {
    if (!form.validate()) return;
    await setup.renameManager(form.values.name);
    navigation.navigate(nextRoute);
  });
  const submit = manager ? () => rename.run() : choosePin;

  return (
    <SetupFrame
      step="Manager"
      title="Manager"
      headline="Who’s in charge?"
      errorMessage={rename.errorMessage}
      footer={
        <>
          <Button label="Continue" isLoading={rename.isRunning} onPress={submit} />
          {manager && <Button variant="text" label="Change PIN" onPress={choosePin} />}
        </>
      }
    >
      <AppText variant="lead" tone="secondary">
        A manager can refund, see reports and change settings. You can add the rest of your staff
        later.
      </AppText>
      <TextField
        label="Manager’s name"
        value={form.values.name}
        error={form.errors.name}
        onChangeText={(text) => form.setValue('name', text)}
        onSubmitEditing={submit}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
      />
    </SetupFrame>
  );
}
