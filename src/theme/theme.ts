import {
  applyOpacity,
  darkCategoryColors,
  darkColors,
  lightCategoryColors,
  lightColors,
  type Colors,
} from './colors';
import { radii, sizes, spacing } from './tokens';
import { typography } from './typography';

export type Tone = 'accent' | 'success' | 'danger' | 'warning' | 'neutral';

/** A foreground colour and the translucent background that goes behind it. */
export interface ToneColors {
  color: string;
  tint: string;
}

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  categoryTones: ToneColors[];
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  typography: typeof typography;
}

const TINT_OPACITY = 0.14;

function createToneColors(color: string): ToneColors {
  return { color, tint: applyOpacity(color, TINT_OPACITY) };
}

function createTheme(scheme: Theme['scheme'], colors: Colors, categoryColors: string[]): Theme {
  return {
    scheme,
    colors,
    tones: {
      accent: createToneColors(colors.accent),
      success: createToneColors(colors.success),
      danger: createToneColors(colors.danger),
      warning: createToneColors(colors.warning),
      neutral: createToneColors(colors.textSecondary),
    },
    categoryTones: categoryColors.map(createToneColors),
    spacing,
    radii,
    sizes,
    typography,
  };
}

export const darkTheme: Theme = createTheme('dark', darkColors, darkCategoryColors);
export const lightTheme: Theme = createTheme('light', lightColors, lightCategoryColors);

/** The palette repeats. A `categoryIndex` of null or -1 (no category) gives the neutral tone. */
export function getCategoryTone(theme: Theme, categoryIndex: number | null): ToneColors {
  if (categoryIndex === null) return theme.tones.neutral;
  return theme.categoryTones[categoryIndex % theme.categoryTones.length] ?? theme.tones.neutral;
}
