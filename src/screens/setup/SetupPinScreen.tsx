import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { NewPinEntry } from '../shared/NewPinEntry';
import { getRouteAfterManager } from './getRouteAfterManager';
import { SetupFrame } from './SetupFrame';

export function SetupPinScreen({ navigation, route }: ScreenProps<'SetupPin'>): ReactElement {
  const { setup, context } = useServices();
  const save = useAction(async (pin: string) => {
    await setup.saveManager({ name: route.params.managerName, pin });
    navigation.replace(getRouteAfterManager(context.store.getState().business));
  });

  return (
    <SetupFrame step="Manager" title="Manager PIN">
      <NewPinEntry onComplete={save.run} error={save.errorMessage} />
    </SetupFrame>
  );
}
