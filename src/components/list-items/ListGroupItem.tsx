import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/theme-context';

interface ListGroupItemProps {
  index: number;
  /** Number of rows in the group. */
  count: number;
  children: ReactNode;
}

/** One row's part of a grouped card, so that a virtualised list can draw the card row by row. */
export function ListGroupItem({ index, count, children }: ListGroupItemProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: sizes.divider, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
}));
