import type { InfiniteData } from '@tanstack/react-query';

import { createFakeDependencies } from '../../dev/testing/fakeDependencies';
import { getUserServices, launchSessionStore, signInUser } from '../../dev/testing/sessionFixture';
import { MAX_STORED_PAGES, MAX_STORED_QUERIES_PER_RESOURCE } from './QueryPersister';
import { cachedQueries } from './tables';

async function createCacheFixture() {
  const dependencies = createFakeDependencies();
  const executeSql = jest.spyOn(dependencies, 'executeSql');
  const { queryClient, database } = await signInUser(await launchSessionStore(dependencies));

  // The in-memory database does no I/O, so every queued write completes before the next timer.
  const waitForWrites = () => new Promise<void>((resolve) => setTimeout(resolve, 0));

  async function restartApp() {
    await waitForWrites();
    return getUserServices(await launchSessionStore(dependencies)).queryClient;
  }

  return { queryClient, database, executeSql, waitForWrites, restartApp };
}

it('restores a query as stale after a restart', async () => {
  const { queryClient, restartApp } = await createCacheFixture();
  queryClient.setQueryData(['profile'], 'stored');

  const actual = (await restartApp()).getQueryState(['profile']);

  expect(actual).toMatchObject({ data: 'stored', isInvalidated: true });
});

it('keeps a query whose last refetch failed', async () => {
  const { queryClient, restartApp } = await createCacheFixture();
  queryClient.setQueryData(['profile'], 'stored');
  const queryFn = () => Promise.reject(new Error('offline'));
  await queryClient.prefetchQuery({ queryKey: ['profile'], queryFn, staleTime: 0 });

  const actual = (await restartApp()).getQueryState(['profile']);

  expect(actual).toMatchObject({ data: 'stored', status: 'success' });
});

it('stores only the first pages of a list', async () => {
  const { queryClient, restartApp } = await createCacheFixture();
  const pages = Array.from({ length: MAX_STORED_PAGES + 2 }, (_, index) => index);
  queryClient.setQueryData(['feed'], { pages, pageParams: pages });

  const actual = (await restartApp()).getQueryData<InfiniteData<number>>(['feed']);

  expect(actual?.pages).toEqual(pages.slice(0, MAX_STORED_PAGES));
});

it('evicts the oldest query of a resource over its cap, and no other', async () => {
  const { queryClient, restartApp } = await createCacheFixture();
  const startTime = Date.now();
  queryClient.setQueryData(['profile'], 'stored', { updatedAt: startTime - 1 });
  for (let index = 0; index <= MAX_STORED_QUERIES_PER_RESOURCE; index += 1) {
    queryClient.setQueryData(['job', index], 'stored', { updatedAt: startTime + index });
  }

  const restoredClient = await restartApp();

  const actual = [['job', 0], ['job', 1], ['profile']].map((key) =>
    restoredClient.getQueryData(key),
  );
  expect(actual).toEqual([undefined, 'stored', 'stored']);
});

it('writes only the query that changed', async () => {
  const { queryClient, executeSql, waitForWrites } = await createCacheFixture();
  queryClient.setQueryData(['feed'], 'unchanged');
  queryClient.setQueryData(['profile'], 'first');
  await waitForWrites();
  executeSql.mockClear();

  queryClient.setQueryData(['profile'], 'second');
  await waitForWrites();

  const insertions = executeSql.mock.calls.filter(([sql]) => sql.startsWith('insert'));
  expect(insertions).toHaveLength(1);
});

it('repeats a failed write with the next change', async () => {
  const { queryClient, executeSql, waitForWrites, restartApp } = await createCacheFixture();
  jest.spyOn(console, 'warn').mockReturnValueOnce();
  executeSql.mockRejectedValueOnce(new Error('disk is full'));
  queryClient.setQueryData(['profile'], 'stored');
  await waitForWrites();

  queryClient.setQueryData(['feed'], 'changed');

  expect((await restartApp()).getQueryData(['profile'])).toBe('stored');
});

it('discards a cache that another version of the app wrote', async () => {
  const { queryClient, database, waitForWrites, restartApp } = await createCacheFixture();
  queryClient.setQueryData(['profile'], 'stored');
  await waitForWrites();
  await database.update(cachedQueries).set({ appVersion: '0.0.1' });

  const actual = (await restartApp()).getQueryData(['profile']);

  expect(actual).toBeUndefined();
});
