import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/badges/Avatar';
import { Chip } from '../../../components/badges/Chip';
import { ListRow } from '../../../components/list-items/ListRow';
import type { Client, GeocodeStatus } from '../../../services/api/generated/types.gen';

function UnconfirmedPinChip({ status }: { status: GeocodeStatus }): ReactElement {
  const { t } = useTranslation('people');

  switch (status) {
    case 'pending':
      return <Chip icon={Clock} tone="info" label={t('pin.chip.pending')} />;
    case 'needs_confirmation':
      return <Chip icon={MapPin} tone="warning" label={t('pin.chip.unconfirmed')} />;
    default:
      return <Chip icon={MapPinOff} tone="warning" label={t('pin.chip.missing')} />;
  }
}

export const ClientRow = memo(({ client }: { client: Client }): ReactElement => {
  const navigation = useNavigation();
  const needsPin = !client.has_confirmed_location && !client.archived;

  return (
    <ListRow
      title={client.name}
      subtitle={client.address}
      leading={<Avatar name={client.name} size="sm" />}
      trailing={needsPin && <UnconfirmedPinChip status={client.geocode_status} />}
      onPress={() => navigation.navigate('ClientEditor', { clientId: client.id })}
    />
  );
});
