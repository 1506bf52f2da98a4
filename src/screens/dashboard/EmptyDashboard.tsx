import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/badges/Chip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListGroup } from '../../components/list-items/ListGroup';
import { SettingsRow } from '../../components/list-items/SettingsRow';
import { usePagedRows } from '../../hooks/usePagedRows';
import { useListClientsInfiniteQuery } from '../../redux/api/clients-api';
import { useListWorkersInfiniteQuery } from '../../redux/api/workers-api';

/** Lists the set-up steps while the organisation lacks a client or a worker. */
export function EmptyDashboard(): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const clientsQuery = useListClientsInfiniteQuery({});
  const workersQuery = useListWorkersInfiniteQuery({ role: 'worker', active: true });
  const hasClient = usePagedRows(clientsQuery).rows.length > 0;
  const hasWorker = usePagedRows(workersQuery).rows.length > 0;
  const isLoaded = clientsQuery.data !== undefined && workersQuery.data !== undefined;
  const headingProps = { icon: CalendarCheck, title: t('empty.title') };
  const doneChip = <Chip icon={Check} tone="success" label={t('common:actions.done')} />;
  const openJobEditor = (): void => navigation.navigate('JobEditor', {});

  if (!isLoaded) {
    return <EmptyState {...headingProps} />;
  }
  if (hasClient && hasWorker) {
    return (
      <EmptyState
        {...headingProps}
        message={t('empty.message')}
        action={{ label: t('empty.createJob'), icon: CalendarPlus, onPress: openJobEditor }}
      />
    );
  }
  return (
    <EmptyState {...headingProps} message={t('empty.setupMessage')}>
      <ListGroup>
        <SettingsRow
          icon={House}
          title={t('empty.addClient')}
          trailing={hasClient && doneChip}
          onPress={() => navigation.navigate('ClientEditor', {})}
        />
        <SettingsRow
          icon={UserPlus}
          title={t('empty.inviteWorker')}
          trailing={hasWorker && doneChip}
          onPress={() => navigation.navigate('WorkerEditor', {})}
        />
        <SettingsRow icon={CalendarPlus} title={t('empty.createJob')} onPress={openJobEditor} />
      </ListGroup>
    </EmptyState>
  );
}
