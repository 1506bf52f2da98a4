import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/feedback/toast-context';
import type { IconComponent } from '../components/icons/Icon';
import { useDevice } from '../device/device-context';
import type { LocationOutcome } from '../domain/location-outcome';
import type { LocationReader } from './useLocationReading';

interface RetryAction {
  label: string;
  icon: IconComponent;
  onPress(): void;
}

/** Returns the props of the button that can lead to a better result than `outcome`. */
export function useLocationRetryAction(
  location: LocationReader,
  outcome: LocationOutcome | null,
): RetryAction {
  const { t } = useTranslation(['visit', 'common']);
  const { linkHandler } = useDevice();
  const { showToast } = useToast();

  function openSystemSettings(): void {
    linkHandler.openSystemSettings().catch(() => showToast(t('location.settingsFailed'), 'info'));
  }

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
