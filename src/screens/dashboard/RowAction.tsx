import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/buttons/TextButton';
import { spacing } from '../../themes/sizes';

/** One of the buttons that share the width of a WorkerActions row. */
export function RowAction(buttonProps: ComponentProps<typeof TextButton>): ReactElement {
  return <TextButton isCompact style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
