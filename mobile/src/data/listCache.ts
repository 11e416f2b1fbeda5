import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { getPageItems, type Page } from './pagination';

/** Returns the items of every cached list that matches `queryKey`. */
export function listCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => getPageItems(data));
}

/** Replaces the items of each page in every cached list that matches `queryKey`. */
export function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { dataUpdatedAt, isInvalidated } = query.state;
    const data = queryClient.getQueryData<InfiniteData<Page<Item>>>(query.queryKey);
    const updatedData = data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })),
    };
    // Setting an unchanged list would still write it to the local database.
    if (areSameItems(getPageItems(data), getPageItems(updatedData))) {
      continue;
    }
    // A local change does not make the rest of the list any fresher.
    queryClient.setQueryData(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
    if (isInvalidated) {
      query.invalidate();
    }
  }
}

function areSameItems<Item>(left: Item[], right: Item[]): boolean {
  return left.length === right.length && left.every((item, index) => item === right[index]);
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
