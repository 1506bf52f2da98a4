import { useMemo } from 'react';

import type { Page } from '../services/api/pagination';

interface PagedQuery<Row> {
  data?: { pages: Page<Row>[] };
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

/** Flattens an infinite query. `loadNextPage` is for a list's `onEndReached`. */
export function usePagedRows<Row extends { id: string } | { worker_id: string }>(
  query: PagedQuery<Row>,
): { rows: Row[]; loadNextPage(): void } {
  const pages = query.data?.pages;

  const rows = useMemo(() => {
    // An insertion between two requests shifts the offsets, so that a row is on both pages.
    const allRows = pages?.flatMap(page => page.results) ?? [];
    return [...new Map(allRows.map(row => ['id' in row ? row.id : row.worker_id, row])).values()];
  }, [pages]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return { rows, loadNextPage };
}
