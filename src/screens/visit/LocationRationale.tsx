import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelHeading } from '../../components/headers/PanelHeading';
import { ListGroup } from '../../components/list-items/ListGroup';
import { ListRow } from '../../components/list-items/ListRow';

/** Panel content that precedes the system's location prompt. The caller supplies the buttons. */
export function LocationRationale(): ReactElement {
  const { t } = useTranslation('visit');

  return (
    <>
      <PanelHeading
        icon={MapPin}
        tone="info"
        title={t('rationale.title')}
        message={t('rationale.message')}
      />
      <ListGroup>
        <ListRow icon={LocateFixed} title={t('rationale.whenRead')} titleWeight="regular" />
        <ListRow icon={EyeOff} title={t('rationale.notTracked')} titleWeight="regular" />
      </ListGroup>
    </>
  );
}
