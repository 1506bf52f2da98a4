import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { radii, spacing } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';
import { Icon, type IconComponent } from '../icons/Icon';
import { Typography } from '../texts/Typography';
import { BasePressable, type BasePressableProps } from './BasePressable';

interface TextButtonProps extends Pick<BasePressableProps, 'aria-label' | 'style'> {
  label: string;
  onPress(): void;
  icon?: IconComponent;
  color?: ColorName;
  /** Uses the smaller label size. */
  isCompact?: boolean;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'success',
  isCompact = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: TextButtonProps): ReactElement {
  const { isNarrow } = useTheme();
  const labelColor = isDisabled ? 'textSecondary' : color;

  return (
    <BasePressable
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      {!isNarrow && icon && <Icon icon={icon} size={isCompact ? 'sm' : 'md'} color={labelColor} />}
      <Typography
        variant={isCompact ? 'label' : 'body'}
        weight="bold"
        color={labelColor}
        align="center"
      >
        {label}
      </Typography>
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.input,
  },
});
