import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/theme-context';
import { BasePressable } from '../buttons/BasePressable';
import type { SingleChoiceProps } from '../inputs/option';
import { Typography } from '../texts/Typography';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <BasePressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Typography
                variant="label"
                weight="bold"
                align="center"
                color={isSelected ? 'onInverse' : 'textSecondary'}
              >
                {option.label}
              </Typography>
            </View>
          </BasePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.tapTarget / 2,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, flexShrink: 1, padding: spacing.xs, borderRadius: radii.full },
  pill: {
    // With flexGrow, Yoga would give it the height of all the lines of a wrapped group.
    minHeight: sizes.tapTarget - 2 * spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  selectedPill: { backgroundColor: colors.inverse },
}));
