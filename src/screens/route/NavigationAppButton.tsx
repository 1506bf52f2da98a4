import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { useToast } from '../../components/feedback/toast-context';
import { useDevice } from '../../device/device-context';
import type { Coordinates } from '../../domain/coordinates';

export function NavigationAppButton({
  destination,
}: {
  destination: Coordinates | string;
}): ReactElement {
  const { t } = useTranslation('route');
  const { linkHandler } = useDevice();
  const { showToast } = useToast();

  function openNavigationApp(): void {
    linkHandler
      .openNavigationApp(destination)
      .catch(() => showToast(t('noNavigationApp'), 'danger'));
  }

  return (
    <PillButton icon={Navigation} label={t('openNavigationApp')} onPress={openNavigationApp} />
  );
}
