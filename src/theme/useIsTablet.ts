import { useWindowDimensions } from 'react-native';
import { sizes } from './tokens';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletMinWidth;
}
