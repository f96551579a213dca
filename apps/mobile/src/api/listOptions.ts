import { infiniteQueryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import type { Topic } from './topics';

export const MAX_PAGE_SIZE = 200;

interface Page<TItem> {
  items: TItem[];
  nextCursor: string | null;
}

interface PageQuery {
  cursor?: string;
  limit?: number;
}

type FetchPage<TItem> = (pageQuery: PageQuery) => Promise<{ data: Page<TItem> }>;

interface ListDefinition<TItem> {
  queryKey: QueryKey;
  fetchPage: FetchPage<TItem>;
  topics: Topic[];
  /** True for a property's current records, so that every filter and detail works offline. */
  isLoadedWhole: boolean;
  /** Receives the fetched items just before they enter the cache. */
  onLoaded?(items: TItem[]): void;
}

async function fetchAllPages<TItem>(fetchPage: FetchPage<TItem>): Promise<Page<TItem>> {
  const items: TItem[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { items, nextCursor: null };
}

function flattenPages<TItem>(data: InfiniteData<Page<TItem>>): TItem[] {
  return data.pages.flatMap((page) => page.items);
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** A refetch costs one request per loaded page. Any other `data` is returned as it is. */
export function truncateToFirstPage(data: unknown): unknown {
  return isPagedData(data) && data.pages.length > 1
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Builds `useInfiniteQuery` options whose `data` is the flat array of the loaded items. */
export function createListOptions<TItem>({
  queryKey,
  fetchPage,
  topics,
  isLoadedWhole,
  onLoaded,
}: ListDefinition<TItem>) {
  return infiniteQueryOptions({
    queryKey: [...queryKey, { isLoadedWhole }],
    queryFn: async ({ pageParam }) => {
      const page = isLoadedWhole
        ? await fetchAllPages(fetchPage)
        : (await fetchPage({ cursor: pageParam ?? undefined })).data;
      onLoaded?.(page.items);
      return page;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<TItem>,
    meta: { topics },
  });
}
