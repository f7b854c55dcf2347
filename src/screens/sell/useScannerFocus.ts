import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import { useServices } from '../../state/ServicesProvider';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** A field cannot take focus until its route has finished its transition. */
const ROUTE_TRANSITION_MS = 400;

/**
 * Focuses `fieldRef` whenever the screen regains focus, but only for a user with a scanner: anyone
 * else would get the soft keyboard. Call the returned function when the field is submitted.
 */
export function useScannerFocus(fieldRef: RefObject<TextInput | null>): () => void {
  const { clock } = useServices().context;
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasScannerRef = useRef(false);

  // The soft keyboard returns when the scanner is disconnected.
  useEffect(() => {
    if (isKeyboardVisible) hasScannerRef.current = false;
  }, [isKeyboardVisible]);

  useFocusEffect(
    useCallback(() => {
      if (!hasScannerRef.current) return undefined;
      return clock.startTimer(ROUTE_TRANSITION_MS, () => fieldRef.current?.focus());
    }, [clock, fieldRef]),
  );

  return () => {
    hasScannerRef.current = !isKeyboardVisible;
  };
}
