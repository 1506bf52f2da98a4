import { useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

export interface DebouncedSearch {
  searchText: string;
  /** `searchText`, trimmed and debounced. */
  search: string;
  setSearchText(text: string): void;
}

export function useDebouncedSearch(): DebouncedSearch {
  const [searchText, setSearchText] = useState('');
  return { searchText, search: useDebouncedValue(searchText.trim()), setSearchText };
}
