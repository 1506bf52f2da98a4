import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/theme-context';
import { BasePressable } from '../buttons/BasePressable';
import { Icon, type IconComponent } from '../icons/Icon';
import { Typography } from '../texts/Typography';

interface SelectableChipProps {
  label: string;
  icon?: IconComponent;
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  onPress(): void;
}

export function SelectableChip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  onPress,
}: SelectableChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : 'text';

  return (
    <BasePressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size="sm" color={color} />}
        <Typography variant="label" weight="bold" color={color}>
          {label}
        </Typography>
      </View>
    </BasePressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: { maxWidth: '100%', paddingVertical: spacing.xs, borderRadius: radii.full },
  chip: {
    // With flexGrow, Yoga would give it the height of all the lines of a wrapped group.
    minHeight: sizes.tapTarget - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceElevated,
  },
  selectedChip: { backgroundColor: colors.inverse },
}));
