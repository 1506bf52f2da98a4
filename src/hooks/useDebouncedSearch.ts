import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

export interface DebouncedSearch {
  searchText: string;
  /** `searchText`, trimmed and debounced. */
  search: string;
  setSearchText(text: string): void;
}

export function useDebouncedSearch(): DebouncedSearch {
  const [searchText, setSearchText] = useState('');
  const [search, setSearch] = useState('');
  const trimmedText = searchText.trim();

  useEffect(() => {
    const timer = setTimeout(() => setSearch(trimmedText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [trimmedText]);

  return { searchText, search, setSearchText };
}
