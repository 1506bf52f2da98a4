import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { type ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { InputScrollView } from '../layout/InputScrollView';

export interface BottomPanelProps {
  /** Scrolls when the panel is taller than the available space. */
  children?: ReactNode;
  /** Stays visible below `children`. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

export function BottomPanel({ children, footer, scrollRef }: BottomPanelProps): ReactElement {
  const styles = useStyles();
  const panelStyle = usePanelStyle();
  const [viewportHeight, setViewportHeight] = useState(Number.POSITIVE_INFINITY);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > 1;

  return (
    <View style={panelStyle}>
      <InputScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </InputScrollView>
      {footer ? (
        <View style={[styles.footer, isOverflowing && styles.divided]}>{footer}</View>
      ) : null}
    </View>
  );
}

function usePanelBottomPadding(): number {
  const { spacing } = useTheme();
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

/** The rounded surface at the bottom of the screen, padded to clear the home bar. */
export function usePanelStyle(): ViewStyle[] {
  return [useStyles().panel, { paddingBottom: usePanelBottomPadding() }];
}

/** The `keyboardVerticalOffset` that moves the padding for the home bar under the keyboard. */
export function usePanelKeyboardOffset(): number {
  return useTheme().spacing.sm - usePanelBottomPadding();
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  panel: {
    flexShrink: 1,
    paddingTop: spacing.lg + spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 0,
    borderTopWidth: sizes.divider,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.lg - sizes.divider,
    borderTopWidth: sizes.divider,
    borderColor: colors.transparent,
  },
  divided: { borderColor: colors.divider },
}));
