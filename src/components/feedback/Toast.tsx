import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedTransition } from '../../themes/motion';
import { createThemedStyles } from '../../themes/theme-context';
import { IconCircle } from '../icons/IconCircle';
import { Typography } from '../texts/Typography';
import type { ToastTone } from './toast-context';

const TONE_ICONS = { success: Check, danger: CircleAlert, info: Info };
const SLIDE_DISTANCE = 16;

export interface ToastProps {
  message: string;
  tone: ToastTone;
}

/** Appears at the top, where it covers neither the main action nor anything near the keyboard. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const opacity = useAnimatedTransition(1, 0);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [-SLIDE_DISTANCE, 0] });

  return (
    <Animated.View
      role="status"
      style={[styles.toast, { top, opacity, transform: [{ translateY }] }]}
    >
      <IconCircle icon={TONE_ICONS[tone]} tone={tone === 'success' ? 'primary' : tone} size="sm" />
      <Typography weight="medium" color="onInverse">
        {message}
      </Typography>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingEnd: spacing.lg,
    borderRadius: sizes.control / 2,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
}));
