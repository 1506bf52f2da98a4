import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../types/navigation';
import { Conversation } from './Conversation';
import { WorkerConversationHeader } from './WorkerConversationHeader';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation('messages');
  const { role } = useProfile();
  const { workerId } = route.params;

  return (
    <Conversation
      workerId={workerId}
      header={
        role === 'worker' ? (
          <ScreenHeader title={t('office')} />
        ) : (
          <WorkerConversationHeader workerId={workerId} />
        )
      }
    />
  );
}
