import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { getStaffName } from '../../domain/staff';
import { getFirstName } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useShop } from '../../state/useShop';
import { NewPinEntry } from '../shared/NewPinEntry';
import { useBackButton } from '../shared/useBackButton';

export function ResetPinScreen({ navigation, route }: ScreenProps<'ResetPin'>): ReactElement {
  const { staffId } = route.params;
  const services = useServices();
  const backButton = useBackButton();
  const name = useShop(({ staff }) => getStaffName(staff, staffId));
  const resetPin = useAction(async (pin: string) => {
    await services.staff.resetPin(staffId, pin);
    navigation.popTo('StaffEditor', { staffId, isPinChanged: true });
  });

  return (
    <Screen title={`New PIN for ${getFirstName(name)}`} leading={backButton}>
      <NewPinEntry onComplete={resetPin.run} error={resetPin.errorMessage} />
    </Screen>
  );
}
