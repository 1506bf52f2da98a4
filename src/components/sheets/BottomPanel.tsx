import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { useFocusedInputScroll } from '../layout/useFocusedInputScroll';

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
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? defaultRef;
  const focusProps = useFocusedInputScroll(ref);

  return (
    <View style={panelStyle}>
      <ScrollView
        ref={ref}
        {...focusProps}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

/** The rounded surface at the bottom of the screen, padded to clear the home bar. */
export function usePanelStyle(): ViewStyle[] {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return [styles.panel, { paddingBottom: Math.max(bottom + spacing.xs, spacing.lg) }];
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
  footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.lg },
}));
