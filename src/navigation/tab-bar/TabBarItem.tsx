import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../../components/badges/CountBadge';
import { BasePressable } from '../../components/buttons/BasePressable';
import { Typography } from '../../components/texts/Typography';
import { LARGE_CONTROLS_SCALE, radii, spacing } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';

interface TabBarItemProps extends Pick<
  BottomTabNavigationOptions,
  'tabBarAccessibilityLabel' | 'tabBarBadge' | 'tabBarIcon'
> {
  title: string;
  isFocused: boolean;
  onPress(): void;
}

export function TabBarItem({
  title,
  tabBarAccessibilityLabel,
  tabBarBadge = 0,
  tabBarIcon,
  isFocused,
  onPress,
}: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scale, sizes } = useTheme();
  const color = isFocused ? 'success' : 'textSecondary';
  const defaultName = tabBarBadge
    ? t('fields.valueLabel', { label: title, value: tabBarBadge })
    : title;

  return (
    <BasePressable
      role="tab"
      aria-label={tabBarAccessibilityLabel ?? defaultName}
      aria-selected={isFocused}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.item}
    >
      <View aria-hidden>
        {tabBarIcon?.({ focused: isFocused, color: colors[color], size: sizes.icon.lg })}
      </View>
      <Typography
        variant="caption"
        color={color}
        // Four labels beside the action button fit a 320 pt screen only up to the large size.
        maxFontSizeMultiplier={LARGE_CONTROLS_SCALE / scale}
      >
        {title}
      </Typography>
      <CountBadge count={Number(tabBarBadge)} style={styles.badge} />
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm + 1,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    overflow: 'visible',
  },
  badge: { position: 'absolute', top: spacing.xs, transform: [{ translateX: spacing.md }] },
});
