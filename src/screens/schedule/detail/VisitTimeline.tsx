import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '../../../components/headers/SectionHeader';
import { listTimelineEntries, type TimelineEntry } from '../../../domain/job-detail';
import type { ProjectedJob } from '../../../domain/outbox-projection';
import { useFormatters } from '../../../hooks/useFormatters';
import { NoteEntry } from '../../jobs/record/NoteEntry';
import { describeTime } from '../schedule-wording';
import { TimelineEvent } from './TimelineEvent';

export function VisitTimeline({ job, today }: { job: ProjectedJob; today: string }): ReactElement {
  const { t } = useTranslation('schedule');
  const formatters = useFormatters();
  const entries = listTimelineEntries(job);

  function renderEntry({ type, record }: TimelineEntry, index: number): ReactElement {
    const time = describeTime(record.occurred_at, today, formatters);
    const isLast = index === entries.length - 1;
    return type === 'event' ? (
      <TimelineEvent key={record.id} event={record} time={time} isLast={isLast} />
    ) : (
      <NoteEntry key={record.id} note={record} job={job} time={time} isLast={isLast} />
    );
  }

  return (
    <>
      <SectionHeader title={t('timeline.title')} />
      {entries.length > 0 && <View>{entries.map(renderEntry)}</View>}
    </>
  );
}
