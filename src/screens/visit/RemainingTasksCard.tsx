import { StackActions, useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/cards/Card';
import { ListRow } from '../../components/list-items/ListRow';
import { countPendingTasks } from '../../domain/visit-actions';
import { useFormatters } from '../../hooks/useFormatters';
import type { Job } from '../../services/api/generated/types.gen';

/** Links to the pending tasks, if any, of `job`, an earlier job of the open chain. */
export function RemainingTasksCard({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const { formatTimeRange } = useFormatters();
  const count = countPendingTasks(job.tasks);
  const timeRange = formatTimeRange(job.scheduled_start, job.scheduled_end);

  function openRemainingTasks(): void {
    // Unlike `navigate`, `push` opens a second copy of the screen on a double tap.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push('VisitCompletion', { jobId: job.id }));
    }
  }

  return count === 0 ? null : (
    <Card isFlush tone="warning">
      <ListRow
        icon={ListChecks}
        iconColor="warning"
        title={t('completion.earlierTasks', { count })}
        subtitle={t('completion.earlierJob', { name: job.client.name, timeRange })}
        subtitleColor="warning"
        hasChevron
        onPress={openRemainingTasks}
      />
    </Card>
  );
}
