import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/feedback/toast-context';
import { getPrimaryAction } from '../domain/visit-actions';
import { useNow } from '../hooks/useNow';
import { useSchedule } from '../hooks/useSchedule';
import { NotchedTabBar } from './tab-bar/NotchedTabBar';

const ACTION_TONES = { check_in: 'primary', check_out: 'inverse', open_job: 'neutral' } as const;

export function WorkerTabBar(props: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('visit');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { jobs, isLoading, error } = useSchedule();
  const action = getPrimaryAction(jobs, useNow());
  const actionType = action?.type ?? 'open_job';

  function runAction(): void {
    if (action === null) {
      showToast(t(isLoading || error ? 'actionButton.notLoaded' : 'actionButton.noJobs'), 'info');
    } else if (action.type === 'check_in') {
      navigation.navigate('LocationCheck', { jobId: action.job.id, kind: 'check_in' });
    } else if (action.type === 'check_out') {
      navigation.navigate('VisitCompletion', { jobId: action.job.id });
    } else {
      navigation.navigate('JobDetail', { jobId: action.job.id });
    }
  }

  return (
    <NotchedTabBar
      {...props}
      action={{
        label: t(`actionButton.${actionType}`),
        tone: ACTION_TONES[actionType],
        onPress: runAction,
      }}
    />
  );
}
