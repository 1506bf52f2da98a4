import { type Colors, darkColors, lightColors } from './colors';
import { darkMapColors, lightMapColors, type MapColors } from './map-colors';
import {
  LARGE_CONTROLS_SCALE,
  largeSizes,
  radii,
  regularSizes,
  type Sizes,
  spacing,
} from './sizes';
import { createTypeScale, type TypeScale } from './typography';

export type ThemePreference = 'system' | 'dark' | 'light';

export interface Theme {
  isDark: boolean;
  isLarge: boolean;
  /** Multiplier for type and icons, applied on top of the system font scale. */
  scale: number;
  colors: Colors;
  mapColors: MapColors;
  typography: TypeScale;
  sizes: Sizes;
  spacing: typeof spacing;
  radii: typeof radii;
}

export function createTheme({ isDark, isLarge }: Pick<Theme, 'isDark' | 'isLarge'>): Theme {
  const scale = isLarge ? LARGE_CONTROLS_SCALE : 1;
  return {
    isDark,
    isLarge,
    scale,
    colors: isDark ? darkColors : lightColors,
    mapColors: isDark ? darkMapColors : lightMapColors,
    typography: createTypeScale(scale),
    sizes: isLarge ? largeSizes : regularSizes,
    spacing,
    radii,
  };
}
