export const darkColors = {
  background: '#060A18',
  surface: '#0E1426',
  surfaceRaised: '#161E33',
  surfaceSelected: '#122552',
  border: '#232C44',
  textPrimary: '#F8FAFC',
  textSecondary: '#9AA5BA',
  accent: '#93C5FD',
  success: '#34D37B',
  danger: '#FB7F7F',
  warning: '#FBBF24',
  buttonPrimary: '#2563EB',
  buttonDanger: '#C62828',
  onButton: '#FFFFFF',
  chartBar: '#1F4FBA',
  backdrop: '#000000B3',
};

export type Colors = typeof darkColors;

export const lightColors: Colors = {
  background: '#F3F5FA',
  surface: '#FFFFFF',
  surfaceRaised: '#EBEFF7',
  surfaceSelected: '#D0DDFA',
  border: '#D9DFEB',
  textPrimary: '#0B1020',
  textSecondary: '#556079',
  accent: '#1D4ED8',
  success: '#116B35',
  danger: '#B42020',
  warning: '#854D08',
  buttonPrimary: '#2563EB',
  buttonDanger: '#C62828',
  onButton: '#FFFFFF',
  chartBar: '#5C8AF0',
  backdrop: '#0B102080',
};

export const darkCategoryColors = [
  '#F0A45B',
  '#F48FB1',
  '#5FD0C5',
  '#A99BFF',
  '#B5D46A',
  '#6EC6F5',
];
export const lightCategoryColors = [
  '#8A4B12',
  '#A12D5B',
  '#11665E',
  '#5745C0',
  '#4A6210',
  '#115E8A',
];

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
