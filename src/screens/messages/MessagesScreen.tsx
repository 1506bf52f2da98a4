import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../components/headers/TabHeader';
import { useProfile } from '../../hooks/useProfile';
import { Conversation } from './Conversation';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation('messages');
  const profile = useProfile();

  return (
    <Conversation
      workerId={profile.id}
      header={<TabHeader title={t('office')} subtitle={profile.organisation_name} />}
    />
  );
}
