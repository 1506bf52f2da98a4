import type { ReactElement, RefObject } from 'react';
import { type ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '../../themes/sizes';
import { InputScrollView } from './InputScrollView';
import { Screen, type ScreenFrameProps } from './Screen';
import { type RefreshOptions, useListProps } from './useListProps';

interface ScrollScreenProps extends ScreenFrameProps, RefreshOptions {
  contentStyle?: StyleProp<ViewStyle>;
  /** Height below the focused input that also stays above the keyboard. */
  inputClearance?: number;
  scrollRef?: RefObject<ScrollView | null>;
}

export function ScrollScreen({
  isRefreshing,
  onRefresh,
  contentStyle,
  inputClearance,
  scrollRef,
  children,
  ...frameProps
}: ScrollScreenProps): ReactElement {
  const listProps = useListProps({ isRefreshing, onRefresh });

  return (
    <Screen {...frameProps}>
      <InputScrollView ref={scrollRef} inputClearance={inputClearance} {...listProps}>
        <View style={[styles.content, contentStyle]}>{children}</View>
      </InputScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
