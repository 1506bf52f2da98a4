import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/theme-context';
import { Typography } from '../texts/Typography';

// Headers do not scroll, so unlimited growth would leave no room for the content.
const MAX_FONT_SCALE = 1.4;

interface HeaderBarProps {
  title: string;
  titleVariant?: 'heading' | 'display';
  subtitle?: string;
  leading?: ReactNode;
  /** Moves below the title when both do not fit on one line. */
  trailing?: ReactNode;
  /** Stays at the end of the bar while the title wraps. */
  accessory?: ReactNode;
}

export function HeaderBar({
  title,
  titleVariant = 'heading',
  subtitle,
  leading,
  trailing,
  accessory,
}: HeaderBarProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Typography role="heading" variant={titleVariant} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Typography>
          {subtitle !== undefined && (
            <Typography
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {subtitle}
            </Typography>
          )}
        </View>
        {trailing}
      </View>
      {accessory}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm + spacing.xxs,
  },
  content: {
    flex: 1,
    minHeight: sizes.tapTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  // With flexShrink too, Yoga would zero the basis, and `trailing` would never wrap.
  titles: { flexGrow: 1, maxWidth: '100%' },
}));
