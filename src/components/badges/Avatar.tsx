import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../themes/colors';
import type { AvatarSize } from '../../themes/sizes';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { Typography } from '../texts/Typography';

const TEXT_VARIANTS = { sm: 'label', md: 'body', lg: 'title' } as const;
const STATUS_DOT_DIAMETER = 15;

interface AvatarProps {
  name: string;
  size?: AvatarSize;
  statusColor?: ColorName;
}

export function Avatar({ name, size = 'sm', statusColor }: AvatarProps): ReactElement {
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const diameter = sizes.avatar[size];

  return (
    <View aria-hidden style={[styles.avatar, { width: diameter, height: diameter }]}>
      <Typography variant={TEXT_VARIANTS[size]} weight="bold" allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
      {statusColor && <View style={[styles.statusDot, { backgroundColor: colors[statusColor] }]} />}
    </View>
  );
}

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return `${firstInitial}${otherInitials.pop() ?? ''}`.toUpperCase();
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceElevated,
  },
  statusDot: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: STATUS_DOT_DIAMETER,
    height: STATUS_DOT_DIAMETER,
    borderRadius: radii.full,
    borderWidth: spacing.xxs,
    borderColor: colors.background,
  },
}));
