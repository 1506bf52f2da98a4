import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/layout/Column';
import { Typography } from '../../components/texts/Typography';
import { spacing } from '../../themes/sizes';

interface FormIntroductionProps {
  title: string;
  message: string;
}

export function FormIntroduction({ title, message }: FormIntroductionProps): ReactElement {
  return (
    <Column gap="xs" style={styles.container}>
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      <Typography color="textSecondary">{message}</Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
});
