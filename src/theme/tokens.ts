export const spacing = { xs: 4, sm: 8, grid: 10, gap: 12, card: 14, gutter: 16, lg: 24, xl: 32 };

export const radii = { control: 12, card: 14, sheet: 22, pill: 999 };

export const sizes = {
  touchTarget: 48,
  button: 56,
  input: 48,
  pill: 36,
  row: 62,
  header: 56,
  icon: 20,
  contentMaxWidth: 600,
  dialogMaxWidth: 480,
  tabletMinWidth: 768,
  /** With a scanner or a hardware keyboard, iOS reports its shortcut bar as a shorter keyboard. */
  softKeyboardMinHeight: 120,
};
