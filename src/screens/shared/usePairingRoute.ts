import { useShop } from '../../state/useShop';

/** The first route of pairing. It needs a linked account, and LinkAccount continues to it. */
export function usePairingRoute(): 'PairTerminal' | 'LinkAccount' {
  return useShop(({ business }) => (business?.linkedAt ? 'PairTerminal' : 'LinkAccount'));
}
