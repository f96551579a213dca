import { infiniteQueryOptions, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import type { Topic } from './topics';

const MAX_PAGE_SIZE = 200;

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
