import { findDefaultTerminal, type Terminal } from '../../domain/terminal';
import { useShop } from '../../state/useShop';

/** The terminal that Charge uses. */
export function useDefaultTerminal(): Terminal | undefined {
  return useShop(({ terminals, business }) =>
    findDefaultTerminal(terminals, business?.defaultTerminalId ?? null),
  );
}
