import { useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserActivityContext } from '../../components/UserActivityContext';
import { useServices } from '../../state/ServicesProvider';

/** Runs the idle lock, and reports to it all input within `children`. */
export function IdleLockProvider({ children }: { children: ReactNode }): ReactElement {
  const { idleLock } = useServices().context;
  const recordActivity = useCallback(() => idleLock.recordActivity(), [idleLock]);
  useEffect(() => idleLock.start(), [idleLock]);

  // The capture phase follows the React tree, so it includes touches inside a Modal.
  function observeTouch(): boolean {
    recordActivity();
    return false;
  }

  return (
    <UserActivityContext value={recordActivity}>
      <View onStartShouldSetResponderCapture={observeTouch} style={styles.fill}>
        {children}
      </View>
    </UserActivityContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
