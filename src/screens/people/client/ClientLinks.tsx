import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/list-items/ListGroup';
import { SettingsRow } from '../../../components/list-items/SettingsRow';
import type { Client } from '../../../services/api/generated/types.gen';

export function ClientLinks({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('people');
  const { navigate } = useNavigation();
  const params = { clientId: client.id };

  return (
    <ListGroup>
      <SettingsRow
        icon={ClipboardList}
        title={t('history.title')}
        onPress={() => navigate('ClientHistory', params)}
      />
      <SettingsRow
        icon={CalendarDays}
        title={t('client.roster')}
        onPress={() => navigate('Roster', params)}
      />
      {!client.archived && (
        <SettingsRow
          icon={CalendarPlus}
          title={t('client.newJob')}
          onPress={() => navigate('JobEditor', params)}
        />
      )}
    </ListGroup>
  );
}
