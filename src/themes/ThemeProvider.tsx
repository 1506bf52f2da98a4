import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StatusBar, useColorScheme, useWindowDimensions } from 'react-native';

import { ReduceMotionContext } from './motion';
import { createTheme, type ThemePreference } from './theme';
import { ThemeContext } from './theme-context';

interface ThemeProviderProps {
  preference: ThemePreference;
  isLarge: boolean;
  children: ReactNode;
}

export function ThemeProvider({ preference, isLarge, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isMotionReduced = useSystemReduceMotion();
  const isDark = (preference === 'system' ? systemScheme : preference) !== 'light';
  const dimensions = useWindowDimensions();
  const theme = useMemo(
    () => createTheme({ isDark, isLarge }, dimensions),
    [dimensions, isDark, isLarge],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>
    </ThemeContext>
  );
}

function useSystemReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}
