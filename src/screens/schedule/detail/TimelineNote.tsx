import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimelineRow } from '../../../components/list-items/TimelineRow';
import { Typography } from '../../../components/texts/Typography';
import type { ProjectedJob } from '../../../domain/outbox-projection';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProfile } from '../../../hooks/useProfile';
import type { VisitNote } from '../../../services/api/generated/types.gen';
import { RecordDeliveryStatus } from './RecordDeliveryStatus';

const APPEARANCES = {
  note: { icon: NotebookPen, tone: 'neutral' },
  general: { icon: TriangleAlert, tone: 'warning' },
  no_answer: { icon: DoorClosed, tone: 'warning' },
  resolution: { icon: CircleCheck, tone: 'success' },
  correction: { icon: ClockCheck, tone: 'info' },
} as const;

interface TimelineNoteProps {
  note: ProjectedJob['notes'][number];
  time: string;
  isLast: boolean;
}

function getNoteKind(note: VisitNote): keyof typeof APPEARANCES {
  if (note.correction !== null) {
    return 'correction';
  }
  return note.resolves_note_id === null ? (note.concern ?? 'note') : 'resolution';
}

export function TimelineNote({ note, time, isLast }: TimelineNoteProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatTimeRange } = useFormatters();
  const isOwnNote = note.author_id === useProfile().id;
  const kind = getNoteKind(note);
  const { corrected_start: start, corrected_end: end } = note.correction ?? {};

  return (
    <TimelineRow
      {...APPEARANCES[kind]}
      title={t(`timeline.notes.${kind}`)}
      subtitle={isOwnNote ? undefined : note.author_name}
      time={time}
      isLast={isLast}
    >
      {start && end ? (
        <Typography weight="medium">
          {t('timeline.correctedTimes', { timeRange: formatTimeRange(start, end) })}
        </Typography>
      ) : null}
      <Typography>{note.body}</Typography>
      <RecordDeliveryStatus record={note} />
    </TimelineRow>
  );
}
