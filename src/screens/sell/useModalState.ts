import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/**
 * The state of a sheet or dialog, which is null while it is closed. It closes when the screen loses
 * focus, because a modal would otherwise cover the route that `useCartRouting` opens.
 */
export function useModalState<State>(): [State | null, (state: State | null) => void] {
  const [state, setState] = useState<State | null>(null);
  useFocusEffect(useCallback(() => () => setState(null), []));
  return [state, setState];
}
