import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Typography } from '../../components/texts/Typography';
import { countDoneTasks } from '../../domain/job-detail';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { useNow } from '../../hooks/useNow';
import { useTaskChecklist } from '../../hooks/useTaskChecklist';
import { spacing } from '../../themes/sizes';
import { describeTimeLeft } from './schedule-wording';

/** The elapsed part of an open visit's scheduled time, and its task count. */
export function VisitProgress({ job }: { job: ProjectedJob }): ReactElement {
  const { t } = useTranslation('schedule');
  const nowMs = useNow();
  const { tasks } = useTaskChecklist(job);
  const startMs = Date.parse(job.scheduled_start);
  const endMs = Date.parse(job.scheduled_end);
  const hasEnded = nowMs >= endMs;

  return (
    <Column gap="xs" style={styles.progress}>
      <ProgressBar
        label={t('card.elapsedTime')}
        total={endMs - startMs}
        segments={[{ value: nowMs - startMs, color: hasEnded ? 'warning' : 'primary' }]}
      />
      <Row isWrapping justify="space-between">
        <Typography variant="label" color="textSecondary">
          {t('card.tasksDone', { doneCount: countDoneTasks(tasks), count: tasks.length })}
        </Typography>
        <Typography variant="label" color={hasEnded ? 'warning' : 'textSecondary'}>
          {describeTimeLeft(job, nowMs)}
        </Typography>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
});
