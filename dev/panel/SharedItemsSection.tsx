import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { SharedItem } from '../platform/OutputRecorder';
import { PanelButton, PanelSection } from './PanelControls';
import { panelColors, panelText } from './panelTheme';

const VISIBLE_ITEM_COUNT = 5;
const PREVIEW_CHARACTER_COUNT = 2000;

function isHtml(item: SharedItem): boolean {
  return item.kind === 'pdf' || item.kind === 'print';
}

/** Only the browser records shared items, so the DOM is available. */
function openItem(item: SharedItem): void {
  const type = isHtml(item) ? 'text/html;charset=utf-8' : 'text/plain;charset=utf-8';
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([item.content], { type }));
  if (isHtml(item)) link.target = '_blank';
  else link.download = item.fileName ?? `${item.title}.txt`;
  link.click();
}

export function SharedItemsSection({ items }: { items: SharedItem[] }): ReactElement | null {
  if (items.length === 0) return null;
  const latestItems = items.slice(-VISIBLE_ITEM_COUNT).reverse();

  return (
    <PanelSection title="Shared and printed">
      {latestItems.map((item, index) => (
        <View key={items.length - index} style={styles.item}>
          <View style={styles.header}>
            <Text style={[panelText.body, styles.name]}>{item.fileName ?? item.title}</Text>
            <PanelButton
              label={isHtml(item) ? 'View' : 'Download'}
              onPress={() => openItem(item)}
            />
          </View>
          {index === 0 && !isHtml(item) && (
            <Text selectable numberOfLines={40} style={styles.preview}>
              {item.content.slice(0, PREVIEW_CHARACTER_COUNT)}
            </Text>
          )}
        </View>
      ))}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  item: {
    width: '100%',
    gap: 8,
    padding: 10,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: panelColors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  preview: { color: panelColors.mutedText, fontFamily: 'monospace', fontSize: 11 },
});
