import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/cards/Card';
import { ListRow } from '../../components/list-items/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { type JobDraft, selectJobDrafts } from '../../redux/drafts/draft-selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectJob } from '../../redux/jobs/job-selectors';
import { getDayRange } from '../../services/format/calendar';
import { spacing } from '../../themes/sizes';

/** Links to the drafts that no job card leads to: those of closed visits and of earlier days. */
export function DraftNotices(): ReactNode {
  const drafts = useAppSelector(selectJobDrafts);
  return drafts.map(draft => <DraftNotice key={draft.key} draft={draft} />);
}

function DraftNotice({ draft }: { draft: JobDraft }): ReactNode {
  const { jobId, kind } = draft;
  const { t } = useTranslation(['schedule', 'visit']);
  const navigation = useNavigation();
  const { formatDayAndTimeRange } = useFormatters();
  const today = useToday();
  const job = useAppSelector(state => selectJob(state, jobId));
  if (job === undefined || job.attendance_status === 'checked_in') {
    return null;
  }
  if (kind === 'note' && Date.parse(job.scheduled_end) > Date.parse(getDayRange(today).from)) {
    return null;
  }
  const timeRange = formatDayAndTimeRange(job.scheduled_start, job.scheduled_end);

  return (
    <View style={styles.row}>
      <Card isFlush tone="warning">
        <ListRow
          icon={NotebookPen}
          iconColor="warning"
          title={t('actions.draftNotSent')}
          subtitle={t('visit:completion.earlierJob', { name: job.client.name, timeRange })}
          subtitleColor="warning"
          hasChevron
          onPress={() =>
            kind === 'note'
              ? navigation.navigate('NoteEditor', {
                  jobId,
                  isNoAnswerReport: draft.isNoAnswerReport,
                })
              : navigation.navigate('VisitCompletion', { jobId })
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
