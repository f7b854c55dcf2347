import { use, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '../src/App';
import { DevPanel } from './panel/DevPanel';
import { panelColors, panelText } from './panel/panelTheme';
import type { Simulator } from './simulator/Simulator';

/** The app reads the window's width, so the side panel must leave room for its tablet layout. */
const SIDE_PANEL_MIN_WINDOW_WIDTH = 1180;

interface DevRootProps {
  pendingSimulator: Promise<Simulator>;
  isPanelHidden: boolean;
}

export function DevRoot({ pendingSimulator, isPanelHidden }: DevRootProps): ReactElement {
  const simulator = use(pendingSimulator);
  const appProcess = useStore(simulator.status, (status) => status.appProcess);
  const message = useStore(simulator.status, (status) => status.message);
  const isWide = useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH;

  return (
    <SafeAreaProvider style={[styles.root, isWide && styles.wideRoot]}>
      <View style={styles.appArea}>
        {appProcess ? (
          <App key={appProcess.id} dependencies={appProcess.dependencies} />
        ) : (
          <View style={styles.message}>
            <Text style={panelText.body}>{message}</Text>
          </View>
        )}
      </View>
      {!isPanelHidden && <DevPanel simulator={simulator} isWide={isWide} />}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: panelColors.background },
  wideRoot: { flexDirection: 'row' },
  appArea: { flex: 1, overflow: 'hidden' },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
});
