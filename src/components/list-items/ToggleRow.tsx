import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useAnimatedTransition } from '../../themes/motion';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface ToggleRowProps extends Omit<ListRowProps, 'accessory' | 'onPress'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function ToggleRow({ value, onChange, icon, ...rowProps }: ToggleRowProps): ReactElement {
  const { isNarrow } = useTheme();
  const styles = useStyles();
  const translateX = useAnimatedTransition(value ? THUMB_TRAVEL : 0);

  return (
    <ListRow
      titleWeight="medium"
      {...rowProps}
      icon={isNarrow ? undefined : icon}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View
          style={[
            styles.track,
            value && styles.checkedTrack,
            rowProps.isDisabled && styles.disabled,
          ]}
        >
          <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, scale }) => ({
  track: {
    width: THUMB_DIAMETER * scale + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.toggleTrack,
  },
  checkedTrack: { backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_DIAMETER * scale,
    height: THUMB_DIAMETER * scale,
    borderRadius: radii.full,
    backgroundColor: colors.toggleThumb,
  },
}));
