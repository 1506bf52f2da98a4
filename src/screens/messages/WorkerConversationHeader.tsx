import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useListThreadsInfiniteQuery } from '../../redux/api/threads-api';
import { useGetWorkerQuery } from '../../redux/api/workers-api';

/** The header of a worker's thread, as a coordinator sees it. */
export function WorkerConversationHeader({ workerId }: { workerId: string }): ReactElement {
  const { t } = useTranslation('messages');
  const callPhone = usePhoneCall();
  const { data: worker } = useGetWorkerQuery(workerId);
  // The Inbox's cached row identifies the worker at once, and offline.
  const thread = useListThreadsInfiniteQuery({ search: '' })
    .data?.pages.flatMap(page => page.results)
    .find(row => row.worker_id === workerId);
  const name = worker?.display_name ?? thread?.worker_name;
  const phoneNumber = worker?.phone ?? thread?.worker_phone;

  return (
    <ScreenHeader
      title={name ?? t('conversation')}
      subtitle={worker?.active === false ? t('accountDisabled') : undefined}
      accessory={
        phoneNumber ? (
          <IconButton
            icon={Phone}
            label={t('callWorker', { name })}
            onPress={() => callPhone(phoneNumber)}
          />
        ) : null
      }
    />
  );
}
