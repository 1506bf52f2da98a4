import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import type { VisitAction } from '../../domain/visit-actions';
import type { Job } from '../../services/api/generated/types.gen';

const APPEARANCES = {
  notFound: { icon: CalendarX, tone: 'warning' },
  missed: { icon: CalendarX, tone: 'warning' },
  cancelled: { icon: CalendarX, tone: 'warning' },
  finished: { icon: CircleCheck, tone: 'success' },
  checkedIn: { icon: CircleCheck, tone: 'success' },
  notStarted: { icon: Clock, tone: 'info' },
} as const;

interface VisitUnavailableProps {
  title: string;
  job: Job | undefined;
  action?: VisitAction;
}

function getUnavailableReason(job: Job | undefined): keyof typeof APPEARANCES {
  if (job === undefined) {
    return 'notFound';
  }
  if (job.attendance_status !== 'none') {
    return job.attendance_status === 'checked_in' ? 'checkedIn' : 'finished';
  }
  return job.status === 'missed' || job.status === 'cancelled' ? job.status : 'notStarted';
}

/** Replaces a check-in or check-out screen whose job does not allow that action. */
export function VisitUnavailable({ title, job, action }: VisitUnavailableProps): ReactElement {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const reason = getUnavailableReason(job);

  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      {action?.type === 'other_visit_open' ? (
        <EmptyState
          icon={LogOut}
          tone="warning"
          title={t('unavailable.otherVisitOpen.title')}
          message={t('unavailable.otherVisitOpen.message', { name: action.openVisit.client.name })}
          action={{
            label: t('unavailable.otherVisitOpen.action'),
            onPress: () => navigation.navigate('VisitCompletion', { jobId: action.openVisit.id }),
          }}
        />
      ) : (
        <EmptyState
          {...APPEARANCES[reason]}
          title={t(`unavailable.${reason}.title`)}
          message={t(`unavailable.${reason}.message`)}
          action={{
            label: t('unavailable.backToSchedule'),
            onPress: () =>
              navigation.dispatch(StackActions.popTo('WorkerTabs', { screen: 'Schedule' })),
          }}
        />
      )}
    </ScrollScreen>
  );
}
