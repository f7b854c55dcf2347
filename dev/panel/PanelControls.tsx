import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { panelColors, panelText } from './panelTheme';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text style={panelText.heading}>{title}</Text>
      <View style={styles.sectionContent}>{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  /** Makes the button one option of a group. */
  isSelected?: boolean;
}

export function PanelButton({ label, onPress, isSelected }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={4}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[panelText.body, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  sectionContent: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: panelColors.control,
  },
  selected: { backgroundColor: panelColors.highlight },
  selectedLabel: { color: panelColors.background },
  pressed: { opacity: 0.7 },
});
