import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes/sizes';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Row } from '../layout/Row';
import { IconText } from '../texts/IconText';
import { Typography } from '../texts/Typography';

export interface FieldProps {
  label: string;
  /** `section` matches SectionHeader. `hidden` keeps `label` as the accessible name only. */
  labelVariant?: 'field' | 'section' | 'hidden';
  hint?: string;
  error?: string;
  /** Draws the error outline without a message, for an error that is explained elsewhere. */
  isInvalid?: boolean;
}

interface FieldFrameProps extends Omit<FieldProps, 'isInvalid'> {
  labelTrailing?: ReactNode;
  children: ReactNode;
}

/** The label, hint and error message around a control. */
export function FieldFrame({
  label,
  labelVariant = 'field',
  hint,
  error,
  labelTrailing,
  children,
}: FieldFrameProps): ReactElement {
  const isSection = labelVariant === 'section';
  useAnnouncement(error && `${label}. ${error}`);

  return (
    <View style={[styles.frame, isSection && styles.section]}>
      {labelVariant !== 'hidden' && (
        <Row isWrapping justify="space-between">
          <Typography variant={isSection ? 'body' : 'label'} weight={isSection ? 'bold' : 'medium'}>
            {label}
          </Typography>
          {labelTrailing}
        </Row>
      )}
      {children}
      {error ? <IconText role="alert" icon={CircleAlert} text={error} color="danger" /> : null}
      {!error && hint ? (
        <Typography variant="label" color="textSecondary">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs + 1 },
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
