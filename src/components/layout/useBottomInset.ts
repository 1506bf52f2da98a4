import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../themes/theme-context';

/** Height of the screen's bottom edge that the home bar or the tab bar's action button covers. */
export function useBottomInset(): number {
  const { sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;

  return isTabScreen ? sizes.actionButton / 2 : insets.bottom;
}
