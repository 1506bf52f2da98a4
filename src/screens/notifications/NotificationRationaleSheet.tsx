import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../components/icons/IconCircle';
import { Row } from '../../components/layout/Row';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Typography } from '../../components/texts/Typography';
import { useProfile } from '../../hooks/useProfile';
import { useAppDispatch } from '../../redux/hooks';
import { requestNotificationPermission } from '../../redux/notifications/notification-thunks';
import { notificationRationaleAnswered } from '../../redux/preferences/preferences-slice';

const BENEFITS = {
  worker: [
    { key: 'jobStart', icon: AlarmClock },
    { key: 'checkOut', icon: LogOut },
    { key: 'worker', icon: MessageCircle },
  ],
  coordinator: [{ key: 'coordinator', icon: MessageCircle }],
} as const;

interface NotificationRationaleSheetProps {
  isVisible: boolean;
  onClose?(): void;
}

/** Explains the notifications, and opens the system's permission prompt if the user continues. */
export function NotificationRationaleSheet({
  isVisible,
  onClose,
}: NotificationRationaleSheetProps): ReactElement {
  const { t } = useTranslation(['notifications', 'common']);
  const dispatch = useAppDispatch();
  const { role } = useProfile();

  function closeSheet(): void {
    dispatch(notificationRationaleAnswered());
    onClose?.();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('rationale.title')}
      message={t('rationale.message')}
      confirmLabel={t('common:actions.continue')}
      cancelLabel={t('common:actions.notNow')}
      onClose={closeSheet}
      onConfirm={() => {
        closeSheet();
        dispatch(requestNotificationPermission());
      }}
    >
      {BENEFITS[role].map(({ key, icon }) => (
        <Row key={key} gap="md">
          <IconCircle icon={icon} size="sm" />
          <Typography>{t(`rationale.${key}`)}</Typography>
        </Row>
      ))}
    </ConfirmSheet>
  );
}
