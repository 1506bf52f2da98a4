import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { spacing } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';
import type { FontWeight } from '../../themes/typography';
import { Icon, type IconComponent } from '../icons/Icon';
import { Typography } from './Typography';

const ICON_SIZES = { body: 'md', label: 'sm', caption: 'xs' } as const;

interface IconTextProps extends Omit<ViewProps, 'children'> {
  icon: IconComponent;
  text: string;
  variant?: keyof typeof ICON_SIZES;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
}

export function IconText({
  icon,
  text,
  variant = 'label',
  color = 'textSecondary',
  weight,
  isCentered = false,
  style,
  ...viewProps
}: IconTextProps): ReactElement {
  const { fontScale, typography } = useTheme();

  return (
    <View {...viewProps} style={[styles.row, isCentered && styles.centered, style]}>
      <View style={[styles.firstLine, { minHeight: typography[variant].lineHeight * fontScale }]}>
        <Icon icon={icon} size={ICON_SIZES[variant]} color={color} />
      </View>
      <Typography variant={variant} color={color} weight={weight}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  firstLine: { alignSelf: 'flex-start', justifyContent: 'center' },
  centered: { justifyContent: 'center' },
});
