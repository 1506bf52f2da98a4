import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/badges/Chip';
import { JobStatusChip } from '../../../components/badges/JobStatusChip';
import { BasePressable } from '../../../components/buttons/BasePressable';
import { Row } from '../../../components/layout/Row';
import { Typography } from '../../../components/texts/Typography';
import { getDisplayStatus } from '../../../domain/display-status';
import { useFormatters } from '../../../hooks/useFormatters';
import type { JobSummary } from '../../../services/api/generated/types.gen';
import { spacing } from '../../../themes/sizes';

export function HistoryRow({ job, nowMs }: { job: JobSummary; nowMs: number }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'history' });
  const navigation = useNavigation();
  const { formatRelativeDay, formatTime, formatTimeRange } = useFormatters();

  function describeTimes(): string {
    if (job.checked_in_at === null) {
      return t('scheduled', { range: formatTimeRange(job.scheduled_start, job.scheduled_end) });
    }
    return job.checked_out_at === null
      ? t('checkedIn', { time: formatTime(job.checked_in_at) })
      : t('attended', { range: formatTimeRange(job.checked_in_at, job.checked_out_at) });
  }

  return (
    <BasePressable
      onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
      style={styles.row}
    >
      <Row isWrapping justify="space-between">
        <Typography weight="bold">{formatRelativeDay(job.scheduled_start, nowMs)}</Typography>
        <Row isWrapping gap="xs">
          {job.is_flagged && <Chip icon={Flag} tone="warning" label={t('flagged')} />}
          <JobStatusChip status={getDisplayStatus(job, nowMs)} />
        </Row>
      </Row>
      <Row isWrapping justify="space-between" style={styles.details}>
        <Typography variant="label" color="textSecondary">
          {describeTimes()}
        </Typography>
        <Typography variant="label" color="textSecondary">
          {job.worker_name}
        </Typography>
      </Row>
    </BasePressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: { rowGap: 0 },
});
