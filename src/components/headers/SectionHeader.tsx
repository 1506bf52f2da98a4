import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../themes/sizes';
import { Row } from '../layout/Row';
import { Typography } from '../texts/Typography';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the end of the line, such as a count. */
  detail?: string | number;
  trailing?: ReactNode;
  /** Adds the spacing that the content gap of a ScrollScreen otherwise provides. */
  isInList?: boolean;
}

export function SectionHeader({
  title,
  detail,
  trailing,
  isInList = false,
}: SectionHeaderProps): ReactElement {
  return (
    <Row
      isWrapping
      justify="space-between"
      style={isInList ? styles.inList : styles.inScrollScreen}
    >
      <Typography role="heading" weight="bold">
        {title}
      </Typography>
      {detail !== undefined && (
        <Typography variant="label" color="textSecondary">
          {detail}
        </Typography>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  inList: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  inScrollScreen: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
