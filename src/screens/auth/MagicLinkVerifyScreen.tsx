import UserRound from 'lucide-react-native/icons/user-round';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { PillButton } from '../../components/buttons/PillButton';
import { TextButton } from '../../components/buttons/TextButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/session/session-selectors';
import { signInWithMagicLink } from '../../redux/session/session-thunks';
import { type AppError, toAppError } from '../../services/api/app-error';
import { useTheme } from '../../themes/theme-context';
import type { ScreenProps } from '../../types/navigation';
import { UnsentUpdatesNotice } from '../common/UnsentUpdatesNotice';
import { MagicLinkFailure } from './MagicLinkFailure';

export function MagicLinkVerifyScreen({
  navigation,
  route,
}: ScreenProps<'MagicLinkVerify'>): ReactElement {
  const { code } = route.params;
  const { t } = useTranslation('auth', { keyPrefix: 'linkVerify' });
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const profile = useAppSelector(selectProfile);
  const isConsumed = useAppSelector(state => state.session.magicLinkSignIn?.code === code);
  // The owner of `code` is unknown until it is consumed, so any signed-in user is asked first.
  const [step, setStep] = useState<'confirming' | 'verifying' | AppError>(
    profile === null ? 'verifying' : 'confirming',
  );

  useEffect(() => {
    if (step === 'verifying') {
      dispatch(signInWithMagicLink(code)).catch(error => setStep(toAppError(error)));
    }
  }, [code, dispatch, step]);

  // A change of user removes this screen. It remains only if the link was the current user's.
  useEffect(() => {
    if (isConsumed) {
      const { routes, index } = navigation.getState();
      navigation.pop(routes[index - 1]?.name === 'MagicLinkRequest' ? 2 : 1);
    }
  }, [isConsumed, navigation]);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('header')} />}
      footer={
        step === 'confirming' && (
          <>
            <PillButton label={t('confirm.action')} onPress={() => setStep('verifying')} />
            <TextButton color="text" label={t('confirm.cancel')} onPress={navigation.goBack} />
          </>
        )
      }
    >
      {step === 'confirming' && profile !== null && (
        <>
          <UnsentUpdatesNotice />
          <EmptyState
            icon={UserRound}
            tone="info"
            title={t('confirm.title', { name: profile.display_name })}
            message={t('confirm.message', { name: profile.display_name })}
          />
        </>
      )}
      {step === 'verifying' && (
        <EmptyState icon={WandSparkles} title={t('verifying')}>
          <ActivityIndicator aria-hidden size="large" color={colors.success} />
        </EmptyState>
      )}
      {typeof step === 'object' && (
        <MagicLinkFailure
          error={step}
          onRetry={() => setStep('verifying')}
          onNewLinkRequest={() =>
            navigation.replace('MagicLinkRequest', { email: '', purpose: 'sign_in' })
          }
        />
      )}
    </ScrollScreen>
  );
}
