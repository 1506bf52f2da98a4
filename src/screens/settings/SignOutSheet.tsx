import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetProps } from '../../components/sheets/BottomSheet';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectUnsentCount } from '../../redux/outbox/outbox-selectors';
import { signOut } from '../../redux/session/session-thunks';
import { UnsentUpdatesNotice } from '../common/UnsentUpdatesNotice';

export function SignOutSheet(sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const unsentCount = useAppSelector(selectUnsentCount);

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('signOut.title')}
      message={t(isOffline ? 'signOut.offlineMessage' : 'signOut.message')}
      confirmLabel={t(unsentCount > 0 ? 'signOut.confirmUnsent' : 'signOut.action')}
      cancelLabel={t('signOut.cancel')}
      onConfirm={() => dispatch(signOut())}
    >
      <UnsentUpdatesNotice />
    </ConfirmSheet>
  );
}
