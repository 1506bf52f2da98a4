import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes/sizes';
import { useTheme } from '../../themes/theme-context';

interface GridProps {
  /** Width, at the default text size, below which a cell moves to the next line. */
  minCellWidth?: number;
  children: ReactNode;
}

/** Cells of equal width, side by side where they fit. */
export function Grid({ minCellWidth = 140, children }: GridProps): ReactElement {
  const { textScale } = useTheme();
  const cellStyle = [styles.cell, { flexBasis: minCellWidth * textScale }];

  return (
    <View style={styles.grid}>
      {Children.map(children, child =>
        child === null ? null : <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
