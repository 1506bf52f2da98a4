import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../../components/buttons/PillButton';
import { Grid } from '../../../components/layout/Grid';
import { usePhoneCall } from '../../../hooks/usePhoneCall';
import type { Worker } from '../../../services/api/generated/types.gen';

export function WorkerContactButtons({ worker }: { worker: Worker }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
  const { phone } = worker;
  const canMessage = worker.role === 'worker' && worker.active;

  if (phone === null && !canMessage) {
    return null;
  }
  return (
    <Grid minCellWidth={120}>
      {phone !== null && (
        <PillButton
          isCompact
          variant="secondary"
          icon={Phone}
          label={t('actions.call')}
          onPress={() => callPhone(phone)}
        />
      )}
      {canMessage && (
        <PillButton
          isCompact
          variant="secondary"
          icon={MessageCircle}
          label={t('actions.message')}
          onPress={() => navigation.navigate('Conversation', { workerId: worker.id })}
        />
      )}
    </Grid>
  );
}
