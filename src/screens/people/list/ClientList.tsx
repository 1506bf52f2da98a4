import type { ReactElement } from 'react';

import { useListClientsInfiniteQuery } from '../../../redux/api/clients-api';
import { ClientRow } from './ClientRow';
import { PeopleList } from './PeopleList';
import { usePeopleFilter } from './usePeopleFilter';

export function ClientList({ onAdd }: { onAdd(): void }): ReactElement {
  const filter = usePeopleFilter();
  const query = useListClientsInfiniteQuery({
    search: filter.search,
    archived: filter.status === 'inactive',
  });

  return (
    <PeopleList
      section="clients"
      filter={filter}
      query={query}
      renderRow={client => <ClientRow client={client} />}
      onAdd={onAdd}
    />
  );
}
