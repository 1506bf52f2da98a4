import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../themes/sizes';
import { type Tone, TONE_COLORS } from '../../themes/tones';
import { Typography } from '../texts/Typography';
import { Card } from './Card';

interface StatTileProps {
  value: string | number;
  label: string;
  tone?: Tone;
  isSelected?: boolean;
  onPress?(): void;
}

export function StatTile({
  value,
  label,
  tone = 'neutral',
  isSelected,
  onPress,
}: StatTileProps): ReactElement {
  const { foreground } = TONE_COLORS[tone];
  const isNeutral = tone === 'neutral';

  return (
    <Card
      accessible
      aria-label={`${value} ${label}`}
      aria-selected={isSelected}
      tone={tone}
      isHighlighted={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <Typography variant="title" color={foreground}>
        {value}
      </Typography>
      <Typography
        variant="label"
        weight={isNeutral ? 'regular' : 'medium'}
        color={isNeutral ? 'textSecondary' : foreground}
      >
        {label}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 0,
    paddingStart: spacing.md,
    paddingEnd: spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
