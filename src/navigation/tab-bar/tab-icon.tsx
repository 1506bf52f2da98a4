import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { IconComponent } from '../../components/icons/Icon';

/** Returns the `tabBarIcon` option for an icon. */
export function createTabIcon(Glyph: IconComponent): BottomTabNavigationOptions['tabBarIcon'] {
  return function renderTabIcon({ color, size }): ReactElement {
    return <Glyph color={color} size={size} />;
  };
}
