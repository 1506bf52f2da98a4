import type { ReactElement } from 'react';

import type { Option } from '../../components/inputs/option';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useGetClientQuery, useListClientsInfiniteQuery } from '../../redux/api/clients-api';
import type { Client } from '../../services/api/generated/types.gen';
import { PersonPicker, type PersonPickerOptions } from './PersonPicker';

function buildClientOption(client: Client): Option {
  return { value: client.id, label: client.name, description: client.address };
}

export function ClientPicker({ valueLabel, ...pickerProps }: PersonPickerOptions): ReactElement {
  const { search, setSearchText } = useDebouncedSearch();
  const listQuery = useListClientsInfiniteQuery({ search });
  const { currentData: client } = useGetClientQuery(pickerProps.value, {
    skip: pickerProps.value === '' || valueLabel !== undefined,
  });

  return (
    <PersonPicker
      {...pickerProps}
      kind="client"
      valueLabel={valueLabel ?? client?.name}
      buildOption={buildClientOption}
      listQuery={listQuery}
      search={search}
      onSearchChange={setSearchText}
    />
  );
}
