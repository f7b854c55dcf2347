import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { NewPinEntry } from '../shared/NewPinEntry';
import { SetupFrame } from './SetupFrame';

export function SetupPinScreen({ navigation, route }: ScreenProps<'SetupPin'>): ReactElement {
  const { setup, context } = useServices();
  const save = useAction(async (pin: string) => {
    await setup.saveManager({ name: route.params.managerName, pin });
    const needsRecoveryCode = context.store.getState().business?.setupStep === 'recovery_code';
    navigation.replace(needsRecoveryCode ? 'SetupRecoveryCode' : 'LinkAccount');
  });

  return (
    <SetupFrame step="Manager" title="Manager PIN">
      <NewPinEntry onComplete={save.run} error={save.errorMessage} />
    </SetupFrame>
  );
}
