import {
  onlineManager,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export type PaginatedQuery<PageData> = UseInfiniteQueryResult<InfiniteData<PageData>> & {
  /** Drops the later pages and refetches. `refetch` requests every loaded page, one by one. */
  refetchFirstPage: () => Promise<unknown>;
};

type Cursor = string | undefined;

interface PaginatedQueryOptions<PageData> extends Omit<
  UseInfiniteQueryOptions<PageData, Error, InfiniteData<PageData>, QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam'
> {
  fetchPage: (cursor: Cursor) => Promise<PageData>;
}

/** An infinite query over a list endpoint that returns `{items, next_cursor}`. */
export function usePaginatedQuery<PageData extends Page<unknown>>({
  fetchPage,
  ...options
}: PaginatedQueryOptions<PageData>): PaginatedQuery<PageData> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.next_cursor,
  });

  function refetchFirstPage(): Promise<unknown> {
    // Offline, the refetch fails and the later pages could not be loaded again.
    if (onlineManager.isOnline()) {
      queryClient.setQueryData<InfiniteData<PageData>>(
        options.queryKey,
        (data) =>
          data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
        { updatedAt: query.dataUpdatedAt },
      );
    }
    return query.refetch();
  }

  return { ...query, refetchFirstPage };
}

export function getPageItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Returns the item with `id` from any cached list that matches `queryKey`. */
export function findCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => getPageItems(data))
    .find((item) => item.id === id);
}

/** Replaces the items of each page in every cached list that matches `queryKey`. */
export function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { dataUpdatedAt, isInvalidated } = query.state;
    // A local change does not make the rest of the list any fresher.
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      query.queryKey,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => ({
            ...page,
            items: updateItems(page.items, index),
          })),
        },
      { updatedAt: dataUpdatedAt },
    );
    if (isInvalidated) {
      query.invalidate();
    }
  }
}

/** Applies `changes` to the item with `id` in every cached list that matches `queryKey`. */
export function updateCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
  changes: Partial<Item>,
): void {
  updateCachedPages<Item>(queryClient, queryKey, (items) =>
    items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
  );
}

/** Makes `item` the first item of every cached list that matches `queryKey`. */
export function prependCachedItem(
  queryClient: QueryClient,
  queryKey: QueryKey,
  item: { id: string },
): void {
  updateCachedPages<{ id: string }>(queryClient, queryKey, (items, pageIndex) => {
    const otherItems = items.filter(({ id }) => id !== item.id);
    return pageIndex === 0 ? [item, ...otherItems] : otherItems;
  });
}

/** Removes the items with `ids` from every cached list that matches `queryKey`. */
export function removeCachedItems(
  queryClient: QueryClient,
  queryKey: QueryKey,
  ids: string[],
): void {
  updateCachedPages<{ id: string }>(queryClient, queryKey, (items) =>
    items.filter(({ id }) => !ids.includes(id)),
  );
}
