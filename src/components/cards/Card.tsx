import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { type Tone, TONE_COLORS } from '../../themes/tones';
import { BasePressable } from '../buttons/BasePressable';

interface CardProps extends ViewProps {
  tone?: Tone;
  /** Draws an outline, for the current or selected item. */
  isHighlighted?: boolean;
  /** Removes the padding, for a map or rows that reach the edges. */
  isFlush?: boolean;
  onPress?(): void;
}

export function Card({
  tone = 'neutral',
  isHighlighted = false,
  isFlush = false,
  onPress,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = TONE_COLORS[tone];
  const backgroundColor = tone === 'neutral' ? colors.surface : colors[background];
  const borderColor = tone === 'neutral' ? colors.primary : colors[foreground];
  const cardStyle = [styles.card, !isFlush && styles.padded, { backgroundColor }, style];
  const outline = isHighlighted && <View style={[styles.outline, { borderColor }]} />;

  return onPress ? (
    <BasePressable {...viewProps} onPress={() => onPress()} style={cardStyle}>
      {children}
      {outline}
    </BasePressable>
  ) : (
    <View {...viewProps} style={cardStyle}>
      {children}
      {outline}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  padded: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 1 },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: sizes.outline,
    pointerEvents: 'none',
  },
}));
