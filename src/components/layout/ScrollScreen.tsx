import { type ReactElement, type RefObject, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../themes/sizes';
import { Screen, type ScreenFrameProps } from './Screen';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { type RefreshOptions, useListProps } from './useListProps';

interface ScrollScreenProps extends ScreenFrameProps, RefreshOptions {
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
}

export function ScrollScreen({
  isRefreshing,
  onRefresh,
  contentStyle,
  scrollRef,
  children,
  ...frameProps
}: ScrollScreenProps): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? defaultRef;
  const listProps = useListProps({ isRefreshing, onRefresh });
  const focusProps = useFocusedInputScroll(ref);

  return (
    <Screen {...frameProps}>
      <ScrollView ref={ref} {...listProps} {...focusProps}>
        <View style={[styles.content, contentStyle]}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
