import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';

interface FloatingHeaderProps {
  /** Reports the covered height, status bar included, for the map's `insets.top`. */
  onHeightChange?(height: number): void;
  children: ReactNode;
}

/** Positions a header over the top of a map, on a gradient that keeps its text legible. */
export function FloatingHeader({ onHeightChange, children }: FloatingHeaderProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();

  return (
    <View
      onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
      style={[styles.header, { paddingTop: insets.top }]}
    >
      <View aria-hidden style={styles.gradient}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0.3} stopColor={colors.background} stopOpacity={1} />
              <Stop offset={0.7} stopColor={colors.background} stopOpacity={0.55} />
              <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -spacing.xl,
    pointerEvents: 'none',
  },
});
