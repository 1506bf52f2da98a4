import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/theme-context';
import { type TabBarAction, TabBarActionButton } from './TabBarActionButton';
import { TabBarBackground } from './TabBarBackground';
import { TabBarItem } from './TabBarItem';

interface NotchedTabBarProps extends BottomTabBarProps {
  action: TabBarAction;
}

export function NotchedTabBar({
  state,
  descriptors,
  navigation,
  insets,
  action,
}: NotchedTabBarProps): ReactElement {
  const styles = useStyles();
  const items = state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const isFocused = index === state.index;

    function selectTab(): void {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isFocused && !event.defaultPrevented) {
        navigation.navigate(route.name, route.params);
      }
    }

    return (
      <TabBarItem
        key={route.key}
        {...options}
        title={options?.title ?? route.name}
        isFocused={isFocused}
        onPress={selectTab}
      />
    );
  });
  const notchIndex = Math.ceil(items.length / 2);

  return (
    <View style={styles.container}>
      <View style={styles.ring} />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <TabBarBackground />
        {items.slice(0, notchIndex)}
        <View style={styles.notchSpace} />
        {items.slice(notchIndex)}
      </View>
      <TabBarActionButton {...action} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  // The container overlaps the screen, so that the whole action button is inside its bounds.
  container: {
    marginTop: -sizes.actionButton / 2,
    paddingTop: sizes.actionButton / 2,
    pointerEvents: 'box-none',
  },
  // Separates the action button from content of the same colour that scrolls beneath it.
  ring: {
    position: 'absolute',
    top: -spacing.xs,
    alignSelf: 'center',
    width: sizes.actionButton + 2 * spacing.xs,
    height: sizes.actionButton + 2 * spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  bar: { flexDirection: 'row' },
  notchSpace: { width: sizes.actionButton + spacing.lg },
}));
