import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { TONE_COLORS, type ToneColors } from '../../themes/tones';
import { Icon, type IconComponent } from '../icons/Icon';
import { Typography } from '../texts/Typography';
import { BasePressable } from './BasePressable';

type PillButtonVariant = 'primary' | 'inverse' | 'secondary' | 'danger';

const VARIANT_COLORS: Record<PillButtonVariant | 'disabled', ToneColors> = {
  primary: TONE_COLORS.primary,
  inverse: TONE_COLORS.inverse,
  secondary: TONE_COLORS.neutral,
  danger: { background: 'surfaceElevated', foreground: 'danger' },
  disabled: { background: 'surfaceElevated', foreground: 'textSecondary' },
};

interface PillButtonProps {
  label: string;
  onPress(): void;
  variant?: PillButtonVariant;
  icon?: IconComponent;
  /** The shorter button, for cards and rows. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shown above the button while `isDisabled` is true. */
  disabledReason?: string;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  disabledReason,
  'aria-label': accessibleName = label,
  style,
}: PillButtonProps): ReactElement {
  const { colors, isNarrow } = useTheme();
  const styles = useStyles();
  const { background, foreground } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];

  return (
    <View style={[styles.container, style]}>
      {isDisabled && disabledReason !== undefined && (
        <Typography variant="label" weight="medium" color="textSecondary" align="center">
          {disabledReason}
        </Typography>
      )}
      <BasePressable
        aria-label={accessibleName}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        onPress={() => onPress()}
        style={[
          styles.button,
          isCompact && styles.compact,
          { backgroundColor: colors[background] },
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {!isBusy && !isNarrow && icon && <Icon icon={icon} color={foreground} />}
        <Typography
          variant={isCompact ? 'body' : 'button'}
          weight="bold"
          color={foreground}
          align="center"
        >
          {label}
        </Typography>
      </BasePressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ isNarrow, radii, sizes, spacing }) => ({
  container: { maxWidth: '100%', gap: spacing.sm },
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: isNarrow ? spacing.md + spacing.xxs : spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.tapTarget, paddingHorizontal: spacing.lg + spacing.xs },
}));
