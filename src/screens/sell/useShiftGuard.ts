import { useNavigation } from '@react-navigation/native';

import { findSessionShift } from '../../services/access';
import { useShop } from '../../state/useShop';

/** Returns a function that runs `action` if the user has a shift, and otherwise opens Open shift. */
export function useShiftGuard(): (action: () => void) => void {
  const navigation = useNavigation();
  const hasShift = useShop((state) => findSessionShift(state) !== undefined);
  return (action) => (hasShift ? action() : navigation.navigate('OpenShift'));
}
