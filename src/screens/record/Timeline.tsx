import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoticeCard } from '../../components/cards/NoticeCard';
import { SkeletonList } from '../../components/feedback/SkeletonList';
import { SectionHeader } from '../../components/headers/SectionHeader';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { buildRecordTimeline, type RecordEntry } from '../../domain/record-timeline';
import { useFormatters } from '../../hooks/useFormatters';
import { useGetJobHistoryQuery } from '../../redux/api/visit-record-api';
import { toCalendarDate } from '../../services/format/calendar';
import { ChangeEntry } from './ChangeEntry';
import { EventEntry } from './EventEntry';
import { NoteEntry } from './NoteEntry';

export function Timeline({ job }: { job: ProjectedJob }): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { formatDayAndTime, formatTime } = useFormatters();
  const history = useGetJobHistoryQuery(job.id);
  const entries = buildRecordTimeline(job, history.currentData?.results ?? []);
  const scheduledDate = toCalendarDate(job.scheduled_start);
  const isSingleDay = entries.every(entry => toCalendarDate(entry.time) === scheduledDate);

  function renderEntry(entry: RecordEntry, index: number): ReactElement {
    const rowProps = {
      time: isSingleDay ? formatTime(entry.time) : formatDayAndTime(entry.time),
      isLast: index === entries.length - 1,
    };
    switch (entry.type) {
      case 'event':
        return <EventEntry key={entry.id} {...rowProps} event={entry.event} />;
      case 'note':
        return <NoteEntry key={entry.id} {...rowProps} note={entry.note} job={job} />;
      case 'change':
        return <ChangeEntry key={entry.id} {...rowProps} auditEntry={entry.auditEntry} />;
    }
  }

  return (
    <>
      <SectionHeader title={t('timeline.title')} />
      <View>{entries.map(renderEntry)}</View>
      {history.isLoading && <SkeletonList variant="rows" count={1} />}
      {history.isError && (
        <NoticeCard
          icon={CloudOff}
          tone="warning"
          title={t('timeline.historyFailed')}
          message={t('common:actions.tryAgain')}
          onPress={history.refetch}
        />
      )}
    </>
  );
}
