import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SAMPLE_STAFF } from '../sampleShop/sampleRecords';
import type { Simulator } from '../simulator/Simulator';
import { panelColors, panelText } from './panelTheme';
import { SharedItemsSection } from './SharedItemsSection';
import { LoginsSection, ResetSections } from './ShopSections';
import { TerminalSections } from './TerminalSections';

function useStatusSummary(simulator: Simulator): string {
  const { terminalSettings, isAccountLinked, sharedItems } = useStore(simulator.status);
  if (!terminalSettings.isNetworkAvailable) return 'Network cut';
  if (!isAccountLinked) return 'Account not linked';
  if (sharedItems.length > 0) return `${sharedItems.length} shared`;
  const [staff] = SAMPLE_STAFF;
  return staff ? `${staff.name}: PIN ${staff.pin}` : '';
}

/** Takes its own space beside or below the app, so it never covers a control. */
export function DevPanel({
  simulator,
  isWide,
}: {
  simulator: Simulator;
  isWide: boolean;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const sharedItems = useStore(simulator.status, (status) => status.sharedItems);
  const isAppRunning = useStore(simulator.status, (status) => status.appProcess !== null);
  const summary = useStatusSummary(simulator);
  const insets = useSafeAreaInsets();
  const isOpen = isWide || isExpanded;

  return (
    <View
      testID="dev-panel"
      style={[
        isWide
          ? [styles.side, { paddingTop: insets.top }]
          : [styles.bottom, isExpanded && styles.expanded],
        { paddingBottom: insets.bottom },
      ]}
    >
      <Pressable
        role="button"
        aria-label="Simulator"
        aria-expanded={isOpen}
        disabled={isWide}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.bar}
      >
        <Text style={panelText.title}>Simulator</Text>
        <Text numberOfLines={1} style={[panelText.caption, styles.summary]}>
          {summary}
        </Text>
        {!isWide && <Text style={panelText.body}>{isExpanded ? 'Hide' : 'Show'}</Text>}
      </Pressable>
      {isOpen && (
        <ScrollView contentContainerStyle={styles.content}>
          <LoginsSection />
          <SharedItemsSection items={sharedItems} />
          {isAppRunning && <TerminalSections simulator={simulator} />}
          <ResetSections simulator={simulator} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { width: 340, borderLeftWidth: 1, borderColor: panelColors.border },
  bottom: { borderTopWidth: 1, borderColor: panelColors.border },
  expanded: { height: '42%' },
  bar: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
  },
  summary: { flex: 1 },
  content: { gap: 20, padding: 16, paddingTop: 4 },
});
