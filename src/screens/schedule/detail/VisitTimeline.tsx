import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '../../../components/headers/SectionHeader';
import type { ProjectedJob } from '../../../domain/outbox-projection';
import { buildRecordTimeline, type RecordEntry } from '../../../domain/record-timeline';
import { useFormatters } from '../../../hooks/useFormatters';
import { NoteEntry } from '../../record/NoteEntry';
import { TimelineEvent } from './TimelineEvent';

export function VisitTimeline({ job, today }: { job: ProjectedJob; today: string }): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatTimeForDay } = useFormatters();
  const entries = buildRecordTimeline(job, []);

  function renderEntry(entry: RecordEntry, index: number): ReactNode {
    const time = formatTimeForDay(entry.time, today);
    const rowProps = { time, isLast: index === entries.length - 1 };
    if (entry.type === 'event') {
      return <TimelineEvent key={entry.id} {...rowProps} event={entry.event} />;
    }
    return (
      entry.type === 'note' && (
        <NoteEntry key={entry.id} {...rowProps} note={entry.note} job={job} />
      )
    );
  }

  return (
    <>
      <SectionHeader title={t('timeline.title')} />
      {entries.length > 0 && <View>{entries.map(renderEntry)}</View>}
    </>
  );
}
