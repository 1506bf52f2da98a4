import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/list-items/ListGroup';
import { SettingsRow } from '../../../components/list-items/SettingsRow';

export function WorkerLinks({ workerId }: { workerId: string }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'worker' });
  const { navigate } = useNavigation();

  return (
    <ListGroup>
      <SettingsRow
        icon={Clock}
        title={t('hours')}
        onPress={() => navigate('WorkerHours', { workerId })}
      />
      <SettingsRow
        icon={CalendarDays}
        title={t('roster')}
        onPress={() => navigate('Roster', { workerId })}
      />
    </ListGroup>
  );
}
