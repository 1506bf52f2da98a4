import type { ScaledSize } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import { darkMapColors, lightMapColors, type MapColors } from './map-colors';
import { createSizes, LARGE_CONTROLS_SCALE, radii, type Sizes, spacing } from './sizes';
import { createTypeScale, type TypeScale } from './typography';

// Window dimensions in points, divided by the scale of the text.
const NARROW_WINDOW_WIDTH = 260;
const SHORT_WINDOW_HEIGHT = 600;

export type ThemePreference = 'system' | 'dark' | 'light';

export interface Theme {
  isDark: boolean;
  isLarge: boolean;
  /** Multiplier for type and icons, applied on top of the system font scale. */
  scale: number;
  /** The system font scale. */
  fontScale: number;
  /** The product of `scale` and `fontScale`. */
  textScale: number;
  /** A line holds so few words that decorative icons are omitted. */
  isNarrow: boolean;
  /** The window holds so few lines that illustrations and spacing shrink. */
  isShort: boolean;
  colors: Colors;
  mapColors: MapColors;
  typography: TypeScale;
  sizes: Sizes;
  spacing: typeof spacing;
  radii: typeof radii;
}

export function createTheme(
  { isDark, isLarge }: Pick<Theme, 'isDark' | 'isLarge'>,
  { width, height, fontScale }: ScaledSize,
): Theme {
  const scale = isLarge ? LARGE_CONTROLS_SCALE : 1;
  const textScale = scale * fontScale;
  return {
    isDark,
    isLarge,
    scale,
    fontScale,
    textScale,
    isNarrow: width / textScale < NARROW_WINDOW_WIDTH,
    isShort: height / textScale < SHORT_WINDOW_HEIGHT,
    colors: isDark ? darkColors : lightColors,
    mapColors: isDark ? darkMapColors : lightMapColors,
    typography: createTypeScale(scale),
    sizes: createSizes(isLarge, textScale),
    spacing,
    radii,
  };
}
