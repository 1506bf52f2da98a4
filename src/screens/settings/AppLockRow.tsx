import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/buttons/PillButton';
import { useToast } from '../../components/feedback/toast-context';
import { ToggleRow } from '../../components/list-items/ToggleRow';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useDevice } from '../../device/device-context';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { changeProfileSettings } from '../../redux/session/profile-thunks';

export function AppLockRow(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const { deviceUnlock } = useDevice();
  const { showToast } = useToast();
  const isEnabled = useAppSelector(state => state.preferences.app_lock);
  const [status, setStatus] = useState<'idle' | 'prompting' | 'unavailable'>('idle');

  // One successful unlock first, so that nobody enables a lock that they cannot open.
  async function enableAppLock(): Promise<void> {
    setStatus('prompting');
    const result = await deviceUnlock.requestUnlock({
      message: t('appLock.prompt'),
      cancelLabel: t('common:actions.cancel'),
    });
    setStatus(result === 'unavailable' ? 'unavailable' : 'idle');
    if (result === 'unlocked') {
      dispatch(changeProfileSettings({ app_lock: true }));
    } else if (result === 'failed') {
      showToast(t('appLock.failed'), 'danger');
    }
  }

  return (
    <>
      <ToggleRow
        icon={Lock}
        title={t('appLock.title')}
        subtitle={t('appLock.subtitle')}
        value={isEnabled}
        isDisabled={status === 'prompting'}
        onChange={shouldEnable =>
          shouldEnable ? enableAppLock() : dispatch(changeProfileSettings({ app_lock: false }))
        }
      />
      <BottomSheet
        isVisible={status === 'unavailable'}
        title={t('appLock.unavailableTitle')}
        message={t('appLock.unavailableMessage')}
        footer={
          <PillButton
            variant="secondary"
            label={t('common:actions.ok')}
            onPress={() => setStatus('idle')}
          />
        }
        onClose={() => setStatus('idle')}
      />
    </>
  );
}
