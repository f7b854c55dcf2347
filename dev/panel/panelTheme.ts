import { StyleSheet } from 'react-native';

/** Deliberately unlike the app's theme, so that nobody takes the panel for part of the app. */
export const panelColors = {
  background: '#18181B',
  control: '#2A2A30',
  border: '#3F3F46',
  text: '#FAFAFA',
  mutedText: '#A9A9B2',
  highlight: '#FCD34D',
} as const;

export const panelText = StyleSheet.create({
  title: { color: panelColors.highlight, fontSize: 14, fontWeight: '700' },
  heading: {
    color: panelColors.mutedText,
    fontSize: 12,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  body: { color: panelColors.text, fontSize: 14 },
  caption: { color: panelColors.mutedText, fontSize: 13 },
});
