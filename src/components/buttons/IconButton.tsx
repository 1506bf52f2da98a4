import type { ReactElement } from 'react';

import type { ColorName } from '../../themes/colors';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { type Tone, TONE_COLORS, type ToneColors } from '../../themes/tones';
import { Icon, type IconComponent } from '../icons/Icon';
import { BasePressable, type BasePressableProps } from './BasePressable';

type IconButtonTone = Tone | 'plain' | 'floating';

const BUTTON_COLORS: Record<IconButtonTone, ToneColors> = {
  ...TONE_COLORS,
  plain: { background: 'transparent', foreground: 'textSecondary' },
  floating: { background: 'background', foreground: 'text' },
};

interface IconButtonProps extends Omit<BasePressableProps, 'children' | 'disabled' | 'onPress'> {
  icon: IconComponent;
  /** Accessible name. */
  label: string;
  onPress(): void;
  /** `plain` has no fill; `floating` is for use over a map. */
  tone?: IconButtonTone;
  iconColor?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'neutral',
  iconColor,
  isDisabled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background, foreground } = BUTTON_COLORS[tone];

  return (
    <BasePressable
      {...pressableProps}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} color={iconColor ?? foreground} />
    </BasePressable>
  );
}

const useStyles = createThemedStyles(({ radii, sizes }) => ({
  button: {
    width: sizes.tapTarget,
    height: sizes.tapTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.4 },
}));
