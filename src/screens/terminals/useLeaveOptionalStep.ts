import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../state/ServicesProvider';
import { useIsInSetup } from '../setup/useIsInSetup';

/** Returns a function that ends Setup or, for a signed-in manager, returns to the previous route. */
export function useLeaveOptionalStep(): () => Promise<void> {
  const { setup } = useServices();
  const navigation = useNavigation();
  const isInSetup = useIsInSetup();
  return async () => (isInSetup ? setup.finishSetup() : navigation.goBack());
}
