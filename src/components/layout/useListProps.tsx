import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useTheme } from '../../themes/theme-context';
import { useBottomInset } from './useBottomInset';

export interface RefreshOptions {
  isRefreshing?: boolean;
  onRefresh?(): void;
}

type ListProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl' | 'removeClippedSubviews'
>;

/** Props for a screen's main list: page margins, the bottom inset and pull to refresh. */
export function useListProps({ isRefreshing = false, onRefresh }: RefreshOptions = {}): ListProps {
  const { colors, spacing } = useTheme();
  const bottomInset = useBottomInset();

  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.page,
      paddingBottom: bottomInset + spacing.lg,
    },
    keyboardShouldPersistTaps: 'handled',
    // Android's default for lists breaks text selection, and closes a sheet whose row is clipped.
    removeClippedSubviews: false,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.textSecondary}
        colors={[colors.success]}
        progressBackgroundColor={colors.surfaceElevated}
      />
    ),
  };
}
