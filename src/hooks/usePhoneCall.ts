import { useTranslation } from 'react-i18next';

import { useToast } from '../components/feedback/toast-context';
import { useDevice } from '../device/device-context';

/** Returns a function that opens the dialler, or shows the number on a device that has none. */
export function usePhoneCall(): (phoneNumber: string) => Promise<void> {
  const { t } = useTranslation();
  const { linkHandler } = useDevice();
  const { showToast } = useToast();

  return phoneNumber =>
    linkHandler
      .openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`)
      .catch(() => showToast(t('states.callUnavailable', { phoneNumber }), 'info'));
}
