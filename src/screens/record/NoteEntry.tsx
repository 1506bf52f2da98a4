import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/badges/Chip';
import { TextButton } from '../../components/buttons/TextButton';
import { Card } from '../../components/cards/Card';
import type { IconComponent } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { TimelineRow } from '../../components/list-items/TimelineRow';
import { Typography } from '../../components/texts/Typography';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { listRecordedVisits } from '../../domain/recorded-visit';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import type { Correction, Job } from '../../services/api/generated/types.gen';
import { isVoidingCorrection } from '../../services/corrections/correction-form';
import type { Tone } from '../../themes/tones';
import { ResolveConcernSheet } from '../dashboard/ResolveConcernSheet';
import { RecordDeliveryStatus } from '../common/RecordDeliveryStatus';

interface NoteEntryProps {
  note: ProjectedJob['notes'][number];
  job: Job;
  time: string;
  isLast: boolean;
}

export function NoteEntry({ note, job, ...rowProps }: NoteEntryProps): ReactElement {
  const { t } = useTranslation('record', { keyPrefix: 'note' });
  const canResolve = useProfile().role === 'coordinator';
  const [isResolving, setIsResolving] = useState(false);
  const { correction, concern } = note;
  const isOpenConcern =
    concern !== null && job.notes.every(other => other.resolves_note_id !== note.id);

  function getHeading(): { icon: IconComponent; tone: Tone; title: string } {
    if (correction) {
      return isVoidingCorrection(correction)
        ? { icon: Ban, tone: 'danger', title: t('voided') }
        : { icon: Timer, tone: 'info', title: t('correction') };
    }
    if (concern) {
      return { icon: TriangleAlert, tone: 'danger', title: t(`concerns.${concern}`) };
    }
    return note.resolves_note_id
      ? { icon: Check, tone: 'success', title: t('resolution') }
      : { icon: NotebookPen, tone: 'neutral', title: t('title') };
  }

  return (
    <TimelineRow {...rowProps} {...getHeading()} subtitle={note.author_name}>
      {correction && <CorrectionSummary correction={correction} job={job} />}
      <Typography selectable>{note.body}</Typography>
      {isOpenConcern && (
        <Row isWrapping justify="space-between">
          <Chip icon={TriangleAlert} tone="danger" label={t('open')} />
          {canResolve && (
            <TextButton
              isCompact
              icon={Check}
              label={t('resolve')}
              onPress={() => setIsResolving(true)}
            />
          )}
        </Row>
      )}
      {isResolving && (
        <ResolveConcernSheet
          concern={{ id: note.id, client_name: job.client.name }}
          onClose={() => setIsResolving(false)}
        />
      )}
      <RecordDeliveryStatus record={note} />
    </TimelineRow>
  );
}

function CorrectionSummary({
  correction,
  job,
}: {
  correction: Correction;
  job: Job;
}): ReactElement {
  const { t } = useTranslation('record');
  const { formatDayAndTimeRange } = useFormatters();
  const { corrected_start: start, corrected_end: end } = correction;
  const visit = listRecordedVisits(job).find(({ workerId }) => workerId === correction.worker_id);

  return (
    <Card accessible>
      {start && end && <Typography weight="bold">{formatDayAndTimeRange(start, end)}</Typography>}
      <Typography variant="label" color="textSecondary">
        {t('note.correctionReason', {
          name: visit?.workerName ?? t('note.formerWorker'),
          reason: t(`correction.reasons.${correction.reason}`),
        })}
      </Typography>
    </Card>
  );
}
