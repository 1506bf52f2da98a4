import type { ReactElement } from 'react';

import type { Option } from '../../components/inputs/option';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useWorkerName } from '../../hooks/useWorkerName';
import { useListWorkersInfiniteQuery } from '../../redux/api/workers-api';
import type { Worker } from '../../services/api/generated/types.gen';
import { PersonPicker, type PersonPickerOptions } from './PersonPicker';

function buildWorkerOption(worker: Worker): Option {
  return { value: worker.id, label: worker.display_name, description: worker.email };
}

export function WorkerPicker({ valueLabel, ...pickerProps }: PersonPickerOptions): ReactElement {
  const { search, setSearchText } = useDebouncedSearch();
  const listQuery = useListWorkersInfiniteQuery({ search, active: true, role: 'worker' });
  const workerName = useWorkerName(pickerProps.value);

  return (
    <PersonPicker
      {...pickerProps}
      kind="worker"
      valueLabel={valueLabel ?? workerName}
      buildOption={buildWorkerOption}
      listQuery={listQuery}
      search={search}
      onSearchChange={setSearchText}
    />
  );
}
