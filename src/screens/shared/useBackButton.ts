import { useNavigation } from '@react-navigation/native';

import type { ScreenHeaderProps } from '../../components/ScreenHeader';

/** The `leading` prop of a `Screen` that returns to the previous route. */
export function useBackButton(): ScreenHeaderProps['leading'] {
  const navigation = useNavigation();
  return { kind: 'back', onPress: () => navigation.goBack() };
}
