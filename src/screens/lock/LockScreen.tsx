import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Column } from '../../components/layout/Column';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useBackButton } from '../../hooks/useBackButton';
import { useProfile } from '../../hooks/useProfile';
import { SignOutSheet } from '../settings/SignOutSheet';
import { PasswordUnlockForm } from './PasswordUnlockForm';
import type { UnlockFailure } from './useAppLock';

interface LockScreenProps {
  lastFailure: UnlockFailure | null;
  onUnlockRequest(): void;
  onPasswordAccepted(): void;
}

export function LockScreen({
  lastFailure,
  onUnlockRequest,
  onPasswordAccepted,
}: LockScreenProps): ReactElement {
  const { t } = useTranslation('auth');
  const profile = useProfile();
  const [isEnteringPassword, setIsEnteringPassword] = useState(false);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const fallbackAction = profile.has_password
    ? { label: t('lock.usePassword'), onPress: () => setIsEnteringPassword(true) }
    : { label: t('lock.useLink'), onPress: () => setIsSignOutVisible(true) };

  // A focused field under the lock would keep the keyboard open and receive its input.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // Android's back button must not reach the screens under the lock.
  useBackButton(() => (isEnteringPassword ? setIsEnteringPassword(false) : BackHandler.exitApp()));

  return (
    <>
      {isEnteringPassword ? (
        <PasswordUnlockForm
          onAccepted={onPasswordAccepted}
          onBack={() => setIsEnteringPassword(false)}
          onSignOutRequest={() => setIsSignOutVisible(true)}
        />
      ) : (
        <ScrollScreen>
          <EmptyState
            icon={Lock}
            title={t('lock.title')}
            message={t(`lock.messages.${lastFailure ?? 'cancelled'}`)}
          />
          {lastFailure === 'unavailable' ? (
            <PillButton {...fallbackAction} />
          ) : (
            <Column gap="sm">
              <PillButton icon={LockOpen} label={t('lock.unlock')} onPress={onUnlockRequest} />
              <TextButton {...fallbackAction} />
            </Column>
          )}
        </ScrollScreen>
      )}
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </>
  );
}
