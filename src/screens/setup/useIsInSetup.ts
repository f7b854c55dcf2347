import { useShop } from '../../state/useShop';

export function useIsInSetup(): boolean {
  return useShop(({ business }) => business?.setupStep !== 'done');
}
