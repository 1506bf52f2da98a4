import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, useTheme } from '../../themes/theme-context';

export interface BasePressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the minimum tap target, and the platform's press feedback. */
export function BasePressable({
  role = 'button',
  style,
  ...pressableProps
}: BasePressableProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Pressable
      role={role}
      android_ripple={{ color: colors.ripple, foreground: true }}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  // The hidden overflow clips the ripple to the border radius.
  target: { minWidth: sizes.tapTarget, minHeight: sizes.tapTarget, overflow: 'hidden' },
  pressed: { opacity: Platform.select({ android: 1, default: 0.65 }) },
}));
