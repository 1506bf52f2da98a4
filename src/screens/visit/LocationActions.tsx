import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import {
  isPoorGpsOutcome,
  type LocationOutcome,
  requiresReason,
} from '../../domain/location-outcome';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import type { LocationReader } from '../../hooks/useLocationReading';
import { useLocationRetryAction } from '../../hooks/useLocationRetryAction';
import type { EventKind } from '../../services/api/generated/types.gen';

interface LocationActionsProps {
  kind: EventKind;
  /** Null while locating. */
  outcome: LocationOutcome | null;
  location: LocationReader;
  onConfirm(): void;
}

/** The confirmation button, and the action that can lead to a better outcome. */
export function LocationActions({
  kind,
  outcome,
  location,
  onConfirm,
}: LocationActionsProps): ReactElement {
  const { t } = useTranslation('visit');
  const retryAction = useLocationRetryAction(location, outcome);
  const guardStyle = useDoubleTapGuard();

  if (outcome !== null && isPoorGpsOutcome(outcome)) {
    return (
      <>
        <PillButton {...retryAction} />
        <PillButton
          label={t(`${kind}.confirmPoorGps`)}
          variant="secondary"
          onPress={onConfirm}
          // A check-out arrives with its reading, so this button is shown at once.
          style={kind === 'check_out' && guardStyle}
        />
      </>
    );
  }
  return (
    <>
      <PillButton
        label={t(`${kind}.confirm`)}
        variant={kind === 'check_in' ? 'primary' : 'inverse'}
        isBusy={outcome === null}
        isDisabled={outcome === null}
        onPress={onConfirm}
      />
      {outcome !== null && requiresReason(outcome) && <TextButton {...retryAction} />}
    </>
  );
}
