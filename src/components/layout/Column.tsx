import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../themes/sizes';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        isFlexible && styles.flexible,
        { gap: gap && spacing[gap], alignItems: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
