import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../themes/sizes';

interface RowProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Moves a child that does not fit to the next line. */
  isWrapping?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        { columnGap: spacing[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
});
