import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClientQuery } from '../../redux/api/clients-api';
import type { Client } from '../../services/api/generated/types.gen';
import type { ScreenProps } from '../../types/navigation';
import { LoadingScreen } from '../common/LoadingScreen';
import { ClientForm } from './client/ClientForm';

export function ClientEditorScreen({ route }: ScreenProps<'ClientEditor'>): ReactElement {
  const { t } = useTranslation('people');
  // A new client's editor stays open after the save, and follows the address lookup.
  const [savedClient, setSavedClient] = useState<Client>();
  const clientId = route.params.clientId ?? savedClient?.id;
  const {
    currentData: client = savedClient,
    error,
    refetch,
  } = useGetClientQuery(clientId ?? skipToken);

  if (clientId !== undefined && !client) {
    return <LoadingScreen title={t('client.editTitle')} error={error} onRetry={refetch} />;
  }
  return (
    <ClientForm client={client} hasSaved={savedClient !== undefined} onSaved={setSavedClient} />
  );
}
