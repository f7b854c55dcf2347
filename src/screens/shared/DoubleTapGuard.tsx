import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../state/ServicesProvider';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Covers its parent briefly each time the screen gains focus. Consecutive payment screens have
 * their main buttons at the same position, so a double tap on Charge would also press Cancel.
 * It must be the last child, so that it is above the buttons.
 */
export function DoubleTapGuard(): ReactElement | null {
  const { clock } = useServices().context;
  const [isActive, setIsActive] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const cancelTimer = clock.startTimer(DOUBLE_TAP_INTERVAL_MS, () => setIsActive(false));
      return () => {
        cancelTimer();
        setIsActive(true);
      };
    }, [clock]),
  );

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
