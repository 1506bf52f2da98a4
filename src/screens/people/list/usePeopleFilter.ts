import { useState } from 'react';

import { useDebouncedSearch, type DebouncedSearch } from '../../../hooks/useDebouncedSearch';

export interface PeopleFilter extends DebouncedSearch {
  status: 'active' | 'inactive';
  setStatus(status: PeopleFilter['status']): void;
}

export function usePeopleFilter(): PeopleFilter {
  const { searchText, search, setSearchText } = useDebouncedSearch();
  const [status, setStatus] = useState<PeopleFilter['status']>('active');

  return { searchText, search, status, setSearchText, setStatus };
}
