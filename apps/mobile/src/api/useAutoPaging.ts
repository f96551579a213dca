import { useEffect } from 'react';

import type { ListQueryState } from './queryState';

/** Loads further pages of `query` while `isEnabled`, for a list whose loaded items are all filtered out. */
export function useAutoPaging(query: ListQueryState<unknown>, isEnabled: boolean): void {
  const { data, error, hasNextPage, isFetching, isPaused, fetchNextPage } = query;
  const needsNextPage = isEnabled && hasNextPage && !isFetching && !isPaused && !error;
  const itemCount = data?.length;

  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage?.();
    }
  }, [needsNextPage, fetchNextPage, itemCount]);
}
