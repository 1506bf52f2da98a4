import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { useFormField } from '../../../components/forms/useFormField';
import type { Job } from '../../../services/api/generated/types.gen';
import { ClientPicker } from '../../common/ClientPicker';
import { WorkerPicker } from '../../common/WorkerPicker';

export function ParticipantFields({ job }: { job?: Job }): ReactElement {
  const navigation = useNavigation();
  const client = useFormField<string>('client_id');
  const worker = useFormField<string>('worker_id');

  return (
    <>
      <ClientPicker
        icon={House}
        value={client.value}
        valueLabel={job?.client.name}
        hint={job?.client.address}
        error={client.error}
        isDisabled={job !== undefined}
        onChange={clientId => client.setValue(clientId)}
        onCreate={job ? undefined : () => navigation.navigate('ClientEditor', {})}
      />
      <WorkerPicker
        icon={User}
        value={worker.value}
        valueLabel={worker.value === job?.worker_id ? job.worker_name : undefined}
        error={worker.error}
        onChange={workerId => worker.setValue(workerId)}
        onCreate={() => navigation.navigate('WorkerEditor', {})}
      />
    </>
  );
}
