import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/badges/Avatar';
import { Chip } from '../../components/badges/Chip';
import { BasePressable } from '../../components/buttons/BasePressable';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import { useFormatters } from '../../hooks/useFormatters';
import type { Timesheet } from '../../services/api/generated/types.gen';
import { spacing } from '../../themes/sizes';
import { describeUnresolved } from './unresolved-wording';

interface TimesheetRowProps {
  timesheet: Timesheet;
  onPress(): void;
}

export function TimesheetRow({ timesheet, onPress }: TimesheetRowProps): ReactElement {
  const { t } = useTranslation('timesheets');
  const { formatDuration } = useFormatters();

  return (
    <BasePressable onPress={() => onPress()} style={styles.row}>
      <Avatar name={timesheet.worker_name} size="sm" />
      <Column isFlexible gap="xxs">
        <Row isWrapping justify="space-between">
          <Typography weight="bold">{timesheet.worker_name}</Typography>
          <Typography weight="bold">{formatDuration(timesheet.verified_minutes)}</Typography>
        </Row>
        <Row isWrapping justify="space-between">
          <Typography variant="label" color="textSecondary">
            {t('visitCount', { count: timesheet.verified_count })}
          </Typography>
          {timesheet.unresolved_count > 0 && (
            <Chip icon={Hourglass} tone="warning" label={describeUnresolved(timesheet)} />
          )}
        </Row>
      </Column>
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
