import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from './theme-context';
import { FONT_FAMILIES } from './typography';

// Each weight is a separate font family, so any other fontWeight would synthesise a bold.
const NAVIGATION_FONTS: NavigationTheme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();

  return useMemo(
    () => ({
      dark: isDark,
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.success,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.primary,
      },
    }),
    [colors, isDark],
  );
}
