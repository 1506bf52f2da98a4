import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../components/list-items/SettingsRow';
import { useProfile } from '../../hooks/useProfile';

export function MyHoursRow(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const profile = useProfile();

  return (
    <SettingsRow
      icon={Timer}
      title={t('hours.title')}
      subtitle={t('hours.subtitle')}
      onPress={() => navigation.navigate('WorkerHours', { workerId: profile.id })}
    />
  );
}
