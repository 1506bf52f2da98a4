import type { ReactElement } from 'react';

import { useListWorkersInfiniteQuery } from '../../../redux/api/workers-api';
import { PeopleList } from './PeopleList';
import { usePeopleFilter } from './usePeopleFilter';
import { WorkerRow } from './WorkerRow';

export function WorkerList({ onAdd }: { onAdd(): void }): ReactElement {
  const filter = usePeopleFilter();
  const query = useListWorkersInfiniteQuery({
    search: filter.search,
    active: filter.status === 'active',
  });

  return (
    <PeopleList
      section="workers"
      filter={filter}
      query={query}
      renderRow={worker => <WorkerRow worker={worker} />}
      onAdd={onAdd}
    />
  );
}
