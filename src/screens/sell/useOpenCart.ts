import { isSaleOpen, type Sale } from '../../domain/sale';
import { useShop } from '../../state/useShop';

/** The sale at the till, or null if there is none or it is already paid. */
export function useOpenCart(): Sale | null {
  return useShop(({ cart }) => (cart && isSaleOpen(cart) ? cart : null));
}
