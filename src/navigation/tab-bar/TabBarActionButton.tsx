import type { ReactElement } from 'react';

import { BasePressable } from '../../components/buttons/BasePressable';
import { Icon, type IconComponent } from '../../components/icons/Icon';
import { Typography } from '../../components/texts/Typography';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { TONE_COLORS } from '../../themes/tones';

export interface TabBarAction {
  /** At most two short words, which are drawn one above the other. */
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconComponent;
  tone: 'primary' | 'inverse' | 'neutral';
  onPress(): void;
}

export function TabBarActionButton({
  label,
  accessibilityLabel = label,
  icon,
  tone,
  onPress,
}: TabBarAction): ReactElement {
  const { colors, isLarge } = useTheme();
  const styles = useStyles();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <BasePressable
      aria-label={accessibilityLabel}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon icon={icon} size={isLarge ? 'md' : 'lg'} color={foreground} />}
      <Typography
        variant="label"
        weight="bold"
        color={foreground}
        align="center"
        allowFontScaling={false}
        style={styles.label}
      >
        {label.replace(' ', '\n')}
      </Typography>
    </BasePressable>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, typography }) => ({
  button: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: sizes.actionButton,
    height: sizes.actionButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  label: { lineHeight: typography.caption.lineHeight + 1 },
}));
