import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/toast-context';
import { SettingsRow } from '../../components/list-items/SettingsRow';
import { useDevice } from '../../device/device-context';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../redux/hooks';
import { NotificationRationaleSheet } from './NotificationRationaleSheet';

export function NotificationSettingsRow(): ReactElement {
  const { t } = useTranslation('notifications');
  const { linkHandler, notifier } = useDevice();
  const { role } = useProfile();
  const { showToast } = useToast();
  const { permissionStatus, hasExactAlarmPermission } = useAppSelector(
    state => state.notifications,
  );
  const [isRationaleVisible, setIsRationaleVisible] = useState(false);
  const status = permissionStatus ?? 'requestable';
  const needsExactAlarms = status === 'granted' && role === 'worker' && !hasExactAlarmPermission;
  const grantedSubtitle = t(needsExactAlarms ? 'settings.inexact' : `settings.${role}`);

  function changePermission(): void {
    if (status === 'requestable') {
      setIsRationaleVisible(true);
      return;
    }
    const result = needsExactAlarms
      ? notifier.openExactAlarmSettings()
      : linkHandler.openSystemSettings();
    result.catch(() => showToast(t('settings.openFailed'), 'danger'));
  }

  return (
    <>
      <SettingsRow
        icon={status === 'granted' ? Bell : BellOff}
        title={t('settings.title')}
        subtitle={status === 'granted' ? grantedSubtitle : t(`settings.${status}`)}
        subtitleColor={needsExactAlarms ? 'warning' : undefined}
        onPress={changePermission}
      />
      <NotificationRationaleSheet
        isVisible={isRationaleVisible}
        onClose={() => setIsRationaleVisible(false)}
      />
    </>
  );
}
