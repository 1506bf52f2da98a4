import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { useToast } from '../../components/feedback/toast-context';
import type { IconComponent } from '../../components/icons/Icon';
import { useDevice } from '../../device/device-context';
import {
  isPoorGpsOutcome,
  type LocationOutcome,
  requiresReason,
} from '../../domain/location-outcome';
import type { LocationReader } from '../../hooks/useLocationReading';
import type { EventKind } from '../../services/api/generated/types.gen';

interface LocationActionsProps {
  kind: EventKind;
  /** Null while locating. */
  outcome: LocationOutcome | null;
  location: LocationReader;
  onConfirm(): void;
}

interface RetryAction {
  label: string;
  icon: IconComponent;
  onPress(): void;
}

/** The confirmation button, and the action that can lead to a better outcome. */
export function LocationActions({
  kind,
  outcome,
  location,
  onConfirm,
}: LocationActionsProps): ReactElement {
  const { t } = useTranslation(['visit', 'common']);
  const { linkHandler } = useDevice();
  const { showToast } = useToast();

  function openSystemSettings(): void {
    linkHandler.openSystemSettings().catch(() => showToast(t('location.settingsFailed'), 'info'));
  }

  function getRetryAction(): RetryAction {
    if (outcome !== 'denied' && outcome !== 'approximate') {
      return { label: t('location.retry'), icon: RotateCw, onPress: location.refreshReading };
    }
    // The system may not show its prompt a second time.
    if (location.hasRequestedPermission || location.reading?.permission === 'blocked') {
      return {
        label: t('common:actions.openPhoneSettings'),
        icon: Settings,
        onPress: openSystemSettings,
      };
    }
    const label = t(outcome === 'denied' ? 'location.allow' : 'location.allowPrecise');
    return { label, icon: LocateFixed, onPress: location.requestPermission };
  }

  if (outcome !== null && isPoorGpsOutcome(outcome)) {
    return (
      <>
        <PillButton {...getRetryAction()} />
        <TextButton label={t(`${kind}.confirmPoorGps`)} color="text" onPress={onConfirm} />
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
      {outcome !== null && requiresReason(outcome) && <TextButton {...getRetryAction()} />}
    </>
  );
}
