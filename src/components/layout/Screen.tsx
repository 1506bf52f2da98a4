import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../../themes/theme-context';
import { useBottomInset } from './useBottomInset';

export interface ScreenFrameProps {
  header?: ReactNode;
  /** A full-width strip between the header and the content. */
  banner?: ReactNode;
  /** Fixed below the content, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Extends the content under the status bar, for a map with a FloatingHeader. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  banner,
  footer,
  isEdgeToEdge = false,
  children,
}: ScreenFrameProps): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const footerPadding = Math.max(useBottomInset() + spacing.xs, spacing.md);
  const topPadding = isEdgeToEdge ? 0 : top;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer's padding for it may go underneath.
      keyboardVerticalOffset={footer ? spacing.md - footerPadding : 0}
      style={[styles.screen, { paddingTop: topPadding, paddingLeft: left, paddingRight: right }]}
    >
      {header}
      {banner}
      <View style={styles.content}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: footerPadding }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.page,
    borderTopWidth: sizes.divider,
    borderColor: colors.divider,
  },
}));
