import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';
import { type Tone, TONE_COLORS } from '../../themes/tones';
import type { IconComponent } from '../icons/Icon';
import { IconText } from '../texts/IconText';

interface ChipProps {
  label: string;
  icon: IconComponent;
  tone?: Tone;
}

export function Chip({ label, icon, tone = 'neutral' }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <IconText
      icon={icon}
      text={label}
      variant="caption"
      weight="bold"
      color={foreground}
      style={[styles.chip, { backgroundColor: colors[background] }]}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    gap: spacing.xs,
    paddingVertical: 3,
    paddingStart: spacing.sm,
    paddingEnd: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
  },
});
