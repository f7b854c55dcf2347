import { useEffect, useState } from 'react';

import { useServices } from '../../state/ServicesProvider';

/** What is typed on Sell's keypad and not yet added to the sale. */
export interface KeypadItem {
  amountMinor: number;
  name: string;
  /** Null selects the shop's default rate. */
  taxRatePct: number | null;
}

export const EMPTY_KEYPAD_ITEM: KeypadItem = { amountMinor: 0, name: '', taxRatePct: null };

/** The item is reset when the sale at the till changes, so the next customer never inherits it. */
export function useKeypadItem(): [KeypadItem, (item: KeypadItem) => void] {
  const { store } = useServices().context;
  const [item, setItem] = useState(EMPTY_KEYPAD_ITEM);
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.cart?.id !== previousState.cart?.id) setItem(EMPTY_KEYPAD_ITEM);
      }),
    [store],
  );
  return [item, setItem];
}
