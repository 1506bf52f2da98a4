import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clampNumber } from '../../domain/geometry';
import type { ColorName } from '../../themes/colors';
import { createThemedStyles, useTheme } from '../../themes/theme-context';

interface ProgressBarProps {
  /** Accessible name. */
  label: string;
  total: number;
  /** Drawn in order. Screen readers report the first as the progress. */
  segments: { value: number; color?: ColorName }[];
}

export function ProgressBar({ label, total, segments }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(getPercentage(segments[0]?.value ?? 0, total))}
      style={[styles.track, segments.length > 1 && styles.segmentedTrack]}
    >
      {segments.map(({ value, color = 'primary' }, index) =>
        value > 0 ? (
          <View
            key={index}
            style={{ width: `${getPercentage(value, total)}%`, backgroundColor: colors[color] }}
          />
        ) : null,
      )}
    </View>
  );
}

function getPercentage(value: number, total: number): number {
  return total > 0 ? clampNumber((100 * value) / total, 0, 100) : 0;
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  track: {
    height: spacing.xs + spacing.xxs,
    flexDirection: 'row',
    gap: sizes.divider,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  segmentedTrack: { height: spacing.sm },
}));
