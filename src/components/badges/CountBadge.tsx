import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../themes/theme-context';
import { Typography } from '../texts/Typography';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }

  return (
    <View style={[styles.badge, style]}>
      <Typography variant="caption" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  badge: {
    minWidth: sizes.icon.sm,
    minHeight: sizes.icon.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
