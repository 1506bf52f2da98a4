import Mail from 'lucide-react-native/icons/mail';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PillButton } from '../../../components/buttons/PillButton';
import { NoticeCard } from '../../../components/cards/NoticeCard';
import { useOutcomeToast } from '../../../hooks/useOutcomeToast';
import { useResendInvitationMutation } from '../../../redux/api/workers-api';
import type { Worker } from '../../../services/api/generated/types.gen';
import { spacing } from '../../../themes/sizes';

/** Says why the worker has no access yet or any more. Empty for an account in use. */
export function AccountNotice({ worker }: { worker: Worker }): ReactElement | null {
  const { t } = useTranslation('people', { keyPrefix: 'worker' });
  const showOutcome = useOutcomeToast();
  const [resendInvitation, { isLoading }] = useResendInvitationMutation();

  if (!worker.active) {
    return (
      <NoticeCard
        icon={UserX}
        tone="warning"
        title={t('disabledTitle')}
        message={t('disabledMessage')}
      />
    );
  }
  if (!worker.invitation_pending) {
    return null;
  }
  return (
    <NoticeCard icon={Mail} title={t('invitationPendingTitle')}>
      <PillButton
        isCompact
        variant="inverse"
        label={t('resend')}
        isBusy={isLoading}
        onPress={() =>
          showOutcome(resendInvitation(worker.id).unwrap(), t('invited', { email: worker.email }))
        }
        style={styles.button}
      />
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
