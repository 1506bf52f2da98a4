import { useFormikContext } from 'formik';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/cards/Card';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Stepper } from '../../../components/inputs/Stepper';
import { ListGroup } from '../../../components/list-items/ListGroup';
import { ListRow } from '../../../components/list-items/ListRow';
import { SettingsRow } from '../../../components/list-items/SettingsRow';
import { MapSurface } from '../../../components/maps/MapSurface';
import { useDevice } from '../../../device/device-context';
import type { Coordinates } from '../../../domain/coordinates';
import { useFormatters } from '../../../hooks/useFormatters';
import { useListClientsInfiniteQuery } from '../../../redux/api/clients-api';
import type { Client } from '../../../services/api/generated/types.gen';
import { formatCoordinates } from '../../../services/format/coordinates-format';
import {
  type ClientFormValues,
  GEOFENCE_RANGE_M,
  getPinState,
  getSavedPin,
} from '../../../services/people/client-form';
import { CoordinatesSheet } from './CoordinatesSheet';
import { PinStatusNotice } from './PinStatusNotice';

const MAP_HEIGHT = 180;

export function PinCard({ client }: { client?: Client }): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'pin' });
  const { formatDistance } = useFormatters();
  const hasMap = useDevice().MapView !== null;
  const { values, setFieldValue } = useFormikContext<ClientFormValues>();
  const { status, coordinates } = getPinState(values, client);
  const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false);
  const fallbackCenter = useServiceAreaCenter(hasMap && !coordinates);
  const mapHint = t(coordinates ? 'moveHint' : 'setHint');
  const isConfirmed = status === 'matched' || status === 'manual';
  const statusTitle = t(`status.${status}.title`);
  useAnnouncement(statusTitle);

  function setPin(pin: Coordinates | null): void {
    setFieldValue('pin', pin);
  }

  return (
    <>
      <Card isFlush>
        {hasMap && (
          <MapSurface
            height={MAP_HEIGHT}
            accessibilityLabel={t('map')}
            markers={coordinates ? [{ id: 'home', variant: 'home', coordinates }] : []}
            circles={
              coordinates
                ? [
                    {
                      id: 'geofence',
                      variant: 'geofence',
                      center: coordinates,
                      radiusM: values.geofence_m,
                    },
                  ]
                : []
            }
            fallbackCenter={getSavedPin(client) ?? fallbackCenter}
            // The unsaved pin is left out, so that a tap does not move the camera.
            fitKey={[
              client?.lat,
              client?.lng,
              fallbackCenter?.lat,
              values.geofence_m,
              isEnteringCoordinates,
            ].join()}
            isInteractive
            onPress={setPin}
          />
        )}
        {!isConfirmed && <PinStatusNotice status={status} client={client} onPinChange={setPin} />}
        <ListGroup>
          <ListRow
            title={t('geofence', { radius: formatDistance(values.geofence_m) })}
            subtitle={hasMap ? mapHint : t('noMapHint')}
            trailing={
              <Stepper
                {...GEOFENCE_RANGE_M}
                value={values.geofence_m}
                decreaseLabel={t('decrease')}
                increaseLabel={t('increase')}
                onChange={radiusM => setFieldValue('geofence_m', radiusM)}
              />
            }
          />
          <SettingsRow
            icon={isConfirmed ? ShieldCheck : Crosshair}
            iconColor={isConfirmed ? 'success' : undefined}
            title={isConfirmed ? statusTitle : t('enterCoordinates')}
            subtitle={coordinates ? formatCoordinates(coordinates) : undefined}
            onPress={() => setIsEnteringCoordinates(true)}
          />
        </ListGroup>
      </Card>
      <CoordinatesSheet
        isVisible={isEnteringCoordinates}
        onConfirm={setPin}
        onClose={() => setIsEnteringCoordinates(false)}
      />
    </>
  );
}

/** Returns another client's pin, so that an empty map opens where the organisation works. */
function useServiceAreaCenter(isNeeded: boolean): Coordinates | undefined {
  const { data } = useListClientsInfiniteQuery(
    { search: '', archived: false },
    { skip: !isNeeded },
  );
  const locatedClient = data?.pages[0]?.results.find(client => client.has_confirmed_location);
  return getSavedPin(locatedClient) ?? undefined;
}
