import {
  onlineManager,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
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
