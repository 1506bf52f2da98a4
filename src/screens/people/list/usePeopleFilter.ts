import { useState } from 'react';

import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

export interface PeopleFilter {
  searchText: string;
  /** `searchText`, trimmed and debounced. */
  search: string;
  status: 'active' | 'inactive';
  setSearchText(text: string): void;
  setStatus(status: PeopleFilter['status']): void;
}

export function usePeopleFilter(): PeopleFilter {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<PeopleFilter['status']>('active');
  const search = useDebouncedValue(searchText.trim());

  return { searchText, search, status, setSearchText, setStatus };
}
