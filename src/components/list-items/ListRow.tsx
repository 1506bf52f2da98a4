import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { createThemedStyles, useTheme } from '../../themes/theme-context';
import type { FontWeight } from '../../themes/typography';
import { BasePressable } from '../buttons/BasePressable';
import { Icon, type IconComponent } from '../icons/Icon';
import { Typography } from '../texts/Typography';

const MIN_TEXT_WIDTH = 124;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleWeight?: FontWeight;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconComponent;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Moves below the text when both do not fit. Holds no control if the row has `onPress`. */
  trailing?: ReactNode;
  /** Stays at the end of the row. Holds no control if the row has `onPress`. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
  /** Further lines below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleWeight = 'bold',
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  icon,
  iconColor = titleColor ?? 'textSecondary',
  leading,
  trailing,
  accessory,
  hasChevron = false,
  isDisabled,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { textScale } = useTheme();
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={children ? styles.titleLine : undefined}>
          <Icon icon={icon} color={iconColor} />
        </View>
      )}
      {leading}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * textScale }]}>
          <Typography weight={titleWeight} color={titleColor}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="label" color={subtitleColor}>
              {subtitle}
            </Typography>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {accessory}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  return onPress ? (
    <BasePressable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </BasePressable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ fontScale, sizes, spacing, typography }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titleLine: {
    minHeight: typography.body.lineHeight * fontScale,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  // With flexShrink too, Yoga would zero the basis, and `trailing` would never wrap.
  text: { flexGrow: 1, maxWidth: '100%' },
}));
