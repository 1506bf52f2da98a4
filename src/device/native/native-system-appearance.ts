import { Appearance } from 'react-native';

import type { SystemAppearance } from '../system-appearance';

export const nativeSystemAppearance: SystemAppearance = {
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};
