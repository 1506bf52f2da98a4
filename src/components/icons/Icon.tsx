import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../themes/colors';
import type { IconSize } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';

export type IconComponent = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  size?: IconSize;
  color?: ColorName;
  strokeWidth?: number;
  /** Accessible name. Without one the icon is decorative. */
  label?: string;
}

export function Icon({
  icon: Glyph,
  size = 'md',
  color = 'text',
  strokeWidth,
  label,
}: IconProps): ReactElement {
  const { colors, sizes } = useTheme();
  const hasLabel = label !== undefined;

  return (
    <View
      accessible={hasLabel}
      role={hasLabel ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!hasLabel}
    >
      <Glyph color={colors[color]} size={sizes.icon[size]} strokeWidth={strokeWidth} />
    </View>
  );
}
