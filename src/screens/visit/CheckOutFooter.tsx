import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { Typography } from '../../components/texts/Typography';
import { evaluateGeofence } from '../../domain/geofence';
import {
  getLocationOutcome,
  type LocationReading,
  requiresReason,
} from '../../domain/location-outcome';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useFormatters } from '../../hooks/useFormatters';
import type { JobClient } from '../../services/api/generated/types.gen';
import type { ColorName } from '../../themes/colors';

interface CheckOutFooterProps {
  client: JobClient;
  /** Null while locating. */
  reading: LocationReading | null;
  isBusy: boolean;
  onConfirm(): void;
}

export function CheckOutFooter({
  client,
  reading,
  isBusy,
  onConfirm,
}: CheckOutFooterProps): ReactElement {
  const { t } = useTranslation('visit');
  const { formatDistance } = useFormatters();
  const guardStyle = useDoubleTapGuard();

  function getLocationStatus(): { text: string; color: ColorName } {
    if (reading === null) {
      return { text: t('completion.locating'), color: 'textSecondary' };
    }
    if (reading.fix === null || requiresReason(getLocationOutcome(reading, client))) {
      return { text: t('completion.needsReason'), color: 'warning' };
    }
    const geofenceResult = evaluateGeofence(reading.fix, client);
    if (geofenceResult === null) {
      return { text: t('completion.notGeocoded'), color: 'textSecondary' };
    }
    const distance = formatDistance(geofenceResult.distanceM);
    const accuracy = formatDistance(reading.fix.accuracyM);
    return { text: t('completion.position', { distance, accuracy }), color: 'success' };
  }

  const status = getLocationStatus();
  return (
    <>
      <Typography variant="label" weight="medium" align="center" color={status.color}>
        {status.text}
      </Typography>
      <PillButton
        variant="inverse"
        label={t('check_out.confirm')}
        isBusy={isBusy}
        onPress={onConfirm}
        style={guardStyle}
      />
    </>
  );
}
