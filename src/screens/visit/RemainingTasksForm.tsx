import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { NoticeCard } from '../../components/cards/NoticeCard';
import { useToast } from '../../components/feedback/toast-context';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Column } from '../../components/layout/Column';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Typography } from '../../components/texts/Typography';
import type { ProjectedJob } from '../../domain/outbox-projection';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../redux/hooks';
import { recordRemainingTasks } from '../../redux/visits/visit-thunks';
import { getErrorMessage } from '../../services/api/error-message';
import { CompletionFields } from './CompletionFields';
import { useCompletionNote } from './useCompletionNote';

interface RemainingTasksFormProps {
  job: ProjectedJob;
  /** Says why the job is still editable. */
  notice: string;
}

/** Visit completion for a job that is already checked out. */
export function RemainingTasksForm({ job, notice }: RemainingTasksFormProps): ReactElement {
  const { t } = useTranslation(['visit', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { formatDayAndTimeRange } = useFormatters();
  const { showToast } = useToast();
  const note = useCompletionNote(job.id);

  function saveTasks(): void {
    if (!navigation.isFocused() || !note.validateNote()) {
      return;
    }
    try {
      if (dispatch(recordRemainingTasks(job.id))) {
        showToast(t('completion.saved', { name: job.client.name }));
        navigation.goBack();
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('completion.remainingTitle')} />}
      footer={<PillButton label={t('common:actions.save')} onPress={saveTasks} />}
    >
      <Column>
        <Typography role="heading" variant="title">
          {job.client.name}
        </Typography>
        <Typography variant="label" color="textSecondary">
          {formatDayAndTimeRange(job.scheduled_start, job.scheduled_end)}
        </Typography>
      </Column>
      <NoticeCard icon={Info} message={notice} />
      <CompletionFields job={job} note={note} />
    </ScrollScreen>
  );
}
