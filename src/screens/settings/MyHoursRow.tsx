import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../components/list-items/SettingsRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useWeekMinutes } from '../../hooks/useWeekMinutes';

export function MyHoursRow(): ReactElement {
  const { t } = useTranslation(['settings', 'timesheets']);
  const navigation = useNavigation();
  const profile = useProfile();
  const { formatDuration } = useFormatters();
  const weekMinutes = useWeekMinutes(profile.id);

  return (
    <SettingsRow
      icon={Timer}
      title={t('hours.title')}
      subtitle={
        weekMinutes === undefined
          ? t('hours.subtitle')
          : t('timesheets:thisWeek', { duration: formatDuration(weekMinutes) })
      }
      onPress={() => navigation.navigate('WorkerHours', { workerId: profile.id })}
    />
  );
}
