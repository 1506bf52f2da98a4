import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/badges/Avatar';
import { Grid } from '../../components/layout/Grid';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';
import { Typography } from '../../components/texts/Typography';
import type { RecordedVisit } from '../../domain/recorded-visit';
import { MINUTE_MS } from '../../domain/time';
import { useFormatters } from '../../hooks/useFormatters';
import type { Job } from '../../services/api/generated/types.gen';
import { toCalendarDate } from '../../services/format/calendar';
import { spacing } from '../../themes/sizes';

interface VisitTimesCardProps {
  job: Job;
  visit: RecordedVisit;
  onWorkerPress?(): void;
  children?: ReactNode;
}

interface TimesText {
  value: string;
  detail?: string;
}

/** One worker's actual times, beside the scheduled ones. */
export function VisitTimesCard({
  job,
  visit,
  onWorkerPress,
  children,
}: VisitTimesCardProps): ReactElement {
  const { t } = useTranslation('record', { keyPrefix: 'times' });
  const { formatDate, formatDuration, formatTime, formatTimeRange } = useFormatters();

  function describeInterval(start: string, end: string): TimesText {
    const duration = formatDuration(
      Math.max(0, Math.round((Date.parse(end) - Date.parse(start)) / MINUTE_MS)),
    );
    const isScheduledDay = toCalendarDate(start) === toCalendarDate(job.scheduled_start);
    return {
      value: formatTimeRange(start, end),
      detail: isScheduledDay ? duration : t('onOtherDay', { duration, date: formatDate(start) }),
    };
  }

  function describeVisit({ startedAt, endedAt, isVoided }: RecordedVisit): TimesText {
    if (isVoided) {
      return { value: t('voided'), detail: t('noHours') };
    }
    if (startedAt && endedAt) {
      return describeInterval(startedAt, endedAt);
    }
    if (startedAt) {
      return { value: t('from', { time: formatTime(startedAt) }), detail: t('noCheckOut') };
    }
    return endedAt
      ? { value: t('until', { time: formatTime(endedAt) }), detail: t('none') }
      : { value: t('none') };
  }

  return (
    <ListGroup>
      <ListRow
        title={visit.workerName}
        subtitle={visit.workerId === job.worker_id ? job.service_type : t('formerWorker')}
        leading={<Avatar name={visit.workerName} size="sm" />}
        hasChevron={onWorkerPress !== undefined}
        onPress={onWorkerPress}
      />
      <View style={styles.times}>
        <Grid minCellWidth={120}>
          <TimesColumn
            label={t('scheduled')}
            {...describeInterval(job.scheduled_start, job.scheduled_end)}
          />
          <TimesColumn
            label={t(visit.isCorrected ? 'corrected' : 'recorded')}
            {...describeVisit(visit)}
          />
        </Grid>
      </View>
      {children}
    </ListGroup>
  );
}

function TimesColumn({ label, value, detail }: TimesText & { label: string }): ReactElement {
  return (
    <View accessible style={styles.column}>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography weight="bold">{value}</Typography>
      {detail !== undefined && (
        <Typography variant="label" color="textSecondary">
          {detail}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  column: { paddingEnd: spacing.xs },
});
